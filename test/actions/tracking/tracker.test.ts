import { waitUntil } from '../../../dev/stack/waitUntil';
import {
  finishDrive,
  startDrive,
} from '../../../src/actions/mileage/tripActions';
import {
  advanceVisit,
  undoAdvance,
} from '../../../src/actions/visit/visitActions';
import { createDevice } from '../../support/device';
import { listStoredTrips, startTestVisit } from '../../support/travel';

const PHARMACY = {
  purpose: 'Pharmacy',
  category: 'business',
  destinationCity: '',
  destinationZip: '',
};

let device;
let location;

beforeEach(async () => {
  device = await createDevice();
  location = device.fakes.location;
});

function waitForWatch({ fakes }, isWatching) {
  return waitUntil(
    `isWatching=${isWatching}`,
    async () => fakes.location.isWatching() === isWatching || undefined,
  );
}

test('the watch runs by the time startVisit resolves', async () => {
  await startTestVisit(device);

  expect(location.isWatching()).toBe(true);
});

test('driving after arrival adds nothing', async () => {
  const { advance, finish, getTrip } = await startTestVisit(device);
  location.simulateDrive(5000);
  await advance();
  await waitForWatch(device, false);

  location.simulateDrive(5000);
  await finish();

  expect(await getTrip()).toMatchObject({ miles: 3.11, reviewReasons: [] });
});

test('tracking continues in the background', async () => {
  const { finish, getTrip } = await startTestVisit(device);

  device.fakes.environment.appStatus.set('background');
  location.simulateDrive(5000);
  device.fakes.environment.appStatus.set('active');
  await finish();

  expect(await getTrip()).toMatchObject({ miles: 3.11, reviewReasons: [] });
});

test('tracking resumes from the stored points after an app kill', async () => {
  const visit = await (await startTestVisit(device)).getVisit();
  location.simulateDrive(3000);

  const relaunched = await device.relaunch();
  await waitForWatch(relaunched, true);
  relaunched.fakes.location.simulateDrive(2000);

  expect(await relaunched.session.tracker.measure(visit.id)).toEqual({
    distanceMeters: expect.closeTo(5000, -2),
    reviewReasons: [],
  });
});

test('arriving after a kill and before any new fix needs review', async () => {
  const visit = await (await startTestVisit(device)).getVisit();
  location.simulateDrive(3000);
  location.hasSignal.set(false);
  device.fakes.environment.advanceClock(600_000);

  const { session } = await device.relaunch();
  await advanceVisit(session, visit);

  expect((await session.records.get('visit', visit.id)).reviewReasons).toEqual([
    'gap',
  ]);
});

test('undoing the arrival resumes the same track', async () => {
  const { advance, finish, getVisit, getTrip } = await startTestVisit(device);
  location.simulateDrive(3000);
  await advance();
  await waitForWatch(device, false);

  await undoAdvance(device.session, await getVisit());
  await waitForWatch(device, true);
  location.simulateDrive(2000);
  await finish();

  expect((await getTrip()).miles).toBeCloseTo(3.1, 1);
});

test.each([
  ['denied', 'no_location'],
  ['approximate', 'approximate'],
])('with %s access the trip needs review for %s', async (access, reason) => {
  location.access.set(access);
  const { finish, getTrip } = await startTestVisit(device);

  await finish();

  expect(await getTrip()).toMatchObject({
    miles: 0,
    measuredMiles: null,
    reviewReasons: [reason],
  });
});

test('tracking starts when the user returns from Settings with permission', async () => {
  location.access.set('denied');
  await startTestVisit(device);

  location.access.set('precise');
  device.fakes.environment.appStatus.set('active');
  await waitForWatch(device, true);

  expect(device.session.tracker.getRecording().problem).toBeNull();
});

test('getCurrentPosition does not end the watch', async () => {
  await startTestVisit(device);

  expect(await device.session.tracker.getCurrentPosition()).toEqual(
    location.position.get(),
  );
  expect(location.isWatching()).toBe(true);
});

test('getCurrentPosition with isPrecise refuses an approximate fix', async () => {
  location.access.set('approximate');

  expect(
    await device.session.tracker.getCurrentPosition({ isPrecise: true }),
  ).toBeNull();
});

test('getCurrentPosition with isPrecise skips a cached fix', async () => {
  jest
    .spyOn(location, 'getCurrentFix')
    .mockResolvedValueOnce({ lat: 0, lng: 0, accuracyM: 5, timeMs: 0 });

  expect(
    await device.session.tracker.getCurrentPosition({ isPrecise: true }),
  ).toEqual(location.position.get());
});

test('closing the session stops the watch', async () => {
  await startTestVisit(device);

  await device.stop();

  expect(location.isWatching()).toBe(false);
});

test('a drive without a visit is logged once', async () => {
  await startDrive(device.session, PHARMACY);
  location.simulateDrive(5000);

  await Promise.all([finishDrive(device.session), finishDrive(device.session)]);

  expect(await listStoredTrips(device)).toMatchObject([
    { purpose: 'Pharmacy', miles: 3.11, visitId: null },
  ]);
});

test('starting a visit logs the running drive', async () => {
  await startDrive(device.session, PHARMACY);
  location.simulateDrive(5000);

  await startTestVisit(device);

  expect(await listStoredTrips(device)).toMatchObject([{ miles: 3.11 }]);
});

test('a drive cannot start during a visit', async () => {
  await startTestVisit(device);

  expect(await startDrive(device.session, PHARMACY)).toBe(false);
});

test('the miles of a visit that was purged mid-drive can still be logged', async () => {
  await startTestVisit(device);
  location.simulateDrive(5000);

  await device.session.database.write([['DELETE FROM visits']], ['visits']);

  expect(await finishDrive(device.session)).toMatchObject({ miles: 3.11 });
});

test('a visit that is purged after it finished is not tracked or logged again', async () => {
  const { finish } = await startTestVisit(device);
  location.simulateDrive(5000);
  await finish();

  await device.session.database.write([['DELETE FROM visits']], ['visits']);
  await device.session.tracker.requestTracking();

  expect(location.isWatching()).toBe(false);
  expect(await finishDrive(device.session)).toBeNull();
});
