import { DOCUMENT_SCHEMA } from './v1/documents';
import { MESSAGING_SCHEMA } from './v1/messaging';
import { NOTE_SCHEMA } from './v1/notes';
import { PATIENT_SCHEMA } from './v1/patients';
import { SCHEDULE_SCHEMA } from './v1/schedule';
import { SYNC_SCHEMA } from './v1/sync';
import { TRAVEL_SCHEMA } from './v1/travel';

/** Entry n takes the schema from version n to n + 1. A released entry never changes. */
export const MIGRATIONS: string[][] = [
  [
    ...SYNC_SCHEMA,
    ...PATIENT_SCHEMA,
    ...SCHEDULE_SCHEMA,
    ...TRAVEL_SCHEMA,
    ...NOTE_SCHEMA,
    ...DOCUMENT_SCHEMA,
    ...MESSAGING_SCHEMA,
  ],
];
