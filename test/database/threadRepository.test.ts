import {
  markThreadRead,
  sendMessage,
} from '../../src/actions/messages/messageActions';
import { listLatestMessages } from '../../src/database/messageRepository';
import {
  countUnreadMessages,
  listThreadSummaries,
} from '../../src/database/threadRepository';
import { createId } from '../../src/domain/ids';
import { createDevice } from '../support/device';
import { buildUser } from '../support/factories';
import { buildMessage, buildThread } from '../support/team';

const user = buildUser({ orgId: createId(), role: 'member' });
const colleague = buildUser({ orgId: user.orgId });
const getTime = minute => `2026-01-02T10:0${minute}:00.000Z`;
let session;

beforeEach(async () => {
  ({ session } = await createDevice({ user }));
});

async function storeThread(senders, firstMinute = 0) {
  const thread = buildThread([user, colleague]);
  await session.records.applyServerRecord('thread', thread, 1);
  for (const [index, sender] of senders.entries()) {
    const message = buildMessage(thread.id, sender.id, {
      body: String(index),
      sentAt: getTime(firstMinute + index),
    });
    await session.records.applyServerRecord('message', message, 1);
  }
  return thread.id;
}

test('only colleagues’ messages after the read time are unread', async () => {
  const threadId = await storeThread([colleague, colleague, user, colleague]);

  await markThreadRead(session, threadId, getTime(0));

  expect(await countUnreadMessages(session.database, user)).toBe(2);
});

test('the read time does not move back', async () => {
  const threadId = await storeThread([colleague, colleague]);

  await markThreadRead(session, threadId, getTime(1));
  await markThreadRead(session, threadId, getTime(0));

  expect(await countUnreadMessages(session.database, user)).toBe(0);
});

test('a user who has left sees no thread, even before the purge', async () => {
  await storeThread([colleague]);

  const reader = { ...user, orgId: null };
  expect(await listThreadSummaries(session.database, reader)).toEqual([]);
});

test('threads are listed by their latest message, sent or queued', async () => {
  const queuedId = await storeThread([colleague], 0);
  const olderId = await storeThread([colleague], 1);
  const newerId = await storeThread([colleague], 2);

  await sendMessage(session, queuedId, 'On my way');

  const summaries = await listThreadSummaries(session.database, user);
  expect(summaries.map(summary => summary.thread.id)).toEqual([
    queuedId,
    newerId,
    olderId,
  ]);
});

test('a page has the latest messages in order, then the queued ones', async () => {
  const threadId = await storeThread([colleague, user, colleague]);
  await sendMessage(session, threadId, 'queued');

  const page = await listLatestMessages(session.database, threadId, 2);

  expect(page.messages.map(({ body }) => body)).toEqual(['1', '2', 'queued']);
  expect(page.hasOlder).toBe(true);
});
