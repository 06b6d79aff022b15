import { completeSignIn, signOut } from '../../src/actions/auth/sessionActions';
import { registerHeadlessSync } from '../../src/actions/sync/headlessSync';
import { createId } from '../../src/domain/ids';
import { InMemoryServer } from '../server/InMemoryServer';
import { buildPatient, buildUser } from '../support/factories';
import { saveVisitNote, SECTION_TEXTS } from '../support/notes';
import {
  buildReply,
  createSyncedDevice,
  getSyncStatus,
  listPayloads,
  listPushedBatches,
  restoreNetwork,
  setOffline,
  syncDevices,
} from '../support/sync';
import { buildTrip } from '../support/travel';

let server;
let device;

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  server = new InMemoryServer();
  device = await createSyncedDevice({ server });
  server.requests.length = 0;
});

afterEach(() => jest.useRealTimers());

const saveTrip = () =>
  device.session.records.save('trip', buildTrip(device.user));
const publishTrip = () =>
  server.records.publish('trip', buildTrip(device.user), device.user.id);
const signIn = user =>
  device.dispatch(completeSignIn(server.createToken(user), user));
const listSyncPaths = () =>
  server.requests
    .map(request => request.path)
    .filter(path => path.startsWith('/sync/'));

test('an idle sync is one request', async () => {
  await syncDevices(device);

  expect(listSyncPaths()).toEqual(['/sync/pull']);
});

test('a write is pushed after a second without another', async () => {
  await saveTrip();
  await jest.advanceTimersByTimeAsync(900);
  await saveTrip();

  await jest.advanceTimersByTimeAsync(1_000);

  expect(listPushedBatches(server).map(items => items.length)).toEqual([2]);
});

test('continuous writes are pushed every ten seconds', async () => {
  for (let index = 0; index < 50; index += 1) {
    await saveTrip();
    await jest.advanceTimersByTimeAsync(500);
  }

  expect(listPushedBatches(server)).toHaveLength(2);
});

test.each([
  ['a reconnection', () => setOffline(device, false)],
  ['the foreground', () => device.fakes.environment.appStatus.set('active')],
  ['the interval', () => jest.advanceTimersByTimeAsync(60_000)],
])('%s starts a sync', async (_name, trigger) => {
  publishTrip();

  await trigger();
  await jest.advanceTimersByTimeAsync(1);

  expect(await listPayloads(device, 'trips')).toHaveLength(1);
});

test('a background fetch ends after its sync', async () => {
  device.fakes.environment.appStatus.set('background');
  await syncDevices(device);
  publishTrip();

  await device.fakes.backgroundFetch.runTask();

  expect(await listPayloads(device, 'trips')).toHaveLength(1);
});

test('the headless task syncs the stored session', async () => {
  registerHeadlessSync(device.fakes);
  publishTrip();

  await device.fakes.backgroundFetch.runHeadlessTask();

  expect(await listPayloads(device, 'trips')).toHaveLength(1);
});

test('retries back off, and a write does not shorten the wait', async () => {
  jest.spyOn(Math, 'random').mockReturnValue(1);
  const startMs = Date.now();
  const attemptSeconds = [];
  device.network.intercept = async () => {
    attemptSeconds.push((Date.now() - startMs) / 1000);
    throw new Error('timeout');
  };
  await syncDevices(device);
  await saveTrip();

  await jest.advanceTimersByTimeAsync(30_000);

  expect(attemptSeconds).toEqual([0, 2, 6, 14, 30]);
});

test('one sync runs at a time', async () => {
  const intercept = jest.fn(() => new Promise(() => {}));
  device.network.intercept = intercept;

  for (let index = 0; index < 3; index += 1) {
    device.session.sync.syncNow();
    await jest.advanceTimersByTimeAsync(1);
  }

  expect(intercept).toHaveBeenCalledTimes(1);
});

test('stop abandons a hanging request and keeps its item', async () => {
  await saveTrip();
  device.network.intercept = () => new Promise(() => {});
  device.session.sync.syncNow();
  await jest.advanceTimersByTimeAsync(1);

  await device.session.sync.stop();

  expect(await listPayloads(device, 'outbox')).toHaveLength(1);
});

test('an interrupted download reports its progress and resumes after a relaunch', async () => {
  Array.from({ length: 2500 }, publishTrip);
  let requestCount = 0;
  device.network.intercept = (request, forward) =>
    requestCount++ === 0
      ? forward(request)
      : Promise.reject(new Error('timeout'));
  await syncDevices(device);
  expect(getSyncStatus(device).downloadProgress).toBeCloseTo(0.4);

  restoreNetwork(device);
  device = await device.relaunch();
  await jest.advanceTimersByTimeAsync(1);

  expect(await listPayloads(device, 'trips')).toHaveLength(2500);
  expect(listSyncPaths()).toHaveLength(3);
  expect(getSyncStatus(device).downloadProgress).toBeNull();
});

test('a change of an unknown entity is skipped', async () => {
  server.records.publish('careGoal', { id: createId() }, device.user.id);
  publishTrip();

  await syncDevices(device);

  expect(await listPayloads(device, 'trips')).toHaveLength(1);
});

test('notes queued offline under an expired token upload once each after sign-in', async () => {
  const { user } = device;
  setOffline(device, true);
  device.network.intercept = async request =>
    buildReply(request, 401, '{"code":"token_expired"}');
  for (let index = 0; index < 3; index += 1) {
    await saveVisitNote(device, { note: SECTION_TEXTS });
  }
  setOffline(device, false);
  await jest.advanceTimersByTimeAsync(1);
  expect(device.store.getState().auth.status).toBe('signedOut');

  restoreNetwork(device);
  await signIn(user);
  await syncDevices(device);

  const notes = listPushedBatches(server)
    .flat()
    .filter(item => item.entity === 'note');
  expect(notes).toHaveLength(3);
});

test('a second user neither sees nor sends the first user’s queued note', async () => {
  const { user } = device;
  setOffline(device, true);
  await saveVisitNote(device, { note: SECTION_TEXTS });
  await device.dispatch(signOut());
  setOffline(device, false);

  await signIn(buildUser());
  await device.session.records.save('patient', buildPatient(device.user));
  await syncDevices(device);
  expect(await listPayloads(device, 'notes')).toEqual([]);
  expect(server.records.list()).toHaveLength(1);

  await device.dispatch(signOut());
  await signIn(user);
  await syncDevices(device);
  expect(server.records.list().at(-1)).toMatchObject({
    entity: 'note',
    ownerId: user.id,
  });
});
