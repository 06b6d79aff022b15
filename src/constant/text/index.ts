import { audit } from './audit';
import { common } from './common';
import { auth } from './auth';
import { billing } from './billing';
import { coverage } from './coverage';
import { documents } from './documents';
import { imports } from './imports';
import { map } from './map';
import { messages } from './messages';
import { mileage } from './mileage';
import { notes } from './notes';
import { organization } from './organization';
import { patients } from './patients';
import { recorder } from './recorder';
import { schedule } from './schedule';
import { security } from './security';
import { settings } from './settings';
import { subscription } from './subscription';
import { sync } from './sync';
import { visit } from './visit';

/** Everything that users read, by feature. */
export const TEXT = {
  common,
  audit,
  auth,
  billing,
  coverage,
  documents,
  imports,
  map,
  messages,
  mileage,
  notes,
  organization,
  patients,
  recorder,
  schedule,
  security,
  settings,
  subscription,
  sync,
  visit,
};
