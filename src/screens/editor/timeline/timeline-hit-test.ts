import { TOUCH_RADIUS } from '../../../components/stage/draw-handles';
import type { Point } from '../../../geometry/point';
import { findKeyframeIndex } from '../../../project/keyframe-search';
import type { FrameRange } from '../../../project/schema/track';
import { containsFrame } from '../../../project/track-operations';
import { findClosestItem } from '../../../rig/find-best';
import {
  getFrameAt,
  getFrameX,
  getRowY,
  type TimelineModel,
} from './timeline-model';
import type { TimelineRow } from './timeline-rows';
import type { Span } from './timeline-spans';

const SNAP_RADIUS = 5;
const MIN_SPAN_WIDTH = 12;
const TRIM_HANDLE_DEPTH = 14;

/** Returns the x coordinates of the span's left and right edges. */
export function getSpanEdges(
  model: TimelineModel,
  range: FrameRange,
): [number, number] {
  const left = getFrameX(model, range.startFrame);
  return [
    left,
    Math.max(left + MIN_SPAN_WIDTH, getFrameX(model, range.endFrame + 1)),
  ];
}

export function findRowAt(
  model: TimelineModel,
  { y }: Point,
): TimelineRow | undefined {
  return model.rows.find(
    row => y >= getRowY(model, row) && y < getRowY(model, row) + row.height,
  );
}

/** Lists the frames of the keyframes on both sides of `frame`, except those inside a block. */
function listAdjacentKeyframes(
  model: TimelineModel,
  row: TimelineRow,
  frame: number,
): number[] {
  const keyframes = row.accessor?.getTrack(model.scene).keyframes ?? [];
  const index = findKeyframeIndex(keyframes, frame);
  return keyframes
    .slice(Math.max(0, index), index + 2)
    .map(keyframe => keyframe.frame)
    .filter(
      candidate =>
        candidate < model.scene.durationFrames &&
        !row.spans.some(span => containsFrame(span.range, candidate)),
    );
}

export type RowItem =
  { kind: 'keyframe'; frame: number } | { kind: 'span'; span: Span };

/** Returns the closest keyframe or span within `TOUCH_RADIUS` of `x`. */
export function findRowItemAt(
  model: TimelineModel,
  row: TimelineRow,
  x: number,
): RowItem | undefined {
  const items = [
    ...listAdjacentKeyframes(model, row, getFrameAt(model, x)).map(
      (frame): RowItem => ({ kind: 'keyframe', frame }),
    ),
    ...row.spans.map((span): RowItem => ({ kind: 'span', span })),
  ];
  const getItemDistance = (item: RowItem): number => {
    if (item.kind === 'keyframe') {
      return Math.abs(getFrameX(model, item.frame) - x);
    }
    const [left, right] = getSpanEdges(model, item.span.range);
    return Math.max(0, left - x, x - right);
  };
  return findClosestItem(items, getItemDistance, TOUCH_RADIUS);
}

/** Returns the end of the span whose trim handle is at `x`. The middle of a short span still moves it. */
export function findTrimEdgeAt(
  model: TimelineModel,
  span: Span,
  x: number,
): keyof FrameRange | undefined {
  const [left, right] = getSpanEdges(model, span.range);
  const depth = Math.min(TRIM_HANDLE_DEPTH, (right - left) / 4);
  if (x <= left + depth) {
    return 'startFrame';
  }
  return x >= right - depth ? 'endFrame' : undefined;
}

/** Returns the closest of `extraFrames`, and of the keyframes and span ends in `rows`, if one is within snapping distance. */
export function findSnapFrame(
  model: TimelineModel,
  frame: number,
  rows: readonly TimelineRow[],
  extraFrames: readonly number[] = [],
): number | undefined {
  const candidates = rows.flatMap(row => [
    ...listAdjacentKeyframes(model, row, frame),
    ...row.spans.flatMap(({ range }) => [range.startFrame, range.endFrame + 1]),
  ]);
  return findClosestItem(
    [...extraFrames, ...candidates],
    candidate => Math.abs(candidate - frame) * model.pixelsPerFrame,
    SNAP_RADIUS,
  );
}
