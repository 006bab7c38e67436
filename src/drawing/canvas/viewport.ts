'worklet';

import {
  getDistance,
  interpolatePoint,
  type Point,
} from '../../geometry/point';
import { fitRect, type Size } from '../../geometry/rect';
import { clampNumber } from '../../geometry/scalar';

/** Multiples of the scale at which the whole canvas fits. */
const MIN_ZOOM = 0.5;
const MAX_ZOOM = 16;

/** `x` and `y` are the canvas's origin in the view. */
export interface Viewport extends Point {
  canvasSize: Size;
  viewSize: Size;
  /** Screen points per canvas pixel. */
  scale: number;
}

export function fitViewport(canvasSize: Size, viewSize: Size): Viewport {
  const { x, y, width } = fitRect(canvasSize, viewSize);
  return { canvasSize, viewSize, x, y, scale: width / canvasSize.width };
}

export function getZoom({ canvasSize, viewSize, scale }: Viewport): number {
  return scale / fitViewport(canvasSize, viewSize).scale;
}

export function convertToCanvas(
  { x, y, scale }: Viewport,
  point: Point,
): Point {
  return { x: (point.x - x) / scale, y: (point.y - y) / scale };
}

export function convertToView({ x, y, scale }: Viewport, point: Point): Point {
  return { x: point.x * scale + x, y: point.y * scale + y };
}

/** Keeps the canvas under two fingers that moved from `from` to `to`. The canvas always covers the view's centre. */
export function pinchViewport(
  viewport: Viewport,
  from: readonly Point[],
  to: readonly Point[],
): Viewport {
  const { canvasSize, viewSize } = viewport;
  const zoom = getZoom(viewport);
  const spreadRatio =
    getDistance(to[0], to[1]) / Math.max(1, getDistance(from[0], from[1]));
  const scale =
    (viewport.scale * clampNumber(zoom * spreadRatio, MIN_ZOOM, MAX_ZOOM)) /
    zoom;
  const anchor = convertToCanvas(
    viewport,
    interpolatePoint(from[0], from[1], 0.5),
  );
  const focus = interpolatePoint(to[0], to[1], 0.5);
  return {
    canvasSize,
    viewSize,
    scale,
    x: clampNumber(
      focus.x - anchor.x * scale,
      viewSize.width / 2 - canvasSize.width * scale,
      viewSize.width / 2,
    ),
    y: clampNumber(
      focus.y - anchor.y * scale,
      viewSize.height / 2 - canvasSize.height * scale,
      viewSize.height / 2,
    ),
  };
}
