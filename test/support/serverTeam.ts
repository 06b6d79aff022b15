import { randomUUID } from 'node:crypto';
import { io } from 'socket.io-client';
import { createAccount } from '../../dev/stack/accounts';
import { deriveDirectThreadId } from '../../src/domain/messages';

export async function createAdmin(server, name = 'Cedar Valley Home Health') {
  const admin = await createAccount(server);
  await admin.api.post('/organizations', { body: { name, kind: 'agency' } });
  admin.user = await admin.api.get('/me');
  return admin;
}

export function inviteAccount(admin, account) {
  return admin.api.post('/invites', { body: { email: account.user.email } });
}

export async function addMember(
  server,
  admin,
  displayName = 'Marcus Bell',
  discipline = 'PT',
) {
  const member = await createAccount(server, { displayName, discipline });
  const { code } = await inviteAccount(admin, member);
  member.user = await member.api.post('/invites/accept', { body: { code } });
  return member;
}

export function removeMember(admin, member) {
  return admin.api.delete('/organizations/members/{userId}', {
    path: { userId: member.user.id },
  });
}

/** The first account creates the thread. Returns its id. */
export async function createThread(accounts, title = '') {
  const memberIds = accounts.map(account => account.user.id);
  const id =
    accounts.length === 2
      ? deriveDirectThreadId(accounts[0].user.orgId, memberIds)
      : randomUUID();
  await accounts[0].api.post('/threads', { body: { id, memberIds, title } });
  return id;
}

export async function postMessages(server, account, threadId, bodies) {
  const socket = io(server.url, {
    auth: { token: account.token },
    transports: ['websocket'],
    forceNew: true,
  });
  for (const body of bodies) {
    socket.emit('message:send', { threadId, body, clientId: randomUUID() });
    await new Promise(resolve => socket.once('message:ack', resolve));
  }
  socket.disconnect();
}
