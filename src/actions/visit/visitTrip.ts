import { TEXT } from '../../constant/text';
import type { VisitDetail } from '../../database/visitRepository';
import { toLocalDate } from '../../domain/dates';
import { deriveId } from '../../domain/ids';
import type { Patient, Visit } from '../../domain/records';
import {
  buildMeasuredDistance,
  editDistance,
  type TripDistance,
} from '../../domain/trips';

/** Each attempt has its own trip. */
export function getVisitTripId(visit: Visit): string {
  const attemptIndex = visit.earlierAttempts.length;
  const suffix = attemptIndex > 0 ? `:${attemptIndex}` : '';
  return deriveId('trip', visit.clinicianId, visit.appointmentId + suffix);
}

export function getVisitDistance(visit: Visit): TripDistance {
  const measured = buildMeasuredDistance(visit);
  return visit.manualMiles === null
    ? measured
    : editDistance(measured, visit.manualMiles, visit.manualReason ?? '');
}

export function buildVisitTripDetails(patient: Patient) {
  return {
    purpose: TEXT.mileage.purposes.visit,
    destinationCity: patient.city,
    destinationZip: patient.zip,
  };
}

export function buildVisitTrip({ visit, appointment, patient }: VisitDetail) {
  return {
    ...getVisitDistance(visit),
    ...buildVisitTripDetails(patient),
    ...(visit.notSeenReason && { purpose: TEXT.mileage.purposes.notSeen }),
    id: getVisitTripId(visit),
    visitId: visit.id,
    date: visit.date ?? toLocalDate(appointment.start),
    startedAt: visit.startedAt,
  };
}
