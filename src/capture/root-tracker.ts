import { getDistance } from '../geometry/point';
import { interpolateNumber } from '../geometry/scalar';
import type { BodyPose } from './body-pose';
import {
  JOINT_INDICES,
  type LandmarkFrame,
  locateLandmark,
  locateMidpoint,
} from './landmarks';

/** A bow shortens the torso in the image for a moment, so the scale follows it slowly. */
const SCALE_TIME_CONSTANT_SECONDS = 1;
/** Torso lengths per second: much slower than a jump. */
const BASELINE_RISE_SPEED = 0.25;
/** A smaller rise, in torso lengths, is landmark noise. */
const MIN_RISE = 0.06;

/** Measures steps to the side and jumps in torso lengths, so that the distance to the camera does not matter. */
export class RootTracker {
  private previousMs = -Infinity;
  // These are pixels. A baseline is the y from which a rise is measured.
  private originX: number | null = null;
  private torsoLength = 0;
  private shoulderBaseline = 0;
  private ankleBaseline = 0;

  /** A value is undefined if one of its landmarks is below the minimum confidence. */
  measureRoot(frame: LandmarkFrame): Partial<BodyPose> {
    const hips = locateMidpoint(frame, 'hip');
    const shoulders = locateMidpoint(frame, 'shoulder');
    if (hips === null || shoulders === null) {
      return {};
    }
    const intervalSeconds =
      Math.abs(frame.timestampMs - this.previousMs) / 1000;
    this.previousMs = frame.timestampMs;
    this.originX ??= hips.x;
    this.torsoLength = interpolateNumber(
      this.torsoLength,
      Math.max(1, getDistance(hips, shoulders)),
      Math.min(1, intervalSeconds / SCALE_TIME_CONSTANT_SECONDS),
    );
    const leftAnkle = locateLandmark(frame, JOINT_INDICES.ankle.left);
    const rightAnkle = locateLandmark(frame, JOINT_INDICES.ankle.right);
    return {
      offsetX: (hips.x - this.originX) / this.torsoLength,
      jumpHeight:
        leftAnkle && rightAnkle
          ? this.measureJump(
              shoulders.y,
              Math.max(leftAnkle.y, rightAnkle.y),
              intervalSeconds,
            )
          : undefined,
    };
  }

  /** In a jump both rise. Standing up raises only the shoulders, and walking away only the ankles. */
  private measureJump(
    shoulderY: number,
    ankleY: number,
    intervalSeconds: number,
  ): number {
    const baselineRise =
      BASELINE_RISE_SPEED * intervalSeconds * this.torsoLength;
    this.shoulderBaseline = Math.max(
      shoulderY,
      this.shoulderBaseline - baselineRise,
    );
    const shoulderRise = (this.shoulderBaseline - shoulderY) / this.torsoLength;
    this.ankleBaseline =
      shoulderRise > 0
        ? Math.max(ankleY, this.ankleBaseline - baselineRise)
        : ankleY;
    const ankleRise = (this.ankleBaseline - ankleY) / this.torsoLength;
    return Math.max(0, Math.min(shoulderRise, ankleRise) - MIN_RISE);
  }
}
