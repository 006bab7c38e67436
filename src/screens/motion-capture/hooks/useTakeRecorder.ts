import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useEditor } from '../../../app/useEditor';
import { useHaptics } from '../../../app/useHaptics';
import { useOnBackground } from '../../../app/useOnBackground';
import {
  addTake,
  getMaxTakeFrameCount,
  type Take,
} from '../../../capture/take';
import { useMixedAudio } from '../../../components/audio/useMixedAudio';
import { useEdit } from '../../../components/hooks/useEdit';
import { useToast } from '../../../components/toast/useToast';
import { type RecorderState, TakeRecorder } from '../take-recorder';

export interface TakeControls {
  recorder: TakeRecorder;
  state: RecorderState;
  hasUnsavedTake: boolean;
  isKept: boolean;
  keepTake: (take: Take) => void;
  discardTake: () => void;
}

/** Records takes that start at the editor's playhead, and saves them to its scene. */
export function useTakeRecorder(): TakeControls {
  const { t } = useTranslation();
  const editor = useEditor();
  const { editScene } = useEdit();
  const { showToast } = useToast();
  const triggerHaptic = useHaptics();
  const startSceneAudio = useMixedAudio('scene');
  const [isKept, setIsKept] = useState(false);

  function saveTake(take: Take): boolean {
    return editScene(scene => addTake(scene, take, t('capture.blockName')));
  }

  const [recorder] = useState(() => {
    const { project, scene } = editor.store.getState();
    const startFrame = editor.playhead.getFrame();
    const sceneDurationMs = (1000 * scene.durationFrames) / project.fps;
    return new TakeRecorder({
      fps: project.fps,
      startFrame,
      maxFrameCount: getMaxTakeFrameCount(project, scene, startFrame),
      startAudio: async startMs =>
        startMs < sceneDurationMs ? startSceneAudio(startMs) : null,
      triggerHaptic,
      onInterruptedTake(take) {
        saveTake(take);
        // The autosave timer does not run in the background.
        editor.flushChanges();
      },
      onEmptyTake: () =>
        showToast({ message: t('capture.nobodyRecorded'), kind: 'error' }),
    });
  });
  const state = useStore(recorder.store);
  const isSavedByInterruption =
    state.phase === 'review' && state.stopReason === 'interruption';

  useOnBackground(() => recorder.stopRecording('interruption'));
  useEffect(() => () => recorder.discardTake(), [recorder]);

  /** An interrupted take is already the last edit, which Keep replaces and Discard removes. */
  function undoInterruptedTake(): void {
    if (isSavedByInterruption) {
      editor.undoEdit();
    }
  }

  return {
    recorder,
    state,
    hasUnsavedTake:
      (state.phase === 'recording' || state.phase === 'review') &&
      !isSavedByInterruption &&
      !isKept,
    isKept,
    keepTake(take) {
      undoInterruptedTake();
      setIsKept(saveTake(take));
      editor.selectNode(take.characterId);
      recorder.player.playhead.pausePlayback();
    },
    discardTake() {
      undoInterruptedTake();
      recorder.discardTake();
    },
  };
}
