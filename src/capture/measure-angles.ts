import { getDirectionAngle, normalizeAngle } from '../geometry/angle';
import { getDistance, type Point } from '../geometry/point';
import { type Side, SIDES } from '../rig/limb-roles';
import type { BodyPose } from './body-pose';
import {
  isBelowFrame,
  JOINT_INDICES,
  type JointName,
  type LandmarkFrame,
  locateLandmark,
  locateMidpoint,
} from './landmarks';

/** A thigh that appears shorter than this, in shin lengths, points at the camera. */
const MIN_THIGH_LENGTH = 0.75;
/** With this factor, a puppet's hips sink about as far as the person's in a deep squat. */
const KNEE_SHIFT_FACTOR = 1.5;
/** Two joints closer than this fraction of the frame's height are seen in profile. */
const MIN_PAIR_DISTANCE = 0.02;

function measureDirection(
  from: Point | null,
  to: Point | null,
): number | undefined {
  return from && to ? getDirectionAngle(from, to) : undefined;
}

/** Returns the slope, in [-90, 90] degrees, of the line through the left and the right joint. */
function measureSlope(
  frame: LandmarkFrame,
  joint: JointName,
): number | undefined {
  const left = locateLandmark(frame, JOINT_INDICES[joint].left);
  const right = locateLandmark(frame, JOINT_INDICES[joint].right);
  return left &&
    right &&
    getDistance(left, right) > MIN_PAIR_DISTANCE * frame.height
    ? normalizeAngle(2 * getDirectionAngle(right, left)) / 2
    : undefined;
}

function measureTorsoTilt(frame: LandmarkFrame): number | undefined {
  if (isBelowFrame(frame, 'hip')) {
    return measureSlope(frame, 'shoulder');
  }
  const direction = measureDirection(
    locateMidpoint(frame, 'hip'),
    locateMidpoint(frame, 'shoulder'),
  );
  return direction === undefined ? undefined : direction + 90;
}

/** A flat puppet cannot bend a knee towards the camera, as in a squat, so it bends it outward. */
function shiftKneeOutward(
  hip: Point,
  knee: Point,
  ankle: Point,
  side: Side,
): Point {
  const missingLength =
    MIN_THIGH_LENGTH * getDistance(knee, ankle) - getDistance(hip, knee);
  const shift = KNEE_SHIFT_FACTOR * Math.max(0, missingLength);
  return { x: knee.x + (side === 'left' ? shift : -shift), y: knee.y };
}

/** An angle is undefined if one of its landmarks is below the minimum confidence. */
export function measureAngles(frame: LandmarkFrame): Partial<BodyPose> {
  const angles: Partial<BodyPose> = {
    torso: measureTorsoTilt(frame),
    head: measureSlope(frame, 'ear'),
  };
  for (const side of SIDES) {
    const locateJoint = (joint: JointName): Point | null =>
      locateLandmark(frame, JOINT_INDICES[joint][side]);
    const elbow = locateJoint('elbow');
    angles[`${side}UpperArm`] = measureDirection(
      locateJoint('shoulder'),
      elbow,
    );
    angles[`${side}LowerArm`] = measureDirection(elbow, locateJoint('wrist'));

    const hip = locateJoint('hip');
    const knee = locateJoint('knee');
    const ankle = locateJoint('ankle');
    const shiftedKnee =
      hip && knee && ankle ? shiftKneeOutward(hip, knee, ankle, side) : knee;
    angles[`${side}UpperLeg`] = measureDirection(hip, shiftedKnee);
    angles[`${side}LowerLeg`] = measureDirection(shiftedKnee, ankle);
  }
  return angles;
}
