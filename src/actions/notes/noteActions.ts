import { TEXT } from '../../constant/text';
import {
  buildAddJobStatement,
  buildDeleteJobStatement,
  DRAFT_JOB_TABLE,
} from '../../database/dictationRepository';
import { getVisitNote } from '../../database/noteRepository';
import { toInstant } from '../../domain/dates';
import {
  applyTyping,
  buildEmptyNote,
  buildSectionTexts,
  getSigner,
  getUndraftedTranscript,
  listEmptySections,
  SECTIONS,
  type NoteContent,
  type Section,
  type SectionTexts,
  type TypedText,
} from '../../domain/notes/note';
import type { User } from '../../domain/records';
import type { SessionContext } from '../../session/types';
import { buildUnsignedAddendum } from './addendumActions';

/** The visit's note, or an empty one that is not stored yet. Throws unless the user is its author. */
export async function loadOwnNote(
  { database, userId }: SessionContext,
  visitId: string,
): Promise<NoteContent> {
  const visitNote = await getVisitNote(database, visitId);
  const note = visitNote && (visitNote.note ?? buildEmptyNote(visitNote.visit));
  if (note?.authorId !== userId) {
    throw new Error(`visitId=${visitId} has no note that the user can write`);
  }
  return note;
}

/** Applies `change` to the stored note, unless it is signed. */
export function changeNote(
  session: SessionContext,
  visitId: string,
  change: (note: NoteContent) => NoteContent,
): Promise<void> {
  return session.records.transact(async transaction => {
    const note = await loadOwnNote(session, visitId);
    if (note.status !== 'signed') {
      transaction.save('note', change(note));
    }
  });
}

/** Typing for a note that another phone has just signed is kept as an unsigned addendum. */
export function saveTyping(
  session: SessionContext,
  visitId: string,
  section: Section,
  typedText: TypedText,
): Promise<void> {
  return session.records.transact(async transaction => {
    const note = await loadOwnNote(session, visitId);
    if (note.status !== 'signed') {
      transaction.save('note', applyTyping(note, section, typedText));
    } else if (typedText.text.trim() && typedText.text !== note[section]) {
      const body = `${TEXT.notes.sections[section]}: ${typedText.text}`;
      transaction.save(
        'addendum',
        buildUnsignedAddendum({
          noteId: note.id,
          authorId: note.authorId,
          body,
        }),
      );
    }
  });
}

/** Queues the undrafted transcript for a draft that this phone applies. False when there is none. */
export function requestDraft(
  session: SessionContext,
  visitId: string,
): Promise<boolean> {
  return session.records.transact(async transaction => {
    const note = await loadOwnNote(session, visitId);
    if (note.status === 'signed' || !getUndraftedTranscript(note)) {
      return false;
    }
    const baseSections = buildSectionTexts(section => note[section]);
    transaction.save('note', { ...note, status: 'awaiting_ai' });
    transaction.execute(
      DRAFT_JOB_TABLE,
      buildAddJobStatement({ noteId: note.id, baseSections }),
    );
    return true;
  });
}

/** Signs exactly `reviewedTexts`. False when the stored note has different text or an empty section. */
export function signNote(
  session: SessionContext,
  user: User,
  visitId: string,
  reviewedTexts: SectionTexts,
): Promise<boolean> {
  return session.records.transact(async transaction => {
    const note = await loadOwnNote(session, visitId);
    if (
      note.status === 'signed' ||
      listEmptySections(note).length > 0 ||
      SECTIONS.some(section => note[section] !== reviewedTexts[section])
    ) {
      return false;
    }
    transaction.save('note', {
      ...note,
      ...getSigner(user),
      status: 'signed',
      signedAt: toInstant(session.services.clock.getTime()),
      reviewFlags: [],
      suggestions: [],
    });
    transaction.execute(DRAFT_JOB_TABLE, buildDeleteJobStatement(note.id));
    return true;
  });
}

/** Takes a finished visit off the list of notes to sign. It can still get a note later. */
export function skipNote(
  { records }: SessionContext,
  visitId: string,
): Promise<void> {
  return records.update('visit', visitId, { isNoteSkipped: true });
}
