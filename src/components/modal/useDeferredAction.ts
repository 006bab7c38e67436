import { useRef } from 'react';

interface DeferredAction {
  deferAction: (action: () => void) => void;
  /** Pass it as the modal's `onHidden`. */
  runDeferredAction: () => void;
}

/**
 * Delays an action until a modal is off screen. Navigation needs this: on iOS, presenting or
 * dismissing a dialog route removes an open modal without reporting it to the modal queue.
 */
export function useDeferredAction(): DeferredAction {
  const pendingAction = useRef<(() => void) | null>(null);
  return {
    deferAction: action => {
      pendingAction.current = action;
    },
    runDeferredAction: () => {
      const action = pendingAction.current;
      pendingAction.current = null;
      action?.();
    },
  };
}
