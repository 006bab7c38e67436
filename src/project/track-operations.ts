import { createId } from './create-id';
import { findKeyframeIndex } from './keyframe-search';
import type {
  Easing,
  FrameRange,
  Keyframe,
  MotionBlock,
  Track,
} from './schema/track';

export function containsFrame(range: FrameRange, frame: number): boolean {
  return frame >= range.startFrame && frame <= range.endFrame;
}

export function overlapsRange(first: FrameRange, second: FrameRange): boolean {
  return (
    first.startFrame <= second.endFrame && second.startFrame <= first.endFrame
  );
}

export function listKeyframesInRange<Value>(
  { keyframes }: Track<Value>,
  range: FrameRange,
): Keyframe<Value>[] {
  return keyframes.slice(
    findKeyframeIndex(keyframes, range.startFrame - 1) + 1,
    findKeyframeIndex(keyframes, range.endFrame) + 1,
  );
}

/** Replaces the keyframes in `range` with `replacements`, which are sorted and inside `range`. */
export function spliceKeyframes<Value>(
  track: Track<Value>,
  range: FrameRange,
  replacements: readonly Keyframe<Value>[],
): Track<Value> {
  const startIndex =
    findKeyframeIndex(track.keyframes, range.startFrame - 1) + 1;
  const endIndex = findKeyframeIndex(track.keyframes, range.endFrame) + 1;
  const keyframes = track.keyframes
    .slice(0, startIndex)
    .concat(replacements, track.keyframes.slice(endIndex));
  return { ...track, keyframes };
}

/** Adds a linear keyframe, or replaces the value of the keyframe at `frame`. */
export function setKeyframe<Value>(
  track: Track<Value>,
  frame: number,
  value: Value,
): Track<Value> {
  const range = { startFrame: frame, endFrame: frame };
  const easing = listKeyframesInRange(track, range)[0]?.easing ?? 'linear';
  return spliceKeyframes(track, range, [{ frame, value, easing }]);
}

/** Stores an edited value: as the constant of a track without keyframes, otherwise as a keyframe. */
export function setTrackValue<Value>(
  track: Track<Value>,
  frame: number,
  value: Value,
): Track<Value> {
  return track.keyframes.length === 0
    ? { ...track, constantValue: value }
    : setKeyframe(track, frame, value);
}

export function mapTrackValues<Value>(
  track: Track<Value>,
  mapValue: (value: Value) => Value,
): Track<Value> {
  return {
    ...track,
    constantValue: mapValue(track.constantValue),
    keyframes: track.keyframes.map(keyframe => ({
      ...keyframe,
      value: mapValue(keyframe.value),
    })),
  };
}

export function mapRangeValues<Value>(
  track: Track<Value>,
  range: FrameRange,
  mapValue: (value: Value) => Value,
): Track<Value> {
  const keyframes = listKeyframesInRange(track, range).map(keyframe => ({
    ...keyframe,
    value: mapValue(keyframe.value),
  }));
  return spliceKeyframes(track, range, keyframes);
}

export function setRangeEasing<Value>(
  track: Track<Value>,
  range: FrameRange,
  easing: Easing,
): Track<Value> {
  const keyframes = listKeyframesInRange(track, range).map(keyframe => ({
    ...keyframe,
    easing,
  }));
  return spliceKeyframes(track, range, keyframes);
}

/** Returns the parts of `block` outside `range` that span more than one frame. */
function subtractRange(block: MotionBlock, range: FrameRange): MotionBlock[] {
  const parts = [
    { ...block, endFrame: Math.min(block.endFrame, range.startFrame - 1) },
    { ...block, startFrame: Math.max(block.startFrame, range.endFrame + 1) },
  ].filter(part => part.startFrame < part.endFrame);
  return parts.length === 2
    ? [parts[0], { ...parts[1], id: createId() }]
    : parts;
}

/** Removes the keyframes in `range` and cuts that range out of the blocks. */
export function clearRange<Value>(
  track: Track<Value>,
  range: FrameRange,
): Track<Value> {
  return {
    ...spliceKeyframes(track, range, []),
    blocks: track.blocks.flatMap(block => subtractRange(block, range)),
  };
}

/** `keyframes` is sorted and not empty. */
export function getKeyframeRange(
  keyframes: readonly { frame: number }[],
): FrameRange {
  return {
    startFrame: keyframes[0].frame,
    endFrame: keyframes[keyframes.length - 1].frame,
  };
}

/** Replaces everything in the range of `block` with the block and its keyframes. */
export function insertBlock<Value>(
  track: Track<Value>,
  block: MotionBlock,
  keyframes: readonly Keyframe<Value>[],
): Track<Value> {
  const clearedTrack = clearRange(track, block);
  return {
    ...spliceKeyframes(clearedTrack, block, keyframes),
    blocks: [...clearedTrack.blocks, block].sort(
      (first, second) => first.startFrame - second.startFrame,
    ),
  };
}
