import type { Bone } from './schema/bone';
import type { Pose, Track, Transform } from './schema/track';

export const IDENTITY_TRANSFORM: Transform = {
  x: 0,
  y: 0,
  scale: 1,
  rotation: 0,
  opacity: 1,
};

export function createTrack<Value>(constantValue: Value): Track<Value> {
  return { constantValue, keyframes: [], blocks: [] };
}

export function createRestPose(bones: readonly Bone[]): Pose {
  return { x: 0, y: 0, angles: bones.map(() => 0) };
}
