// A block has a keyframe on every frame, so an edit of one of them would play as a flicker.
// These functions apply the edit's difference to the whole block instead.
import { normalizeAngle } from '../geometry/angle';
import { addPoints, subtractPoints } from '../geometry/point';
import { clampNumber } from '../geometry/scalar';
import { getBlockSequenceRange } from '../project/linked-blocks';
import { roundPose, roundTransform } from '../project/round-values';
import type { Bone } from '../project/schema/bone';
import type {
  FrameRange,
  Pose,
  Track,
  Transform,
} from '../project/schema/track';
import { mapRangeValues } from '../project/track-operations';
import { clampToLimits } from '../rig/angle-limits';
import { sampleTransform } from './sample-transform';

/** Keeps a scale positive after rounding. */
const MIN_SCALE = 0.01;

/** Also offsets the adjacent blocks, so that consecutive paths stay joined. */
export function offsetTransformBlocks(
  track: Track<Transform>,
  frame: number,
  edited: Transform,
): Track<Transform> {
  const original = sampleTransform(track, frame);
  const offset = subtractPoints(edited, original);
  return mapRangeValues(track, getBlockSequenceRange(track, frame), value =>
    roundTransform({
      ...value,
      ...addPoints(value, offset),
      scale: Math.max(MIN_SCALE, (value.scale * edited.scale) / original.scale),
      rotation: value.rotation + edited.rotation - original.rotation,
      opacity: clampNumber(
        value.opacity + edited.opacity - original.opacity,
        0,
        1,
      ),
    }),
  );
}

export function offsetPoseBlock(
  bones: readonly Bone[],
  track: Track<Pose>,
  block: FrameRange,
  { original, edited }: { original: Pose; edited: Pose },
): Track<Pose> {
  const offset = subtractPoints(edited, original);
  const rotations = edited.angles.map((angle, index) =>
    normalizeAngle(angle - original.angles[index]),
  );
  return mapRangeValues(track, block, value =>
    roundPose({
      ...addPoints(value, offset),
      angles: bones.map((bone, index) =>
        clampToLimits(value.angles[index] + rotations[index], bone),
      ),
    }),
  );
}
