import { buildRecordTableSql } from './recordTable';

export const NOTE_SCHEMA = [
  buildRecordTableSql('notes', [
    'visit_id TEXT NOT NULL',
    'author_id TEXT NOT NULL',
    'status TEXT NOT NULL',
  ]),
  'CREATE INDEX notes_by_visit ON notes (visit_id)',
  "CREATE INDEX notes_unsigned ON notes (author_id) WHERE status != 'signed'",
  buildRecordTableSql('addenda', [
    'note_id TEXT NOT NULL',
    'author_id TEXT NOT NULL',
    'status TEXT NOT NULL',
  ]),
  'CREATE INDEX addenda_by_note ON addenda (note_id)',
  "CREATE INDEX addenda_unsigned ON addenda (author_id) WHERE status != 'signed'",
  // Recognized speech that is not yet in its note's transcript.
  `CREATE TABLE transcript_segments (
    note_id TEXT NOT NULL,
    segment_index INTEGER NOT NULL,
    text TEXT NOT NULL,
    recorded_sec INTEGER NOT NULL,
    PRIMARY KEY (note_id, segment_index)
  )`,
  // The drafts that this phone applies. base_sections holds the sections at the time of the request.
  'CREATE TABLE draft_jobs (note_id TEXT PRIMARY KEY, base_sections TEXT NOT NULL)',
];
