import { interpolatePoint, type Point } from '../../geometry/point';
import { getRectCenter, type Rect } from '../../geometry/rect';
import type { Pair, Side } from '../limb-roles';
import type { Mask } from '../mask/mask';
import type { Appendage, BipedJoints, LimbJoints } from './biped-bones';
import { findArms, findLegs, type Limb } from './find-limbs';
import { findHead, findSpine, type Head } from './find-spine';
import {
  getPathPoint,
  placeArmJoints,
  placeLegJoints,
  trimBranch,
} from './limb-joints';
import { type AxisPoint, isInsideDiscs, MedialAxis } from './medial-axis';

// Fractions of the figure's height.
const MIN_PROTRUSION = 0.05;
const MIN_APPENDAGE_LENGTH = 0.1;
const NECK_TO_SHOULDER = 0.06;
const DEFAULT_HIP_DEPTH = 0.62;
const DEFAULT_LIMB_RADIUS = 0.04;

const FUSED_JOINT_FRACTIONS = [0, 0.43, 0.86, 1];
const SIDE_DIRECTIONS: Pair<number> = { left: 1, right: -1 };

/** Returns the last point of `shape` from `start` in a horizontal `direction`, moved back by `inset`. */
function findEdgePoint(
  shape: Mask,
  start: Point,
  direction: number,
  inset: number,
): Point {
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

/** Places a limb that the silhouette does not show along its edge, beside the line from `from` to `to`. */
function placeFusedLimb(
  shape: Mask,
  from: Point,
  to: Point,
  side: Side,
): LimbJoints {
  const inset = DEFAULT_LIMB_RADIUS * shape.height;
  const [base, tip] = [from, to].map(point =>
    findEdgePoint(shape, point, SIDE_DIRECTIONS[side], inset),
  );
  return {
    points: FUSED_JOINT_FRACTIONS.map(fraction =>
      interpolatePoint(base, tip, fraction),
    ),
    isFused: true,
  };
}

/** Lists one limb per branch of the spine. Fingers and toes share the path of a longer limb and are skipped. */
function listLimbs(
  axis: MedialAxis,
  spine: readonly AxisPoint[],
  extremities: readonly AxisPoint[],
  legPoints: readonly AxisPoint[],
): Limb[] {
  const usedPoints = [...legPoints];
  const limbs = extremities
    .map(tip => axis.traceBranch(spine, tip))
    .map(branch => ({ junction: branch[0], path: trimBranch(branch, spine) }))
    .sort((first, second) => second.path.length - first.path.length);
  return limbs.filter(({ path }) => {
    const isDistinct =
      path.length > 0 && !isInsideDiscs(getPathPoint(path, 0.3), usedPoints, 1);
    usedPoints.push(...path);
    return isDistinct;
  });
}

/** Distinguishes an ear or a tail from a bump or a corner. */
function isSlender({ path }: Limb, height: number): boolean {
  return (
    path.length > Math.max(MIN_APPENDAGE_LENGTH * height, 3 * path[0].radius)
  );
}

/** A figure without a neck bends at the height of its shoulders, but within the upper half of the spine's span. */
function placeNecklessHead(
  spine: readonly AxisPoint[],
  pelvis: Point,
  shoulders: readonly Point[],
): Head {
  const top = { x: spine[0].x, y: spine[0].y - spine[0].radius / 2 };
  const shoulderFractions = shoulders.map(
    ({ y }) => (pelvis.y - y) / Math.max(1, pelvis.y - top.y),
  );
  const neckFraction = Math.min(0.75, Math.max(0.5, ...shoulderFractions));
  return { neck: interpolatePoint(pelvis, top, neckFraction), top };
}

/** Fits a biped to `shape`, whose set pixels span `bounds` and do not touch the raster's border. */
export function fitBiped(shape: Mask, bounds: Rect): BipedJoints {
  const { height } = bounds;
  const axis = new MedialAxis(shape);
  const extremities = axis.listExtremities(MIN_PROTRUSION * height);

  const legBranches = findLegs(axis, bounds, extremities);
  const defaultHip = {
    x: getRectCenter(bounds).x,
    y: bounds.y + DEFAULT_HIP_DEPTH * height,
  };
  const crotch =
    legBranches?.left[0] ??
    axis.findBestPoint(
      ({ x, y, radius }) =>
        radius -
        2 * Math.abs(y - defaultHip.y) -
        0.1 * Math.abs(x - defaultHip.x),
    );
  const spine = findSpine(axis, bounds, crotch);
  const placeLeg = (side: Side): LimbJoints => {
    const path = trimBranch(legBranches?.[side] ?? [], spine);
    const sole = {
      x: crotch.x,
      y: bounds.y + (1 - DEFAULT_LIMB_RADIUS) * height,
    };
    return path.length > 0
      ? placeLegJoints(path)
      : placeFusedLimb(shape, crotch, sole, side);
  };
  const legs = { left: placeLeg('left'), right: placeLeg('right') };
  const pelvis = interpolatePoint(
    legs.left.points[0],
    legs.right.points[0],
    0.5,
  );

  const visibleHead = findHead(spine);
  const isOnHead = ({ path, junction }: Limb): boolean =>
    visibleHead !== null &&
    Math.max(junction.y, path[0].y) <
      visibleHead.neck.y - DEFAULT_LIMB_RADIUS * height;
  const legPoints = legBranches
    ? [...legBranches.left, ...legBranches.right]
    : axis.tracePath(
        crotch,
        axis.findBestPoint(({ y }) => y),
      );
  const limbs = listLimbs(axis, spine, extremities, legPoints);
  const shoulderY =
    visibleHead === null
      ? (spine[0].y - spine[0].radius + pelvis.y) / 2
      : visibleHead.neck.y + NECK_TO_SHOULDER * height;
  const armLimbs = findArms(
    limbs.filter(limb => !isOnHead(limb)),
    shoulderY,
    height,
  );
  const visibleArms = [armLimbs.left, armLimbs.right].filter(
    limb => limb !== null,
  );
  const head =
    visibleHead ??
    placeNecklessHead(
      spine,
      pelvis,
      visibleArms.map(({ path }) => path[0]),
    );
  const placeArm = (side: Side): LimbJoints => {
    const limb = armLimbs[side];
    return limb === null
      ? placeFusedLimb(
          shape,
          interpolatePoint(head.neck, pelvis, 0.25),
          interpolatePoint(head.neck, pelvis, 0.85),
          side,
        )
      : placeArmJoints(limb.path);
  };

  const appendages = limbs
    .filter(limb => !visibleArms.includes(limb) && isSlender(limb, height))
    .map((limb): Appendage => ({
      parent: isOnHead(limb) ? 'head' : 'torso',
      joints: [0, 0.5, 1].map(fraction => getPathPoint(limb.path, fraction)),
    }));
  return {
    pelvis,
    neck: head.neck,
    headTop: head.top,
    arms: { left: placeArm('left'), right: placeArm('right') },
    legs,
    appendages,
  };
}
