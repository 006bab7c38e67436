import type { Point } from '../../../src/geometry/point';

/** Joint positions relative to the pelvis, for the side at positive x, and bone lengths. */
export interface Proportions {
  neck: Point;
  shoulder: Point;
  hip: Point;
  headLength: number;
  upperArmLength: number;
  lowerArmLength: number;
  upperLegLength: number;
  lowerLegLength: number;
}

export const STANDARD_PROPORTIONS: Proportions = {
  neck: { x: 0, y: -140 },
  shoulder: { x: 60, y: -104 },
  hip: { x: 33, y: 2 },
  headLength: 170,
  upperArmLength: 56,
  lowerArmLength: 52,
  upperLegLength: 60,
  lowerLegLength: 58,
};
