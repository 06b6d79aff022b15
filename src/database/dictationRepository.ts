import type { SectionTexts } from '../domain/notes/note';
import type { SqlStatement } from '../services/sqlite';
import type { Database } from './Database';

export const SEGMENT_TABLE = 'transcript_segments';
export const DRAFT_JOB_TABLE = 'draft_jobs';

export interface StoredSegment {
  index: number;
  text: string;
  /** The note's total recording time when the segment was recognized. */
  recordedSec: number;
}

export interface DraftJob {
  noteId: string;
  baseSections: SectionTexts;
}

export function buildSaveSegmentStatement(
  noteId: string,
  { index, text, recordedSec }: StoredSegment,
): SqlStatement {
  return [
    'INSERT OR REPLACE INTO transcript_segments (note_id, segment_index, text, recorded_sec) VALUES (?, ?, ?, ?)',
    [noteId, index, text, recordedSec],
  ];
}

export function buildDeleteSegmentsStatement(noteId: string): SqlStatement {
  return ['DELETE FROM transcript_segments WHERE note_id = ?', [noteId]];
}

export function listSegments(
  database: Database,
  noteId: string,
): Promise<StoredSegment[]> {
  return database.query(
    `SELECT segment_index AS "index", text, recorded_sec AS recordedSec
     FROM transcript_segments WHERE note_id = ? ORDER BY segment_index`,
    [noteId],
  );
}

export async function listNoteIdsWithSegments(
  database: Database,
): Promise<string[]> {
  const rows = await database.query<{ note_id: string }>(
    'SELECT DISTINCT note_id FROM transcript_segments',
  );
  return rows.map(row => row.note_id);
}

/** An existing job keeps its base sections, so that typing since then stays protected. */
export function buildAddJobStatement({
  noteId,
  baseSections,
}: DraftJob): SqlStatement {
  return [
    'INSERT OR IGNORE INTO draft_jobs (note_id, base_sections) VALUES (?, ?)',
    [noteId, JSON.stringify(baseSections)],
  ];
}

export function buildDeleteJobStatement(noteId: string): SqlStatement {
  return ['DELETE FROM draft_jobs WHERE note_id = ?', [noteId]];
}

export async function listDraftJobs(database: Database): Promise<DraftJob[]> {
  const rows = await database.query<{ note_id: string; base_sections: string }>(
    'SELECT note_id, base_sections FROM draft_jobs ORDER BY rowid',
  );
  return rows.map(row => ({
    noteId: row.note_id,
    baseSections: JSON.parse(row.base_sections),
  }));
}

/** Whether the note awaits a draft that this phone has no job for. */
export async function isAwaitingOtherDevice(
  database: Database,
  noteId: string,
): Promise<boolean> {
  const rows = await database.query(
    "SELECT 1 FROM notes WHERE id = ? AND status = 'awaiting_ai' AND id NOT IN (SELECT note_id FROM draft_jobs)",
    [noteId],
  );
  return rows.length > 0;
}
