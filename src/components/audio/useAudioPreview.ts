import { useCallback, useEffect, useRef, useState } from 'react';
import { useEditor } from '../../app/useEditor';
import { useOnBackground } from '../../app/useOnBackground';
import type { MixPlan } from '../../audio/mix-plan';
import type { AudioPlayback } from '../../services/audio-player';
import { useMixPlayer } from './useMixPlayer';

export interface AudioPreview {
  /** The id that was passed to `startPreview`, until that preview ends. */
  playingId: string | null;
  startPreview: (id: string, plan: MixPlan | null) => Promise<void>;
  stopPreview: () => void;
}

/** Plays one preview at a time, and never together with the scene. */
export function useAudioPreview(): AudioPreview {
  const { playhead } = useEditor();
  const playMix = useMixPlayer();
  const [playingId, setPlayingId] = useState<string | null>(null);
  const activeRequest = useRef<{ playback: AudioPlayback | null } | null>(null);

  const stopPreview = useCallback(() => {
    activeRequest.current?.playback?.stopPlayback();
    activeRequest.current = null;
    setPlayingId(null);
  }, []);

  async function startPreview(id: string, plan: MixPlan | null): Promise<void> {
    playhead.pausePlayback();
    stopPreview();
    const request: { playback: AudioPlayback | null } = { playback: null };
    activeRequest.current = request;
    setPlayingId(id);
    request.playback = await playMix(plan, { onEnd: stopPreview });
    if (activeRequest.current !== request) {
      await request.playback?.stopPlayback();
    } else if (request.playback === null) {
      stopPreview();
    }
  }

  useOnBackground(stopPreview);
  useEffect(() => stopPreview, [stopPreview]);
  useEffect(
    () =>
      playhead.store.subscribe((state, previousState) => {
        if (state.isPlaying && !previousState.isPlaying) {
          stopPreview();
        }
      }),
    [playhead, stopPreview],
  );

  return { playingId, startPreview, stopPreview };
}
