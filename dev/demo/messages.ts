import { io } from 'socket.io-client';
import { createId } from '../../src/domain/ids';
import type { Account } from '../stack/accounts';

async function sendMessage(
  url: string,
  { token }: Account,
  threadId: string,
  body: string,
): Promise<void> {
  const socket = io(url, {
    auth: { token },
    transports: ['websocket'],
    forceNew: true,
  });
  await new Promise((resolve, reject) => {
    socket
      .on('message:ack', resolve)
      .on('connect_error', reject)
      .emit('message:send', { threadId, body, clientId: createId() });
  }).finally(() => socket.disconnect());
}

export async function createDemoThread(
  url: string,
  [dana, priya, elena]: Account[],
): Promise<void> {
  const id = createId();
  await dana.api.post('/threads', {
    body: {
      id,
      title: 'Harbor team',
      memberIds: [dana, priya, elena].map(({ user }) => user.id),
    },
  });
  await sendMessage(
    url,
    dana,
    id,
    'Good morning. I have Mr. Okafor at 10 and Mrs. Delgado after that.',
  );
  await sendMessage(
    url,
    priya,
    id,
    'I took out his staples yesterday. The incision is dry, so go ahead with flexion.',
  );
  await sendMessage(
    url,
    elena,
    id,
    'Mrs. Delgado’s tub bench came. Could you try the transfer with her daughter there?',
  );
}
