import type { SkPicture } from '@shopify/react-native-skia';
import { useCallback, useEffect, useLayoutEffect, useRef } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';
import {
  type CanvasSession,
  releaseSession,
} from '../../drawing/canvas/canvas-session';
import { drawSession } from '../../drawing/canvas/draw-session';
import { recordPicture, replacePicture } from '../../drawing/record-picture';
import type { CanvasEvent } from '../../drawing/tools/tool';
import { usePublishedPicture } from '../stage/usePublishedPicture';

/** A UI-thread worklet. It calls `update`, redraws the canvas and reports the session's events. */
export type UpdateSession = (update: (session: CanvasSession) => void) => void;

interface CanvasSessionHandle {
  picture: SharedValue<SkPicture>;
  updateSession: UpdateSession;
}

/** Keeps a session on the UI thread. `onEvent` is called on the JavaScript thread. */
export function useCanvasSession(
  createSession: () => CanvasSession,
  onEvent: (event: CanvasEvent) => void,
): CanvasSessionHandle {
  const { picture } = usePublishedPicture();
  const sharedSession = useSharedValue<CanvasSession>(createSession);

  const onEventRef = useRef(onEvent);
  useLayoutEffect(() => {
    onEventRef.current = onEvent;
  });
  const emitEvent = useCallback(
    (event: CanvasEvent) => onEventRef.current(event),
    [],
  );

  const updateSession = useCallback<UpdateSession>(
    update => {
      'worklet';
      const session = sharedSession.get();
      update(session);
      replacePicture(
        picture,
        recordPicture(canvas => drawSession(canvas, session)),
      );
      session.events.splice(0).forEach(event => scheduleOnRN(emitEvent, event));
    },
    [sharedSession, picture, emitEvent],
  );

  useEffect(
    () => () => scheduleOnUI(updateSession, releaseSession),
    [updateSession],
  );

  return { picture, updateSession };
}
