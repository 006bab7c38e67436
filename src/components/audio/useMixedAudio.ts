import { useCallback } from 'react';
import { useEditor } from '../../app/useEditor';
import { planCartoonMix, planSceneMix } from '../../audio/mix-plan';
import type { AudioPlayback } from '../../services/audio-player';
import { useMixPlayer } from './useMixPlayer';

/** Returns the `startAudio` of `Playhead.startPlayback` for the active scene or the whole cartoon. */
export function useMixedAudio(
  scope: 'scene' | 'cartoon',
): (startMs: number) => Promise<AudioPlayback | null> {
  const editor = useEditor();
  const playMix = useMixPlayer();
  return useCallback(
    startMs => {
      const { project, scene } = editor.store.getState();
      return playMix(
        scope === 'scene'
          ? planSceneMix(project, scene)
          : planCartoonMix(project),
        { startMs },
      );
    },
    [editor, playMix, scope],
  );
}
