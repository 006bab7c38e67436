'worklet';

// The steps before and after inference, which is synchronous on a phone and asynchronous elsewhere.
import type { Matrix } from '../geometry/matrix';
import { type CameraFrame, CROP_SIZE, cropFrame } from './crop-frame';
import { getFullFrameRegion } from './crop-region';
import { decodeLandmarks } from './decode-landmarks';
import {
  createEmptyLandmarks,
  type LandmarkFrame,
  normalizeSides,
} from './landmarks';

/** Mutable. It is a plain object because a class instance cannot be copied to the camera thread. */
export interface PoseTracker {
  input: Float32Array<ArrayBuffer>;
  /** Around the body in the previous frame. Null searches the whole frame. */
  region: Matrix | null;
}

export function createPoseTracker(): PoseTracker {
  return { input: new Float32Array(3 * CROP_SIZE * CROP_SIZE), region: null };
}

function getRegion(tracker: PoseTracker, frame: CameraFrame): Matrix {
  return tracker.region ?? getFullFrameRegion(frame);
}

/** Returns the model's input tensor, which the next call overwrites. */
export function prepareInput(
  tracker: PoseTracker,
  frame: CameraFrame,
): Float32Array<ArrayBuffer> {
  cropFrame(frame, getRegion(tracker, frame), tracker.input);
  return tracker.input;
}

/** Returns the unmirrored landmarks of `frame`, and moves the tracker's region to them. */
export function readOutputs(
  tracker: PoseTracker,
  frame: CameraFrame,
  outputs: readonly Float32Array[],
): LandmarkFrame {
  const body = decodeLandmarks(outputs, getRegion(tracker, frame), frame);
  tracker.region = body?.nextRegion ?? null;
  return normalizeSides({
    timestampMs: frame.timestampMs,
    width: frame.width,
    height: frame.height,
    landmarks: body?.landmarks ?? createEmptyLandmarks(),
  });
}
