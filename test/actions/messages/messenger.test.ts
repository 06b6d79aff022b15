import { waitUntil } from '../../../dev/stack/waitUntil';
import {
  retryMessage,
  sendMessage,
  startThread,
} from '../../../src/actions/messages/messageActions';
import {
  ACK_TIMEOUT_MS,
  MessageChannel,
} from '../../../src/actions/messages/MessageChannel';
import {
  countUnsentMessages,
  listLatestMessages,
} from '../../../src/database/messageRepository';
import { createId } from '../../../src/domain/ids';
import { HttpError } from '../../server/InMemoryServer';
import { createDevice } from '../../support/device';
import { buildUser } from '../../support/factories';
import {
  buildMessage,
  buildThread,
  createScriptedSocket,
} from '../../support/team';

const user = buildUser({ orgId: createId(), role: 'member' });
const colleague = buildUser({ orgId: user.orgId });
const thread = buildThread([user, colleague]);
let device;
let socket;

beforeEach(async () => {
  device = await createDevice({ user });
  socket = createScriptedSocket(user.id);
  await device.session.records.applyServerRecord('thread', thread, 1);
  device.fakes.sockets.setBackend(socket);
});

afterEach(() => jest.useRealTimers());

const waitForRequests = count =>
  waitUntil('requests', () => socket.requests.length >= count);
const listRequestBodies = () => socket.requests.map(({ body }) => body);

async function listMessages(threadId = thread.id) {
  const page = await listLatestMessages(device.session.database, threadId, 50);
  return page.messages;
}

async function listStatuses(threadId) {
  const messages = await listMessages(threadId);
  return messages.map(({ body, status }) => `${body}: ${status}`);
}

async function queueMessages(...bodies) {
  for (const body of bodies) {
    await sendMessage(device.session, thread.id, body);
  }
}

test('a message waits for the previous one’s acknowledgement', async () => {
  await queueMessages('first', 'second');
  await waitForRequests(1);
  expect(listRequestBodies()).toEqual(['first']);

  socket.acceptLastRequest();
  await waitForRequests(2);

  expect(await listStatuses()).toEqual(['first: sent', 'second: queued']);
});

test('going offline closes the socket', () => {
  device.fakes.environment.isAirplaneMode.set(true);

  expect(socket.listeners).toBeNull();
});

test('a message that was in flight at a kill is sent again under its clientId', async () => {
  await queueMessages('first');
  await waitForRequests(1);

  device = await device.relaunch();
  device.fakes.sockets.setBackend(socket);
  await waitForRequests(2);

  expect(socket.requests[1]).toEqual(socket.requests[0]);
});

test('a message that arrives before its acknowledgement is shown once', async () => {
  await queueMessages('first');
  await waitForRequests(1);

  const message = buildMessage(thread.id, user.id, socket.requests[0]);
  socket.listeners.onMessage({ ...message, version: 2 });
  await waitUntil('the message', () =>
    device.session.records.get('message', message.id),
  );

  expect(await listStatuses()).toEqual(['first: sent']);
  expect(await countUnsentMessages(device.session.database)).toBe(0);
});

test('a refusal fails one message and the queue continues', async () => {
  await queueMessages('first', 'second');
  await waitForRequests(1);

  socket.refuseLastRequest();
  await waitForRequests(2);

  expect(await listStatuses()).toEqual(['first: failed', 'second: queued']);
});

test('retrying sends a failed message again under its clientId', async () => {
  await queueMessages('first');
  await waitForRequests(1);
  socket.refuseLastRequest();
  const failedMessage = await waitUntil('the failure', async () =>
    (await listMessages()).find(({ status }) => status === 'failed'),
  );

  await retryMessage(device.session, failedMessage);
  await waitForRequests(2);

  expect(socket.requests[1]).toEqual(socket.requests[0]);
});

test('a thread started offline is created before its first message is sent', async () => {
  const createdIds = [];
  device.server.setHandler('post', '/threads', ({ body }) => {
    createdIds.push(body.id);
    return { ...thread, ...body, version: 2 };
  });
  device.fakes.environment.isAirplaneMode.set(true);
  const newThread = { orgId: user.orgId, colleagueIds: [createId()] };
  const threadId = await startThread(device.session, newThread);
  await sendMessage(device.session, threadId, 'first');

  device.fakes.environment.isAirplaneMode.set(false);
  await waitForRequests(1);

  expect(createdIds).toEqual([threadId]);
});

test('a refused thread fails its message and does not block other threads', async () => {
  device.server.setHandler('post', '/threads', () => {
    throw new HttpError(422, 'members_invalid');
  });
  const newThread = { orgId: user.orgId, colleagueIds: [createId()] };
  const threadId = await startThread(device.session, newThread);

  await sendMessage(device.session, threadId, 'first');
  await queueMessages('second');
  await waitForRequests(1);

  expect(await listStatuses(threadId)).toEqual(['first: failed']);
  expect(listRequestBodies()).toEqual(['second']);
});

test('a burst of sync signals causes one sync at once', async () => {
  await device.session.sync.syncNow();
  const syncNow = jest.spyOn(device.session.sync, 'syncNow');

  [1, 2, 3].forEach(() => socket.listeners.onSyncChanged());

  expect(syncNow).toHaveBeenCalledTimes(1);
});

test('a refused socket opens again after the next sync', async () => {
  await device.session.sync.syncNow();
  socket.listeners.onRefusal();
  expect(socket.listeners).toBeNull();

  await device.session.sync.syncNow();

  expect(socket.listeners).not.toBeNull();
});

test('a message written during the reconnection delay is sent at once', async () => {
  await device.session.sync.syncNow();
  socket.listeners.onDisconnect();

  await queueMessages('first');
  await waitForRequests(1);

  expect(listRequestBodies()).toEqual(['first']);
});

test('a missing acknowledgement replaces the connection', async () => {
  const backend = createScriptedSocket(user.id);
  const channel = new MessageChannel(backend, { onConnect() {} });
  channel.open();
  await waitUntil('the connection', () => channel.isConnected);
  jest.useFakeTimers();

  const ack = channel.sendMessage({ clientId: '1' });
  jest.advanceTimersByTime(ACK_TIMEOUT_MS);

  expect(await ack).toBeNull();
  expect(backend.openCount).toBe(2);
});
