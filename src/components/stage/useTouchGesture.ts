import { useEffect, useLayoutEffect, useMemo, useRef, useState } from 'react';
import {
  type PanGesture,
  type PanGestureConfig,
  usePanGesture,
} from 'react-native-gesture-handler';
import { type TouchHandlers, TouchTracker } from './touch-tracker';

/** Returns a gesture for `GestureDetector` that calls `handlers` on the JavaScript thread. */
export function useTouchGesture(handlers: TouchHandlers): PanGesture {
  const handlersRef = useRef(handlers);
  useLayoutEffect(() => {
    handlersRef.current = handlers;
  });
  const [tracker] = useState(() => new TouchTracker(() => handlersRef.current));
  useEffect(() => () => tracker.cancelTouches(), [tracker]);

  const config = useMemo<PanGestureConfig>(
    () => ({
      disableReanimated: true,
      onTouchesDown: event => tracker.addTouches(event.changedTouches),
      onTouchesMove: event => tracker.moveTouches(event.changedTouches),
      onTouchesUp: event => tracker.removeTouches(event.changedTouches),
      onTouchesCancel: () => tracker.cancelTouches(),
    }),
    [tracker],
  );
  return usePanGesture(config);
}
