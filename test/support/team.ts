import { createId, deriveId } from '../../src/domain/ids';

const updatedAt = '2026-01-01T00:00:00.000Z';

export function buildThread(users, overrides = {}) {
  return {
    id: createId(),
    orgId: users[0].orgId,
    memberIds: users.map(user => user.id),
    title: '',
    lastMessageAt: null,
    updatedAt,
    ...overrides,
  };
}

export function buildMessage(threadId, senderId, overrides = {}) {
  const { clientId = createId() } = overrides;
  return {
    id: deriveId('message', senderId, clientId),
    clientId,
    threadId,
    senderId,
    body: 'Grab bars go in on Friday.',
    sentAt: new Date().toISOString(),
    updatedAt,
    ...overrides,
  };
}

/** A socket backend that records each `message:send`. The test decides what the server replies. */
export function createScriptedSocket(userId) {
  let version = 0;
  const socket = {
    requests: [],
    openCount: 0,
    /** The listeners of the open connection, or null. */
    listeners: null,
    open(listeners) {
      socket.openCount += 1;
      socket.listeners = listeners;
      Promise.resolve().then(
        () => socket.listeners === listeners && listeners.onConnect(),
      );
      return {
        sendMessage: request => socket.requests.push(request),
        close() {
          socket.listeners = null;
        },
      };
    },
    acceptLastRequest() {
      const request = socket.requests.at(-1);
      version += 1;
      const message = buildMessage(request.threadId, userId, {
        ...request,
        sentAt: new Date(Date.parse(updatedAt) + version).toISOString(),
        version,
      });
      socket.listeners.onAck({
        clientId: request.clientId,
        status: 'sent',
        message,
      });
    },
    refuseLastRequest() {
      const { clientId } = socket.requests.at(-1);
      const error = { code: 'thread_not_found', message: '', fields: [] };
      socket.listeners.onAck({ clientId, status: 'failed', error });
    },
  };
  return socket;
}
