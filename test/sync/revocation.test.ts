import { InMemoryServer } from '../server/InMemoryServer';
import { buildPatient } from '../support/factories';
import { saveVisitNote, SECTION_TEXTS } from '../support/notes';
import {
  buildReply,
  createColleagueDevices,
  getSyncStatus,
  listPayloads,
  listPushedBatches,
  restoreNetwork,
  syncDevices,
} from '../support/sync';
import { buildTrip } from '../support/travel';

let server;
let device;
let member;
let chart;
let onPurged;

beforeEach(async () => {
  server = new InMemoryServer();
  [device] = await createColleagueDevices(server);
  member = device.user;
  chart = await saveVisitNote(device, { note: SECTION_TEXTS });
  await syncDevices(device);
  onPurged = jest.fn();
  device.session.sync.onScopePurged(onPurged);
});

const removeMember = () =>
  server.createToken({ ...member, orgId: null, role: 'solo' });
const editNote = () =>
  device.session.records.update('note', chart.note.id, { plan: 'Pending' });

test('removal purges the organization’s records and keeps the user’s own', async () => {
  const { records } = device.session;
  await records.save(
    'patient',
    buildPatient(member, { orgId: null, mrn: 'private' }),
  );
  await records.save('trip', buildTrip(member, { visitId: chart.visit.id }));
  removeMember();

  await syncDevices(device);

  expect(await listPayloads(device, 'patients')).toMatchObject([
    { mrn: 'private' },
  ]);
  expect(await listPayloads(device, 'notes')).toEqual([]);
  expect(await listPayloads(device, 'trips')).toHaveLength(1);
  expect(onPurged.mock.calls).toEqual([[member.orgId]]);
});

test('a chart that was made offline after the removal leaves no failed item', async () => {
  await saveVisitNote(device, { note: { plan: 'New chart' } });
  removeMember();

  await syncDevices(device);

  expect(getSyncStatus(device)).toMatchObject({
    pendingCount: 0,
    failedCount: 0,
  });
  expect(await listPayloads(device, 'patients')).toEqual([]);
  expect(await listPayloads(device, 'notes')).toEqual([]);
});

test('the scope is hidden at once, and purged only after its items are acknowledged', async () => {
  await editNote();
  removeMember();
  device.network.intercept = async (request, forward) =>
    request.method === 'post'
      ? buildReply(request, 503, '{"code":"service_unavailable"}')
      : forward(request);
  await syncDevices(device);
  expect(await listPayloads(device, 'notes')).toEqual([]);
  expect(onPurged).not.toHaveBeenCalled();

  restoreNetwork(device);
  await syncDevices(device);

  expect(listPushedBatches(server).at(-1)).toMatchObject([
    { payload: { plan: 'Pending' } },
  ]);
  expect(onPurged).toHaveBeenCalledTimes(1);
});

test('a 403 alone purges nothing', async () => {
  device.network.intercept = async request =>
    buildReply(request, 403, '{"code":"forbidden"}');

  await syncDevices(device);

  expect(await listPayloads(device, 'notes')).toHaveLength(1);
});

test('a private patient whose sharing was refused is kept', async () => {
  const patient = buildPatient(member, { orgId: null });
  await device.session.records.save('patient', patient);
  await syncDevices(device);
  await device.session.records.update('patient', patient.id, {
    orgId: member.orgId,
  });
  removeMember();

  await syncDevices(device);

  expect(await listPayloads(device, 'patients')).toMatchObject([
    { id: patient.id },
  ]);
});

test('rejoining pulls the organization from zero', async () => {
  removeMember();
  await syncDevices(device);

  server.createToken(member);
  await syncDevices(device);

  expect(await listPayloads(device, 'notes')).toHaveLength(1);
});
