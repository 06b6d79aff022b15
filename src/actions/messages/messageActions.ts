import {
  deleteUnsentMessage,
  enqueueMessage,
  replaceUnsentMessage,
  saveMessageDraft,
} from '../../database/messageRepository';
import {
  findThread,
  insertUnsentThread,
} from '../../database/threadRepository';
import { toInstant } from '../../domain/dates';
import { createId, deriveId } from '../../domain/ids';
import {
  deriveDirectThreadId,
  isDirectThread,
  normalizeBody,
} from '../../domain/messages';
import type { Message } from '../../domain/records';
import type { SessionContext } from '../../session/types';

interface NewThread {
  orgId: string;
  colleagueIds: string[];
  title?: string;
}

/** Works offline. Returns the thread's id, which for one colleague may be an existing thread's. */
export async function startThread(
  { database, services, userId }: SessionContext,
  { orgId, colleagueIds, title = '' }: NewThread,
): Promise<string> {
  const memberIds = [userId, ...colleagueIds];
  const groupName = normalizeBody(title);
  const isDirect = isDirectThread({ memberIds, title: groupName });
  const id = isDirect ? deriveDirectThreadId(orgId, memberIds) : createId();
  if (!(await findThread(database, orgId, id))) {
    await insertUnsentThread(database, {
      id,
      orgId,
      memberIds,
      title: groupName,
      lastMessageAt: null,
      updatedAt: toInstant(services.clock.getTime()),
    });
  }
  return id;
}

/** Resolves once the message is queued on the phone. The messenger sends it. */
export function sendMessage(
  { database, services, userId }: SessionContext,
  threadId: string,
  text: string,
): Promise<void> {
  const clientId = createId();
  const queuedAt = toInstant(services.clock.getTime());
  return enqueueMessage(database, {
    id: deriveId('message', userId, clientId),
    clientId,
    threadId,
    senderId: userId,
    body: normalizeBody(text),
    sentAt: queuedAt,
    updatedAt: queuedAt,
  });
}

export function retryMessage(
  { database, services }: SessionContext,
  message: Message,
): Promise<void> {
  const sentAt = toInstant(services.clock.getTime());
  return replaceUnsentMessage(database, { ...message, sentAt }, 'queued');
}

export function discardMessage(
  { database }: SessionContext,
  message: Message,
): Promise<void> {
  return deleteUnsentMessage(database, message.id);
}

/** Undoes `discardMessage`. */
export function restoreMessage(
  { database }: SessionContext,
  message: Message,
): Promise<void> {
  return replaceUnsentMessage(database, message, 'failed');
}

export function saveDraft(
  { database }: SessionContext,
  threadId: string,
  text: string,
): Promise<void> {
  return saveMessageDraft(database, threadId, text);
}

/** `lastReadAt` is a message's `sentAt`, so that the phone's own clock does not matter. */
export function markThreadRead(
  { records, userId }: SessionContext,
  threadId: string,
  lastReadAt: string,
): Promise<void> {
  const id = deriveId('threadRead', userId, threadId);
  return records.transact(async transaction => {
    const stored = await records.get('threadRead', id);
    if (!stored || stored.lastReadAt < lastReadAt) {
      transaction.save('threadRead', { id, threadId, lastReadAt });
    }
  });
}
