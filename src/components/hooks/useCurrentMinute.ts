import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

const MINUTE_MS = 60_000;

/** Returns the time, updated on focus and then once a minute, so that relative dates stay true. */
export function useCurrentMinute(): Date {
  const [now, setNow] = useState(() => new Date());
  useFocusEffect(
    useCallback(() => {
      setNow(new Date());
      const timer = setInterval(() => setNow(new Date()), MINUTE_MS);
      return () => clearInterval(timer);
    }, []),
  );
  return now;
}
