import { useEffect } from 'react';
import {
  type SharedValue,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { PULSE_DURATION_MS } from '../../theme/motion';

/** Oscillates between 0 and 1 while `isActive`. Stays at 0 under Reduce Motion. */
export function usePulse(isActive: boolean): SharedValue<number> {
  const isMotionReduced = useReducedMotion();
  const pulse = useSharedValue(0);
  useEffect(() => {
    if (isActive && !isMotionReduced) {
      pulse.set(
        withRepeat(
          withTiming(1, { duration: PULSE_DURATION_MS / 2 }),
          -1,
          true,
        ),
      );
      return () => pulse.set(0);
    }
  }, [isActive, isMotionReduced, pulse]);
  return pulse;
}
