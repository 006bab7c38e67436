import type { AudioClip } from './schema/audio-clip';
import type { FrameRange } from './schema/track';

export function getUntrimmedFrameCount(
  clip: Pick<AudioClip, 'durationMs'>,
  fps: number,
): number {
  return Math.ceil((clip.durationMs * fps) / 1000);
}

/** Returns the scene frames during which the trimmed clip plays. */
export function getClipRange(clip: AudioClip, fps: number): FrameRange {
  const frameCount =
    getUntrimmedFrameCount(clip, fps) -
    clip.trimStartFrames -
    clip.trimEndFrames;
  return {
    startFrame: clip.startFrame,
    endFrame: clip.startFrame + frameCount - 1,
  };
}
