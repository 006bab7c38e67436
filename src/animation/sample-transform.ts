import { interpolateAngle } from '../geometry/angle';
import { interpolateNumber } from '../geometry/scalar';
import type { Track, Transform } from '../project/schema/track';
import { sampleTrack } from './sample-track';

export function interpolateTransform(
  from: Transform,
  to: Transform,
  t: number,
): Transform {
  return {
    x: interpolateNumber(from.x, to.x, t),
    y: interpolateNumber(from.y, to.y, t),
    scale: interpolateNumber(from.scale, to.scale, t),
    rotation: interpolateAngle(from.rotation, to.rotation, t),
    opacity: interpolateNumber(from.opacity, to.opacity, t),
    isTurned: from.isTurned,
  };
}

export function sampleTransform(
  track: Track<Transform>,
  frame: number,
): Transform {
  return sampleTrack(track, frame, interpolateTransform);
}
