'worklet';

import { clampNumber } from './scalar';

/** A position or vector. The y axis points down. */
export interface Point {
  x: number;
  y: number;
}

export function addPoints(first: Point, second: Point): Point {
  return { x: first.x + second.x, y: first.y + second.y };
}

export function subtractPoints(first: Point, second: Point): Point {
  return { x: first.x - second.x, y: first.y - second.y };
}

export function scalePoint(point: Point, factor: number): Point {
  return { x: point.x * factor, y: point.y * factor };
}

export function getDistance(from: Point, to: Point): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

export function interpolatePoint(from: Point, to: Point, t: number): Point {
  return { x: from.x + (to.x - from.x) * t, y: from.y + (to.y - from.y) * t };
}

/** Returns the distance from `point` to the closest point of the segment. */
export function getSegmentDistance(
  point: Point,
  start: Point,
  end: Point,
): number {
  const direction = subtractPoints(end, start);
  const squaredLength = direction.x ** 2 + direction.y ** 2;
  if (squaredLength === 0) {
    return getDistance(point, start);
  }
  const projection =
    ((point.x - start.x) * direction.x + (point.y - start.y) * direction.y) /
    squaredLength;
  const t = clampNumber(projection, 0, 1);
  return getDistance(point, interpolatePoint(start, end, t));
}
