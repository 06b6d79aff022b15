import { waitUntil } from '../../../dev/stack/waitUntil';
import {
  requestDraft,
  saveTyping,
  signNote,
} from '../../../src/actions/notes/noteActions';
import { HttpError } from '../../server/InMemoryServer';
import { createDevice } from '../../support/device';
import { saveVisitNote, SECTION_TEXTS } from '../../support/notes';

const TRANSCRIPT = 'Walter has pain three out of ten';

let device;
let note;

function setReply(handler) {
  device.server.setHandler('post', '/notes/draft', handler);
}

function listDraftRequests() {
  return device.server.requests.filter(({ path }) => path === '/notes/draft');
}

function loadNote({ session } = device) {
  return session.records.get('note', note.id);
}

function waitForDraft(draftingDevice) {
  return waitUntil('the draft', async () => {
    const stored = await loadNote(draftingDevice);
    return stored.status === 'draft' ? stored : undefined;
  });
}

async function requestOffline() {
  device.fakes.environment.isAirplaneMode.set(true);
  await requestDraft(device.session, note.visitId);
}

function reconnect({ fakes } = device) {
  fakes.environment.isAirplaneMode.set(false);
}

beforeEach(async () => {
  device = await createDevice();
  ({ note } = await saveVisitNote(device, {
    note: { status: 'recording', transcript: TRANSCRIPT },
  }));
  setReply(() => SECTION_TEXTS);
});

test('the request has only the redacted transcript and the discipline', async () => {
  await requestDraft(device.session, note.visitId);
  await waitForDraft();

  expect(listDraftRequests().map(({ body }) => body)).toEqual([
    { transcript: '[NAME_1] has pain three out of ten', discipline: 'PT' },
  ]);
});

test('identifiers are restored in sections, sentences and flags', async () => {
  const text = '[NAME_1] has pain 3/10.';
  setReply(({ body }) => ({
    ...SECTION_TEXTS,
    subjective: text,
    sentences: [{ section: 'subjective', text, sourceText: body.transcript }],
    reviewFlags: [
      {
        reason: 'self_correction',
        section: 'subjective',
        sentence: text,
        text: '[NAME_1]',
      },
    ],
  }));

  await requestDraft(device.session, note.visitId);

  expect(await waitForDraft()).toMatchObject({
    subjective: 'Walter has pain 3/10.',
    sentences: [{ text: 'Walter has pain 3/10.', sourceText: TRANSCRIPT }],
    reviewFlags: [{ sentence: 'Walter has pain 3/10.', text: 'Walter' }],
  });
});

test('a note queued offline is drafted after a relaunch and a reconnection', async () => {
  await requestOffline();
  const relaunched = await device.relaunch();
  expect((await loadNote(relaunched)).status).toBe('awaiting_ai');

  reconnect(relaunched);

  expect(await waitForDraft(relaunched)).toMatchObject(SECTION_TEXTS);
});

test.each([
  ['lacks a section', () => ({ subjective: 'Pain.' })],
  [
    'has four empty sections',
    () => ({ subjective: '', objective: '', assessment: '', plan: '' }),
  ],
  [
    'invents a placeholder',
    () => ({ ...SECTION_TEXTS, plan: 'Call [NAME_7].' }),
  ],
  ['is a refusal', () => Promise.reject(new HttpError(422, 'invalid_input'))],
])(
  'a reply that %s puts the transcript in Subjective and marks the draft',
  async (_name, handler) => {
    setReply(handler);

    await requestDraft(device.session, note.visitId);

    expect(await waitForDraft()).toMatchObject({
      subjective: TRANSCRIPT,
      plan: '',
      isDraftMalformed: true,
    });
  },
);

test('a server error leaves the note awaiting, and the next sync drafts it', async () => {
  setReply(() => Promise.reject(new HttpError(503, 'service_unavailable')));
  await requestDraft(device.session, note.visitId);
  await device.session.draftQueue.run();
  expect((await loadNote()).status).toBe('awaiting_ai');

  setReply(() => SECTION_TEXTS);
  await device.session.sync.syncNow();

  expect(await waitForDraft()).toMatchObject(SECTION_TEXTS);
});

test('a pending reply is collected by repeating the same request', async () => {
  setReply(() =>
    listDraftRequests().length === 1 ? { retryAfterSeconds: 1 } : SECTION_TEXTS,
  );

  await requestDraft(device.session, note.visitId);
  await waitForDraft();

  const [first, ...others] = listDraftRequests();
  expect(others).toEqual([first]);
});

test('a late draft fills the empty sections and only suggests text for a typed one', async () => {
  await requestOffline();
  await saveTyping(device.session, note.visitId, 'plan', {
    text: 'Call the surgeon.',
    baseText: '',
  });

  reconnect();

  expect(await waitForDraft()).toMatchObject({
    objective: SECTION_TEXTS.objective,
    plan: 'Call the surgeon.',
    suggestions: [{ section: 'plan', text: SECTION_TEXTS.plan }],
  });
});

test('typing that is saved just after the draft keeps the drafted text as a suggestion', async () => {
  await requestDraft(device.session, note.visitId);
  await waitForDraft();

  await saveTyping(device.session, note.visitId, 'plan', {
    text: 'Call',
    baseText: '',
  });

  expect(await loadNote()).toMatchObject({
    plan: 'Call',
    suggestions: [{ section: 'plan', text: SECTION_TEXTS.plan }],
  });
});

test('a draft in flight does not change a note that is signed meanwhile', async () => {
  const typedTexts = {
    subjective: 'S',
    objective: 'O',
    assessment: 'A',
    plan: 'P',
  };
  await device.session.records.update('note', note.id, typedTexts);
  setReply(async () => {
    await signNote(device.session, device.user, note.visitId, typedTexts);
    return SECTION_TEXTS;
  });

  await requestDraft(device.session, note.visitId);
  await device.session.draftQueue.run();

  expect(await loadNote()).toMatchObject({
    ...typedTexts,
    status: 'signed',
    suggestions: [],
  });
});

test('another device does not draft the note unless asked', async () => {
  await device.session.records.update('note', note.id, {
    status: 'awaiting_ai',
  });
  await device.session.sync.syncNow();
  const otherDevice = await createDevice({
    server: device.server,
    user: device.user,
  });
  await otherDevice.session.sync.syncNow();
  await otherDevice.session.draftQueue.run();
  expect(listDraftRequests()).toEqual([]);

  await requestDraft(otherDevice.session, note.visitId);

  expect(await waitForDraft(otherDevice)).toMatchObject(SECTION_TEXTS);
});

test('added dictation sends only the new words and appends their draft', async () => {
  await device.session.records.update('note', note.id, {
    plan: 'Continue.',
    draftedLength: TRANSCRIPT.length,
    transcript: `${TRANSCRIPT}\norder a shower chair`,
  });
  setReply(({ body }) => ({
    subjective: '',
    objective: '',
    assessment: '',
    plan: body.transcript,
  }));

  await requestDraft(device.session, note.visitId);

  expect((await waitForDraft()).plan).toBe('Continue. order a shower chair');
});
