import { useEffect, useState } from 'react';

const TICK_INTERVAL_MS = 60_000;

/** Returns the time to the minute, so that "Ready about" turns into "Was due" on an open screen. */
export function useNow(): Date {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const timer = setInterval(() => setNow(new Date()), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return now;
}
