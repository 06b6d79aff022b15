export interface SocketService {}
