import axios from 'axios';
import { pushRecords, signIn } from '../../dev/stack/accounts';
import { startTemporaryServer } from '../../dev/stack/temporaryServer';
import { waitUntil } from '../../dev/stack/waitUntil';
import {
  markThreadRead,
  saveDraft,
  sendMessage,
  startThread,
} from '../../src/actions/messages/messageActions';
import { findDepartureNotice } from '../../src/database/departureRepository';
import { listLatestMessages } from '../../src/database/messageRepository';
import { countUnreadMessages } from '../../src/database/threadRepository';
import { deriveId } from '../../src/domain/ids';
import { createNativeSocketService } from '../../src/services/native/sockets';
import { createDevice } from '../support/device';
import { buildAppointment, buildPatient } from '../support/factories';
import {
  addMember,
  createAdmin,
  createThread,
  postMessages,
  removeMember,
} from '../support/serverTeam';
import { buildTrip } from '../support/travel';

let server;
let admin;
let member;

beforeAll(async () => {
  server = await startTemporaryServer();
}, 180_000);
afterAll(() => server.stop());

beforeEach(async () => {
  admin = await createAdmin(server);
  member = await addMember(server, admin);
});

/** The app on the real server. `wrapOptions` sits between it and its socket. */
async function openDevice(account, wrapOptions = options => options) {
  const sendRequest = axios.getAdapter('http');
  const device = await createDevice({
    user: account.user,
    server: {
      createToken: () => account.token,
      adapter: config => sendRequest({ ...config, baseURL: server.url }),
    },
  });
  device.fakes.sockets.setBackend({
    open: options =>
      createNativeSocketService().open(
        wrapOptions({ ...options, url: server.url }),
      ),
  });
  await device.session.sync.syncNow();
  return device;
}

function setAirplaneMode(device, isOn) {
  device.fakes.environment.isAirplaneMode.set(isOn);
}

async function countRows(device, table) {
  const sql = `SELECT COUNT(*) AS count FROM ${table}`;
  return (await device.session.database.query(sql))[0].count;
}

function waitForMessages(device, threadId, count) {
  return waitUntil(`${count} sent messages`, async () => {
    const { database } = device.session;
    const { messages } = await listLatestMessages(database, threadId, 50);
    const isSettled = messages.every(({ status }) => status === 'sent');
    return isSettled && messages.length >= count ? messages : null;
  });
}

test('four messages arrive in order and once each when the second acknowledgement is lost', async () => {
  const acknowledgedBodies = [];
  const sender = await openDevice(admin, options => ({
    ...options,
    onAck(ack) {
      acknowledgedBodies.push(ack.message.body);
      if (acknowledgedBodies.length !== 2) {
        options.onAck(ack);
      }
    },
  }));
  const recipient = await openDevice(member);
  const bodies = ['one', 'two', 'three', 'four'];
  setAirplaneMode(sender, true);
  const threadId = await startThread(sender.session, {
    orgId: admin.user.orgId,
    colleagueIds: [member.user.id],
  });
  for (const body of bodies) {
    await sendMessage(sender.session, threadId, body);
  }

  setAirplaneMode(sender, false);
  await waitUntil('acknowledgements', () => acknowledgedBodies.length === 5);

  expect(acknowledgedBodies).toEqual(['one', 'two', 'two', 'three', 'four']);
  for (const device of [sender, recipient]) {
    await device.session.sync.syncNow();
    const messages = await waitForMessages(device, threadId, 4);
    expect(messages.map(({ body }) => body)).toEqual(bodies);
  }
});

test('a message sent while the server restarts arrives once', async () => {
  const threadId = await createThread([admin, member]);
  const [sender, recipient] = [
    await openDevice(admin),
    await openDevice(member),
  ];

  const restart = server.restartApi();
  await sendMessage(sender.session, threadId, 'Still there?');
  await restart;

  expect(await waitForMessages(recipient, threadId, 1)).toHaveLength(1);
});

test('messages missed while offline arrive on reconnect', async () => {
  const device = await openDevice(member);
  setAirplaneMode(device, true);
  const threadId = await createThread([admin, member]);
  await postMessages(server, admin, threadId, ['one', 'two']);

  setAirplaneMode(device, false);

  expect(await waitForMessages(device, threadId, 2)).toHaveLength(2);
});

test('reading on one phone clears the unread count on another', async () => {
  const threadId = await createThread([admin, member]);
  await postMessages(server, admin, threadId, ['one']);
  const first = await openDevice(member);
  const second = await openDevice(await signIn(server, member.user.email));
  const countUnread = () =>
    countUnreadMessages(second.session.database, member.user);
  const [message] = await waitForMessages(first, threadId, 1);
  expect(await countUnread()).toBe(1);

  await markThreadRead(first.session, threadId, message.sentAt);

  await waitUntil('the read state', async () => (await countUnread()) === 0);
});

test('a promotion reaches the open app', async () => {
  const device = await openDevice(member);

  await admin.api.patch('/organizations/members/{userId}', {
    path: { userId: member.user.id },
    body: { role: 'admin' },
  });

  await waitUntil('the role', () => device.user.role !== 'member');
  expect(device.user.role).toBe('admin');
});

test('removal purges a message that arrived only through the socket', async () => {
  const threadId = await createThread([admin, member]);
  let isConnected = false;
  const device = await openDevice(member, options => ({
    ...options,
    onConnect: () => (isConnected = true),
  }));
  await waitUntil('the socket', () => isConnected);
  await postMessages(server, admin, threadId, ['one']);
  await waitForMessages(device, threadId, 1);

  await removeMember(admin, member);
  await waitUntil('the removal', () => device.user.role === 'solo');

  expect(await countRows(device, 'messages')).toBe(0);
});

test('a member who is removed while offline keeps their trips, and their note reaches the admin', async () => {
  const patient = buildPatient(admin.user);
  const appointment = buildAppointment(member.user, patient);
  await pushRecords(admin, [['patient', patient]]);
  await pushRecords(member, [['appointment', appointment]]);
  const threadId = await createThread([admin, member]);
  await postMessages(server, admin, threadId, ['one']);
  const device = await openDevice(member);
  const { records, userId } = device.session;
  const visitId = deriveId('visit', userId, appointment.id);
  const noteId = deriveId('note', userId, appointment.id);
  setAirplaneMode(device, true);
  await records.save('visit', {
    id: visitId,
    appointmentId: appointment.id,
    clinicianId: userId,
    phase: 'done',
  });
  await records.save('note', {
    id: noteId,
    visitId,
    authorId: userId,
    status: 'draft',
    plan: 'Continue twice a week.',
  });
  await records.save('trip', buildTrip(member.user, { visitId }));
  await sendMessage(device.session, threadId, 'two');
  await saveDraft(device.session, threadId, 'three');

  await removeMember(admin, member);
  setAirplaneMode(device, false);
  await waitUntil(
    'the purge',
    async () =>
      device.user.role === 'solo' &&
      !(await countRows(device, 'message_drafts')),
  );

  const tables = [
    'patients',
    'visits',
    'notes',
    'threads',
    'messages',
    'members',
    'unsent_messages',
  ];
  for (const table of tables) {
    expect([table, await countRows(device, table)]).toEqual([table, 0]);
  }
  expect(await countRows(device, 'trips')).toBe(1);
  expect(await findDepartureNotice(device.session.database)).toEqual({
    unsentMessageCount: 1,
  });
  const { entries } = await admin.api.get('/organizations/quarantine');
  expect(entries.find(({ entity }) => entity === 'note')).toMatchObject({
    patientName: 'Walter Okafor',
    payload: { plan: 'Continue twice a week.' },
  });
});
