import {
  buildNotePdf,
  buildNoteText,
} from '../../../src/actions/notes/noteExport';
import {
  saveTyping,
  signNote,
  skipNote,
} from '../../../src/actions/notes/noteActions';
import { createAutosave } from '../../../src/actions/notes/autosave';
import {
  getLastPlan,
  listAddenda,
  listUnsignedNotes,
} from '../../../src/database/noteRepository';
import { createId } from '../../../src/domain/ids';
import { createDevice } from '../../support/device';
import { buildUser } from '../../support/factories';
import {
  buildVisitNote,
  saveVisitNote,
  SECTION_TEXTS,
} from '../../support/notes';

const SIGNED_NOTE = { ...SECTION_TEXTS, status: 'signed' };

describe('on a device', () => {
  let device;
  let session;

  beforeEach(async () => {
    device = await createDevice();
    device.fakes.environment.isAirplaneMode.set(true);
    session = device.session;
  });

  test('signNote records the signer', async () => {
    const { note } = await saveVisitNote(device, { note: SECTION_TEXTS });

    await signNote(session, device.user, note.visitId, SECTION_TEXTS);

    expect(await session.records.get('note', note.id)).toMatchObject({
      status: 'signed',
      signerName: 'Dana Whitfield',
      signerCredentials: 'PT, DPT',
    });
  });

  test('signNote refuses text that differs from what the user reviewed', async () => {
    const { note } = await saveVisitNote(device, {
      note: { ...SECTION_TEXTS, plan: 'Discharge.' },
    });

    expect(
      await signNote(session, device.user, note.visitId, SECTION_TEXTS),
    ).toBe(false);
  });

  test('signNote refuses a colleague’s note', async () => {
    const { note } = await saveVisitNote(device, {
      visit: { clinicianId: createId() },
      note: SECTION_TEXTS,
    });

    await expect(
      signNote(session, device.user, note.visitId, SECTION_TEXTS),
    ).rejects.toThrow('no note that the user can write');
  });

  test('a running visit’s note can be written after its patient is deleted', async () => {
    const { note } = await saveVisitNote(device, {
      patient: { deletedAt: '2026-01-06T15:00:00.000Z' },
      note: {},
    });

    await saveTyping(session, note.visitId, 'plan', {
      text: 'Discharge.',
      baseText: '',
    });

    expect((await session.records.get('note', note.id)).plan).toBe(
      'Discharge.',
    );
  });

  test('typing for a signed note becomes an unsigned addendum', async () => {
    const { note } = await saveVisitNote(device, { note: SIGNED_NOTE });

    await saveTyping(session, note.visitId, 'plan', {
      text: 'Discharge.',
      baseText: note.plan,
    });

    expect(
      await listAddenda(session.database, note.id, session.userId),
    ).toMatchObject([{ body: 'Plan: Discharge.', status: 'draft' }]);
  });

  test('autosave keeps keystrokes that arrive during a failed or running save', async () => {
    const { note } = await saveVisitNote(device, { note: {} });
    const autosave = createAutosave(
      (section, typedText) =>
        saveTyping(session, note.visitId, section, typedText),
      () => {},
    );
    jest
      .spyOn(session.database, 'write')
      .mockRejectedValueOnce(new Error('disk full'));
    autosave.queue('plan', { text: 'C', baseText: '' });
    await expect(autosave.flush()).rejects.toThrow('disk full');

    const runningSave = autosave.flush();
    await Promise.resolve();
    autosave.queue('plan', { text: 'Call', baseText: 'C' });
    await runningSave;
    await autosave.flush();

    expect(await session.records.get('note', note.id)).toMatchObject({
      plan: 'Call',
      suggestions: [],
    });
  });

  test('listUnsignedNotes has the user’s unsigned notes of visible patients, oldest first', async () => {
    const newer = await saveVisitNote(device, { note: {} });
    const older = await saveVisitNote(device, {
      appointment: { start: '2026-01-05T15:00:00.000Z' },
      note: {},
    });
    await saveVisitNote(device, { note: SIGNED_NOTE });
    await saveVisitNote(device, { note: { authorId: createId() } });
    await saveVisitNote(device, {
      patient: { deletedAt: '2026-01-06T15:00:00.000Z' },
      note: {},
    });

    const notes = await listUnsignedNotes(session.database, session.userId);

    expect(notes.map(({ visitId }) => visitId)).toEqual([
      older.visit.id,
      newer.visit.id,
    ]);
  });

  describe('a finished visit without a note', () => {
    const listStatuses = async () =>
      (await listUnsignedNotes(session.database, session.userId)).map(
        ({ status }) => status,
      );

    test.each([
      ['is listed', {}, [null]],
      ['is not listed while it runs', { phase: 'on_site' }, []],
      ['is not listed when not seen', { notSeenReason: 'Not home' }, []],
      ['is not listed for a colleague', { clinicianId: createId() }, []],
    ])('%s', async (_name, visit, expected) => {
      await saveVisitNote(device, { visit: { phase: 'done', ...visit } });

      expect(await listStatuses()).toEqual(expected);
    });

    test('leaves the list after skipNote', async () => {
      const { visit } = await saveVisitNote(device, {
        visit: { phase: 'done' },
      });

      await skipNote(session, visit.id);

      expect(await listStatuses()).toEqual([]);
    });

    test('is listed exactly while its signed note is absent, in any order of writes', async () => {
      const { visit, note } = await saveVisitNote(device, {
        visit: { phase: 'done' },
        note: SIGNED_NOTE,
      });
      await session.records.save('visit', visit);
      expect(await listStatuses()).toEqual([]);

      await session.database.write(
        [['DELETE FROM notes WHERE id = ?', [note.id]]],
        ['notes'],
      );

      expect(await listStatuses()).toEqual([null]);
    });
  });

  test('getLastPlan takes the latest signed note of another visit', async () => {
    const patient = { id: createId() };
    const saveNote = (day, note) =>
      saveVisitNote(device, {
        patient,
        appointment: { start: `2026-01-0${day}T15:00:00.000Z` },
        note,
      });
    await saveNote(1, { ...SIGNED_NOTE, plan: 'Older' });
    await saveNote(2, { ...SIGNED_NOTE, plan: 'Latest' });
    await saveNote(3, { plan: 'Unsigned' });
    const { visit } = await saveNote(4, SIGNED_NOTE);

    expect(
      (await getLastPlan(session.database, patient.id, visit.id)).plan,
    ).toBe('Latest');
  });
});

describe('export', () => {
  const signature = {
    signedAt: '2026-12-31T23:30:00.000Z',
    signerName: 'Dana Whitfield',
    signerCredentials: 'PT',
  };
  const exported = {
    ...buildVisitNote(buildUser(), {
      patient: { firstName: '<script>' },
      visit: {
        arrivedAt: '2027-01-01T01:30:00.000Z',
        departedAt: null,
        timeZone: 'America/Chicago',
      },
      note: { ...SIGNED_NOTE, ...signature, icdCodes: ['M17.11'] },
    }),
    addenda: [{ status: 'draft', body: 'Unreviewed' }],
    isBillingEnabled: false,
  };

  test('times are in the visit’s time zone', () => {
    expect(buildNoteText(exported)).toContain(
      'Visit date: Dec 31, 2026\nTime in: 7:30 PM CST\nTime out: Not recorded',
    );
  });

  test('codes are exported only while billing is on', () => {
    expect(buildNoteText(exported)).not.toContain('M17.11');
    expect(buildNoteText({ ...exported, isBillingEnabled: true })).toContain(
      'ICD-10: M17.11',
    );
  });

  test('an unsigned addendum is left out', () => {
    expect(buildNoteText(exported)).not.toContain('Unreviewed');
  });

  test('markup in a name is escaped in the PDF', () => {
    expect(buildNotePdf(exported).html).not.toContain('<script');
  });
});
