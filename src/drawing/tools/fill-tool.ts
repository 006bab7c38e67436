'worklet';

import type { Point } from '../../geometry/point';
import type { Size } from '../../geometry/rect';
import type { FillOptions } from '../fill/fill-raster';
import type { ToolGesture } from './tool';

/** Fills where the pointer is lifted, so the first finger of a pinch fills nothing. */
export function beginFill(
  { width, height }: Size,
  style: Omit<FillOptions, 'seed'>,
  start: Point,
): ToolGesture {
  let position = start;
  return {
    updateGesture: sample => {
      position = sample;
    },
    endGesture: () => {
      const x = Math.floor(position.x);
      const y = Math.floor(position.y);
      return x >= 0 && x < width && y >= 0 && y < height
        ? { type: 'fill', options: { ...style, seed: { x, y } } }
        : null;
    },
    cancelGesture: () => {},
  };
}
