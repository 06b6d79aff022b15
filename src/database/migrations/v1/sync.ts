import { buildRecordTableSql } from './recordTable';

export const SYNC_SCHEMA = [
  `CREATE TABLE outbox (
    sequence INTEGER PRIMARY KEY AUTOINCREMENT,
    id TEXT NOT NULL,
    entity TEXT NOT NULL,
    entity_rank INTEGER NOT NULL,
    record_id TEXT NOT NULL,
    op TEXT NOT NULL,
    base_version INTEGER,
    changed_fields TEXT,
    attempts INTEGER NOT NULL DEFAULT 0,
    state TEXT NOT NULL DEFAULT 'queued',
    error TEXT,
    is_recovery INTEGER NOT NULL DEFAULT 0,
    revoked_scope_id TEXT,
    payload TEXT NOT NULL
  )`,
  'CREATE INDEX outbox_by_record ON outbox (record_id, entity)',
  'CREATE INDEX outbox_by_state ON outbox (state, entity_rank)',
  // The server's state of a record that has Outbox items, or that is deleted (payload is null).
  `CREATE TABLE server_copies (
    record_id TEXT NOT NULL,
    entity TEXT NOT NULL,
    version INTEGER NOT NULL,
    scope_id TEXT,
    deleted_at TEXT,
    payload TEXT,
    PRIMARY KEY (record_id, entity)
  )`,
  'CREATE TABLE sync_state (key TEXT PRIMARY KEY, value TEXT NOT NULL)',
  buildRecordTableSql('replaced_edits', [
    'source_scope_id TEXT NOT NULL',
    'replaced_at TEXT NOT NULL',
  ]),
];
