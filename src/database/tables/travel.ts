import type { MileageRate, Trip, Visit } from '../../domain/records';
import type { RecordTable } from './RecordTable';

export const VISIT_TABLE: RecordTable<Visit> = {
  name: 'visits',
  columns: {
    appointment_id: visit => visit.appointmentId,
    clinician_id: visit => visit.clinicianId,
    phase: visit => visit.phase,
  },
};

export const TRIP_TABLE: RecordTable<Trip> = {
  name: 'trips',
  columns: { date: trip => trip.date },
};

export const MILEAGE_RATE_TABLE: RecordTable<MileageRate> = {
  name: 'mileage_rates',
  columns: {},
};
