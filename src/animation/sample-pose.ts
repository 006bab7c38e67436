import { interpolateAngle } from '../geometry/angle';
import { interpolateNumber } from '../geometry/scalar';
import type { Bone } from '../project/schema/bone';
import type { Character } from '../project/schema/character';
import type { Pose } from '../project/schema/track';
import { sampleTrack } from './sample-track';

/** An unlimited joint takes the shortest arc. A limited one never crosses ±180°, its forbidden side. */
export function interpolatePose(
  bones: readonly Bone[],
  from: Pose,
  to: Pose,
  t: number,
): Pose {
  const angles: number[] = [];
  for (let index = 0; index < bones.length; index++) {
    const { minAngle, maxAngle } = bones[index];
    const interpolate =
      maxAngle - minAngle < 360 ? interpolateNumber : interpolateAngle;
    angles.push(interpolate(from.angles[index], to.angles[index], t));
  }
  return {
    x: interpolateNumber(from.x, to.x, t),
    y: interpolateNumber(from.y, to.y, t),
    angles,
  };
}

/** Returns the keyed pose at `frame`, without secondary motion. */
export function samplePose(
  { bones, poseTrack }: Pick<Character, 'bones' | 'poseTrack'>,
  frame: number,
): Pose {
  return sampleTrack(poseTrack, frame, (from, to, t) =>
    interpolatePose(bones, from, to, t),
  );
}
