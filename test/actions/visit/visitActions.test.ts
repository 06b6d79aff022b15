import { updateSettings } from '../../../src/actions/settings/settingsActions';
import { startVisit } from '../../../src/actions/visit/startVisit';
import {
  advanceVisit,
  cancelStart,
  markNotSeen,
  setManualMiles,
  undoAdvance,
} from '../../../src/actions/visit/visitActions';
import { createDevice } from '../../support/device';
import {
  listStoredTrips,
  saveAppointment,
  setDeviceTime,
  startTestVisit,
} from '../../support/travel';

let device;

beforeEach(async () => {
  device = await createDevice();
  setDeviceTime(device, '2026-10-20T09:00:00-04:00');
});

test('starting a visit sets its appointment to in_progress', async () => {
  expect(await (await startTestVisit(device)).getStatus()).toBe('in_progress');
});

test('two concurrent taps advance one phase', async () => {
  const { getVisit } = await startTestVisit(device);
  const visit = await getVisit();

  await Promise.all([
    advanceVisit(device.session, visit),
    advanceVisit(device.session, visit),
  ]);

  expect((await getVisit()).phase).toBe('on_site');
});

test('of two concurrent starts, one is blocked', async () => {
  const appointments = [
    await saveAppointment(device),
    await saveAppointment(device),
  ];

  const results = await Promise.all(
    appointments.map(({ id }) => startVisit(device.session, id)),
  );

  expect(results.map(result => result.status)).toEqual(['started', 'blocked']);
});

test('the trip is created only when the visit ends', async () => {
  const { advance, getTrip } = await startTestVisit(device);
  await advance();
  await advance();
  expect(await getTrip()).toBeNull();

  await advance();

  expect(await getTrip()).toMatchObject({
    destinationCity: 'Baltimore',
    destinationZip: '21231',
  });
});

test('finishing, undoing and finishing again leaves one trip', async () => {
  const { finish, getVisit } = await startTestVisit(device);
  device.fakes.location.simulateDrive(5000);
  await finish();

  await undoAdvance(device.session, await getVisit());
  await finish();

  expect(await listStoredTrips(device)).toMatchObject([{ miles: 3.11 }]);
});

test('a finished visit cannot reopen while another runs', async () => {
  const { finish, getVisit } = await startTestVisit(device);
  await finish();
  await startTestVisit(device);

  expect(await undoAdvance(device.session, await getVisit())).toBe(false);
});

test('a visit that starts on site has no trip', async () => {
  await (await startTestVisit(device, { phase: 'on_site' })).finish();

  expect(await listStoredTrips(device)).toEqual([]);
});

test('markNotSeen marks the appointment missed and keeps the miles', async () => {
  const { getVisit, getStatus, getTrip } = await startTestVisit(device);
  device.fakes.location.simulateDrive(5000);

  await markNotSeen(device.session, await getVisit(), 'Not home');

  expect([await getStatus(), (await getTrip()).miles]).toEqual([
    'missed',
    3.11,
  ]);
});

test('a second attempt after not seen keeps both trips', async () => {
  const { appointment, getVisit, finish } = await startTestVisit(device);
  device.fakes.location.simulateDrive(5000);
  await markNotSeen(device.session, await getVisit(), 'Not home');

  await startVisit(device.session, appointment.id);
  device.fakes.location.simulateDrive(1609);
  await finish();

  expect(await listStoredTrips(device)).toMatchObject([
    { miles: 1 },
    { miles: 3.11 },
  ]);
});

test('a second attempt keeps the times and the reason of the first', async () => {
  const { appointment, getVisit } = await startTestVisit(device);
  device.fakes.environment.advanceClock(900_000);
  await markNotSeen(device.session, await getVisit(), 'Not home');
  const { startedAt, travelSec } = await getVisit();

  await startVisit(device.session, appointment.id);

  expect(await getVisit()).toMatchObject({
    notSeenReason: null,
    travelSec: 0,
    earlierAttempts: [{ notSeenReason: 'Not home', startedAt, travelSec }],
  });
});

test('cancelStart of a second attempt restores the first', async () => {
  const { appointment, getVisit, getStatus } = await startTestVisit(device);
  await markNotSeen(device.session, await getVisit(), 'Not home');
  const notSeenVisit = await getVisit();
  await startVisit(device.session, appointment.id, 'on_site');

  await cancelStart(device.session, await getVisit());

  expect(await getVisit()).toEqual({
    ...notSeenVisit,
    updatedAt: expect.any(String),
  });
  expect(await getStatus()).toBe('missed');
});

test('cancelStart reschedules the appointment and keeps the miles', async () => {
  const { getVisit, getStatus } = await startTestVisit(device);
  device.fakes.location.simulateDrive(5000);

  await cancelStart(device.session, await getVisit());

  expect([await getVisit(), await getStatus()]).toEqual([null, 'scheduled']);
  expect(await listStoredTrips(device)).toMatchObject([
    { miles: 3.11, visitId: null },
  ]);
});

test('manual miles reach the trip beside the measured value', async () => {
  const { getVisit, finish, getTrip } = await startTestVisit(device);
  device.fakes.location.simulateDrive(5000);

  await setManualMiles(device.session, (await getVisit()).id, 7.2, 'Detour');
  await finish();

  expect(await getTrip()).toMatchObject({
    miles: 7.2,
    measuredMiles: 3.11,
    manual: true,
    reason: 'Detour',
  });
});

test('a visit whose patient was deleted can still be finished', async () => {
  const { appointment, finish, getStatus } = await startTestVisit(device);
  await device.session.records.update('patient', appointment.patientId, {
    deletedAt: new Date().toISOString(),
  });

  await finish();

  expect(await getStatus()).toBe('completed');
});

test('a visit on December 31 that ends after midnight counts in the old year', async () => {
  setDeviceTime(device, '2026-12-31T23:30:00-05:00');
  const { finish, getTrip } = await startTestVisit(device);
  device.fakes.environment.advanceClock(3_600_000);

  await finish();

  expect((await getTrip()).date).toBe('2026-12-31');
});

test('with isFirstDriveCommute, only the first drive of the day is a commute', async () => {
  await device.dispatch(updateSettings({ isFirstDriveCommute: true }));

  for (const meters of [0, 1000, 2000]) {
    const { finish } = await startTestVisit(device);
    if (meters > 0) {
      device.fakes.location.simulateDrive(meters);
    }
    await finish();
  }

  expect((await listStoredTrips(device)).map(trip => trip.category)).toEqual([
    'business',
    'commute',
    'business',
  ]);
});
