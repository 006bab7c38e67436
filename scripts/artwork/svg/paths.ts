// Builders of SVG path data. Point lists are written as in SVG: "x,y x,y".
import { getDirectionAngle, getPolarPoint } from '../../../src/geometry/angle';
import {
  getDistance,
  interpolatePoint,
  type Point,
} from '../../../src/geometry/point';
import { interpolateNumber } from '../../../src/geometry/scalar';
import { getCyclicItem, mapRange } from '../collections';
import { measureContour } from './contour';

export const HEART = buildSymmetric('0,-9 5,-22 23,-20 23,-5 23,6 10,14 0,22');

export function formatPoint({ x, y }: Point): string {
  return `${x.toFixed(2)},${y.toFixed(2)}`;
}

function parsePoints(pointList: string): Point[] {
  return pointList
    .trim()
    .split(/\s+/)
    .map(pair => {
      const [x, y] = pair.split(',').map(Number);
      return { x, y };
    });
}

export function buildPolygon(vertices: readonly Point[]): string {
  return `M${vertices.map(formatPoint).join('L')}Z`;
}

/** Each corner is replaced by a curve that starts up to `radius` before it. */
export function buildRoundedPolygon(pointList: string, radius: number): string {
  const vertices = parsePoints(pointList);
  const corners = vertices.map((vertex, index) => {
    const [start, end] = [vertices.length - 1, 1].map(offset => {
      const neighbor = getCyclicItem(vertices, index + offset);
      const ratio = Math.min(0.49, radius / getDistance(vertex, neighbor));
      return formatPoint(interpolatePoint(vertex, neighbor, ratio));
    });
    return `${start}Q${formatPoint(vertex)} ${end}`;
  });
  return `M${corners.join('L')}Z`;
}

/** Handle length, per unit of radius, of the cubic curve that approximates a quarter circle. */
const ARC_HANDLE = 0.5523;

export function buildEllipse(
  x: number,
  y: number,
  radiusX: number,
  radiusY = radiusX,
): string {
  const [handleX, handleY] = [radiusX * ARC_HANDLE, radiusY * ARC_HANDLE];
  const [left, right] = [x - radiusX, x + radiusX];
  const [top, bottom] = [y - radiusY, y + radiusY];
  return [
    `M${x},${top}`,
    `C${x + handleX},${top} ${right},${y - handleY} ${right},${y}`,
    `C${right},${y + handleY} ${x + handleX},${bottom} ${x},${bottom}`,
    `C${x - handleX},${bottom} ${left},${y + handleY} ${left},${y}`,
    `C${left},${y - handleY} ${x - handleX},${top} ${x},${top}Z`,
  ].join('');
}

export function buildRect(
  x: number,
  y: number,
  width: number,
  height: number,
  radius: number,
): string {
  const handle = radius * (1 - ARC_HANDLE);
  const [right, bottom] = [x + width, y + height];
  return [
    `M${x + radius},${y}H${right - radius}`,
    `C${right - handle},${y} ${right},${y + handle} ${right},${y + radius}V${bottom - radius}`,
    `C${right},${bottom - handle} ${right - handle},${bottom} ${right - radius},${bottom}H${x + radius}`,
    `C${x + handle},${bottom} ${x},${bottom - handle} ${x},${bottom - radius}V${y + radius}`,
    `C${x},${y + handle} ${x + handle},${y} ${x + radius},${y}Z`,
  ].join('');
}

/** Closes `rightHalf` with its reflection. It is a start point on x = 0, then cubic Bézier triples that end on x = 0. */
export function buildSymmetric(rightHalf: string): string {
  const points = parsePoints(rightHalf);
  const leftHalf = points
    .slice(0, -1)
    .reverse()
    .map(({ x, y }) => ({ x: -x, y }));
  const [start, ...controlPoints] = [...points, ...leftHalf].map(formatPoint);
  return `M${start}C${controlPoints.join(' ')}Z`;
}

/** `turn` is the fraction of a clockwise revolution from the top. */
function formatEllipsePoint(
  center: Point,
  radiusX: number,
  radiusY: number,
  turn: number,
): string {
  const radians = turn * 2 * Math.PI;
  return formatPoint({
    x: center.x + Math.sin(radians) * radiusX,
    y: center.y - Math.cos(radians) * radiusY,
  });
}

interface ScallopOptions {
  lobeCount: number;
  /** Distance of each lobe's control points from the centre, relative to the radius. */
  bulge: number;
  radiusY?: number;
}

export function buildScallop(
  x: number,
  y: number,
  radius: number,
  { lobeCount, bulge, radiusY = radius }: ScallopOptions,
): string {
  const formatLobePoint = (position: number, scale: number): string =>
    formatEllipsePoint(
      { x, y },
      radius * scale,
      radiusY * scale,
      position / lobeCount,
    );
  const lobes = mapRange(lobeCount, index => [
    formatLobePoint(index + 0.1, bulge),
    formatLobePoint(index + 0.9, bulge),
    formatLobePoint(index + 1, 1),
  ]);
  return `M${formatLobePoint(0, 1)}C${lobes.flat().join(' ')}Z`;
}

export function buildStar(x: number, y: number, radius: number): string {
  const tipCount = 5;
  const formatStarPoint = (position: number, scale: number): string =>
    formatEllipsePoint(
      { x, y },
      radius * scale,
      radius * scale,
      position / tipCount,
    );
  const tips = mapRange(tipCount, index => [
    formatStarPoint(index, 1.2),
    formatStarPoint(index, 1.2),
    formatStarPoint(index + 0.5, 0.52),
  ]);
  return `M${formatStarPoint(-0.5, 0.52)}C${tips.flat().join(' ')}Z`;
}

/** Returns the outline of a round-capped stroke along `centerline`. */
export function buildTube(
  centerline: string,
  startRadius: number,
  endRadius = startRadius,
): string {
  const { vertices } = measureContour(centerline);
  const lastIndex = vertices.length - 1;
  const getEdgePoint = (index: number, angleOffset: number): Point => {
    const tangentAngle = getDirectionAngle(
      vertices[Math.max(0, index - 1)],
      vertices[Math.min(lastIndex, index + 1)],
    );
    const radius = interpolateNumber(startRadius, endRadius, index / lastIndex);
    return getPolarPoint(vertices[index], tangentAngle + angleOffset, radius);
  };
  return buildPolygon([
    ...mapRange(lastIndex, index => getEdgePoint(index, -90)),
    ...mapRange(12, index => getEdgePoint(lastIndex, -90 + index * 15)),
    ...mapRange(lastIndex, index => getEdgePoint(lastIndex - index, 90)),
    ...mapRange(12, index => getEdgePoint(0, 90 + index * 15)),
  ]);
}

export function buildRepeated(
  count: number,
  buildSegment: (index: number) => string,
): string {
  return mapRange(count, buildSegment).join('');
}
