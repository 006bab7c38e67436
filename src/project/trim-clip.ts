import { clampNumber } from '../geometry/scalar';
import { getClipRange } from './clip-range';
import type { AudioClip } from './schema/audio-clip';
import type { FrameRange } from './schema/track';

/** Trims or extends the clip toward `range`, within its recording. The audio stays at the same scene frames. */
export function trimClip(
  clip: AudioClip,
  range: FrameRange,
  fps: number,
): AudioClip {
  const currentRange = getClipRange(clip, fps);
  const firstFrame = currentRange.startFrame - clip.trimStartFrames;
  const lastFrame = currentRange.endFrame + clip.trimEndFrames;
  const startFrame = clampNumber(range.startFrame, firstFrame, lastFrame);
  const endFrame = clampNumber(range.endFrame, startFrame, lastFrame);
  return {
    ...clip,
    startFrame,
    trimStartFrames: startFrame - firstFrame,
    trimEndFrames: lastFrame - endFrame,
  };
}
