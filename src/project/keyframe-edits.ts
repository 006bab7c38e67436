import { createId } from './create-id';
import { removeById } from './list-operations';
import type { FrameRange, Keyframe, MotionBlock, Track } from './schema/track';
import {
  clearRange,
  containsFrame,
  insertBlock,
  listKeyframesInRange,
  spliceKeyframes,
} from './track-operations';

/** Keyframes and whole blocks, with frames counted from the start of the copied range. */
export interface TrackFragment<Value> {
  keyframes: Keyframe<Value>[];
  blocks: MotionBlock[];
  lastFrame: number;
}

export function shiftRange<Range extends FrameRange>(
  range: Range,
  frameOffset: number,
): Range {
  return {
    ...range,
    startFrame: range.startFrame + frameOffset,
    endFrame: range.endFrame + frameOffset,
  };
}

function shiftKeyframes<Value>(
  keyframes: readonly Keyframe<Value>[],
  frameOffset: number,
): Keyframe<Value>[] {
  return keyframes.map(keyframe => ({
    ...keyframe,
    frame: keyframe.frame + frameOffset,
  }));
}

export function copyRange<Value>(
  track: Track<Value>,
  range: FrameRange,
): TrackFragment<Value> {
  return {
    keyframes: shiftKeyframes(
      listKeyframesInRange(track, range),
      -range.startFrame,
    ),
    blocks: track.blocks
      .filter(
        block =>
          containsFrame(range, block.startFrame) &&
          containsFrame(range, block.endFrame),
      )
      .map(block => shiftRange(block, -range.startFrame)),
    lastFrame: range.endFrame - range.startFrame,
  };
}

function insertFragment<Value>(
  track: Track<Value>,
  fragment: TrackFragment<Value>,
  startFrame: number,
): Track<Value> {
  const range = { startFrame, endFrame: startFrame + fragment.lastFrame };
  const trackWithBlocks = fragment.blocks.reduce(
    (result, block) => insertBlock(result, shiftRange(block, startFrame), []),
    clearRange(track, range),
  );
  return spliceKeyframes(
    trackWithBlocks,
    range,
    shiftKeyframes(fragment.keyframes, startFrame),
  );
}

/** Inserts a copy of `fragment` at `startFrame`, replacing the keyframes that it covers. */
export function pasteFragment<Value>(
  track: Track<Value>,
  fragment: TrackFragment<Value>,
  startFrame: number,
): Track<Value> {
  const blocks = fragment.blocks.map(block => ({ ...block, id: createId() }));
  return insertFragment(track, { ...fragment, blocks }, startFrame);
}

/** Moves the content of `range`, replacing the keyframes that it lands on. It must not land before frame 0. */
export function moveRange<Value>(
  track: Track<Value>,
  range: FrameRange,
  frameOffset: number,
): Track<Value> {
  return insertFragment(
    clearRange(track, range),
    copyRange(track, range),
    range.startFrame + frameOffset,
  );
}

/** A track that loses all its keyframes keeps the first one's value as its constant. */
export function deleteRange<Value>(
  track: Track<Value>,
  range: FrameRange,
): Track<Value> {
  return {
    ...clearRange(track, range),
    constantValue: track.keyframes[0]?.value ?? track.constantValue,
  };
}

/** Removes a block but keeps its keyframes, which can then be edited one by one. */
export function openBlock<Value>(
  track: Track<Value>,
  blockId: string,
): Track<Value> {
  return { ...track, blocks: removeById(track.blocks, blockId) };
}
