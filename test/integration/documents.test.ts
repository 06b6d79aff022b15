import axios from 'axios';
import { pushRecords } from '../../dev/stack/accounts';
import { startTemporaryServer } from '../../dev/stack/temporaryServer';
import { waitUntil } from '../../dev/stack/waitUntil';
import {
  attachDocument,
  deleteDocument,
  loadDocumentUri,
  retryUpload,
} from '../../src/actions/documents/documentActions';
import {
  countPendingUploads,
  listDocuments,
} from '../../src/database/documentRepository';
import { createBackup, restoreBackup } from '../support/backup';
import { createDevice } from '../support/device';
import { buildPatient } from '../support/factories';
import { addMember, createAdmin, removeMember } from '../support/serverTeam';

const CONTENT = '%PDF-1.7 protocol';

let server;
let admin;
let member;
let patient;

beforeAll(async () => {
  server = await startTemporaryServer();
}, 120_000);
afterAll(() => server.stop());

beforeEach(async () => {
  admin = await createAdmin(server);
  member = await addMember(server, admin);
  patient = buildPatient(admin.user);
  await pushRecords(admin, [['patient', patient]]);
});

/** The app on the real server. `network.sendFileRequest` may replace file transfers. */
async function openDevice(account, network = {}) {
  const httpAdapter = axios.getAdapter('http');
  const sendRequest = config =>
    httpAdapter({
      ...config,
      url: server.url + config.url.replace(/^https:\/\/[^/]+/, ''),
    });
  const device = await createDevice({
    user: account.user,
    server: {
      createToken: () => account.token,
      adapter: config =>
        config.url.endsWith('/file') && network.sendFileRequest
          ? network.sendFileRequest(config)
          : sendRequest(config),
    },
  });
  await device.session.sync.syncNow();
  return device;
}

async function readEntry(device) {
  const { entries } = await listDocuments(
    device.session.database,
    patient.id,
    1,
  );
  return entries[0];
}

async function attachPdf(device, content = CONTENT) {
  const blob = new Blob([content], { type: 'application/pdf' });
  device.fakes.documents.queuedPicks.push({ name: 'Protocol.pdf', blob });
  await attachDocument(device.session, patient.id, 'files');
  return (await readEntry(device)).record;
}

function waitForUpload(device) {
  return waitUntil('the upload', async () => {
    await device.session.sync.syncNow();
    const entry = await readEntry(device);
    return entry?.record.storageId && entry.record;
  });
}

function waitForNoFiles(device) {
  return waitUntil('an empty directory', async () => {
    await device.session.sync.syncNow();
    const names = await device.fakes.documents.listStoredNames(device.user.id);
    return names.length === 0;
  });
}

async function readContent(device, record) {
  return (await fetch(await loadDocumentUri(device.session, record))).text();
}

function buildReply(config, status, data) {
  return { status, data, headers: {}, config };
}

function waitForAbort({ signal }) {
  return new Promise((_resolve, reject) => (signal.onabort = reject));
}

test('a colleague’s document stays readable offline once downloaded', async () => {
  await attachPdf(await openDevice(admin));
  const reader = await openDevice(member);
  const record = await waitForUpload(reader);
  await loadDocumentUri(reader.session, record);

  reader.fakes.environment.isAirplaneMode.set(true);

  expect(await readContent(await reader.relaunch(), record)).toBe(CONTENT);
});

test('a stalled upload shows its progress and does not block record sync', async () => {
  const device = await openDevice(admin, {
    sendFileRequest(config) {
      config.onUploadProgress({ progress: 0.4 });
      return waitForAbort(config);
    },
  });
  const { id } = await attachPdf(device);
  const { documentTransfers, records, sync } = device.session;
  await waitUntil(
    'progress',
    () => documentTransfers.progress.getPercentage(id) === 40,
  );

  await records.update('patient', patient.id, { diagnosis: 'Gout' });
  await sync.syncNow();

  const colleague = await openDevice(member);
  expect(
    await colleague.session.records.get('patient', patient.id),
  ).toMatchObject({ diagnosis: 'Gout' });
});

test('an upload cut off by a kill starts again at the next launch', async () => {
  const network = { sendFileRequest: jest.fn(waitForAbort) };
  const device = await openDevice(admin, network);
  await attachPdf(device);
  await waitUntil('the request', () => network.sendFileRequest.mock.calls[0]);

  network.sendFileRequest = null;
  const record = await waitForUpload(await device.relaunch());

  expect(await readContent(await openDevice(member), record)).toBe(CONTENT);
});

test('a refused upload keeps its file and can be retried', async () => {
  const network = {
    sendFileRequest: async config => buildReply(config, 413, 'Too large'),
  };
  const device = await openDevice(admin, network);
  const { id } = await attachPdf(device);
  await waitUntil(
    'the refusal',
    async () => (await readEntry(device)).fileState === 'failed',
  );

  network.sendFileRequest = null;
  await retryUpload(device.session, id);

  expect(await waitForUpload(device)).toMatchObject({ id });
});

test('a captive portal’s page is not kept as the document', async () => {
  await attachPdf(await openDevice(admin));
  const reader = await openDevice(member, {
    sendFileRequest: async config => buildReply(config, 200, 'Join our Wi-Fi'),
  });
  const record = await waitForUpload(reader);

  await expect(loadDocumentUri(reader.session, record)).rejects.toMatchObject({
    code: 'unreachable',
  });
  expect((await readEntry(reader)).fileState).toBeNull();
});

test('deleting a document removes its file from each phone', async () => {
  const owner = await openDevice(admin);
  await attachPdf(owner);
  const reader = await openDevice(member);
  const record = await waitForUpload(reader);
  await loadDocumentUri(reader.session, record);

  await deleteDocument(owner.session, record.id);

  expect(await waitForNoFiles(owner)).toBe(true);
  expect(await waitForNoFiles(reader)).toBe(true);
});

test('a removed member’s phone drops the files that it downloaded', async () => {
  await attachPdf(await openDevice(admin));
  const reader = await openDevice(member);
  await loadDocumentUri(reader.session, await waitForUpload(reader));

  await removeMember(admin, member);

  expect(await waitForNoFiles(reader)).toBe(true);
});

test('a removed member’s pending file is uploaded before it is dropped', async () => {
  const device = await openDevice(member);
  device.fakes.environment.isAirplaneMode.set(true);
  await attachPdf(device);
  await removeMember(admin, member);

  device.fakes.environment.isAirplaneMode.set(false);
  await waitForNoFiles(device);
  const { entries } = await admin.api.get('/organizations/quarantine');
  await admin.api.post('/organizations/quarantine/{itemId}/accept', {
    path: { itemId: entries[0].id },
  });

  const reader = await openDevice(admin);
  expect(await readContent(reader, await waitForUpload(reader))).toBe(CONTENT);
});

test('an empty file is refused and leaves nothing behind', async () => {
  const device = await openDevice(admin);

  await expect(attachPdf(device, '')).rejects.toMatchObject({ code: 'empty' });

  expect(device.fakes.documents.temporaryUris.size).toBe(0);
  expect(await countPendingUploads(device.session.database)).toBe(0);
});

// Last in this file, because the restore stops the worker.
test('after a restore from backup, a running app uploads the lost files again', async () => {
  const network = { sendFileRequest: jest.fn(waitForAbort) };
  const device = await openDevice(admin, network);
  const { isAirplaneMode } = device.fakes.environment;
  const recordInBackup = await attachPdf(
    device,
    'only the record is backed up',
  );
  await waitUntil('the request', () => network.sendFileRequest.mock.calls[0]);
  const backup = createBackup(server);
  network.sendFileRequest = null;
  isAirplaneMode.set(true);
  const laterRecord = await attachPdf(device, 'nothing is backed up');
  isAirplaneMode.set(false);
  await waitForUpload(device);
  isAirplaneMode.set(true);

  await restoreBackup(server, backup);
  isAirplaneMode.set(false);

  const reader = await openDevice(member);
  await waitForUpload(reader);
  expect(await readContent(reader, recordInBackup)).toBe(
    'only the record is backed up',
  );
  expect(await readContent(reader, laterRecord)).toBe('nothing is backed up');
}, 180_000);
