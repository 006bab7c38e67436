import { getDistance, type Point } from '../../geometry/point';
import { getRectCenter, type Rect } from '../../geometry/rect';
import type { Bone } from '../../project/schema/bone';
import { createBoneChain } from '../create-bone';
import { getPixelPosition, type Mask } from '../mask/mask';
import { getPathPoint } from './limb-joints';
import { MedialAxis } from './medial-axis';

const CHAIN_JOINT_FRACTIONS = [0.04, 0.22, 0.41, 0.59, 0.78, 0.96];

type TemplatePoint = [x: number, y: number];

// Fractions of the figure's bounds, for an animal whose head is at the greater x.
const SPINE: TemplatePoint[] = [
  [0.26, 0.48],
  [0.68, 0.44],
];
const HEAD: TemplatePoint[] = [
  [0.68, 0.44],
  [0.86, 0.2],
];
const TAIL: TemplatePoint[] = [
  [0.17, 0.42],
  [0.09, 0.33],
  [0.03, 0.22],
];
const LEG_XS = [0.22, 0.34, 0.58, 0.7];
const LEG_YS = [0.62, 0.79, 0.96];

/** The head is taken to be on the side that has more of the figure's upper third. */
function isHeadAtGreaterX(shape: Mask, bounds: Rect): boolean {
  const centerX = getRectCenter(bounds).x;
  const upperPixels = shape.values.subarray(
    0,
    Math.ceil(bounds.y + bounds.height / 3) * shape.width,
  );
  const moment = upperPixels.reduce(
    (sum, value, index) =>
      sum + value * (getPixelPosition(shape, index).x - centerX),
    0,
  );
  return moment >= 0;
}

/** Lists the x coordinate of the middle of each run of set pixels in row `y`. */
function listRunCenters({ width, values }: Mask, y: number): number[] {
  const row = values.subarray(y * width, (y + 1) * width);
  const centers: number[] = [];
  for (let start = row.indexOf(1); start >= 0;) {
    const end = row.indexOf(0, start);
    centers.push((start + end - 1) / 2);
    start = row.indexOf(1, end);
  }
  return centers;
}

/** Returns a four-legged skeleton in side view. Its legs are moved onto the figure's if exactly four are visible. */
export function createQuadrupedBones(
  shape: Mask,
  bounds: Rect,
  mapPoint: (point: Point) => Point,
): Bone[] {
  const isMirrored = !isHeadAtGreaterX(shape, bounds);
  const getX = (fraction: number): number =>
    bounds.x + (isMirrored ? 1 - fraction : fraction) * bounds.width;
  const getY = (fraction: number): number =>
    bounds.y + fraction * bounds.height;
  const placeJoints = (points: TemplatePoint[]): Point[] =>
    points.map(([x, y]) => mapPoint({ x: getX(x), y: getY(y) }));

  const visibleLegXs = listRunCenters(shape, Math.floor(getY(0.85)));
  const legXs =
    visibleLegXs.length === LEG_XS.length ? visibleLegXs : LEG_XS.map(getX);
  const [spine] = createBoneChain(placeJoints(SPINE), null, {
    ikEnabled: false,
  });
  return [
    spine,
    ...createBoneChain(placeJoints(TAIL), spine.id, { hasFollowThrough: true }),
    ...legXs.flatMap(x =>
      createBoneChain(
        LEG_YS.map(y => mapPoint({ x, y: getY(y) })),
        spine.id,
      ),
    ),
    ...createBoneChain(placeJoints(HEAD), spine.id, {
      role: 'head',
      ikEnabled: false,
    }),
  ];
}

/** Returns a chain along the longest path through the figure, from its lower end. */
export function createChainBones(
  shape: Mask,
  mapPoint: (point: Point) => Point,
): Bone[] {
  const axis = new MedialAxis(shape);
  const [
    start = axis.findBestPoint(({ y }) => y),
    end = axis.findBestPoint(point => getDistance(point, start)),
  ] = axis.listExtremities(0.05 * Math.max(shape.width, shape.height));
  const path =
    start.y >= end.y ? axis.tracePath(start, end) : axis.tracePath(end, start);
  return createBoneChain(
    CHAIN_JOINT_FRACTIONS.map(fraction =>
      mapPoint(getPathPoint(path, fraction)),
    ),
    null,
  );
}
