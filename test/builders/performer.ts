// A synthetic person who faces an unmirrored camera.
import {
  createEmptyLandmarks,
  JOINT_INDICES,
  type JointName,
  type Landmark,
  type LandmarkFrame,
} from '../../src/capture/landmarks';
import { getPolarPoint } from '../../src/geometry/angle';
import type { Point } from '../../src/geometry/point';
import { containsPoint } from '../../src/geometry/rect';
import { type Side, SIDES } from '../../src/rig/limb-roles';

const FRAME_SIZE = { width: 480, height: 640 };

/** Limbs are directions and `torso` and `head` are tilts, in degrees. `x` and `y` are the hips, in pixels. */
export const STANDING_STANCE = {
  x: 240,
  y: 352,
  scale: 1,
  torso: 0,
  head: 0,
  /** Below 1, the thighs point at the camera. */
  thighScale: 1,
  leftUpperArm: 70,
  leftLowerArm: 80,
  rightUpperArm: 110,
  rightLowerArm: 100,
  leftUpperLeg: 90,
  leftLowerLeg: 90,
  rightUpperLeg: 90,
  rightLowerLeg: 90,
};
export type Stance = typeof STANDING_STANCE;
export const THIGH_LENGTH = 112;

function locateJoints(stance: Stance, side: Side): Record<JointName, Point> {
  const extendPoint = (origin: Point, direction: number, length: number) =>
    getPolarPoint(origin, direction, length * stance.scale);
  const outward = side === 'left' ? 0 : 180;
  const neck = extendPoint(stance, stance.torso - 90, 140);
  const shoulder = extendPoint(neck, stance.torso + outward, 44);
  const elbow = extendPoint(shoulder, stance[`${side}UpperArm`], 78);
  const hip = extendPoint(stance, outward, 25);
  const knee = extendPoint(
    hip,
    stance[`${side}UpperLeg`],
    THIGH_LENGTH * stance.thighScale,
  );
  return {
    ear: extendPoint(
      extendPoint(neck, stance.head - 90, 54),
      stance.head + outward,
      22,
    ),
    shoulder,
    elbow,
    wrist: extendPoint(elbow, stance[`${side}LowerArm`], 72),
    hip,
    knee,
    ankle: extendPoint(knee, stance[`${side}LowerLeg`], 106),
  };
}

export function buildEmptyFrame(timestampMs = 0): LandmarkFrame {
  return { ...FRAME_SIZE, timestampMs, landmarks: createEmptyLandmarks() };
}

export function buildPerformer(stance: Partial<Stance> = {}): LandmarkFrame {
  const frame = buildEmptyFrame();
  for (const side of SIDES) {
    for (const [joint, point] of Object.entries(
      locateJoints({ ...STANDING_STANCE, ...stance }, side),
    )) {
      frame.landmarks[JOINT_INDICES[joint as JointName][side]] = {
        x: point.x / frame.width,
        y: point.y / frame.height,
        confidence: containsPoint({ x: 0, y: 0, ...FRAME_SIZE }, point) ? 1 : 0,
      };
    }
  }
  return frame;
}

export function updateLandmark(
  frame: LandmarkFrame,
  landmarkIndex: number,
  properties: Partial<Landmark>,
): LandmarkFrame {
  const landmarks = frame.landmarks.map((landmark, index) =>
    index === landmarkIndex ? { ...landmark, ...properties } : landmark,
  );
  return { ...frame, landmarks };
}

/** Samples `buildFrame` at 30 fps. */
export function buildSequence(
  durationSeconds: number,
  buildFrame: (seconds: number) => LandmarkFrame,
): LandmarkFrame[] {
  return Array.from(
    { length: Math.round(30 * durationSeconds) },
    (_, index) => ({
      ...buildFrame(index / 30),
      timestampMs: (1000 * index) / 30,
    }),
  );
}

/** Waves the raised left arm once per second, with the right arm out and the right knee lifted. */
export function buildWavingPerformer(seconds: number): LandmarkFrame {
  const swing = Math.sin(2 * Math.PI * seconds);
  return buildPerformer({
    leftUpperArm: -15 + 8 * swing,
    leftLowerArm: -65 + 30 * swing,
    rightUpperArm: 138,
    rightLowerArm: 160,
    rightUpperLeg: 122,
    rightLowerLeg: 84,
  });
}
