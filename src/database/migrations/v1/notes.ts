import { buildRecordTableSql } from './recordTable';

export const NOTE_SCHEMA = [
  buildRecordTableSql('notes', [
    'visit_id TEXT NOT NULL',
    'author_id TEXT NOT NULL',
    'status TEXT NOT NULL',
  ]),
  'CREATE INDEX notes_by_visit ON notes (visit_id)',
  "CREATE INDEX notes_unsigned ON notes (author_id) WHERE status != 'signed'",
  buildRecordTableSql('addenda', ['note_id TEXT NOT NULL']),
  'CREATE INDEX addenda_by_note ON addenda (note_id)',
];
