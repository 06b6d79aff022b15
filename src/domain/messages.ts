import { v5 } from 'uuid';
import { toLocalDate } from './dates';
import type { Message, Thread } from './records';

const RUN_INTERVAL_MS = 5 * 60_000;

export type MessageStatus = 'queued' | 'sent' | 'failed';

/** Until a message is sent, `sentAt` is the time at which it was queued. */
export type ThreadMessage = Message & { status: MessageStatus };

export interface ThreadSummary {
  thread: Thread;
  lastMessage: ThreadMessage | null;
  unreadCount: number;
}

export interface MessageListItem {
  message: ThreadMessage;
  isFirstOfDay: boolean;
  /** A run is one sender's consecutive sent messages; only its last shows the name and time. */
  isLastOfRun: boolean;
}

/** Two colleagues who each start a conversation offline get the same thread. */
export function deriveDirectThreadId(
  orgId: string,
  memberIds: string[],
): string {
  return v5(`thread:${[...memberIds].sort().join(',')}`, orgId);
}

export function isDirectThread(
  thread: Pick<Thread, 'memberIds' | 'title'>,
): boolean {
  return thread.memberIds.length === 2 && thread.title === '';
}

export function getActivityTime({
  thread,
  lastMessage,
}: ThreadSummary): string {
  return lastMessage?.sentAt ?? thread.updatedAt;
}

/** In code points, as the server counts. */
export function getBodyLength(text: string): number {
  return [...text].length;
}

/** Pasted text may hold a NUL character, which neither database stores. */
export function normalizeBody(text: string): string {
  return text.split('\0').join('').trim();
}

function isSameDay(first: Message, second: Message): boolean {
  return toLocalDate(first.sentAt) === toLocalDate(second.sentAt);
}

function isSameRun(first: ThreadMessage, second: ThreadMessage): boolean {
  return (
    first.senderId === second.senderId &&
    first.status === 'sent' &&
    second.status === 'sent' &&
    Date.parse(second.sentAt) - Date.parse(first.sentAt) < RUN_INTERVAL_MS &&
    isSameDay(first, second)
  );
}

/** `messages` is in display order. */
export function buildMessageListItems(
  messages: ThreadMessage[],
): MessageListItem[] {
  let latestDate = '';
  return messages.map((message, index) => {
    // An unsent message follows the sent ones even when it was queued on an earlier day.
    const date = toLocalDate(message.sentAt);
    const isFirstOfDay = date > latestDate;
    latestDate = isFirstOfDay ? date : latestDate;
    const nextMessage = messages[index + 1];
    return {
      message,
      isFirstOfDay,
      isLastOfRun: !nextMessage || !isSameRun(message, nextMessage),
    };
  });
}
