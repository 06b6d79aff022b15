import { getRateStartDate } from '../../domain/deduction';
import { isNoteExpected } from '../../domain/notes/note';
import type { MileageRate, Trip, Visit } from '../../domain/records';
import { getTripStatus, toCentimiles } from '../../domain/trips';
import type { RecordTable } from './RecordTable';

export const VISIT_TABLE: RecordTable<Visit> = {
  name: 'visits',
  columns: {
    appointment_id: visit => visit.appointmentId,
    clinician_id: visit => visit.clinicianId,
    phase: visit => visit.phase,
    is_note_expected: visit => Number(isNoteExpected(visit)),
  },
};

export const TRIP_TABLE: RecordTable<Trip> = {
  name: 'trips',
  columns: {
    date: trip => trip.date,
    started_at: trip => trip.startedAt,
    visit_id: trip => trip.visitId,
    category: trip => trip.category,
    status: getTripStatus,
    centimiles: trip => toCentimiles(trip.miles),
  },
};

export const MILEAGE_RATE_TABLE: RecordTable<MileageRate> = {
  name: 'mileage_rates',
  columns: { start_date: getRateStartDate },
};
