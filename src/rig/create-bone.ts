import { getDirectionAngle } from '../geometry/angle';
import { getDistance, type Point } from '../geometry/point';
import { roundNumber } from '../geometry/scalar';
import { createId } from '../project/create-id';
import type { Bone } from '../project/schema/bone';

type BoneGeometry = Pick<Bone, 'x' | 'y' | 'length' | 'restAngle'>;

export function computeBoneGeometry(joint: Point, tip: Point): BoneGeometry {
  return {
    x: roundNumber(joint.x, 2),
    y: roundNumber(joint.y, 2),
    length: roundNumber(getDistance(joint, tip), 2),
    restAngle: roundNumber(getDirectionAngle(joint, tip), 3),
  };
}

/** Without `properties`, the bone is an unlimited root with IK on. */
export function createBone(
  joint: Point,
  tip: Point,
  properties: Partial<Bone> = {},
): Bone {
  return {
    id: createId(),
    parentId: null,
    role: null,
    ...computeBoneGeometry(joint, tip),
    minAngle: -180,
    maxAngle: 180,
    pinned: false,
    tipPinned: false,
    ikEnabled: true,
    hasFollowThrough: false,
    ...properties,
  };
}

/** Returns one bone between each two consecutive `joints`, each the parent of the next. */
export function createBoneChain(
  joints: readonly Point[],
  parentId: string | null,
  properties: Partial<Bone> = {},
): Bone[] {
  const bones: Bone[] = [];
  for (let index = 1; index < joints.length; index++) {
    bones.push(
      createBone(joints[index - 1], joints[index], {
        ...properties,
        parentId: bones[index - 2]?.id ?? parentId,
      }),
    );
  }
  return bones;
}
