import type { Addendum, Note } from '../../domain/records';
import type { RecordTable } from './RecordTable';

export const NOTE_TABLE: RecordTable<Note> = {
  name: 'notes',
  columns: {
    visit_id: note => note.visitId,
    author_id: note => note.authorId,
    status: note => note.status,
  },
};

export const ADDENDUM_TABLE: RecordTable<Addendum> = {
  name: 'addenda',
  columns: {
    note_id: addendum => addendum.noteId,
    author_id: addendum => addendum.authorId,
    status: addendum => addendum.status,
  },
};
