import { findKeyframeIndex } from '../project/keyframe-search';
import type { Track } from '../project/schema/track';
import { applyEasing } from './easing';

/** Returns the value at `frame`, which may be fractional. The first and last values hold outside the keyframes. */
export function sampleTrack<Value>(
  { constantValue, keyframes }: Track<Value>,
  frame: number,
  interpolate: (from: Value, to: Value, t: number) => Value,
): Value {
  if (keyframes.length === 0) {
    return constantValue;
  }
  const index = Math.max(0, findKeyframeIndex(keyframes, frame));
  const from = keyframes[index];
  if (frame <= from.frame || index === keyframes.length - 1) {
    return from.value;
  }
  const to = keyframes[index + 1];
  const t = (frame - from.frame) / (to.frame - from.frame);
  return interpolate(from.value, to.value, applyEasing(from.easing, t));
}
