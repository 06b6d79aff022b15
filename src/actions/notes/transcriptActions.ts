import {
  buildDeleteSegmentsStatement,
  buildSaveSegmentStatement,
  listNoteIdsWithSegments,
  listSegments,
  SEGMENT_TABLE,
  type StoredSegment,
} from '../../database/dictationRepository';
import type { NoteContent } from '../../domain/notes/note';
import { appendUtterances } from '../../domain/notes/transcript';
import type { SessionContext } from '../../session/types';
import { buildUnsignedAddendum } from './addendumActions';

/**
 * Stores segments on the phone only, so that each word costs one small write. `emptyNote` is
 * saved with the first of them when the note does not exist yet.
 */
export function saveSegments(
  { records }: SessionContext,
  emptyNote: NoteContent,
  segments: StoredSegment[],
): Promise<void> {
  return records.transact(async transaction => {
    if (
      segments.some(({ index }) => index === 0) &&
      !(await records.get('note', emptyNote.id))
    ) {
      transaction.save('note', { ...emptyNote, status: 'recording' });
    }
    for (const segment of segments) {
      transaction.execute(
        SEGMENT_TABLE,
        buildSaveSegmentStatement(emptyNote.id, segment),
      );
    }
  });
}

/** Moves stored segments into the transcript, or into an unsigned addendum if the note is signed by now. */
export function commitSegments(
  { database, records }: SessionContext,
  noteId: string,
): Promise<void> {
  return records.transact(async transaction => {
    const segments = await listSegments(database, noteId);
    const note = await records.get('note', noteId);
    transaction.execute(SEGMENT_TABLE, buildDeleteSegmentsStatement(noteId));
    if (!note || segments.length === 0) {
      return;
    }
    const utterances = segments.map(segment => segment.text);
    if (note.status === 'signed') {
      const body = appendUtterances('', utterances);
      transaction.save(
        'addendum',
        buildUnsignedAddendum({ noteId, authorId: note.authorId, body }),
      );
    } else {
      transaction.save('note', {
        ...note,
        status: 'recording',
        draftedLength:
          note.status === 'draft' ? note.transcript.length : note.draftedLength,
        transcript: appendUtterances(note.transcript, utterances),
        recordedSec: segments[segments.length - 1].recordedSec,
      });
    }
  });
}

/** Commits what an app kill left behind. */
export async function recoverSegments(session: SessionContext): Promise<void> {
  for (const noteId of await listNoteIdsWithSegments(session.database)) {
    await commitSegments(session, noteId);
  }
}
