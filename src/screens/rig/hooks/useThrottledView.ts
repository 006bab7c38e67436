import throttle from 'lodash.throttle';
import { useCallback, useSyncExternalStore } from 'react';
import { useRig } from '../rig-context';
import type { RigView } from '../rig-view';

const READOUT_INTERVAL_MS = 100;

/** As `useRigView`, for a value that changes throughout a drag: it renders at most once per interval. */
export function useThrottledView<Selected>(
  selector: (view: RigView) => Selected,
): Selected {
  const { view } = useRig();
  const subscribe = useCallback(
    (onChange: () => void) => {
      const throttledListener = throttle(onChange, READOUT_INTERVAL_MS);
      const unsubscribe = view.subscribe(throttledListener);
      return () => {
        unsubscribe();
        throttledListener.cancel();
      };
    },
    [view],
  );
  return useSyncExternalStore(subscribe, () => selector(view.getState()));
}
