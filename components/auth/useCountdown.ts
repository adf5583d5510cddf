import { useEffect, useState } from 'react';

const TICK_INTERVAL_MS = 250;

/** Counts down from mount. It reads the clock, because timers pause while the app is in the background. */
export function useCountdown(durationSeconds: number) {
  const [now, setNow] = useState(Date.now);
  const [startedAt, setStartedAt] = useState(now);
  const secondsLeft = Math.max(0, durationSeconds - Math.floor((now - startedAt) / 1000));
  const isRunning = secondsLeft > 0;

  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(() => setNow(Date.now()), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isRunning]);

  function restart() {
    const restartedAt = Date.now();
    setNow(restartedAt);
    setStartedAt(restartedAt);
  }

  return { secondsLeft, restart };
}
