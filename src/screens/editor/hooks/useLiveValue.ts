import throttle from 'lodash.throttle';
import { useEffect, useEffectEvent, useReducer } from 'react';
import { useEditorState } from '../../../app/useEditor';
import type { Scene } from '../../../project/schema/scene';
import { getDisplayedScene } from '../draft-interaction';
import { useEditorContext } from '../editor-context';

const READOUT_INTERVAL_MS = 120;

/**
 * Selects a readout from the displayed scene and the playhead. During a drag or
 * scrub the component renders at most once per interval, and during playback never.
 */
export function useLiveValue<Value extends number | string | boolean | null>(
  selectValue: (scene: Scene, frame: number) => Value,
): Value {
  const context = useEditorContext();
  const { playhead } = context.editor;
  const { draft } = context.view;
  const scene = useEditorState(state => state.scene);
  const [, requestRender] = useReducer(
    (renderCount: number) => renderCount + 1,
    0,
  );
  const value = selectValue(
    draft.getState().scene ?? scene,
    playhead.getFrame(),
  );

  const checkValue = useEffectEvent(() => {
    const { frame, isPlaying } = playhead.store.getState();
    // After an edit the component renders anyway, and `selectValue` may refer to a removed node.
    const isCurrent = context.editor.store.getState().scene === scene;
    if (
      isCurrent &&
      !isPlaying &&
      selectValue(getDisplayedScene(context), frame) !== value
    ) {
      requestRender();
    }
  });

  useEffect(() => {
    const checkThrottled = throttle(() => checkValue(), READOUT_INTERVAL_MS);
    const unsubscribeFunctions = [
      playhead.store.subscribe(checkThrottled),
      draft.subscribe(checkThrottled),
    ];
    return () => {
      unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
      checkThrottled.cancel();
    };
  }, [playhead, draft]);

  return value;
}
