import type { Patient } from '../../domain/records';
import type { RecordTable } from './RecordTable';

export const PATIENT_TABLE: RecordTable<Patient> = {
  name: 'patients',
  columns: {
    is_deleted: patient => (patient.deletedAt ? 1 : 0),
    lat: patient => patient.lat,
    lng: patient => patient.lng,
  },
};
