// Keyframe values are rounded before they are stored, which keeps a scene's JSON small.
import { normalizeAngle } from '../geometry/angle';
import { roundNumber } from '../geometry/scalar';
import type { Pose, Transform } from './schema/track';

export function roundPose({ x, y, angles }: Pose): Pose {
  return {
    x: roundNumber(x, 2),
    y: roundNumber(y, 2),
    angles: angles.map(angle => roundNumber(normalizeAngle(angle), 2)),
  };
}

export function roundTransform({
  x,
  y,
  scale,
  rotation,
  opacity,
  isTurned,
}: Transform): Transform {
  return {
    x: roundNumber(x, 2),
    y: roundNumber(y, 2),
    scale: roundNumber(scale, 4),
    rotation: roundNumber(rotation, 2),
    opacity: roundNumber(opacity, 3),
    ...(isTurned && { isTurned }),
  };
}
