import type { Entity, RecordsByEntity } from '../../domain/records';
import { DOCUMENT_TABLE } from './documents';
import {
  MEMBER_TABLE,
  MESSAGE_TABLE,
  ORGANIZATION_TABLE,
  THREAD_READ_TABLE,
  THREAD_TABLE,
} from './messaging';
import { ADDENDUM_TABLE, NOTE_TABLE } from './notes';
import { PATIENT_TABLE } from './patients';
import type { RecordTable } from './RecordTable';
import { APPOINTMENT_TABLE } from './schedule';
import { REPLACED_EDIT_TABLE } from './sync';
import { MILEAGE_RATE_TABLE, TRIP_TABLE, VISIT_TABLE } from './travel';

/** Parents precede their children. */
export const RECORD_TABLES: { [E in Entity]: RecordTable<RecordsByEntity[E]> } =
  {
    organization: ORGANIZATION_TABLE,
    member: MEMBER_TABLE,
    patient: PATIENT_TABLE,
    appointment: APPOINTMENT_TABLE,
    visit: VISIT_TABLE,
    note: NOTE_TABLE,
    addendum: ADDENDUM_TABLE,
    document: DOCUMENT_TABLE,
    trip: TRIP_TABLE,
    mileageRate: MILEAGE_RATE_TABLE,
    thread: THREAD_TABLE,
    message: MESSAGE_TABLE,
    threadRead: THREAD_READ_TABLE,
    replacedEdit: REPLACED_EDIT_TABLE,
  };
