'worklet';

import { type Matrix, transformPoint } from '../geometry/matrix';
import type { Point } from '../geometry/point';
import { containsPoint, type Size } from '../geometry/rect';
import { CROP_SIZE } from './crop-frame';
import { getBodyRegion } from './crop-region';
import { type Landmark, LANDMARK_COUNT } from './landmarks';

export interface DecodedBody {
  landmarks: Landmark[];
  /** Where to look in the next frame. */
  nextRegion: Matrix;
}

/** The body's landmarks, then 6 auxiliary points. */
export const MODEL_POINT_COUNT = 39;
/** x and y in crop pixels, z, and the logits of visibility and presence. */
export const VALUES_PER_POINT = 5;
export const HEATMAP_SIZE = 64;
const VISIBILITY_OFFSET = 3;
const BODY_CENTER_INDEX = 33;
const BODY_TOP_INDEX = 34;
const REFINEMENT_RADIUS = 3;
const MIN_PROBABILITY = 0.5;

function computeSigmoid(logit: number): number {
  return 1 / (1 + Math.exp(-logit));
}

/** Moves `point` to the centroid of the heatmap cells around it, if they have a peak. */
function refinePoint(
  point: Point,
  pointIndex: number,
  heatmap: Float32Array,
): Point {
  const cellSize = CROP_SIZE / HEATMAP_SIZE;
  const centerColumn = Math.floor(point.x / cellSize);
  const centerRow = Math.floor(point.y / cellSize);
  const firstColumn = Math.max(0, centerColumn - REFINEMENT_RADIUS);
  const firstRow = Math.max(0, centerRow - REFINEMENT_RADIUS);
  const lastColumn = Math.min(
    HEATMAP_SIZE - 1,
    centerColumn + REFINEMENT_RADIUS,
  );
  const lastRow = Math.min(HEATMAP_SIZE - 1, centerRow + REFINEMENT_RADIUS);
  let maxWeight = 0;
  let weightSum = 0;
  let columnSum = 0;
  let rowSum = 0;
  for (let row = firstRow; row <= lastRow; row++) {
    for (let column = firstColumn; column <= lastColumn; column++) {
      const weight = computeSigmoid(
        heatmap[(row * HEATMAP_SIZE + column) * MODEL_POINT_COUNT + pointIndex],
      );
      maxWeight = Math.max(maxWeight, weight);
      weightSum += weight;
      columnSum += column * weight;
      rowSum += row * weight;
    }
  }
  return maxWeight >= MIN_PROBABILITY
    ? {
        x: (cellSize * columnSum) / weightSum,
        y: (cellSize * rowSum) / weightSum,
      }
    : point;
}

/** Decodes BlazePose's output tensors, in the model's order. Returns null if `region` shows nobody. */
export function decodeLandmarks(
  outputs: readonly Float32Array[],
  region: Matrix,
  { width, height }: Size,
): DecodedBody | null {
  const [values, score, , heatmap] = outputs;
  if (score[0] < MIN_PROBABILITY) {
    return null;
  }
  const decodePoint = (index: number): Point => {
    const offset = index * VALUES_PER_POINT;
    return transformPoint(
      region,
      refinePoint({ x: values[offset], y: values[offset + 1] }, index, heatmap),
    );
  };
  const landmarks = Array.from({ length: LANDMARK_COUNT }, (_, index) => {
    const point = decodePoint(index);
    // The model reports a visibility of up to 0.7 for a joint outside the frame.
    const confidence = containsPoint({ x: 0, y: 0, width, height }, point)
      ? computeSigmoid(values[index * VALUES_PER_POINT + VISIBILITY_OFFSET])
      : 0;
    return { x: point.x / width, y: point.y / height, confidence };
  });
  return {
    landmarks,
    nextRegion: getBodyRegion(
      decodePoint(BODY_CENTER_INDEX),
      decodePoint(BODY_TOP_INDEX),
    ),
  };
}
