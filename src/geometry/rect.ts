'worklet';

import { type Matrix, transformPoint } from './matrix';
import type { Point } from './point';
import { clampNumber } from './scalar';

export interface Size {
  width: number;
  height: number;
}

/** `x` and `y` are the top-left corner. */
export interface Rect extends Point, Size {}

/** Returns the rectangle of `size` whose top-left corner is the origin. */
export function convertToRect({ width, height }: Size): Rect {
  return { x: 0, y: 0, width, height };
}

export function getRectCenter(rect: Rect): Point {
  return { x: rect.x + rect.width / 2, y: rect.y + rect.height / 2 };
}

/** Returns the corners clockwise from the top left. */
export function getRectCorners({ x, y, width, height }: Rect): Point[] {
  return [
    { x, y },
    { x: x + width, y },
    { x: x + width, y: y + height },
    { x, y: y + height },
  ];
}

export function transformCorners(matrix: Matrix, rect: Rect): Point[] {
  return getRectCorners(rect).map(corner => transformPoint(matrix, corner));
}

/** Returns the point of `rect` that is closest to `point`. */
export function clampPoint(point: Point, rect: Rect): Point {
  return {
    x: clampNumber(point.x, rect.x, rect.x + rect.width),
    y: clampNumber(point.y, rect.y, rect.y + rect.height),
  };
}

export function containsPoint(rect: Rect, { x, y }: Point): boolean {
  return (
    x >= rect.x &&
    x <= rect.x + rect.width &&
    y >= rect.y &&
    y <= rect.y + rect.height
  );
}

/** Returns the smallest rectangle that contains `points`, which must not be empty. */
export function getBoundingRect(points: readonly Point[]): Rect {
  let left = Infinity;
  let top = Infinity;
  let right = -Infinity;
  let bottom = -Infinity;
  for (const { x, y } of points) {
    left = Math.min(left, x);
    top = Math.min(top, y);
    right = Math.max(right, x);
    bottom = Math.max(bottom, y);
  }
  return { x: left, y: top, width: right - left, height: bottom - top };
}

/** Returns the largest rectangle with the proportions of `content`, centred in `container`. */
export function fitRect(content: Size, container: Size): Rect {
  const scale = Math.min(
    container.width / content.width,
    container.height / content.height,
  );
  const width = content.width * scale;
  const height = content.height * scale;
  return {
    x: (container.width - width) / 2,
    y: (container.height - height) / 2,
    width,
    height,
  };
}

/** Moves each side inward; a negative inset enlarges the rectangle. */
export function insetRect(
  { x, y, width, height }: Rect,
  insetX: number,
  insetY = insetX,
): Rect {
  return {
    x: x + insetX,
    y: y + insetY,
    width: width - 2 * insetX,
    height: height - 2 * insetY,
  };
}
