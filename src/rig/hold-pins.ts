import { convertToDegrees } from '../geometry/angle';
import type { Matrix } from '../geometry/matrix';
import { type Point, subtractPoints } from '../geometry/point';
import type { Bone } from '../project/schema/bone';
import type { Pose } from '../project/schema/track';
import { clampToLimits } from './angle-limits';
import { computeBoneMatrices } from './forward-kinematics';
import { listChainIndices } from './ik-chain';
import {
  getDrivingBoneIndex,
  getHandlePosition,
  listPinnedHandles,
  type PoseHandle,
} from './pose-handles';
import { solveIk } from './solve-ik';

/** In character units. It is small because the error of successive drag steps accumulates. */
const PIN_TOLERANCE = 2e-4;
const MAX_ROOT_CORRECTIONS = 16;

export interface Pin {
  handle: PoseHandle;
  /** In character space. */
  position: Point;
}

export interface PinConstraints {
  /** Ancestors first, as `listPins` returns them. */
  pins: readonly Pin[];
  /** A bone that starts at a pin keeps its direction in this pose, so a pinned foot stays flat. */
  referencePose: Pose;
  /** Bones whose angles must not change. */
  fixedBoneIndices: readonly number[];
  /** Whether the root may be displaced toward a pin that is out of reach. */
  canMoveRoot: boolean;
}

export interface PinnedPose {
  pose: Pose;
  arePinsHeld: boolean;
}

/** Lists the pinned handles with their positions in `pose`, ancestors first. */
export function listPins(bones: readonly Bone[], pose: Pose): Pin[] {
  const matrices = computeBoneMatrices(bones, pose);
  return listPinnedHandles(bones)
    .map(handle => ({
      handle,
      position: getHandlePosition(bones, matrices, handle),
    }))
    .sort(
      (first, second) =>
        getDrivingBoneIndex(bones, first.handle) -
        getDrivingBoneIndex(bones, second.handle),
    );
}

function getRotation({ a, b }: Matrix): number {
  return convertToDegrees(Math.atan2(b, a));
}

function restoreDirection(
  bones: readonly Bone[],
  pose: Pose,
  boneIndex: number,
  referencePose: Pose,
): Pose {
  const angleOffset =
    getRotation(computeBoneMatrices(bones, referencePose)[boneIndex]) -
    getRotation(computeBoneMatrices(bones, pose)[boneIndex]);
  const angles = [...pose.angles];
  angles[boneIndex] = clampToLimits(
    angles[boneIndex] + angleOffset,
    bones[boneIndex],
  );
  return { ...pose, angles };
}

function solvePin(
  bones: readonly Bone[],
  pose: Pose,
  { handle, position }: Pin,
  { fixedBoneIndices, referencePose }: PinConstraints,
): Pose {
  const isFree = (boneIndex: number): boolean =>
    !fixedBoneIndices.includes(boneIndex);
  const chainIndices = listChainIndices(
    bones,
    getDrivingBoneIndex(bones, handle),
  ).filter(isFree);
  const solvedPose = solveIk(bones, pose, {
    chainIndices,
    handle,
    target: position,
  });
  return handle.end === 'joint' && isFree(handle.boneIndex)
    ? restoreDirection(bones, solvedPose, handle.boneIndex, referencePose)
    : solvedPose;
}

/** Returns the longest vector from a pinned handle to its pin. */
function findLargestError(
  bones: readonly Bone[],
  pose: Pose,
  pins: readonly Pin[],
): Point {
  const matrices = computeBoneMatrices(bones, pose);
  return pins
    .map(({ handle, position }) =>
      subtractPoints(position, getHandlePosition(bones, matrices, handle)),
    )
    .reduce(
      (largest, error) =>
        Math.hypot(error.x, error.y) > Math.hypot(largest.x, largest.y)
          ? error
          : largest,
      { x: 0, y: 0 },
    );
}

/** Bends the chain of each pin so that its handle returns to the pin's position. */
export function holdPins(
  bones: readonly Bone[],
  initialPose: Pose,
  constraints: PinConstraints,
): PinnedPose {
  const { pins, canMoveRoot } = constraints;
  const isRootPinned = pins.some(
    ({ handle }) => getDrivingBoneIndex(bones, handle) < 0,
  );
  const maxCorrectionCount =
    canMoveRoot && !isRootPinned ? MAX_ROOT_CORRECTIONS : 0;
  let pose = initialPose;
  for (let correctionCount = 0; ; correctionCount++) {
    for (const pin of pins) {
      pose = solvePin(bones, pose, pin, constraints);
    }
    const error = findLargestError(bones, pose, pins);
    const arePinsHeld = Math.hypot(error.x, error.y) < PIN_TOLERANCE;
    if (arePinsHeld || correctionCount === maxCorrectionCount) {
      return { pose, arePinsHeld };
    }
    pose = { ...pose, x: pose.x + error.x, y: pose.y + error.y };
  }
}
