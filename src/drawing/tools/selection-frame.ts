'worklet';

import { getPolarPoint } from '../../geometry/angle';
import { composeMatrix, type Matrix } from '../../geometry/matrix';
import type { Point } from '../../geometry/point';
import {
  getRectCenter,
  type Rect,
  transformCorners,
} from '../../geometry/rect';

/** Where selected pixels are shown, relative to where they were lifted. */
export interface SelectionFrame {
  sourceBounds: Rect;
  center: Point;
  scale: number;
  /** Degrees clockwise. */
  rotation: number;
  isMirrored: boolean;
}

export function createSelectionFrame(sourceBounds: Rect): SelectionFrame {
  return {
    sourceBounds,
    center: getRectCenter(sourceBounds),
    scale: 1,
    rotation: 0,
    isMirrored: false,
  };
}

export function getFrameMatrix({
  sourceBounds,
  center,
  scale,
  rotation,
  isMirrored,
}: SelectionFrame): Matrix {
  return composeMatrix({
    pivot: getRectCenter(sourceBounds),
    position: center,
    rotation,
    scaleX: isMirrored ? -scale : scale,
    scaleY: scale,
  });
}

/** Returns the source bounds, grown so that they gain `margin` canvas pixels on each side when transformed. */
export function getPaddedBounds(
  { sourceBounds: { x, y, width, height }, scale }: SelectionFrame,
  margin: number,
): Rect {
  const padding = margin / scale;
  return {
    x: x - padding,
    y: y - padding,
    width: width + 2 * padding,
    height: height + 2 * padding,
  };
}

export function getFrameCorners(
  frame: SelectionFrame,
  margin: number,
): Point[] {
  const matrix = getFrameMatrix(frame);
  return transformCorners(matrix, getPaddedBounds(frame, margin));
}

/** Returns the point that is `margin` canvas pixels outside the middle of an edge. */
export function getEdgePoint(
  frame: SelectionFrame,
  edge: 'top' | 'bottom',
  margin: number,
): Point {
  return getPolarPoint(
    frame.center,
    frame.rotation + (edge === 'top' ? -90 : 90),
    (frame.sourceBounds.height * frame.scale) / 2 + margin,
  );
}
