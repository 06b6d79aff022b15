import type { MessageStatus, ThreadMessage } from '../domain/messages';
import type { Message } from '../domain/records';
import type { SqlStatement } from '../services/sqlite';
import type { Database } from './Database';

export const MESSAGE_TABLES = ['messages', 'unsent_messages'];

/** The server's copy of a message can arrive before its acknowledgement does. */
export const IS_UNSENT_SQL =
  'NOT EXISTS (SELECT 1 FROM messages WHERE messages.id = unsent_messages.id)';

export interface MessagePage {
  /** Oldest first, then the unsent ones in the order that they will be sent. */
  messages: ThreadMessage[];
  hasOlder: boolean;
}

export async function listLatestMessages(
  database: Database,
  threadId: string,
  limit: number,
): Promise<MessagePage> {
  // One statement, so that a message that is being acknowledged appears exactly once.
  const rows = await database.query<{ payload: string; status: MessageStatus }>(
    `SELECT * FROM (
       SELECT payload, 'sent' AS status, 0 AS sequence, sent_at FROM messages
       WHERE thread_id = ? ORDER BY sent_at DESC LIMIT ${limit}
     )
     UNION ALL
     SELECT payload, status, sequence, '' FROM unsent_messages
     WHERE thread_id = ? AND ${IS_UNSENT_SQL}
     ORDER BY sequence, sent_at`,
    [threadId, threadId],
  );
  return {
    messages: rows.map(row => ({
      ...JSON.parse(row.payload),
      status: row.status,
    })),
    hasOlder: rows.filter(row => row.status === 'sent').length === limit,
  };
}

export async function findNextQueuedMessage(
  database: Database,
): Promise<Message | null> {
  const [message] = await database.queryPayloads<Message>(
    "SELECT payload FROM unsent_messages WHERE status = 'queued' ORDER BY sequence LIMIT 1",
  );
  return message ?? null;
}

export async function countUnsentMessages(database: Database): Promise<number> {
  const [{ count }] = await database.query<{ count: number }>(
    `SELECT COUNT(*) AS count FROM unsent_messages WHERE ${IS_UNSENT_SQL}`,
  );
  return count;
}

function buildInsertStatement(
  message: Message,
  status: MessageStatus,
): SqlStatement {
  return [
    'INSERT OR REPLACE INTO unsent_messages (id, thread_id, status, payload) VALUES (?, ?, ?, ?)',
    [message.id, message.threadId, status, JSON.stringify(message)],
  ];
}

/** Moves the thread's draft into the queue in one batch. */
export function enqueueMessage(
  database: Database,
  message: Message,
): Promise<void> {
  return database.write(
    [
      buildInsertStatement(message, 'queued'),
      ['DELETE FROM message_drafts WHERE thread_id = ?', [message.threadId]],
    ],
    ['unsent_messages', 'message_drafts'],
  );
}

/** Puts `message` after every other unsent one. */
export function replaceUnsentMessage(
  database: Database,
  message: Message,
  status: 'queued' | 'failed',
): Promise<void> {
  return database.write(
    [buildInsertStatement(message, status)],
    ['unsent_messages'],
  );
}

export function markMessageFailed(
  database: Database,
  id: string,
): Promise<void> {
  return database.write(
    [["UPDATE unsent_messages SET status = 'failed' WHERE id = ?", [id]]],
    ['unsent_messages'],
  );
}

export function deleteUnsentMessage(
  database: Database,
  id: string,
): Promise<void> {
  return database.write(
    [['DELETE FROM unsent_messages WHERE id = ?', [id]]],
    ['unsent_messages'],
  );
}

export async function getMessageDraft(
  database: Database,
  threadId: string,
): Promise<string> {
  const [draft] = await database.query<{ body: string }>(
    'SELECT body FROM message_drafts WHERE thread_id = ?',
    [threadId],
  );
  return draft?.body ?? '';
}

export function saveMessageDraft(
  database: Database,
  threadId: string,
  body: string,
): Promise<void> {
  return database.write(
    [
      [
        'INSERT OR REPLACE INTO message_drafts (thread_id, body) VALUES (?, ?)',
        [threadId, body],
      ],
    ],
    ['message_drafts'],
  );
}
