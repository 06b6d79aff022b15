import type { Appointment } from '../../domain/records';
import type { RecordTable } from './RecordTable';

export const APPOINTMENT_TABLE: RecordTable<Appointment> = {
  name: 'appointments',
  columns: {
    patient_id: appointment => appointment.patientId,
    clinician_id: appointment => appointment.clinicianId,
    start: appointment => appointment.start,
    status: appointment => appointment.status,
  },
};
