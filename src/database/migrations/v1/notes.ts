import { buildRecordTableSql } from './recordTable';

/** A trigger that recomputes the row of missing_notes for the visit whose id is `visitIdSql`. */
function buildMissingNoteTriggerSql(
  table: string,
  event: 'INSERT' | 'DELETE',
  visitIdSql: string,
): string {
  return `CREATE TRIGGER ${table}_after_${event.toLowerCase()} AFTER ${event} ON ${table} BEGIN
    DELETE FROM missing_notes WHERE visit_id = ${visitIdSql};
    INSERT INTO missing_notes SELECT id, clinician_id FROM visits
      WHERE id = ${visitIdSql} AND is_note_expected = 1
        AND NOT EXISTS (SELECT 1 FROM notes WHERE visit_id = ${visitIdSql});
  END`;
}

export const NOTE_SCHEMA = [
  buildRecordTableSql('notes', [
    'visit_id TEXT NOT NULL',
    'author_id TEXT NOT NULL',
    'status TEXT NOT NULL',
  ]),
  'CREATE INDEX notes_by_visit ON notes (visit_id)',
  "CREATE INDEX notes_unsigned ON notes (author_id) WHERE status != 'signed'",
  // The visits that expect a note and have none, so that listing them does not scan every visit.
  // Records are written with INSERT OR REPLACE, so no UPDATE trigger is needed.
  'CREATE TABLE missing_notes (visit_id TEXT PRIMARY KEY, clinician_id TEXT NOT NULL)',
  buildMissingNoteTriggerSql('visits', 'INSERT', 'NEW.id'),
  buildMissingNoteTriggerSql('visits', 'DELETE', 'OLD.id'),
  buildMissingNoteTriggerSql('notes', 'INSERT', 'NEW.visit_id'),
  buildMissingNoteTriggerSql('notes', 'DELETE', 'OLD.visit_id'),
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
