import type {
  MessageAck,
  MessageRequest,
  SocketConnection,
  SocketOptions,
  SocketService,
} from '../../services/sockets';

export const ACK_TIMEOUT_MS = 10_000;

type ChannelOptions = Omit<SocketOptions, 'onAck' | 'onDisconnect'>;

/** The socket, with each `message:send` paired with its `message:ack`. One send at a time. */
export class MessageChannel {
  isConnected = false;
  private connection: SocketConnection | null = null;
  private pendingSend: {
    clientId: string;
    settle(ack: MessageAck | null): void;
  } | null = null;

  constructor(
    private readonly sockets: SocketService,
    private readonly options: ChannelOptions,
  ) {}

  get isOpen(): boolean {
    return this.connection !== null;
  }

  /** Replaces any current connection, which also skips its reconnection delay. */
  open(): void {
    this.close();
    this.connection = this.sockets.open({
      ...this.options,
      onConnect: () => {
        this.isConnected = true;
        this.options.onConnect();
      },
      onDisconnect: () => this.handleDisconnect(),
      onRefusal: () => {
        this.close();
        this.options.onRefusal();
      },
      onAck: ack => {
        if (ack.clientId === this.pendingSend?.clientId) {
          this.pendingSend.settle(ack);
        }
      },
    });
  }

  close(): void {
    this.connection?.close();
    this.connection = null;
    this.handleDisconnect();
  }

  /** Resolves with null when it is unknown whether the server has the message. */
  sendMessage(request: MessageRequest): Promise<MessageAck | null> {
    if (!this.isConnected) {
      return Promise.resolve(null);
    }
    return new Promise(resolve => {
      // With a weak signal, a connection is dead long before its heartbeat fails.
      const timeout = setTimeout(() => this.open(), ACK_TIMEOUT_MS);
      this.pendingSend = {
        clientId: request.clientId,
        settle: ack => {
          clearTimeout(timeout);
          this.pendingSend = null;
          resolve(ack);
        },
      };
      this.connection?.sendMessage(request);
    });
  }

  private handleDisconnect(): void {
    this.isConnected = false;
    this.pendingSend?.settle(null);
  }
}
