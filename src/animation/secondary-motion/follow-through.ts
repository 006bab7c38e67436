import { convertToDegrees } from '../../geometry/angle';
import {
  invertMatrix,
  type Matrix,
  transformPoint,
} from '../../geometry/matrix';
import { addPoints, type Point, scalePoint } from '../../geometry/point';
import { memoizeByReference } from '../../project/memoize-by-reference';
import type { Character } from '../../project/schema/character';
import type { Keyframe, Pose } from '../../project/schema/track';
import { clampToLimits } from '../../rig/angle-limits';
import { computeBoneMatrices, getRestTip } from '../../rig/forward-kinematics';
import { samplePose } from '../sample-pose';
import { sampleTransform } from '../sample-transform';
import { getFacing, getNodeMatrix } from '../scene-matrices';
import { turnCharacter } from '../turn-character';
import { findPinnedSubtrees } from './pinned-subtrees';

const SAMPLE_INTERVAL_SECONDS = 1 / 16;
/** The impulse response of an underdamped spring, from the current sample backwards. It sums to 1. */
const SPRING_WEIGHTS = [0.4, 0.45, 0.35, 0.05, -0.17, -0.13, 0, 0.05];
const MAX_SWAY_DEGREES = 22;

interface MotionSample {
  nodeMatrix: Matrix;
  boneMatrices: Matrix[];
}

/** An indexed loop, because each step of a joint drag runs it on a new array. */
function isBoneKeyed(
  keyframes: readonly Keyframe<Pose>[],
  boneIndex: number,
): boolean {
  for (let index = 0; index < keyframes.length; index++) {
    if (keyframes[index].value.angles[boneIndex] !== 0) {
      return true;
    }
  }
  return false;
}

/** A bone that the user has keyed, or whose rotation could move a pin, does not sway. */
const listSwayingIndices = memoizeByReference(
  ({ bones, poseTrack }: Character): number[] =>
    [...bones.keys()].filter(
      index =>
        bones[index].hasFollowThrough &&
        !findPinnedSubtrees(bones)[index] &&
        !isBoneKeyed(poseTrack.keyframes, index),
    ),
);

/** Returns where a spring would have carried a rest point of the bone, in the current character space. */
function getSprungPoint(
  samples: readonly MotionSample[],
  boneIndex: number,
  restPoint: Point,
): Point {
  const scenePoint = samples
    .map(({ nodeMatrix, boneMatrices }, index) =>
      scalePoint(
        transformPoint(
          nodeMatrix,
          transformPoint(boneMatrices[boneIndex], restPoint),
        ),
        SPRING_WEIGHTS[index],
      ),
    )
    .reduce(addPoints);
  return transformPoint(invertMatrix(samples[0].nodeMatrix), scenePoint);
}

/**
 * Lets ears, tails and antennae trail and overshoot. It convolves the keyed
 * motion of the last half second instead of simulating, so it needs no state.
 */
export function applyFollowThrough(
  character: Character,
  pose: Pose,
  frame: number,
  fps: number,
): Pose {
  const swayingIndices = listSwayingIndices(character);
  if (swayingIndices.length === 0) {
    return pose;
  }
  const facing = getFacing(
    character,
    sampleTransform(character.transformTrack, frame),
  );
  const samples = SPRING_WEIGHTS.map((_, index): MotionSample => {
    const sampleFrame = frame - index * SAMPLE_INTERVAL_SECONDS * fps;
    const transform = sampleTransform(character.transformTrack, sampleFrame);
    const sampledPose = samplePose(character, sampleFrame);
    return {
      // A turn is instant, so it does not count as movement.
      nodeMatrix: getNodeMatrix(
        character,
        getFacing(character, transform) === facing
          ? transform
          : turnCharacter(character, transform, sampledPose),
      ),
      boneMatrices: computeBoneMatrices(character.bones, sampledPose),
    };
  });
  const angles = [...pose.angles];
  for (const index of swayingIndices) {
    const bone = character.bones[index];
    const [joint, tip] = [bone, getRestTip(bone)].map(point =>
      transformPoint(samples[0].boneMatrices[index], point),
    );
    const sprungTip = getSprungPoint(samples, index, getRestTip(bone));
    // Only the lag across the bone turns it: the cross product, over the squared length, is that angle in radians.
    const cross =
      (tip.x - joint.x) * (sprungTip.y - tip.y) -
      (tip.y - joint.y) * (sprungTip.x - tip.x);
    const lagDegrees = convertToDegrees(cross / Math.max(1, bone.length ** 2));
    angles[index] = clampToLimits(
      angles[index] +
        MAX_SWAY_DEGREES * Math.tanh(lagDegrees / MAX_SWAY_DEGREES),
      bone,
    );
  }
  return { ...pose, angles };
}
