import {
  getActivityTime,
  type MessageStatus,
  type ThreadMessage,
  type ThreadSummary,
} from '../domain/messages';
import type { Thread, User } from '../domain/records';
import type { Database } from './Database';
import { DEPARTURE_TABLE } from './departureRepository';
import { IS_UNSENT_SQL } from './messageRepository';

/** Counting stops here, so that a long unread history costs no more than a short one. */
export const UNREAD_COUNT_LIMIT = 100;

export const THREAD_TABLES = ['threads', 'unsent_threads'];

type Reader = Pick<User, 'id' | 'orgId'>;

const ALL_THREADS_SQL = `(
  SELECT id, org_id, payload FROM threads
  UNION ALL
  SELECT id, org_id, payload FROM unsent_threads WHERE id NOT IN (SELECT id FROM threads)
)`;

// Takes the reader's id.
const UNREAD_COUNT_SQL = `(
  SELECT COUNT(*) FROM (
    SELECT 1 FROM messages
    WHERE thread_id = thread.id AND sender_id != ? AND sent_at > (
      SELECT IFNULL(MAX(last_read_at), '') FROM thread_reads WHERE thread_id = thread.id
    )
    LIMIT ${UNREAD_COUNT_LIMIT}
  )
)`;

interface SummaryRow {
  payload: string;
  sent_payload: string | null;
  unsent_payload: string | null;
  failed_count: number;
  unread_count: number;
}

function readLastMessage(row: SummaryRow): ThreadMessage | null {
  const payload = row.unsent_payload ?? row.sent_payload;
  const unsentStatus: MessageStatus = row.failed_count ? 'failed' : 'queued';
  return payload
    ? {
        ...JSON.parse(payload),
        status: row.unsent_payload ? unsentStatus : 'sent',
      }
    : null;
}

/** Most recently active first. */
export async function listThreadSummaries(
  database: Database,
  reader: Reader,
): Promise<ThreadSummary[]> {
  const unsentSql = `unsent_messages WHERE thread_id = thread.id AND ${IS_UNSENT_SQL}`;
  const rows = await database.query<SummaryRow>(
    `SELECT payload,
       (SELECT payload FROM messages WHERE thread_id = thread.id ORDER BY sent_at DESC LIMIT 1) AS sent_payload,
       (SELECT payload FROM ${unsentSql} ORDER BY sequence DESC LIMIT 1) AS unsent_payload,
       (SELECT COUNT(*) FROM ${unsentSql} AND status = 'failed') AS failed_count,
       ${UNREAD_COUNT_SQL} AS unread_count
     FROM ${ALL_THREADS_SQL} AS thread WHERE org_id = ?`,
    [reader.id, reader.orgId ?? ''],
  );
  return rows
    .map(row => ({
      thread: JSON.parse(row.payload),
      lastMessage: readLastMessage(row),
      unreadCount: row.unread_count,
    }))
    .sort(
      (first, second) =>
        Date.parse(getActivityTime(second)) -
        Date.parse(getActivityTime(first)),
    );
}

export async function countUnreadMessages(
  database: Database,
  reader: Reader,
): Promise<number> {
  const [{ count }] = await database.query<{ count: number | null }>(
    `SELECT SUM(${UNREAD_COUNT_SQL}) AS count FROM threads AS thread WHERE org_id = ?`,
    [reader.id, reader.orgId ?? ''],
  );
  return count ?? 0;
}

export async function findThread(
  database: Database,
  orgId: string | null,
  threadId: string,
): Promise<Thread | null> {
  const [thread] = await database.queryPayloads<Thread>(
    `SELECT payload FROM ${ALL_THREADS_SQL} WHERE id = ? AND org_id = ?`,
    [threadId, orgId ?? ''],
  );
  return thread ?? null;
}

export async function findUnsentThread(
  database: Database,
  threadId: string,
): Promise<Thread | null> {
  const [thread] = await database.queryPayloads<Thread>(
    'SELECT payload FROM unsent_threads WHERE id = ?',
    [threadId],
  );
  return thread ?? null;
}

export function insertUnsentThread(
  database: Database,
  thread: Thread,
): Promise<void> {
  return database.write(
    [
      [
        'INSERT OR IGNORE INTO unsent_threads (id, org_id, payload) VALUES (?, ?, ?)',
        [thread.id, thread.orgId, JSON.stringify(thread)],
      ],
    ],
    ['unsent_threads'],
  );
}

export function deleteUnsentThread(
  database: Database,
  threadId: string,
): Promise<void> {
  return database.write(
    [['DELETE FROM unsent_threads WHERE id = ?', [threadId]]],
    ['unsent_threads'],
  );
}

/** Deletes what this phone alone held for the threads of a purged organization, and leaves a notice. */
export function deleteUnsentThreadData(
  database: Database,
  orgId: string,
): Promise<void> {
  const isOrphaned = `thread_id NOT IN (SELECT id FROM ${ALL_THREADS_SQL})`;
  return database.write(
    [
      ['DELETE FROM unsent_threads WHERE org_id = ?', [orgId]],
      ['DELETE FROM departure_notices'],
      [
        `INSERT INTO departure_notices (unsent_message_count)
         SELECT COUNT(*) FROM unsent_messages WHERE ${isOrphaned}`,
      ],
      [`DELETE FROM unsent_messages WHERE ${isOrphaned}`, []],
      [`DELETE FROM message_drafts WHERE ${isOrphaned}`, []],
    ],
    ['unsent_threads', 'unsent_messages', 'message_drafts', DEPARTURE_TABLE],
  );
}
