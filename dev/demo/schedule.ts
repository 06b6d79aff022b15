import moment from 'moment';
import { toInstant } from '../../src/domain/dates';
import {
  computeHaversineMeters,
  METERS_PER_MILE,
  type Coordinate,
} from '../../src/domain/distance';
import { deriveId } from '../../src/domain/ids';
import type { User } from '../../src/domain/records';
import type { EntityRecord } from '../stack/accounts';
import { DEMO_NOTES, DEMO_PATIENTS } from './caseload';

const START_TIMES = ['08:30', '10:00', '11:30', '13:15', '14:45'];
const FIXED_STOP_INDEX = 1;
const HOME: Coordinate = { lat: 39.3045, lng: -76.6158 };
const ROAD_DETOUR_FACTOR = 1.4;
const CITY_METERS_PER_SECOND = 6;

export interface DemoDay {
  user: User;
  date: string;
  patientIds: string[];
  /** The index of the day's first patient; the others follow it. */
  firstPatientIndex: number;
  stopCount: number;
  state: 'scheduled' | 'signed' | 'lastNotesUnsigned';
}

export function getAppointmentId(
  user: User,
  date: string,
  stopIndex: number,
): string {
  return deriveId('appointment', user.id, `${date}:${stopIndex}`);
}

function buildStop(
  { user, date, patientIds, firstPatientIndex, stopCount, state }: DemoDay,
  stopIndex: number,
): EntityRecord[] {
  const getPatientIndex = (index: number) =>
    (firstPatientIndex + index) % patientIds.length;
  const patient = DEMO_PATIENTS[getPatientIndex(stopIndex)];
  const appointmentId = getAppointmentId(user, date, stopIndex);
  const start = moment(`${date}T${START_TIMES[stopIndex]}`);
  const durationMin = stopIndex === FIXED_STOP_INDEX ? 60 : 45;
  const appointment: EntityRecord = [
    'appointment',
    {
      id: appointmentId,
      patientId: patientIds[getPatientIndex(stopIndex)],
      start: toInstant(start),
      durationMin,
      fixedTime: stopIndex === FIXED_STOP_INDEX,
      sortIndex: stopIndex,
      status: state === 'scheduled' ? 'scheduled' : 'completed',
    },
  ];
  if (state === 'scheduled') {
    return [appointment];
  }

  const origin =
    stopIndex === 0 ? HOME : DEMO_PATIENTS[getPatientIndex(stopIndex - 1)];
  const distanceMeters = Math.round(
    computeHaversineMeters(origin, patient) * ROAD_DETOUR_FACTOR,
  );
  const travelSec = Math.round(distanceMeters / CITY_METERS_PER_SECOND);
  const startedAt = toInstant(start.clone().subtract(travelSec, 'seconds'));
  const departedAt = toInstant(start.clone().add(durationMin, 'minutes'));
  const miles = distanceMeters / METERS_PER_MILE;
  const visitId = deriveId('visit', user.id, appointmentId);
  const sections =
    DEMO_NOTES[(start.dayOfYear() + stopIndex) % DEMO_NOTES.length];
  const transcript = Object.values(sections).join(' ');
  const isSigned = state === 'signed' || stopIndex < stopCount - 2;
  return [
    appointment,
    [
      'visit',
      {
        id: visitId,
        appointmentId,
        phase: 'done',
        travelSec,
        onSiteSec: durationMin * 60,
        docSec: 240,
        distanceMeters,
        date,
        startedAt,
        arrivedAt: toInstant(start),
        departedAt,
      },
    ],
    [
      'note',
      {
        id: deriveId('note', user.id, appointmentId),
        visitId,
        ...sections,
        transcript,
        draftedLength: transcript.length,
        status: isSigned ? 'signed' : 'draft',
        signedAt: isSigned ? departedAt : null,
      },
    ],
    [
      'trip',
      {
        id: deriveId('trip', user.id, appointmentId),
        visitId,
        date,
        startedAt,
        miles,
        measuredMiles: miles,
        purpose: 'Patient visit',
        destinationCity: patient.city,
        destinationZip: patient.zip,
      },
    ],
  ];
}

export function buildDay(day: DemoDay): EntityRecord[] {
  return START_TIMES.slice(0, day.stopCount).flatMap((_time, stopIndex) =>
    buildStop(day, stopIndex),
  );
}
