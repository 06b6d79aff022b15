import { waitUntil } from '../../../dev/stack/waitUntil';
import { Dictation } from '../../../src/actions/notes/Dictation';
import { loadOwnNote } from '../../../src/actions/notes/noteActions';
import { listSegments } from '../../../src/database/dictationRepository';
import {
  getVisitNote,
  listAddenda,
} from '../../../src/database/noteRepository';
import { createDevice } from '../../support/device';
import { saveVisitNote, SECTION_TEXTS } from '../../support/notes';

let device;
let speech;
let note;
let dictation;

async function loadNote(session = device.session) {
  return (await getVisitNote(session.database, note.visitId)).note;
}

function waitForPause() {
  return waitUntil(
    'the microphone to be released',
    async () => !speech.getActiveMode(),
  );
}

describe('Dictation', () => {
  beforeEach(async () => {
    device = await createDevice();
    speech = device.fakes.speech;
    const { visit } = await saveVisitNote(device);
    note = await loadOwnNote(device.session, visit.id);
    dictation = new Dictation(device.session, note);
  });

  afterEach(() => dictation.pause());

  test('resuming adds to the transcript and to the recorded time', async () => {
    for (const text of ['Pain 4 of 10\nNo falls', 'Walked 50 feet']) {
      await dictation.start();
      device.fakes.environment.advanceClock(600_000);
      speech.speak(text);
      await dictation.pause();
      device.fakes.environment.advanceClock(600_000);
    }

    const { transcript, recordedSec } = await loadNote();
    expect(transcript).toBe('Pain 4 of 10\nNo falls\nWalked 50 feet');
    expect(Math.floor(recordedSec / 60)).toBe(20);
  });

  test('words survive an app kill in the middle of an utterance', async () => {
    await dictation.start();
    speech.speak('BP 132 over 78');
    await waitUntil(
      'the segment',
      async () => (await listSegments(device.session.database, note.id))[0],
    );

    // The killed process reports its closed database when the test ends.
    jest
      .spyOn(device.fakes.crashReporter, 'report')
      .mockImplementation(() => {});
    const { session } = await device.relaunch();

    const transcript = await waitUntil(
      'the transcript',
      async () => (await loadNote(session)).transcript,
    );
    expect(transcript).toBe('BP 132 over 78');
  });

  test('a screen lock pauses the recording', async () => {
    await dictation.start();

    device.fakes.environment.appStatus.set('background');
    await waitForPause();

    expect(dictation.getState()).toEqual({
      status: 'paused',
      reason: 'interrupted',
    });
  });

  test('recording stops at 60 minutes, keeps the words and does not resume', async () => {
    await dictation.start();
    speech.speak('Last words');

    device.fakes.environment.advanceClock(3_600_000);
    await waitForPause();
    await dictation.start();

    expect(dictation.getState()).toEqual({
      status: 'paused',
      reason: 'limit_reached',
    });
    expect((await loadNote()).transcript).toBe('Last words');
  });

  test('a recording with no words creates no note', async () => {
    await dictation.start();
    await dictation.pause();

    expect(await loadNote()).toBeNull();
  });

  test.each(['network_only', 'model_missing'])(
    'a %s recognizer uses the network only after consent',
    async recognizer => {
      speech.recognizer.set(recognizer);

      await dictation.start();
      await waitUntil('the question', async () => dictation.getState().reason);
      expect(dictation.getState()).toEqual({
        status: 'blocked',
        reason: 'consent_required',
      });
      expect(speech.getActiveMode()).toBeNull();
      await dictation.allowNetwork();

      expect(speech.getActiveMode()).toBe('network');
    },
  );

  test('words that could not be stored are saved by the next attempt', async () => {
    jest
      .spyOn(device.fakes.crashReporter, 'report')
      .mockImplementation(() => {});
    await dictation.start();
    const write = jest
      .spyOn(device.session.database, 'write')
      .mockRejectedValue(new Error('disk full'));
    speech.speak('BP 132 over 78');
    await waitForPause();
    expect(await dictation.pause()).toBe(false);

    write.mockRestore();
    await dictation.pause();

    expect((await loadNote()).transcript).toBe('BP 132 over 78');
  });

  test('words for a note that was signed meanwhile become an unsigned addendum', async () => {
    await dictation.start();
    speech.speak('Daughter called');
    await device.session.records.save('note', {
      ...note,
      ...SECTION_TEXTS,
      status: 'signed',
    });

    await dictation.pause();

    expect(
      await listAddenda(device.session.database, note.id, device.user.id),
    ).toMatchObject([{ body: 'Daughter called', status: 'draft' }]);
  });
});
