import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { useEditorState } from '../../../app/useEditor';
import { useOnBackground } from '../../../app/useOnBackground';
import { NO_ZOOM } from '../../../components/stage/zoom-interactions';
import { useBackHandler } from '../../../components/hooks/useBackHandler';
import { useEditorContext, useViewState } from '../editor-context';

/** Pauses and saves when the editor loses the screen, and resets view state that no longer applies. */
export function useEditorLifecycle(): void {
  const { editor, view } = useEditorContext();
  const sceneId = useEditorState(state => state.scene.id);
  const sheet = useViewState(state => state.sheet);
  const panel = useViewState(state => state.panel);
  const canDismiss = useViewState(
    state =>
      state.isFullScreen || state.panel !== null || state.selection !== null,
  );

  useBackHandler(canDismiss, () =>
    view.store.setState({ isFullScreen: false, panel: null, selection: null }),
  );
  useOnBackground(() => editor.playhead.pausePlayback());
  useEffect(() => editor.playhead.pausePlayback(), [editor, sheet, panel]);

  useFocusEffect(
    useCallback(() => {
      editor.flushChanges();
      return () => {
        editor.playhead.pausePlayback();
        editor.flushChanges();
        view.store.setState({ selection: null, activeJoint: null });
      };
    }, [editor, view]),
  );

  useEffect(() => {
    view.store.setState({ selection: null, activeJoint: null });
    view.stageZoom.setState(NO_ZOOM);
  }, [view, sceneId, panel]);
}
