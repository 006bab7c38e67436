// Joins generated poses to the poses that a track already has.
import { normalizeAngle } from '../../geometry/angle';
import { addPoints, type Point } from '../../geometry/point';
import { clampNumber } from '../../geometry/scalar';
import type { Bone } from '../../project/schema/bone';
import type { Character } from '../../project/schema/character';
import type { Pose } from '../../project/schema/track';
import { clampToLimits } from '../../rig/angle-limits';
import { applyEasing } from '../easing';
import { samplePose } from '../sample-pose';
import { getStandingOffset } from './legs';

export const BLEND_SECONDS = 0.25;

/** Eases from 1 at a seam to 0 at `BLEND_SECONDS` from it. */
export function getSeamWeight(seconds: number): number {
  return applyEasing(
    'easeInOut',
    clampNumber(1 - seconds / BLEND_SECONDS, 0, 1),
  );
}

/** The generated and the existing pose at one end of a block. */
export interface Seam {
  generatedPose: Pose;
  existingPose: Pose;
}

/** Adds `weight` of the seam's difference. Unlike a crossfade, it leaves planted feet alone where both poses agree on them. */
export function closeSeam(
  bones: readonly Bone[],
  pose: Pose,
  { generatedPose, existingPose }: Seam,
  weight: number,
): Pose {
  if (weight === 0) {
    return pose;
  }
  return {
    x: pose.x + (existingPose.x - generatedPose.x) * weight,
    y: pose.y + (existingPose.y - generatedPose.y) * weight,
    angles: bones.map((bone, index) => {
      const difference = normalizeAngle(
        existingPose.angles[index] - generatedPose.angles[index],
      );
      return clampToLimits(pose.angles[index] + difference * weight, bone);
    }),
  };
}

/**
 * Returns a function that moves a generated pose to where the character stands
 * at `frame`, and keeps the angles of its bones without a role.
 */
export function createPoseAnchor(
  character: Character,
  frame: number,
): { origin: Point; anchorPose: (pose: Pose) => Pose } {
  const { bones, poseTrack } = character;
  const { angles } = samplePose(character, frame);
  // Inside a block the character may be in the air or in mid-stride.
  const block = poseTrack.blocks.find(
    ({ startFrame, endFrame }) => frame >= startFrame && frame < endFrame,
  );
  const origin = getStandingOffset(
    bones,
    samplePose(character, block?.startFrame ?? frame),
  );
  return {
    origin,
    anchorPose: pose => ({
      ...addPoints(pose, origin),
      angles: bones.map(({ role }, index) =>
        role === null ? angles[index] : pose.angles[index],
      ),
    }),
  };
}
