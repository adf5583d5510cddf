import { io, type Socket } from 'socket.io-client';

import type { ErrorResponse, Message, Notification, Role } from '../api/generated';

// The generator emits only the schemas that HTTP operations use, so these four derive from those.
type MessageInput = Pick<Message, 'threadId' | 'clientId' | 'body' | 'photoUrl'>;
export type MessageReadInput = Pick<Message, 'threadId' | 'sequence'>;
export type MessageReadEvent = MessageReadInput & { readerRole: Role; readAt: string };
export type MessageAck = { message?: Message; error?: ErrorResponse };

export interface ServerEvents {
  'request:updated': (change: { id: string }) => void;
  'job:updated': (change: { id: string }) => void;
  'workshop:updated': (change: { id: string }) => void;
  'access:changed': () => void;
  'message:new': (message: Message) => void;
  'message:read': (receipt: MessageReadEvent) => void;
  'notification:new': (notification: Notification) => void;
}

interface ClientEvents {
  'message:send': (input: MessageInput, acknowledge: (ack: MessageAck) => void) => void;
  'message:read': (input: MessageReadInput, acknowledge?: (ack: MessageAck) => void) => void;
}

export type AppSocket = Socket<ServerEvents, ClientEvents>;

const RETRY_DELAY_MS = 1000;

export function createSocket(apiUrl: string, token: string): AppSocket {
  return io(apiUrl, {
    auth: { token },
    transports: ['websocket'],
    autoConnect: false,
    forceNew: true,
  });
}

/**
 * Keeps `socket` connected until the returned function is called. The library retries a lost
 * connection by itself, but not one that the server refused or ended.
 */
export function maintainConnection(socket: AppSocket, onSessionRejected: () => void): () => void {
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function retryIfInactive() {
    if (!socket.active) retryTimer = setTimeout(() => socket.connect(), RETRY_DELAY_MS);
  }

  function handleConnectError(error: Error & { data?: ErrorResponse }) {
    if (error.data?.code === 'signed_out') onSessionRejected();
    else retryIfInactive();
  }

  socket.on('connect_error', handleConnectError).on('disconnect', retryIfInactive).connect();
  return () => {
    clearTimeout(retryTimer);
    socket.off('connect_error', handleConnectError).off('disconnect', retryIfInactive).disconnect();
  };
}
