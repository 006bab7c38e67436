import type { Matrix } from '../../geometry/matrix';
import type { Point } from '../../geometry/point';
import type { SkinMesh } from './skin-mesh';

/** A rigid transform as a planar dual quaternion: half its rotation, and its translation rotated back by that half. */
interface DualQuaternion {
  cosine: number;
  sine: number;
  dualX: number;
  dualY: number;
}

function convertToDualQuaternion({ a, b, tx, ty }: Matrix): DualQuaternion {
  const halfAngle = Math.atan2(b, a) / 2;
  const cosine = Math.cos(halfAngle);
  const sine = Math.sin(halfAngle);
  return {
    cosine,
    sine,
    dualX: cosine * tx + sine * ty,
    dualY: cosine * ty - sine * tx,
  };
}

/**
 * Returns the posed position of each vertex. Blending dual quaternions keeps a
 * bent limb's width, where blending matrices would pinch it at the joint.
 */
export function deformMesh(
  { restPositions, influences }: SkinMesh,
  boneMatrices: readonly Matrix[],
): Point[] {
  const transforms = boneMatrices.map(convertToDualQuaternion);
  return restPositions.map(({ x, y }, vertexIndex) => {
    const vertexInfluences = influences[vertexIndex];
    let cosine = 0;
    let sine = 0;
    let dualX = 0;
    let dualY = 0;
    for (let index = 0; index < vertexInfluences.length; index++) {
      const { boneIndex, weight } = vertexInfluences[index];
      const transform = transforms[boneIndex];
      // A quaternion and its negation are one transform; the closer one blends along the shortest arc.
      const signedWeight =
        cosine * transform.cosine + sine * transform.sine < 0
          ? -weight
          : weight;
      cosine += signedWeight * transform.cosine;
      sine += signedWeight * transform.sine;
      dualX += signedWeight * transform.dualX;
      dualY += signedWeight * transform.dualY;
    }
    const squaredNorm = cosine * cosine + sine * sine;
    const halfX = cosine * x - sine * y + dualX;
    const halfY = sine * x + cosine * y + dualY;
    return {
      x: (cosine * halfX - sine * halfY) / squaredNorm,
      y: (sine * halfX + cosine * halfY) / squaredNorm,
    };
  });
}
