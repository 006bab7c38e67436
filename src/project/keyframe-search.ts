/** Returns the index of the last keyframe at or before `frame`, or -1. `keyframes` is sorted by frame. */
export function findKeyframeIndex(
  keyframes: readonly { frame: number }[],
  frame: number,
): number {
  let low = 0;
  let high = keyframes.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (keyframes[middle].frame <= frame) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low - 1;
}

/** Returns the last keyframe before `frame`, which is an integer. */
export function findPreviousKeyframe<Item extends { frame: number }>(
  keyframes: readonly Item[],
  frame: number,
): Item | undefined {
  return keyframes[findKeyframeIndex(keyframes, frame - 1)];
}

/** Returns the first keyframe after `frame`. */
export function findNextKeyframe<Item extends { frame: number }>(
  keyframes: readonly Item[],
  frame: number,
): Item | undefined {
  return keyframes[findKeyframeIndex(keyframes, frame) + 1];
}
