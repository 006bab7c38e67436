import {
  findNextKeyframe,
  findPreviousKeyframe,
} from '../../project/keyframe-search';
import type { Track } from '../../project/schema/track';
import { containsFrame } from '../../project/track-operations';

/**
 * Returns the frame that Previous key or Next key goes to: the adjacent keyframe,
 * skipping the interior of a block, or the scene's first or last frame.
 */
export function findAdjacentStop(
  { keyframes, blocks }: Pick<Track<unknown>, 'keyframes' | 'blocks'>,
  frame: number,
  direction: -1 | 1,
  lastFrame: number,
): number {
  const stopFrame =
    direction < 0
      ? (findPreviousKeyframe(keyframes, frame)?.frame ?? 0)
      : (findNextKeyframe(keyframes, frame)?.frame ?? lastFrame);
  const block = blocks.find(
    candidate =>
      containsFrame(candidate, frame) && containsFrame(candidate, stopFrame),
  );
  const blockEdge = direction < 0 ? block?.startFrame : block?.endFrame;
  return Math.min(blockEdge ?? stopFrame, lastFrame);
}
