import { buildRecordTableSql } from './recordTable';

export const SYNC_SCHEMA = [
  `CREATE TABLE outbox (sequence INTEGER PRIMARY KEY AUTOINCREMENT, id TEXT NOT NULL, entity TEXT NOT NULL, record_id TEXT NOT NULL, op TEXT NOT NULL, payload TEXT, is_failed INTEGER NOT NULL DEFAULT 0)`,
  'CREATE TABLE sync_state (key TEXT PRIMARY KEY, value TEXT NOT NULL)',
  buildRecordTableSql('replaced_edits'),
];
