import { useMemo } from 'react';
import { Platform } from 'react-native';
import {
  type GestureTouchEvent,
  type PanGesture,
  type PanGestureConfig,
  usePanGesture,
} from 'react-native-gesture-handler';
import {
  cancelPointers,
  handlePointerDown,
  handlePointerMove,
  handlePointerUp,
  handleStylusPressure,
} from '../../drawing/canvas/pointer-input';
import { clampNumber } from '../../geometry/scalar';
import type { UpdateSession } from './useCanvasSession';

/** An Apple Pencil reports about 0.25 for an average touch, which other styluses report as 0.5. */
const PRESSURE_GAIN = Platform.OS === 'ios' ? 2 : 1;

function createGestureConfig(updateSession: UpdateSession): PanGestureConfig {
  const createTouchCallback =
    (handlePointer: typeof handlePointerDown) =>
    ({ changedTouches }: GestureTouchEvent): void => {
      'worklet';
      const timeMs = performance.now();
      updateSession(session =>
        changedTouches.forEach(({ id, x, y }) =>
          handlePointer(session, { id, x, y, timeMs }),
        ),
      );
    };
  // Despite its declared type, `stylusData` is absent for a finger.
  const readPressure = ({
    stylusData,
  }: {
    stylusData?: { pressure: number };
  }): void => {
    'worklet';
    if (stylusData) {
      updateSession(session =>
        handleStylusPressure(
          session,
          clampNumber(stylusData.pressure * PRESSURE_GAIN, 0, 1),
          performance.now(),
        ),
      );
    }
  };
  const cancelTouches = (): void => {
    'worklet';
    updateSession(cancelPointers);
  };
  return {
    // Only an active pan reports pressure.
    minDistance: 0,
    onTouchesDown: createTouchCallback(handlePointerDown),
    onTouchesMove: createTouchCallback(handlePointerMove),
    onTouchesUp: createTouchCallback(handlePointerUp),
    onTouchesCancel: cancelTouches,
    onBegin: readPressure,
    onUpdate: readPressure,
    onFinalize: cancelTouches,
  };
}

/** Returns a gesture that feeds every pointer to the session, on the UI thread. */
export function useCanvasGesture(updateSession: UpdateSession): PanGesture {
  return usePanGesture(
    useMemo(() => createGestureConfig(updateSession), [updateSession]),
  );
}
