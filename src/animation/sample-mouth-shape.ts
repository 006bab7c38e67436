import { getClipRange } from '../project/clip-range';
import { findKeyframeIndex } from '../project/keyframe-search';
import type {
  AudioClip,
  MouthKeyframe,
  VoiceClip,
} from '../project/schema/audio-clip';
import type { MouthShape } from '../project/schema/character';
import { containsFrame } from '../project/track-operations';

/** `frame` counts from the start of the recording. */
export function sampleMouthKeyframes(
  keyframes: readonly MouthKeyframe[],
  frame: number,
): MouthShape {
  return keyframes[findKeyframeIndex(keyframes, frame)]?.shape ?? 'closed';
}

function sampleClipShape(clip: VoiceClip, frame: number): MouthShape {
  const recordingFrame = frame - clip.startFrame + clip.trimStartFrames;
  return sampleMouthKeyframes(clip.mouthKeyframes, recordingFrame);
}

/** Returns the widest shape among the character's clips that play at `frame`. */
export function sampleMouthShape(
  clips: readonly AudioClip[],
  characterId: string,
  frame: number,
  fps: number,
): MouthShape {
  const shapes = clips
    .filter(clip => clip.kind === 'voice')
    .filter(
      clip =>
        clip.speakerCharacterId === characterId &&
        containsFrame(getClipRange(clip, fps), frame),
    )
    .map(clip => sampleClipShape(clip, frame));
  if (shapes.includes('open')) {
    return 'open';
  }
  return shapes.includes('mid') ? 'mid' : 'closed';
}
