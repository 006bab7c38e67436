'worklet';

import {
  interpolatePoint,
  type Point,
  subtractPoints,
} from '../geometry/point';
import type { Size } from '../geometry/rect';

/** `x` and `y` are fractions of the frame's width and height. They exceed [0, 1] outside the frame. */
export interface Landmark extends Point {
  confidence: number;
}

/** What the detector keeps of one camera frame. The size is in pixels. */
export interface LandmarkFrame extends Size {
  /** On the camera's clock, whose origin is arbitrary. */
  timestampMs: number;
  /** In BlazePose order. Every confidence is 0 if nobody is in view. */
  landmarks: Landmark[];
}

export const LANDMARK_COUNT = 33;
export const MIN_CONFIDENCE = 0.5;

/** Left and right are the person's own. */
export const JOINT_INDICES = {
  ear: { left: 7, right: 8 },
  shoulder: { left: 11, right: 12 },
  elbow: { left: 13, right: 14 },
  wrist: { left: 15, right: 16 },
  hip: { left: 23, right: 24 },
  knee: { left: 25, right: 26 },
  ankle: { left: 27, right: 28 },
};
export type JointName = keyof typeof JOINT_INDICES;

/** Below this shoulder width, in torso lengths, a person is in profile and the order of the shoulders is noise. */
const MIN_FRONTAL_WIDTH = 0.15;

export function createEmptyLandmarks(): Landmark[] {
  return Array.from({ length: LANDMARK_COUNT }, () => ({
    x: 0,
    y: 0,
    confidence: 0,
  }));
}

/** Returns the position in pixels, or null below `MIN_CONFIDENCE`. */
export function locateLandmark(
  { landmarks, width, height }: LandmarkFrame,
  index: number,
): Point | null {
  const { x, y, confidence } = landmarks[index];
  return confidence >= MIN_CONFIDENCE ? { x: x * width, y: y * height } : null;
}

/** Returns the point in pixels between the left and the right joint, or null unless both are confident. */
export function locateMidpoint(
  frame: LandmarkFrame,
  joint: JointName,
): Point | null {
  const left = locateLandmark(frame, JOINT_INDICES[joint].left);
  const right = locateLandmark(frame, JOINT_INDICES[joint].right);
  return left && right && interpolatePoint(left, right, 0.5);
}

export function isBelowFrame(
  { landmarks }: LandmarkFrame,
  joint: JointName,
): boolean {
  const { left, right } = JOINT_INDICES[joint];
  return [landmarks[left], landmarks[right]].every(
    ({ y, confidence }) => y > 1 && confidence < MIN_CONFIDENCE,
  );
}

/** From the shoulders on, each left landmark has an odd index and precedes its right counterpart. */
export function swapSides(frame: LandmarkFrame): LandmarkFrame {
  const landmarks = frame.landmarks.map((landmark, index) =>
    index < JOINT_INDICES.shoulder.left
      ? landmark
      : frame.landmarks[index % 2 === 1 ? index + 1 : index - 1],
  );
  return { ...frame, landmarks };
}

/** Returns the person's reflection, whose left hand is the person's right. */
export function mirrorLandmarks(frame: LandmarkFrame): LandmarkFrame {
  const landmarks = frame.landmarks.map(({ x, y, confidence }) => ({
    x: 1 - x,
    y,
    confidence,
  }));
  return swapSides({ ...frame, landmarks });
}

/** Assumes that the person faces the camera. The model sometimes decides otherwise, and exchanges the sides. */
export function normalizeSides(frame: LandmarkFrame): LandmarkFrame {
  const left = locateLandmark(frame, JOINT_INDICES.shoulder.left);
  const right = locateLandmark(frame, JOINT_INDICES.shoulder.right);
  if (left === null || right === null) {
    return frame;
  }
  const across = subtractPoints(left, right);
  const hips = locateMidpoint(frame, 'hip');
  const down =
    hips === null
      ? { x: 0, y: frame.height / 2 }
      : subtractPoints(hips, interpolatePoint(left, right, 0.5));
  const signedWidth =
    (across.x * down.y - across.y * down.x) / (down.x ** 2 + down.y ** 2);
  return signedWidth < -MIN_FRONTAL_WIDTH ? swapSides(frame) : frame;
}
