import { buildRecordTableSql } from './recordTable';

export const MESSAGING_SCHEMA = [
  buildRecordTableSql('organizations'),
  buildRecordTableSql('members', [
    'org_id TEXT NOT NULL',
    'user_id TEXT NOT NULL',
    'is_active INTEGER NOT NULL',
  ]),
  buildRecordTableSql('threads', ['org_id TEXT NOT NULL']),
  buildRecordTableSql('messages', [
    'thread_id TEXT NOT NULL',
    'sent_at TEXT NOT NULL',
    'sender_id TEXT NOT NULL',
  ]),
  'CREATE INDEX messages_by_thread ON messages (thread_id, sent_at, sender_id)',
  buildRecordTableSql('thread_reads', [
    'thread_id TEXT NOT NULL',
    'last_read_at TEXT NOT NULL',
  ]),
  'CREATE INDEX thread_reads_by_thread ON thread_reads (thread_id)',
  // A thread reaches the server with its first message.
  'CREATE TABLE unsent_threads (id TEXT PRIMARY KEY, org_id TEXT NOT NULL, payload TEXT NOT NULL)',
  'CREATE TABLE unsent_messages (sequence INTEGER PRIMARY KEY AUTOINCREMENT, id TEXT NOT NULL UNIQUE, thread_id TEXT NOT NULL, status TEXT NOT NULL, payload TEXT NOT NULL)',
  'CREATE TABLE message_drafts (thread_id TEXT PRIMARY KEY, body TEXT NOT NULL)',
  // At most one row.
  'CREATE TABLE departure_notices (unsent_message_count INTEGER NOT NULL)',
];
