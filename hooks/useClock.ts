import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { getToday } from '@/utils/date';

// React Compiler caches a `new Date()` made during a render, and a phone keeps a screen mounted
// for days, so a component that shows the time reads it from these hooks.

const MINUTE_MS = 60_000;

function subscribeToClock(onChange: () => void) {
  const timer = setInterval(onChange, MINUTE_MS);
  const subscription = AppState.addEventListener('change', onChange);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

function getMinuteStartMs(): number {
  return Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS;
}

/** Returns the time to the minute. */
export function useNow(): Date {
  return new Date(useSyncExternalStore(subscribeToClock, getMinuteStartMs));
}

/** Returns Singapore's date. */
export function useToday(): string {
  return useSyncExternalStore(subscribeToClock, getToday);
}
