import type { StoreApi } from 'zustand';
import {
  addPoints,
  type Point,
  scalePoint,
  subtractPoints,
} from '../../geometry/point';
import type { Size } from '../../geometry/rect';
import { clampNumber } from '../../geometry/scalar';
import type { Interaction, Pinch } from './touch-tracker';

const MAX_ZOOM = 6;

/** Magnifies a view by `scale` about its origin, then moves it by `x` and `y`. */
export interface Zoom extends Point {
  scale: number;
}

export const NO_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };

/** Clamps `offset` so that the magnified content still covers a view of `size`. */
export function createZoom(size: Size, scale: number, offset: Point): Zoom {
  return {
    scale,
    x: clampNumber(offset.x, size.width * (1 - scale), 0),
    y: clampNumber(offset.y, size.height * (1 - scale), 0),
  };
}

export function beginPan(
  zoomStore: StoreApi<Zoom>,
  size: Size,
  startPoint: Point,
): Interaction<Point> {
  const start = zoomStore.getState();
  return {
    update: point =>
      zoomStore.setState(
        createZoom(
          size,
          start.scale,
          addPoints(start, subtractPoints(point, startPoint)),
        ),
      ),
  };
}

export function beginZoom(
  zoomStore: StoreApi<Zoom>,
  size: Size,
  startCenter: Point,
): Interaction<Pinch> {
  const start = zoomStore.getState();
  const anchor = scalePoint(
    subtractPoints(startCenter, start),
    1 / start.scale,
  );
  return {
    update: pinch => {
      const scale = clampNumber(start.scale * pinch.scale, 1, MAX_ZOOM);
      zoomStore.setState(
        createZoom(
          size,
          scale,
          subtractPoints(pinch.center, scalePoint(anchor, scale)),
        ),
      );
    },
  };
}
