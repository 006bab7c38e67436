import { interpolatePoint, type Point } from '../../geometry/point';
import { getRectCenter, type Rect } from '../../geometry/rect';
import { type Side, SIDES } from '../limb-roles';
import type { Mask } from '../mask/mask';
import type { BipedJoints, LimbJoints } from './biped-bones';
import { findLegs, listLimbs } from './find-limbs';
import { findHead, findSpine, type Head } from './find-spine';
import { placeFusedArm, placeFusedLeg } from './fused-limbs';
import { placeArmJoints, placeLegJoints, trimBranch } from './limb-joints';
import { type AxisPoint, MedialAxis } from './medial-axis';
import { traceArms } from './trace-arms';

// Fractions of the figure's height.
const MIN_PROTRUSION = 0.05;
const NECK_TO_SHOULDER = 0.06;
const DEFAULT_HIP_DEPTH = 0.62;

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
    return path.length > 0
      ? placeLegJoints(path)
      : placeFusedLeg(shape, crotch, bounds.y + height, side);
  };
  const legs = { left: placeLeg('left'), right: placeLeg('right') };
  const pelvis = interpolatePoint(
    legs.left.points[0],
    legs.right.points[0],
    0.5,
  );

  const visibleHead = findHead(spine);
  const legPoints = legBranches
    ? [...legBranches.left, ...legBranches.right]
    : axis.tracePath(
        crotch,
        axis.findBestPoint(({ y }) => y),
      );
  const shoulderY =
    visibleHead === null
      ? (spine[0].y - spine[0].radius + pelvis.y) / 2
      : visibleHead.neck.y + NECK_TO_SHOULDER * height;
  const { armPaths, appendages } = traceArms(
    axis,
    listLimbs(axis, spine, extremities, legPoints),
    {
      spine,
      head: visibleHead,
      shoulderY,
      pelvisY: pelvis.y,
      height,
    },
  );
  const head =
    visibleHead ??
    placeNecklessHead(
      spine,
      pelvis,
      SIDES.flatMap(side => armPaths[side]?.[0] ?? []),
    );
  const placeArm = (side: Side): LimbJoints => {
    const path = armPaths[side];
    return path === null
      ? placeFusedArm(shape, head.neck, pelvis, side)
      : placeArmJoints(path);
  };
  return {
    pelvis,
    neck: head.neck,
    headTop: head.top,
    arms: { left: placeArm('left'), right: placeArm('right') },
    legs,
    appendages,
  };
}
