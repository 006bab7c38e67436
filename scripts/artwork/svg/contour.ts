import { svgPathProperties } from 'svg-path-properties';
import { getDirectionAngle, getPolarPoint } from '../../../src/geometry/angle';
import { interpolatePoint, type Point } from '../../../src/geometry/point';
import { clampNumber } from '../../../src/geometry/scalar';
import { mapRange } from '../collections';

const VERTEX_SPACING = 3;
const MIN_SEGMENT_COUNT = 32;

interface ContourSample extends Point {
  /** Direction towards the interior, in degrees. */
  normalAngle: number;
}

/** A polyline approximation of a path that has one subpath. */
export interface Contour {
  path: string;
  length: number;
  vertices: Point[];
  /** A positive `inset` moves the sample towards the interior, for either winding. */
  getSample(distance: number, inset?: number): ContourSample;
}

function getSignedArea(vertices: readonly Point[]): number {
  return vertices.reduce((area, vertex, index) => {
    const next = vertices[(index + 1) % vertices.length];
    return area + (vertex.x * next.y - next.x * vertex.y) / 2;
  }, 0);
}

export function measureContour(path: string): Contour {
  const properties = new svgPathProperties(path);
  const length = properties.getTotalLength();
  const segmentCount = Math.max(
    MIN_SEGMENT_COUNT,
    Math.ceil(length / VERTEX_SPACING),
  );
  const vertices = mapRange(segmentCount + 1, index =>
    properties.getPointAtLength((length * index) / segmentCount),
  );
  const normalOffset = getSignedArea(vertices) < 0 ? -90 : 90;

  function getSample(distance: number, inset = 0): ContourSample {
    const position = clampNumber(distance / length, 0, 1) * segmentCount;
    const index = Math.min(Math.floor(position), segmentCount - 1);
    const [start, end] = [vertices[index], vertices[index + 1]];
    const normalAngle = getDirectionAngle(start, end) + normalOffset;
    const point = interpolatePoint(start, end, position - index);
    return { ...getPolarPoint(point, normalAngle, inset), normalAngle };
  }

  return { path, length, vertices, getSample };
}
