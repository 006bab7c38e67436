// Limbs that the silhouette does not show are placed along its edge.
import { interpolatePoint, type Point } from '../../geometry/point';
import { interpolateNumber } from '../../geometry/scalar';
import type { Pair, Side } from '../limb-roles';
import type { Mask } from '../mask/mask';
import type { LimbJoints } from './biped-bones';

/** A fraction of the raster's height. */
const LIMB_RADIUS = 0.04;
/** From the neck to the pelvis. */
const ARM_JOINT_FRACTIONS = [0.2, 0.55, 0.9];
/** From the crotch to the sole. */
const LEG_JOINT_FRACTIONS = [0, 0.42, 0.84, 0.95];
const SIDE_DIRECTIONS: Pair<number> = { left: 1, right: -1 };

/** Returns the point level with `start` that is one limb's radius inside the edge of `shape`. */
function findEdgePoint(shape: Mask, start: Point, side: Side): Point {
  const direction = SIDE_DIRECTIONS[side];
  const inset = LIMB_RADIUS * shape.height;
  const startIndex = Math.round(start.y) * shape.width + Math.round(start.x);
  let distance = 0;
  while (shape.values[startIndex + direction * distance] === 1) {
    distance++;
  }
  return {
    x: start.x + direction * Math.max(distance / 2, distance - inset),
    y: start.y,
  };
}

export function placeFusedArm(
  shape: Mask,
  neck: Point,
  pelvis: Point,
  side: Side,
): LimbJoints {
  const [shoulder, elbow, wrist] = ARM_JOINT_FRACTIONS.map(fraction =>
    findEdgePoint(shape, interpolatePoint(neck, pelvis, fraction), side),
  );
  return {
    points: [shoulder, elbow, wrist, interpolatePoint(elbow, wrist, 1.3)],
    isFused: true,
  };
}

/** The edge is measured at the knee, because a skirt and the feet are wider than the legs. */
export function placeFusedLeg(
  shape: Mask,
  crotch: Point,
  soleY: number,
  side: Side,
): LimbJoints {
  const { x } = findEdgePoint(
    shape,
    { x: crotch.x, y: (crotch.y + soleY) / 2 },
    side,
  );
  const points = LEG_JOINT_FRACTIONS.map(fraction => ({
    x,
    y: interpolateNumber(crotch.y, soleY, fraction),
  }));
  return { points, isFused: true };
}
