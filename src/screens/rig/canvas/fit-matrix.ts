import { createScaleMatrix, type Matrix } from '../../../geometry/matrix';
import {
  fitRect,
  getRectCenter,
  type Rect,
  type Size,
} from '../../../geometry/rect';

/** The strip along the bottom edge that floating controls cover, in logical pixels. */
const CONTROLS_HEIGHT = 46;
// The shares of the remaining area that the content may fill.
const WIDTH_FRACTION = 0.8;
const HEIGHT_FRACTION = 0.92;

/** Returns the matrix from character space to a canvas of `size` that is not zoomed. */
export function getFitMatrix(contentBounds: Rect, size: Size): Matrix {
  // The bounds of a skeleton whose layers are all hidden can have no area.
  const contentSize = {
    width: Math.max(1, contentBounds.width),
    height: Math.max(1, contentBounds.height),
  };
  const freeHeight = Math.max(1, size.height - CONTROLS_HEIGHT);
  const fitted = fitRect(contentSize, {
    width: WIDTH_FRACTION * size.width,
    height: HEIGHT_FRACTION * freeHeight,
  });
  const scale = fitted.width / contentSize.width;
  return createScaleMatrix(
    getRectCenter(contentBounds),
    { x: size.width / 2, y: freeHeight / 2 },
    scale,
  );
}
