import { useReducedMotion } from 'react-native-reanimated';
import { REDUCED_MOTION_FADE_MS, SELECTION_DURATION_MS } from './motion';

/** Returns the duration of a fade in milliseconds. */
export function useFadeDuration(): number {
  return useReducedMotion() ? REDUCED_MOTION_FADE_MS : SELECTION_DURATION_MS;
}
