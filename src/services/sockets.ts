import type { Message, Schemas } from '../domain/records';

export type VersionedMessage = Message & { version: number };

/** The payload of `message:send`. */
export interface MessageRequest {
  threadId: string;
  body: string;
  clientId: string;
}

/** The payload of `message:ack`. */
export type MessageAck =
  | { clientId: string; status: 'sent'; message: VersionedMessage }
  | { clientId: string; status: 'failed'; error: Schemas['ErrorResponse'] };

export interface SocketOptions {
  url: string;
  /** Called at each connection attempt. */
  getToken(): string | null;
  onConnect(): void;
  onDisconnect(): void;
  /** The server refused the connection. The socket makes no further attempt. */
  onRefusal(): void;
  onMessage(message: VersionedMessage): void;
  onAck(ack: MessageAck): void;
  onSyncChanged(): void;
}

export interface SocketConnection {
  /** Drops `request` when disconnected. Only an acknowledgement confirms that it arrived. */
  sendMessage(request: MessageRequest): void;
  /** No listener is called afterwards. */
  close(): void;
}

export interface SocketService {
  /** Connects, and reconnects with backoff until closed or refused. */
  open(options: SocketOptions): SocketConnection;
}
