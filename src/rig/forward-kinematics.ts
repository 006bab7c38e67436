import { getPolarPoint } from '../geometry/angle';
import type { Matrix } from '../geometry/matrix';
import type { Point } from '../geometry/point';
import { memoizeByReference } from '../project/memoize-by-reference';
import type { Bone } from '../project/schema/bone';
import type { Pose } from '../project/schema/track';

const RADIANS_PER_DEGREE = Math.PI / 180;

/** Returns the index of each bone's parent, or -1 for a root. */
export const getParentIndices = memoizeByReference(
  (bones: readonly Bone[]): number[] =>
    bones.map(({ parentId }) => bones.findIndex(bone => bone.id === parentId)),
);

export function getRestTip(bone: Bone): Point {
  return getPolarPoint(bone, bone.restAngle, bone.length);
}

/** Returns, for each bone, the matrix from rest to posed positions in character space. */
export function computeBoneMatrices(
  bones: readonly Bone[],
  pose: Pose,
): Matrix[] {
  const parentIndices = getParentIndices(bones);
  const rootMatrix = { a: 1, b: 0, c: 0, d: 1, tx: pose.x, ty: pose.y };
  const matrices: Matrix[] = [];
  // The parent's matrix times a rotation about the joint, expanded because it runs per bone per frame.
  for (let index = 0; index < bones.length; index++) {
    const { x, y } = bones[index];
    const parentIndex = parentIndices[index];
    const parent = parentIndex < 0 ? rootMatrix : matrices[parentIndex];
    const radians = pose.angles[index] * RADIANS_PER_DEGREE;
    const cosine = Math.cos(radians);
    const sine = Math.sin(radians);
    const a = parent.a * cosine - parent.b * sine;
    const b = parent.b * cosine + parent.a * sine;
    matrices.push({
      a,
      b,
      c: -b,
      d: a,
      tx: parent.tx + (parent.a - a) * x - (parent.b - b) * y,
      ty: parent.ty + (parent.b - b) * x + (parent.a - a) * y,
    });
  }
  return matrices;
}
