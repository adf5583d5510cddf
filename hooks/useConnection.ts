import { REFETCH_OPTIONS } from '@/services/api/base';

import { useAppSelector } from './useStore';

const POLLING_INTERVAL_MS = 3000;

export function useIsOffline(): boolean {
  return useAppSelector((state) => state.connection.isOffline);
}

/** Returns `REFETCH_OPTIONS`, plus polling while the socket is down and the network is up. */
export function useLiveQueryOptions() {
  const shouldPoll = useAppSelector(
    ({ connection }) => !connection.isSocketConnected && !connection.isOffline,
  );
  return {
    ...REFETCH_OPTIONS,
    pollingInterval: shouldPoll ? POLLING_INTERVAL_MS : 0,
    skipPollingIfUnfocused: true,
  };
}
