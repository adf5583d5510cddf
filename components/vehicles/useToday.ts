import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { getToday } from '@/utils/date';

const CHECK_INTERVAL_MS = 60_000;

function subscribeToClock(onChange: () => void) {
  const timer = setInterval(onChange, CHECK_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', onChange);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

/** Returns Singapore's date, and renders again when it changes: a phone keeps a screen mounted for days. */
export function useToday(): string {
  return useSyncExternalStore(subscribeToClock, getToday);
}
