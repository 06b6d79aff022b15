import type { components } from '../api/generated/schema';

export type Schemas = components['schemas'];

export type RecordsByEntity = Schemas['EntityPayloads'];
export type Entity = keyof RecordsByEntity;

export type User = Schemas['UserProfile'];
export type Discipline = User['discipline'];
export type Units = User['units'];

export type Organization = RecordsByEntity['organization'];
export type Member = RecordsByEntity['member'];
export type Patient = RecordsByEntity['patient'];
export type Appointment = RecordsByEntity['appointment'];
export type Visit = RecordsByEntity['visit'];
export type Note = RecordsByEntity['note'];
export type Addendum = RecordsByEntity['addendum'];
export type PatientDocument = RecordsByEntity['document'];
export type Trip = RecordsByEntity['trip'];
export type MileageRate = RecordsByEntity['mileageRate'];
export type Thread = RecordsByEntity['thread'];
export type Message = RecordsByEntity['message'];
export type ThreadRead = RecordsByEntity['threadRead'];
export type ReplacedEdit = RecordsByEntity['replacedEdit'];

/** A record as code builds it; the record store stamps `updatedAt`. */
export type Unstamped<Payload> = Omit<Payload, 'updatedAt'>;
