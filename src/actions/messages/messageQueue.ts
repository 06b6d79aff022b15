import { ApiError } from '../../api/ApiError';
import {
  deleteUnsentMessage,
  findNextQueuedMessage,
  markMessageFailed,
} from '../../database/messageRepository';
import {
  deleteUnsentThread,
  findUnsentThread,
} from '../../database/threadRepository';
import type { Message } from '../../domain/records';
import type { VersionedMessage } from '../../services/sockets';
import type { SessionContext } from '../../session/types';
import type { MessageChannel } from './MessageChannel';

export async function storeServerMessage(
  { records }: SessionContext,
  { version, ...message }: VersionedMessage,
): Promise<void> {
  await records.applyServerRecord('message', message, version);
}

/** Returns false when the server refuses the thread, and rejects when it cannot be reached. */
async function uploadThread(
  { api, database, records }: SessionContext,
  threadId: string,
): Promise<boolean> {
  const unsentThread = await findUnsentThread(database, threadId);
  if (!unsentThread) {
    return true;
  }
  const { id, memberIds, title } = unsentThread;
  try {
    const { version, ...thread } = await api.post('/threads', {
      body: { id, memberIds, title },
    });
    await records.applyServerRecord('thread', thread, version);
  } catch (error) {
    if (
      error instanceof ApiError &&
      !error.isTransient &&
      error.status !== 401
    ) {
      return false;
    }
    throw error;
  }
  await deleteUnsentThread(database, threadId);
  return true;
}

/** Returns false when the message is still queued. */
async function deliverMessage(
  context: SessionContext,
  channel: MessageChannel,
  { id, threadId, body, clientId }: Message,
): Promise<boolean> {
  const ack = (await uploadThread(context, threadId))
    ? await channel.sendMessage({ threadId, body, clientId })
    : { status: 'failed' as const };
  if (ack?.status === 'sent') {
    await storeServerMessage(context, ack.message);
    await deleteUnsentMessage(context.database, id);
  } else if (ack) {
    await markMessageFailed(context.database, id);
    context.services.haptics.trigger('notificationError');
  }
  return ack !== null;
}

/**
 * Sends in order, each message after the previous one's acknowledgement. A message whose
 * acknowledgement is lost is sent again under its clientId, which the server stores once.
 */
export async function sendQueuedMessages(
  context: SessionContext,
  channel: MessageChannel,
): Promise<void> {
  while (channel.isConnected) {
    const message = await findNextQueuedMessage(context.database);
    if (!message || !(await deliverMessage(context, channel, message))) {
      return;
    }
  }
}
