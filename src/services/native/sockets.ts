import type { SocketService } from '../sockets';

export function createNativeSocketService(): SocketService {
  return {};
}
