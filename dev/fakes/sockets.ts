import { createNativeSocketService } from '../../src/services/native/sockets';
import type {
  SocketConnection,
  SocketService,
} from '../../src/services/sockets';
import { createEmitter } from '../../src/utils/emitter';
import type { FakeEnvironment } from './environment';

/** The preview reaches the real server. Under Node nothing connects until `setBackend`. */
export function createFakeSocketService({
  host,
  isAirplaneMode,
}: FakeEnvironment) {
  const backendChanges = createEmitter();
  let backend = host === 'preview' ? createNativeSocketService() : null;

  const openSocket: SocketService['open'] = options => {
    let connection: SocketConnection | undefined;
    function reconnect() {
      if (connection) {
        connection.close();
        options.onDisconnect();
      }
      connection = isAirplaneMode.get() ? undefined : backend?.open(options);
    }
    let isClosed = false;
    const subscriptions = [isAirplaneMode, backendChanges].map(source =>
      source.subscribe(() => isClosed || reconnect()),
    );
    reconnect();
    return {
      sendMessage: request => connection?.sendMessage(request),
      close() {
        isClosed = true;
        subscriptions.forEach(unsubscribe => unsubscribe());
        connection?.close();
      },
    };
  };

  return {
    open: openSocket,
    setBackend(service: SocketService | null) {
      backend = service;
      backendChanges.emit();
    },
  };
}
