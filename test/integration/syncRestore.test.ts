import { readSnapshot } from '../../dev/simulation/invariants';
import {
  createAgencies,
  openSyncClient,
  syncToCompletion,
} from '../../dev/stack/syncClient';
import { startTemporaryServer } from '../../dev/stack/temporaryServer';
import { countUnsyncedChanges } from '../../src/database/outboxRepository';
import { createBackup, restoreBackup } from '../support/backup';
import { buildAppointment, buildPatient } from '../support/factories';
import {
  buildVisitNote,
  listEntityRecords,
  SECTION_TEXTS,
} from '../support/notes';
import { buildTrip } from '../support/travel';

let server;

beforeAll(async () => {
  server = await startTemporaryServer();
}, 420_000);

afterAll(() => server.stop());

const openClient = account => openSyncClient({ url: server.url, account });

async function syncClients(...clients) {
  for (const client of clients) {
    await syncToCompletion(client);
  }
}

test('after pg_restore and reset-epoch, phones put back everything since the backup', async () => {
  const [[admin, member]] = await createAgencies(server.environment, 1, 2);
  const [adminPhone, memberPhone, stalePhone] = await Promise.all(
    [admin, member, member].map(openClient),
  );
  const patient = buildPatient(admin);
  const [deletedTrip, editedTrip] = [buildTrip(member), buildTrip(member)];
  await adminPhone.records.save('patient', patient);
  await memberPhone.records.save('trip', deletedTrip);
  await memberPhone.records.save('trip', editedTrip);
  await syncClients(adminPhone, memberPhone, stalePhone);
  const backup = createBackup(server);

  const chart = buildVisitNote(member, {
    note: { ...SECTION_TEXTS, status: 'signed' },
  });
  for (const [entity, record] of listEntityRecords(chart)) {
    await memberPhone.records.save(entity, record);
  }
  await memberPhone.records.save(
    'appointment',
    buildAppointment(member, patient),
  );
  await memberPhone.records.update('patient', patient.id, {
    mrn: 'after backup',
  });
  await memberPhone.records.remove('trip', deletedTrip.id);
  await syncClients(memberPhone, adminPhone);
  await memberPhone.records.update('trip', editedTrip.id, {
    purpose: 'Pending',
  });
  const expectedAdminRecords = await readSnapshot(adminPhone);
  await restoreBackup(server, backup);

  await syncClients(
    stalePhone,
    adminPhone,
    memberPhone,
    stalePhone,
    adminPhone,
  );

  const newPhone = await openClient(member);
  await syncClients(newPhone);
  const serverRecords = await readSnapshot(newPhone);
  expect(serverRecords).toMatchObject(expectedAdminRecords);
  expect(serverRecords[editedTrip.id].record.purpose).toBe('Pending');
  expect(serverRecords[deletedTrip.id]).toBeUndefined();
  expect(await readSnapshot(adminPhone)).toEqual(expectedAdminRecords);
  for (const phone of [memberPhone, stalePhone]) {
    expect(await readSnapshot(phone)).toEqual(serverRecords);
    expect(await countUnsyncedChanges(phone.database)).toBe(0);
  }
}, 420_000);
