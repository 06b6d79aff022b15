import { startVisit } from '../../src/actions/visit/startVisit';
import { advanceVisit } from '../../src/actions/visit/visitActions';
import { createId, deriveId } from '../../src/domain/ids';
import { buildAppointment, buildPatient } from './factories';

export function buildTrip(user, overrides = {}) {
  const miles = overrides.miles ?? 5.8;
  return {
    id: createId(),
    ownerId: user.id,
    visitId: null,
    date: '2026-06-30',
    startedAt: null,
    miles,
    measuredMiles: miles,
    manual: false,
    reason: null,
    reviewReasons: [],
    purpose: 'Patient visit',
    category: 'business',
    destinationCity: 'Baltimore',
    destinationZip: '21231',
    updatedAt: '2026-01-01T00:00:00.000Z',
    ...overrides,
  };
}

export function buildRate(user, year, centsPerMile, effectiveDate = null) {
  return {
    id: deriveId('mileageRate', user.id, effectiveDate ?? `${year}-01-01`),
    year,
    centsPerMile,
    effectiveDate,
    updatedAt: '2026-01-01T00:00:00.000Z',
  };
}

/** Saves a patient and an appointment on the device, and returns the appointment. */
export async function saveAppointment({ user, session }, patientOverrides) {
  const patient = buildPatient(user, patientOverrides);
  const appointment = buildAppointment(user, patient);
  await session.records.save('patient', patient);
  await session.records.save('appointment', appointment);
  return appointment;
}

/** Starts a visit, and returns helpers that act on its stored state as a screen would. */
export async function startTestVisit(device, { phase, patient } = {}) {
  const appointment = await saveAppointment(device, patient);
  const { visitId } = await startVisit(device.session, appointment.id, phase);
  const { records } = device.session;
  const getVisit = () => records.get('visit', visitId);
  const advance = async () => advanceVisit(device.session, await getVisit());
  return {
    appointment,
    getVisit,
    advance,
    getStatus: async () =>
      (await records.get('appointment', appointment.id)).status,
    getTrip: () =>
      records.get('trip', deriveId('trip', device.user.id, appointment.id)),
    async finish() {
      while (await advance()) {}
    },
  };
}

export function listStoredTrips({ session }) {
  return session.database.queryPayloads(
    'SELECT payload FROM trips ORDER BY centimiles',
  );
}

export function setDeviceTime({ fakes }, instant) {
  fakes.environment.clockOffsetMs.set(Date.parse(instant) - Date.now());
}
