import { useNetworkState } from 'expo-network';
import { type ReactNode, useEffect, useMemo } from 'react';

import { useRuntime } from '@/hooks/useRuntime';
import { SocketContext } from '@/hooks/useSocket';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { sessionRejected } from '@/services/api/base';
import { createSocket, maintainConnection } from '@/services/realtime/socket';
import { listenForCatchUp } from '@/store/catchUp';
import { networkChanged, socketChanged } from '@/store/connection';

/** Tracks the network, and keeps one socket connected for the session. */
export function ConnectionProvider({ children }: { children: ReactNode }) {
  const runtime = useRuntime();
  const dispatch = useAppDispatch();
  const { apiUrl } = runtime.device;
  const token = useAppSelector((state) => state.session.token);
  const isOffline = useNetworkState().isConnected === false;
  const socket = useMemo(() => (token ? createSocket(apiUrl, token) : null), [apiUrl, token]);

  useEffect(() => listenForCatchUp(runtime), [runtime]);

  useEffect(() => void dispatch(networkChanged({ isOffline })), [dispatch, isOffline]);

  useEffect(() => {
    // Offline, the socket is closed at once, since its own timeout takes 45 seconds.
    if (!socket || !token || isOffline) return;
    const reportState = () => void dispatch(socketChanged({ isConnected: socket.connected }));
    socket.on('connect', reportState).on('disconnect', reportState);
    const disconnect = maintainConnection(socket, () => dispatch(sessionRejected(token)));
    return () => {
      disconnect();
      socket.off('connect', reportState).off('disconnect', reportState);
    };
  }, [dispatch, socket, token, isOffline]);

  return <SocketContext value={socket}>{children}</SocketContext>;
}
