import { restoreReplacedEdit } from '../../src/actions/sync/syncActions';
import { InMemoryServer } from '../server/InMemoryServer';
import { buildPatient } from '../support/factories';
import { saveVisitNote, SECTION_TEXTS } from '../support/notes';
import {
  createColleagueDevices,
  createSyncedDevice,
  dropReply,
  listPayloads,
  restoreNetwork,
  setOffline,
  syncDevices,
} from '../support/sync';

const HOUR_MS = 3_600_000;
let server;
let first;
let second;
let patient;

beforeEach(async () => {
  server = new InMemoryServer();
  [first, second] = await createColleagueDevices(server);
  patient = buildPatient(first.user);
  // The record predates every edit, and the first phone's edits predate the second's.
  first.fakes.environment.advanceClock(-3 * HOUR_MS);
  await first.session.records.save('patient', patient);
  first.fakes.environment.advanceClock(HOUR_MS);
  await syncDevices(first, second);
});

const editPatient = (device, changes) =>
  device.session.records.update('patient', patient.id, changes);
const getPatient = device => device.session.records.get('patient', patient.id);

test('an edit made at 09:00 and pushed at 11:00 reaches a phone that pulled at 10:00', async () => {
  setOffline(first, true);
  await editPatient(first, { mrn: 'offline' });
  await second.session.records.save('patient', buildPatient(second.user));
  await syncDevices(second);
  setOffline(first, false);

  await syncDevices(first, second);

  expect(await getPatient(second)).toMatchObject({ mrn: 'offline' });
});

test.each([
  ['first', () => [first, second, first]],
  ['last', () => [second, first, second]],
])(
  'the earlier of two edits is kept for its author when it is pushed %s',
  async (_name, listDevices) => {
    await editPatient(first, { mrn: 'earlier' });
    await editPatient(second, { payer: 'later' });

    await syncDevices(...listDevices());

    expect(await getPatient(first)).toMatchObject({
      mrn: patient.mrn,
      payer: 'later',
    });
    expect(await listPayloads(first, 'replaced_edits')).toMatchObject([
      { payload: { mrn: 'earlier' } },
    ]);
    expect(await listPayloads(second, 'replaced_edits')).toEqual([]);
  },
);

test('a restored edit reaches the colleague', async () => {
  await editPatient(first, { mrn: 'earlier' });
  await editPatient(second, { mrn: 'later' });
  await syncDevices(second, first);
  const [edit] = await listPayloads(first, 'replaced_edits');

  await restoreReplacedEdit(first.session, edit.id);
  await syncDevices(first, second);

  expect(await getPatient(second)).toMatchObject({ mrn: 'earlier' });
  expect(await listPayloads(first, 'replaced_edits')).toEqual([]);
});

test('an edit on top of a lost edit still conflicts with the winner', async () => {
  await editPatient(first, { mrn: 'lost' });
  await editPatient(second, { payer: 'winner' });
  await syncDevices(second);
  first.network.intercept = dropReply;
  await syncDevices(first);
  first.fakes.environment.advanceClock(5 * HOUR_MS);
  await editPatient(first, { mrn: 'latest' });
  restoreNetwork(first);

  await syncDevices(first, second);

  expect(await listPayloads(second, 'replaced_edits')).toMatchObject([
    { payload: { payer: 'winner' } },
  ]);
});

test('an automatic write is no conflict, and its fields are kept', async () => {
  await editPatient(first, { mrn: 'edited' });
  const { payload } = server.records.get('patient', patient.id);
  server.records.publish('patient', { ...payload, lat: 40 }, patient.orgId);

  await syncDevices(first);

  expect(await getPatient(first)).toMatchObject({ mrn: 'edited', lat: 40 });
  expect(await listPayloads(first, 'replaced_edits')).toEqual([]);
});

describe('a signed note', () => {
  let note;
  const editNote = (device, changes) =>
    device.session.records.update('note', note.id, changes);

  beforeEach(async () => {
    ({ note } = await saveVisitNote(first, {
      note: { ...SECTION_TEXTS, status: 'draft' },
    }));
    await syncDevices(first);
  });

  test('turns the other phone’s edit into one unsigned addendum', async () => {
    const tablet = await createSyncedDevice({ server, user: first.user });
    await editNote(first, { status: 'signed' });
    await editNote(tablet, { plan: 'Discharge next week.' });

    await syncDevices(first, tablet, tablet);

    expect(await listPayloads(tablet, 'notes')).toMatchObject([
      { status: 'signed', plan: SECTION_TEXTS.plan },
    ]);
    expect(await listPayloads(tablet, 'addenda')).toMatchObject([
      { status: 'draft', body: 'Plan: Discharge next week.' },
    ]);
  });

  test('does not change on the phone when a late autosave arrives', async () => {
    await editNote(first, { status: 'signed' });

    await editNote(first, { status: 'draft', plan: 'Late' });

    expect(await listPayloads(first, 'notes')).toMatchObject([
      { status: 'signed', plan: SECTION_TEXTS.plan },
    ]);
  });

  test('keeps each of two unsent late edits', async () => {
    await editNote(first, { status: 'signed' });
    await editNote(first, { plan: 'First' });
    await editNote(first, { objective: 'Second' });

    await syncDevices(first);

    expect(await listPayloads(first, 'addenda')).toMatchObject([
      { body: 'Plan: First' },
      { body: 'Objective: Second' },
    ]);
  });
});
