import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useProjectFormat } from '../../../app/useEditor';
import { useOnBackground } from '../../../app/useOnBackground';
import { planClipMix } from '../../../audio/mix-plan';
import { useMixPlayer } from '../../../components/audio/useMixPlayer';
import type { Take } from '../../../components/audio/voice-recorder';
import { Playhead } from '../../../editor/playhead';
import { getUntrimmedFrameCount } from '../../../project/clip-range';

export interface TakePlayback {
  /** Counts frames from the start of the take. */
  playhead: Playhead;
  isPlaying: boolean;
  togglePlayback: () => void;
}

export function useTakePlayback(take: Take | null): TakePlayback {
  const { fps } = useProjectFormat();
  const playMix = useMixPlayer();
  const [playhead] = useState(() => new Playhead());
  const isPlaying = useStore(playhead.store, state => state.isPlaying);

  useOnBackground(() => playhead.pausePlayback());
  useEffect(() => () => playhead.seekFrame(0), [playhead, take]);

  function togglePlayback(): void {
    if (isPlaying || take === null) {
      playhead.pausePlayback();
      return;
    }
    playhead.startPlayback({
      fps,
      frameCount: getUntrimmedFrameCount(take.clip, fps),
      isLooping: false,
      startAudio: startMs => playMix(planClipMix(take.clip, fps), { startMs }),
    });
  }

  return { playhead, isPlaying, togglePlayback };
}
