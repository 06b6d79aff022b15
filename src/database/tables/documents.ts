import type { PatientDocument } from '../../domain/records';
import type { RecordTable } from './RecordTable';

export const DOCUMENT_TABLE: RecordTable<PatientDocument> = {
  name: 'documents',
  columns: {
    patient_id: document => document.patientId,
    uploaded_at: document => document.uploadedAt,
    storage_id: document => document.storageId,
  },
};
