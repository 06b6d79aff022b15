import { buildMrnKey } from '../../domain/duplicatePatients';
import { getLocality } from '../../domain/patientLocality';
import type { Patient } from '../../domain/records';
import { foldText } from '../../domain/search';
import type { RecordTable } from './RecordTable';

export const PATIENT_TABLE: RecordTable<Patient> = {
  name: 'patients',
  columns: {
    is_deleted: patient => (patient.deletedAt ? 1 : 0),
    lat: patient => patient.lat,
    lng: patient => patient.lng,
    dob: patient => patient.dob,
    mrn_key: patient => buildMrnKey(patient.mrn),
    // A space precedes each word, so that a query can find the start of one.
    sort_name: ({ lastName, firstName }) =>
      foldText(` ${lastName}  ${firstName}`).replace(/-/g, ' '),
    search_text: patient =>
      foldText(
        [
          patient.firstName,
          patient.lastName,
          patient.mrn,
          patient.diagnosis,
          getLocality(patient),
        ].join(' '),
      ),
  },
};
