import { createContext, use, useEffect, useEffectEvent } from 'react';
import type { Socket } from 'socket.io-client';

import type { AppSocket, ServerEvents } from '@/services/realtime/socket';

export const SocketContext = createContext<AppSocket | null>(null);

/** Returns the session's socket, connected or not. It is null when signed out. */
export function useSocket(): AppSocket | null {
  return use(SocketContext);
}

export function useSocketEvent<Name extends keyof ServerEvents>(
  name: Name,
  listener: (payload: Parameters<ServerEvents[Name]>[0]) => void,
): void {
  // The library's listener types do not resolve for a generic event name.
  const socket: Socket | null = useSocket();
  const handleEvent = useEffectEvent(listener);
  useEffect(() => {
    const forwardEvent: typeof listener = (payload) => handleEvent(payload);
    socket?.on<string>(name, forwardEvent);
    return () => void socket?.off<string>(name, forwardEvent);
  }, [socket, name]);
}
