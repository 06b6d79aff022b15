import { toStartInstant } from '../../src/domain/appointments';
import { buildAppointment, buildPatient, buildUser } from './factories';

export const DATE = '2027-01-12';

const USER = buildUser();

export function getTimeMs(time) {
  return Date.parse(toStartInstant(DATE, time));
}

/** A 45-minute visit at `time` on DATE. A `lat` of null means no pin. */
export function buildEntry(time, lat, overrides = {}) {
  const patient = buildPatient(USER, { lat, lng: lat && -76.6 });
  const appointment = buildAppointment(USER, patient, {
    id: time,
    start: toStartInstant(DATE, time),
    ...overrides,
  });
  return { appointment, patient, visit: null, leg: null };
}

/** Gives each entry after the first a 5 km leg from the one before. */
export function connectEntries(entries, driveMinutes) {
  const getPoint = ({ patient: { lat, lng } }) => ({ lat, lng });
  return entries.map((entry, index) => ({
    ...entry,
    leg:
      index === 0
        ? null
        : {
            from: getPoint(entries[index - 1]),
            to: getPoint(entry),
            driveSeconds: driveMinutes * 60,
            distanceMeters: 5000,
            source: 'estimate',
          },
  }));
}
