import {
  discardChange,
  retryFailedChanges,
} from '../../src/actions/sync/syncActions';
import { loadSyncOverview } from '../../src/database/syncOverviewRepository';
import { InMemoryServer } from '../server/InMemoryServer';
import { buildAppointment, buildPatient } from '../support/factories';
import { saveVisitNote, SECTION_TEXTS } from '../support/notes';
import {
  buildReply,
  createSyncedDevice,
  dropReply,
  getSyncStatus,
  listPayloads,
  listPushedBatches,
  restoreNetwork,
  syncDevices,
} from '../support/sync';
import { buildTrip } from '../support/travel';

const INVALID_ADDRESS = 'x'.repeat(301);
let server;
let device;
let records;
let patient;

beforeEach(async () => {
  server = new InMemoryServer();
  device = await createSyncedDevice({ server });
  ({ records } = device.session);
  patient = buildPatient(device.user);
});

const getServerPatient = () =>
  server.records.get('patient', patient.id)?.payload;
const editPatient = changes => records.update('patient', patient.id, changes);
const saveTrips = (count, overrides) =>
  records.transact(transaction => {
    for (let index = 0; index < count; index += 1) {
      transaction.save('trip', buildTrip(device.user, overrides));
    }
  });

test('edits that have not been sent merge into one item', async () => {
  await records.save('patient', patient);
  await editPatient({ mrn: '1' });
  await editPatient({ payer: 'Medicare' });

  await syncDevices(device);

  expect(listPushedBatches(server)).toMatchObject([
    [{ payload: { mrn: '1', payer: 'Medicare' } }],
  ]);
});

test('an edit of a synchronized record sends only its changed fields', async () => {
  await records.save('patient', patient);
  await syncDevices(device);

  await editPatient({ mrn: '1' });
  await syncDevices(device);

  const [item] = listPushedBatches(server)[1];
  expect(Object.keys(item.payload)).toEqual(['mrn', 'updatedAt']);
});

test('a sent item is repeated unchanged, and a later edit follows on its result', async () => {
  await records.save('patient', patient);
  device.network.intercept = dropReply;
  await syncDevices(device);
  await editPatient({ mrn: '1' });
  restoreNetwork(device);

  await syncDevices(device);

  const [[first], [repeated], [later]] = listPushedBatches(server);
  expect(repeated).toEqual(first);
  expect(later).toMatchObject({ baseVersion: 1, payload: { mrn: '1' } });
});

test('each attempt is counted', async () => {
  await records.save('patient', patient);
  device.network.intercept = dropReply;

  await syncDevices(device, device, device);

  const { waiting } = await loadSyncOverview(device.session.database);
  expect(waiting).toMatchObject([{ attempts: 3 }]);
});

test('a parent is sent before a child that was queued earlier', async () => {
  await records.save('appointment', buildAppointment(device.user, patient));
  await records.save('patient', patient);

  await syncDevices(device);

  const entities = listPushedBatches(server)[0].map(item => item.entity);
  expect(entities).toEqual(['patient', 'appointment']);
});

test.each([
  ['a 429', 429, '{"code":"rate_limited"}'],
  ['a 500', 500, '{"code":"internal_error"}'],
  ['a captive portal’s page', 200, '<html>Accept the terms</html>'],
  ['a captive portal’s refusal', 403, '<html>Forbidden</html>'],
  ['a captive portal’s JSON', 200, '{"login":true}'],
])('%s leaves the item pending', async (_name, status, data) => {
  await records.save('patient', patient);
  device.network.intercept = async request => buildReply(request, status, data);

  await syncDevices(device);

  expect(getSyncStatus(device)).toMatchObject({
    pendingCount: 1,
    failedCount: 0,
    isRetrying: true,
  });
  expect(device.fakes.crashReporter.errors).toEqual([]);
});

test('a refused item fails its own record and no other', async () => {
  await records.save('patient', { ...patient, address: INVALID_ADDRESS });
  await saveTrips(1);

  await syncDevices(device);

  expect(getSyncStatus(device)).toMatchObject({
    pendingCount: 0,
    failedCount: 1,
  });
});

describe('the children of a refused parent', () => {
  beforeEach(async () => {
    ({ patient } = await saveVisitNote(device, {
      patient: { address: INVALID_ADDRESS },
      note: SECTION_TEXTS,
    }));
    await syncDevices(device);
  });

  test('stay pending and are not sent again', async () => {
    await syncDevices(device);

    expect(getSyncStatus(device)).toMatchObject({
      pendingCount: 3,
      failedCount: 1,
    });
    expect(listPushedBatches(server)).toHaveLength(1);
  });

  test('are listed under their patient’s name', async () => {
    const { waiting } = await loadSyncOverview(device.session.database);

    expect(waiting.map(change => change.patientName)).toEqual(
      Array(3).fill('Walter Okafor'),
    );
  });

  test('follow once the parent is corrected', async () => {
    await editPatient({ address: '9 Elm St' });
    await syncDevices(device);

    expect(server.records.list()).toHaveLength(4);
  });

  test('are discarded with it', async () => {
    await discardChange(device.session, {
      entity: 'patient',
      recordId: patient.id,
    });
    await syncDevices(device);

    expect(await listPayloads(device, 'notes')).toEqual([]);
    expect(getSyncStatus(device)).toMatchObject({
      pendingCount: 0,
      failedCount: 0,
    });
  });
});

test('discarding an edit applies the copy that pull stored beside it', async () => {
  await records.save('patient', patient);
  await syncDevices(device);
  await editPatient({ address: INVALID_ADDRESS });
  server.records.publish(
    'patient',
    { ...getServerPatient(), lat: 40 },
    device.user.id,
  );
  await syncDevices(device);
  expect(await records.get('patient', patient.id)).toMatchObject({
    address: INVALID_ADDRESS,
  });

  await discardChange(device.session, {
    entity: 'patient',
    recordId: patient.id,
  });

  expect(await records.get('patient', patient.id)).toMatchObject({
    address: patient.address,
    lat: 40,
  });
});

test('a failed item can be retried', async () => {
  const orgId = patient.id;
  await records.save('patient', { ...patient, orgId });
  await syncDevices(device);
  server.createToken({ ...device.user, orgId });

  await retryFailedChanges(device.session);

  expect(getServerPatient()).toMatchObject({ orgId });
});

test('more than 500 items go in several batches', async () => {
  await saveTrips(1100);

  await syncDevices(device);

  expect(listPushedBatches(server).map(items => items.length)).toEqual([
    500, 500, 100,
  ]);
});

test('long notes go in batches that the server accepts', async () => {
  const text = '語'.repeat(100_000);
  for (let index = 0; index < 6; index += 1) {
    await saveVisitNote(device, {
      note: { transcript: text, plan: text, objective: text, subjective: text },
    });
  }

  await syncDevices(device);

  expect(listPushedBatches(server)).toHaveLength(3);
  expect(server.records.list()).toHaveLength(24);
});

function limitBody(maxLength) {
  device.network.intercept = async (request, forward) =>
    request.data?.length > maxLength
      ? buildReply(request, 413, '<html>Too large</html>')
      : forward(request);
}

test('a batch that a proxy finds too large is split', async () => {
  await saveTrips(40);
  limitBody(3000);

  await syncDevices(device);

  expect(server.records.list()).toHaveLength(40);
});

test('a single item that is too large fails', async () => {
  await saveTrips(1);
  limitBody(100);

  await syncDevices(device);

  expect(getSyncStatus(device).failedCount).toBe(1);
});

test('a record deleted on a phone with a slow clock can be created again', async () => {
  const trip = buildTrip(device.user);
  await records.save('trip', trip);
  await syncDevices(device);
  device.fakes.environment.advanceClock(-86_400_000);
  await records.remove('trip', trip.id);
  await syncDevices(device);

  await records.save('trip', trip);
  await syncDevices(device);

  expect(server.records.get('trip', trip.id).isDeleted).toBe(false);
});

test('applyServerRecord ignores an older version', async () => {
  await records.applyServerRecord('patient', { ...patient, mrn: 'new' }, 7);

  await records.applyServerRecord('patient', { ...patient, mrn: 'old' }, 6);

  expect(await records.get('patient', patient.id)).toMatchObject({
    mrn: 'new',
  });
});
