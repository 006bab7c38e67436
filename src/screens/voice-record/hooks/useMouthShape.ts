import { useStore } from 'zustand';
import { sampleMouthKeyframes } from '../../../animation/sample-mouth-shape';
import { getLiveMouthShape } from '../../../audio/lip-sync';
import type { MouthShape } from '../../../project/schema/character';
import type { VoiceSession } from './useVoiceSession';

/** Follows the meter while recording, and the take's keyframes while listening back. */
export function useMouthShape({
  recorder,
  phase,
  take,
  playback,
}: VoiceSession): MouthShape {
  const liveShape = useStore(recorder.meterStore, ({ levels, maxLevel }) =>
    getLiveMouthShape(levels.at(-1) ?? 0, maxLevel),
  );
  const playedShape = useStore(
    playback.playhead.store,
    ({ frame, isPlaying }) =>
      isPlaying && take !== null
        ? sampleMouthKeyframes(take.clip.mouthKeyframes, frame)
        : 'closed',
  );
  return phase === 'recording' ? liveShape : playedShape;
}
