import { getClipRange } from '../project/clip-range';
import { findKeyframeIndex } from '../project/keyframe-search';
import type { AudioClip, VoiceClip } from '../project/schema/audio-clip';
import type { MouthShape } from '../project/schema/character';
import { containsFrame } from '../project/track-operations';

function sampleClipShape(clip: VoiceClip, frame: number): MouthShape {
  const recordingFrame = frame - clip.startFrame + clip.trimStartFrames;
  return (
    clip.mouthKeyframes[findKeyframeIndex(clip.mouthKeyframes, recordingFrame)]
      ?.shape ?? 'closed'
  );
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
