import { composeMatrix, type Matrix } from '../../../geometry/matrix';
import {
  fitRect,
  getRectCenter,
  type Rect,
  type Size,
} from '../../../geometry/rect';

/** The share of the canvas that the content fills. */
const FIT_FRACTION = 0.8;
/** Above the middle, clear of the controls along the bottom edge. */
const CENTER_HEIGHT_FRACTION = 0.45;

/** Returns the matrix from character space to a canvas of `size` that is not zoomed. */
export function getFitMatrix(contentBounds: Rect, size: Size): Matrix {
  // The bounds of a skeleton whose layers are all hidden can have no area.
  const contentSize = {
    width: Math.max(1, contentBounds.width),
    height: Math.max(1, contentBounds.height),
  };
  const scale =
    (FIT_FRACTION * fitRect(contentSize, size).width) / contentSize.width;
  return composeMatrix({
    pivot: getRectCenter(contentBounds),
    position: { x: size.width / 2, y: size.height * CENTER_HEIGHT_FRACTION },
    rotation: 0,
    scaleX: scale,
    scaleY: scale,
  });
}
