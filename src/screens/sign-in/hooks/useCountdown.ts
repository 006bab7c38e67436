import { useEffect, useState } from 'react';

const TICK_INTERVAL_MS = 250;

interface Countdown {
  remainingSeconds: number;
  restartCountdown(): void;
}

/** Follows the clock, so it stays right while the user is in the mail app. */
export function useCountdown(durationSeconds: number): Countdown {
  const [startMs, setStartMs] = useState(Date.now);
  const [remainingSeconds, setRemainingSeconds] = useState(durationSeconds);
  useEffect(() => {
    const updateSeconds = (): void =>
      setRemainingSeconds(
        Math.max(
          0,
          durationSeconds - Math.floor((Date.now() - startMs) / 1000),
        ),
      );
    updateSeconds();
    const timer = setInterval(updateSeconds, TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [durationSeconds, startMs]);
  return { remainingSeconds, restartCountdown: () => setStartMs(Date.now()) };
}
