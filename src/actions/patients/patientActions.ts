import { toInstant } from '../../domain/dates';
import type { Patient } from '../../domain/records';
import type { SessionContext } from '../../session/types';

export type PatientDetails = Pick<
  Patient,
  | 'firstName'
  | 'lastName'
  | 'dob'
  | 'diagnosis'
  | 'address'
  | 'phone'
  | 'mrn'
  | 'precautions'
  | 'payer'
>;

// The server derives these from the address.
const UNRESOLVED_LOCATION = {
  city: '',
  zip: '',
  lat: null,
  lng: null,
  pinPrecision: null,
};

export function createPatient(
  { records, userId }: SessionContext,
  patient: PatientDetails & Pick<Patient, 'id' | 'orgId'>,
): Promise<void> {
  return records.save('patient', {
    ...patient,
    ...UNRESOLVED_LOCATION,
    ownerId: userId,
    deletedAt: null,
  });
}

/** Writes the fields that differ from `original`, so that edits synced meanwhile are kept. */
export async function updatePatient(
  { records }: SessionContext,
  original: Patient,
  details: PatientDetails,
): Promise<void> {
  const changes: Partial<PatientDetails> = Object.fromEntries(
    Object.entries(details).filter(
      ([name, value]) => value !== original[name as keyof PatientDetails],
    ),
  );
  if (Object.keys(changes).length > 0) {
    await records.update('patient', original.id, {
      ...changes,
      ...('address' in changes && UNRESOLVED_LOCATION),
    });
  }
}

/** The server then moves the patient's visits, notes and documents to the organization. */
export function sharePatient(
  { records }: SessionContext,
  patientId: string,
  orgId: string,
): Promise<void> {
  return records.update('patient', patientId, { orgId });
}

export function deletePatient(
  { records, services }: SessionContext,
  patientId: string,
): Promise<void> {
  return records.update('patient', patientId, {
    deletedAt: toInstant(services.clock.getTime()),
  });
}

export function restorePatient(
  { records }: SessionContext,
  patientId: string,
): Promise<void> {
  return records.update('patient', patientId, { deletedAt: null });
}
