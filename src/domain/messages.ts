import { v5 } from 'uuid';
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

// Runs for every loaded message at each change, where moment's parsing would dominate.
function getLocalMidnightMs(message: Message): number {
  return new Date(message.sentAt).setHours(0, 0, 0, 0);
}

function isSameRun(first: ThreadMessage, second: ThreadMessage): boolean {
  return (
    first.senderId === second.senderId &&
    first.status === 'sent' &&
    second.status === 'sent' &&
    Date.parse(second.sentAt) - Date.parse(first.sentAt) < RUN_INTERVAL_MS &&
    getLocalMidnightMs(first) === getLocalMidnightMs(second)
  );
}

/** `messages` is in display order. */
export function buildMessageListItems(
  messages: ThreadMessage[],
): MessageListItem[] {
  let latestDayMs = -Infinity;
  return messages.map((message, index) => {
    // An unsent message follows the sent ones even when it was queued on an earlier day.
    const dayMs = getLocalMidnightMs(message);
    const isFirstOfDay = dayMs > latestDayMs;
    latestDayMs = Math.max(latestDayMs, dayMs);
    const nextMessage = messages[index + 1];
    return {
      message,
      isFirstOfDay,
      isLastOfRun: !nextMessage || !isSameRun(message, nextMessage),
    };
  });
}
