// Joins generated poses to the poses that a track already has.
import { normalizeAngle } from '../../geometry/angle';
import {
  addPoints,
  type Point,
  scalePoint,
  subtractPoints,
} from '../../geometry/point';
import { clampNumber } from '../../geometry/scalar';
import type { Bone } from '../../project/schema/bone';
import type { Character } from '../../project/schema/character';
import type { Pose } from '../../project/schema/track';
import { clampToLimits } from '../../rig/angle-limits';
import { solveIk } from '../../rig/solve-ik';
import { applyEasing } from '../easing';
import { samplePose } from '../sample-pose';
import { getStandingOffset, listLegs, locateAnkle } from './legs';

const BLEND_SECONDS = 0.25;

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

/** Adds `weight` of the seam's difference. A foot on whose position both poses agree does not move. */
export function closeSeam(
  bones: readonly Bone[],
  pose: Pose,
  { generatedPose, existingPose }: Seam,
  weight: number,
): Pose {
  if (weight === 0) {
    return pose;
  }
  const shiftPoint = (getPoint: (source: Pose) => Point): Point =>
    addPoints(
      getPoint(pose),
      scalePoint(
        subtractPoints(getPoint(existingPose), getPoint(generatedPose)),
        weight,
      ),
    );
  const angles = bones.map((bone, index) => {
    const difference = normalizeAngle(
      existingPose.angles[index] - generatedPose.angles[index],
    );
    return clampToLimits(pose.angles[index] + difference * weight, bone);
  });
  return listLegs(bones).reduce(
    (shiftedPose, leg) =>
      solveIk(bones, shiftedPose, {
        ...leg.chain,
        target: shiftPoint(source => locateAnkle(bones, source, leg)),
      }),
    { ...shiftPoint(source => source), angles },
  );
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
