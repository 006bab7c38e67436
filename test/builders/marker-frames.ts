// A person as one square marker per landmark, and a stand-in for the model that finds the markers.
// A marker's red value is its landmark's index, and its blue value is 255.
import { type CameraFrame, CROP_SIZE } from '../../src/capture/crop-frame';
import {
  HEATMAP_SIZE,
  MODEL_POINT_COUNT,
  VALUES_PER_POINT,
} from '../../src/capture/decode-landmarks';
import {
  LANDMARK_COUNT,
  type LandmarkFrame,
  locateLandmark,
} from '../../src/capture/landmarks';
import type { Point } from '../../src/geometry/point';
import { getBoundingRect, getRectCenter } from '../../src/geometry/rect';

const MARKER_RADIUS = 5;
const CERTAIN_LOGIT = 20;

export function buildMarkerFrame(
  frame: LandmarkFrame,
  {
    channelOrder = 'rgba' as CameraFrame['channelOrder'],
    rowPadding = 0,
    isMirrored = false,
  } = {},
): CameraFrame {
  const { timestampMs, width, height } = frame;
  const bytesPerRow = 4 * width + rowPadding;
  const pixels = new Uint8Array(bytesPerRow * height);
  for (let index = 0; index < LANDMARK_COUNT; index++) {
    const center = locateLandmark(frame, index);
    if (center === null) {
      continue;
    }
    const color = channelOrder === 'rgba' ? [index, 0, 255] : [255, 0, index];
    for (
      let y = Math.round(center.y - MARKER_RADIUS);
      y < center.y + MARKER_RADIUS;
      y++
    ) {
      for (
        let x = Math.round(center.x - MARKER_RADIUS);
        x < center.x + MARKER_RADIUS;
        x++
      ) {
        pixels.set(
          color,
          y * bytesPerRow + 4 * (isMirrored ? width - 1 - x : x),
        );
      }
    }
  }
  return {
    timestampMs,
    width,
    height,
    pixels,
    bytesPerRow,
    channelOrder,
    isMirrored,
  };
}

/** Returns BlazePose's tensors. Their body region equals the current crop. */
export function detectMarkers(input: Float32Array) {
  const pointsByIndex: Point[][] = [];
  for (let pixelIndex = 0; pixelIndex < CROP_SIZE ** 2; pixelIndex++) {
    if (input[3 * pixelIndex + 2] === 1) {
      const index = Math.round(255 * input[3 * pixelIndex]);
      pointsByIndex[index] ??= [];
      pointsByIndex[index].push({
        x: (pixelIndex % CROP_SIZE) + 0.5,
        y: Math.floor(pixelIndex / CROP_SIZE) + 0.5,
      });
    }
  }
  const values = new Float32Array(MODEL_POINT_COUNT * VALUES_PER_POINT).fill(
    -CERTAIN_LOGIT,
  );
  pointsByIndex[LANDMARK_COUNT] = [{ x: CROP_SIZE / 2, y: CROP_SIZE / 2 }];
  pointsByIndex[LANDMARK_COUNT + 1] = [{ x: CROP_SIZE / 2, y: CROP_SIZE / 10 }];
  pointsByIndex.forEach((points, index) => {
    const { x, y } = getRectCenter(getBoundingRect(points));
    values.set([x, y, 0, CERTAIN_LOGIT], index * VALUES_PER_POINT);
  });
  const heatmap = new Float32Array(HEATMAP_SIZE ** 2 * MODEL_POINT_COUNT).fill(
    -CERTAIN_LOGIT,
  );
  return [values, Float32Array.of(1), new Float32Array(), heatmap];
}
