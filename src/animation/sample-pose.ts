import { interpolateAngle } from '../geometry/angle';
import { getDistance, interpolatePoint } from '../geometry/point';
import { interpolateNumber } from '../geometry/scalar';
import type { Bone } from '../project/schema/bone';
import type { Character } from '../project/schema/character';
import type { Pose } from '../project/schema/track';
import { containsFrame } from '../project/track-operations';
import { holdPins, listPins } from '../rig/hold-pins';
import { listPinnedHandles } from '../rig/pose-handles';
import { sampleTrack } from './sample-track';

/** Two keyframes agree on a pin whose positions are this close, in character units. */
const PIN_AGREEMENT_DISTANCE = 2;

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

/** Interpolates, then holds each pin on whose position `from` and `to` agree. */
function interpolatePinnedPose(
  bones: readonly Bone[],
  from: Pose,
  to: Pose,
  t: number,
): Pose {
  const endPins = listPins(bones, to);
  const pins = listPins(bones, from).flatMap(({ handle, position }, index) => {
    const endPosition = endPins[index].position;
    return getDistance(position, endPosition) < PIN_AGREEMENT_DISTANCE
      ? [{ handle, position: interpolatePoint(position, endPosition, t) }]
      : [];
  });
  const pose = interpolatePose(bones, from, to, t);
  return holdPins(bones, pose, {
    pins,
    referencePose: pose,
    fixedBoneIndices: [],
    canMoveRoot: true,
  }).pose;
}

/** Returns the keyed pose at `frame`, without secondary motion. Pins do not apply inside a motion block. */
export function samplePose(
  { bones, poseTrack }: Pick<Character, 'bones' | 'poseTrack'>,
  frame: number,
): Pose {
  const hasActivePins =
    listPinnedHandles(bones).length > 0 &&
    !poseTrack.blocks.some(block => containsFrame(block, frame));
  const interpolate = hasActivePins ? interpolatePinnedPose : interpolatePose;
  return sampleTrack(poseTrack, frame, (from, to, t) =>
    interpolate(bones, from, to, t),
  );
}
