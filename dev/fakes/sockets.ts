import type { SocketService } from '../../src/services/sockets';
import type { FakeEnvironment } from './environment';

export function createFakeSocketService(_environment: FakeEnvironment) {
  return {} satisfies SocketService;
}
