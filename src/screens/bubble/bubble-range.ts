import { getClipRange } from '../../project/clip-range';
import type { Scene } from '../../project/schema/scene';
import type { FrameRange } from '../../project/schema/track';
import { containsFrame, overlapsRange } from '../../project/track-operations';

const DEFAULT_SECONDS = 2.5;
const MIN_SECONDS = 1;

/** Lists the ranges of the speaker's voice clips that have no bubble yet. */
function listLineRanges(
  scene: Scene,
  speakerId: string,
  fps: number,
): FrameRange[] {
  const bubbles = scene.bubbles.filter(
    ({ attachedCharacterId }) => attachedCharacterId === speakerId,
  );
  return scene.audioClips
    .filter(
      clip => clip.kind === 'voice' && clip.speakerCharacterId === speakerId,
    )
    .map(clip => getClipRange(clip, fps))
    .filter(range => !bubbles.some(bubble => overlapsRange(bubble, range)));
}

/** Returns the range of a new bubble at `frame`. It matches the speaker's line there, if there is one. */
export function getNewBubbleRange(
  scene: Scene,
  frame: number,
  speakerId: string | null,
  fps: number,
): FrameRange {
  const lineRanges =
    speakerId === null ? [] : listLineRanges(scene, speakerId, fps);
  // Saving a line leaves the playhead one frame after it.
  const lineRange =
    lineRanges.find(range => containsFrame(range, frame)) ??
    lineRanges.find(range => containsFrame(range, frame - 1));
  const startFrame = Math.max(
    0,
    Math.min(frame, scene.durationFrames - MIN_SECONDS * fps),
  );
  const range = lineRange ?? {
    startFrame,
    endFrame: startFrame + DEFAULT_SECONDS * fps - 1,
  };
  return {
    ...range,
    endFrame: Math.min(range.endFrame, scene.durationFrames - 1),
  };
}
