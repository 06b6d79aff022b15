import { buildRecordTableSql } from './recordTable';

export const MESSAGING_SCHEMA = [
  buildRecordTableSql('organizations'),
  buildRecordTableSql('members'),
  buildRecordTableSql('threads'),
  buildRecordTableSql('messages', [
    'thread_id TEXT NOT NULL',
    'sent_at TEXT NOT NULL',
  ]),
  'CREATE INDEX messages_by_thread ON messages (thread_id, sent_at)',
  buildRecordTableSql('thread_reads'),
];
