import { type Matrix, transformPoint } from '../geometry/matrix';
import { getDistance, type Point } from '../geometry/point';
import { memoizeByReference } from '../project/memoize-by-reference';
import type { Bone } from '../project/schema/bone';
import { getParentIndices, getRestTip } from './forward-kinematics';

/** Bone ends closer than this at rest, in character units, are one handle. */
const COINCIDENCE_DISTANCE = 0.5;

/** A point of the skeleton that the user can drag. */
export interface PoseHandle {
  boneIndex: number;
  end: 'joint' | 'tip';
}

export function areCoincident(first: Point, second: Point): boolean {
  return getDistance(first, second) < COINCIDENCE_DISTANCE;
}

export function getHandleRestPosition(
  bones: readonly Bone[],
  { boneIndex, end }: PoseHandle,
): Point {
  const bone = bones[boneIndex];
  return end === 'joint' ? { x: bone.x, y: bone.y } : getRestTip(bone);
}

/** Lists one handle per position. A joint takes precedence over a tip, and a parent over its child. */
export const listPoseHandles = memoizeByReference(
  (bones: readonly Bone[]): PoseHandle[] => {
    const handles = (['joint', 'tip'] as const).flatMap(end =>
      bones.map((_, boneIndex) => ({ boneIndex, end })),
    );
    const positions = handles.map(handle =>
      getHandleRestPosition(bones, handle),
    );
    return handles.filter(
      (_, index) =>
        positions.findIndex(position =>
          areCoincident(position, positions[index]),
        ) === index,
    );
  },
);

/** Returns the posed position in character space. */
export function getHandlePosition(
  bones: readonly Bone[],
  boneMatrices: readonly Matrix[],
  handle: PoseHandle,
): Point {
  return transformPoint(
    boneMatrices[handle.boneIndex],
    getHandleRestPosition(bones, handle),
  );
}

/** Returns the index of the closest bone whose rotation moves `handle`, or -1 if only the root's displacement does. */
export function getDrivingBoneIndex(
  bones: readonly Bone[],
  handle: PoseHandle,
): number {
  const parentIndices = getParentIndices(bones);
  const position = getHandleRestPosition(bones, handle);
  let boneIndex = handle.boneIndex;
  while (boneIndex >= 0 && areCoincident(bones[boneIndex], position)) {
    boneIndex = parentIndices[boneIndex];
  }
  return boneIndex;
}

export function isHandlePinned(
  bones: readonly Bone[],
  handle: PoseHandle,
): boolean {
  const position = getHandleRestPosition(bones, handle);
  return bones.some(
    bone =>
      (bone.pinned && areCoincident(bone, position)) ||
      (bone.tipPinned && areCoincident(getRestTip(bone), position)),
  );
}

export const listPinnedHandles = memoizeByReference(
  (bones: readonly Bone[]): PoseHandle[] =>
    listPoseHandles(bones).filter(handle => isHandlePinned(bones, handle)),
);

/** Applies to every bone end at the handle's position. */
export function setHandlePinned(
  bones: readonly Bone[],
  handle: PoseHandle,
  isPinned: boolean,
): Bone[] {
  const position = getHandleRestPosition(bones, handle);
  return bones.map(bone => ({
    ...bone,
    pinned: areCoincident(bone, position) ? isPinned : bone.pinned,
    tipPinned: areCoincident(getRestTip(bone), position)
      ? isPinned && handle.end === 'tip'
      : bone.tipPinned,
  }));
}

export function findHandleAtRest(
  bones: readonly Bone[],
  position: Point,
): PoseHandle | undefined {
  return listPoseHandles(bones).find(handle =>
    areCoincident(getHandleRestPosition(bones, handle), position),
  );
}
