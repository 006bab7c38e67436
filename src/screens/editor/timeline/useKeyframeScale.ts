import { useEffect, useRef, useState } from 'react';
import { interpolate, useReducedMotion } from 'react-native-reanimated';
import { createStore, type StoreApi } from 'zustand/vanilla';

const DURATION_MS = 220;

/** Returns a store whose scale runs from 0 through 1.3 to 1 when the track gains a keyframe. */
export function useKeyframeScale(
  trackId: string | undefined,
  keyframeCount: number,
): StoreApi<number> {
  const [scaleStore] = useState(() => createStore(() => 1));
  const previous = useRef({ trackId, keyframeCount });
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    const isAdded =
      previous.current.trackId === trackId &&
      keyframeCount > previous.current.keyframeCount;
    previous.current = { trackId, keyframeCount };
    const startMs = performance.now();
    function updateScale(): void {
      const progress = Math.min(1, (performance.now() - startMs) / DURATION_MS);
      scaleStore.setState(interpolate(progress, [0, 0.6, 1], [0, 1.3, 1]));
      if (progress < 1) {
        requestAnimationFrame(updateScale);
      }
    }
    if (isAdded && !isMotionReduced) {
      updateScale();
    }
  }, [trackId, keyframeCount, isMotionReduced, scaleStore]);

  return scaleStore;
}
