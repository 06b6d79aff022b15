import { io } from 'socket.io-client';
import type { SocketService } from '../sockets';

// With full jitter, the phones of a restarted server process return over twice this period.
const MEAN_RECONNECTION_DELAY_MS = 5000;
const MAX_RECONNECTION_DELAY_MS = 30_000;

export function createNativeSocketService(): SocketService {
  return {
    open(options) {
      // Socket.IO would read a path in the URL as a namespace.
      const [, origin, basePath] =
        /^(\w+:\/\/[^/]+)(.*?)\/?$/.exec(options.url) ?? [];
      const socket = io(origin, {
        path: `${basePath}/socket.io`,
        // Long polling would need sticky sessions in front of several server processes.
        transports: ['websocket'],
        auth: provideAuth => provideAuth({ token: options.getToken() }),
        forceNew: true,
        reconnectionDelay: MEAN_RECONNECTION_DELAY_MS,
        randomizationFactor: 1,
        reconnectionDelayMax: MAX_RECONNECTION_DELAY_MS,
      });
      socket.on('connect', options.onConnect);
      socket.on('disconnect', reason => {
        options.onDisconnect();
        // The server closes a socket to have it authenticate again.
        if (reason === 'io server disconnect') {
          socket.connect();
        }
      });
      socket.on('connect_error', () => {
        if (!socket.active) {
          options.onRefusal();
        }
      });
      socket.on('message:new', options.onMessage);
      socket.on('message:ack', options.onAck);
      socket.on('sync:changed', options.onSyncChanged);
      return {
        sendMessage(request) {
          if (socket.connected) {
            socket.emit('message:send', request);
          }
        },
        close() {
          socket.off().disconnect();
        },
      };
    },
  };
}
