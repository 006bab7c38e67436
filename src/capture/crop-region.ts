'worklet';

// A region is the matrix from the pixels of the model's input to the pixels of the frame.
import { getDirectionAngle } from '../geometry/angle';
import { composeMatrix, type Matrix } from '../geometry/matrix';
import { getDistance, type Point } from '../geometry/point';
import type { Size } from '../geometry/rect';
import { CROP_SIZE } from './crop-frame';

/** The model expects a margin of 25% around the body's circumscribed circle. */
const SIDE_PER_BODY_RADIUS = 2.5;

function createRegion(center: Point, side: number, rotation: number): Matrix {
  return composeMatrix({
    pivot: { x: CROP_SIZE / 2, y: CROP_SIZE / 2 },
    position: center,
    rotation,
    scaleX: side / CROP_SIZE,
    scaleY: side / CROP_SIZE,
  });
}

export function getFullFrameRegion({ width, height }: Size): Matrix {
  return createRegion(
    { x: width / 2, y: height / 2 },
    Math.max(width, height),
    0,
  );
}

/** Returns the region in which the body is upright. `top` is on its circumscribed circle, above the head. */
export function getBodyRegion(center: Point, top: Point): Matrix {
  return createRegion(
    center,
    SIDE_PER_BODY_RADIUS * getDistance(center, top),
    getDirectionAngle(center, top) + 90,
  );
}
