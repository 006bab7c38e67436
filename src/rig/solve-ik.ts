import {
  convertToDegrees,
  getDirectionAngle,
  normalizeAngle,
} from '../geometry/angle';
import { composeMatrix, transformPoint } from '../geometry/matrix';
import { getDistance, type Point } from '../geometry/point';
import { clampNumber } from '../geometry/scalar';
import type { Bone } from '../project/schema/bone';
import type { Pose } from '../project/schema/track';
import { clampToLimits } from './angle-limits';
import { computeBoneMatrices } from './forward-kinematics';
import { getHandlePosition, type PoseHandle } from './pose-handles';

const MAX_CCD_ITERATIONS = 10;
/** Distances below this, in character units, count as zero. */
const TOLERANCE = 1e-4;
/** Degrees per character unit. Small enough that it only decides between equally near solutions. */
const OUTWARD_BEND_BIAS = 1e-3;

export interface IkGoal {
  /** The bones that may rotate, base first. Each is an ancestor of the next and of `handle`. */
  chainIndices: readonly number[];
  handle: PoseHandle;
  /** In character space. */
  target: Point;
}

/** A posed chain, base first. */
interface Chain {
  bones: Bone[];
  angles: number[];
  joints: Point[];
  effector: Point;
}

/** Rotates the bone at `index` by `angleOffset` degrees, as far as its limits allow. */
function rotateBone(chain: Chain, index: number, angleOffset: number): Chain {
  const { bones, angles, joints, effector } = chain;
  const clampedAngle = clampToLimits(angles[index] + angleOffset, bones[index]);
  const matrix = composeMatrix({
    pivot: joints[index],
    position: joints[index],
    rotation: clampedAngle - angles[index],
    scaleX: 1,
    scaleY: 1,
  });
  return {
    bones,
    angles: angles.map((angle, angleIndex) =>
      angleIndex === index ? clampedAngle : angle,
    ),
    joints: joints.map((joint, jointIndex) =>
      jointIndex > index ? transformPoint(matrix, joint) : joint,
    ),
    effector: transformPoint(matrix, effector),
  };
}

/** One CCD step: rotates the bone at `index` so that the effector points at `target`. */
function aimBone(chain: Chain, index: number, target: Point): Chain {
  const joint = chain.joints[index];
  if (
    getDistance(joint, target) < TOLERANCE ||
    getDistance(joint, chain.effector) < TOLERANCE
  ) {
    return chain;
  }
  return rotateBone(
    chain,
    index,
    getDirectionAngle(joint, target) - getDirectionAngle(joint, chain.effector),
  );
}

/** Returns both solutions of the law of cosines for a chain that bends only at `bendIndex`. */
function listTwoBoneSolutions(
  chain: Chain,
  bendIndex: number,
  target: Point,
): Chain[] {
  const base = chain.joints[0];
  const bendJoint = chain.joints[bendIndex];
  const upperLength = getDistance(base, bendJoint);
  const lowerLength = getDistance(bendJoint, chain.effector);
  if (upperLength < TOLERANCE || lowerLength < TOLERANCE) {
    return [];
  }
  const cosine =
    (getDistance(base, target) ** 2 - upperLength ** 2 - lowerLength ** 2) /
    (2 * upperLength * lowerLength);
  const requiredBend = convertToDegrees(Math.acos(clampNumber(cosine, -1, 1)));
  const currentBend =
    getDirectionAngle(bendJoint, chain.effector) -
    getDirectionAngle(base, bendJoint);
  return [requiredBend, -requiredBend].map(bend =>
    aimBone(rotateBone(chain, bendIndex, bend - currentBend), 0, target),
  );
}

/**
 * Returns the analytic solution that ends closest to `target`; among equals, the
 * one nearest to the current pose. A straight limb bends away from `bodyCenter`.
 */
function seedChain(chain: Chain, target: Point, bodyCenter: Point): Chain {
  const bendIndex = Math.floor(chain.bones.length / 2);
  const getCost = ({ angles, joints }: Chain): number =>
    angles.reduce(
      (sum, angle, index) =>
        sum + Math.abs(normalizeAngle(angle - chain.angles[index])),
      -OUTWARD_BEND_BIAS * getDistance(joints[bendIndex], bodyCenter),
    );
  return listTwoBoneSolutions(chain, bendIndex, target).reduce(
    (best, candidate) => {
      const improvement =
        getDistance(best.effector, target) -
        getDistance(candidate.effector, target);
      const isBetter =
        Math.abs(improvement) < TOLERANCE
          ? getCost(candidate) < getCost(best)
          : improvement > 0;
      return isBetter ? candidate : best;
    },
    chain,
  );
}

/** Moves the goal's handle as close to its target as the limits allow, by seeded CCD. */
export function solveIk(
  bones: readonly Bone[],
  pose: Pose,
  { chainIndices, handle, target }: IkGoal,
): Pose {
  if (chainIndices.length === 0) {
    return pose;
  }
  const matrices = computeBoneMatrices(bones, pose);
  const getJoint = (boneIndex: number): Point =>
    transformPoint(matrices[boneIndex], bones[boneIndex]);
  const currentChain = {
    bones: chainIndices.map(boneIndex => bones[boneIndex]),
    angles: chainIndices.map(boneIndex => pose.angles[boneIndex]),
    joints: chainIndices.map(getJoint),
    effector: getHandlePosition(bones, matrices, handle),
  };

  let chain = seedChain(currentChain, target, getJoint(0));
  for (
    let iteration = 0;
    iteration < MAX_CCD_ITERATIONS &&
    getDistance(chain.effector, target) > TOLERANCE;
    iteration++
  ) {
    for (let index = chainIndices.length - 1; index >= 0; index--) {
      chain = aimBone(chain, index, target);
    }
  }

  const angles = [...pose.angles];
  chainIndices.forEach((boneIndex, index) => {
    angles[boneIndex] = chain.angles[index];
  });
  return { ...pose, angles };
}
