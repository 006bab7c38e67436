import { getDistance, type Point } from '../../../src/geometry/point';
import { createRandom, getJitter } from '../../support/random';
import { measureContour, type Contour } from '../svg/contour';
import {
  applyTransform,
  createElement,
  drawStroke,
  type Markup,
} from '../svg/markup';
import { buildRepeated, formatPoint } from '../svg/paths';

const STITCH = { length: 7, gap: 5.5, width: 2.2, jitter: 0.6 };

export function drawThread(path: string, color: string, width = 3): Markup {
  const shadow = drawStroke(path, '#2A1208', width + 0.9, 0.3);
  const twist = createElement(
    'g',
    { 'stroke-dasharray': '1.6 2.2' },
    drawStroke(path, '#FFFFFF', width * 0.3, 0.22),
  );
  return [
    applyTransform({ x: 0.2, y: 0.9 }, shadow),
    drawStroke(path, color, width),
    applyTransform({ y: -width * 0.18 }, twist),
  ];
}

/** Draws a running stitch at `inset` inside `contour`. */
export function drawSeam(
  contour: Contour,
  color: string,
  inset: number,
  scale: number,
): Markup {
  const getRandom = createRandom(contour.path);
  const stitchLength = STITCH.length * scale;
  const stitchCount = Math.max(
    1,
    Math.round(contour.length / (stitchLength + STITCH.gap * scale)),
  );
  const getEndpoint = (distance: number): Point =>
    contour.getSample(distance, inset + getJitter(getRandom, STITCH.jitter));
  const isNearEdge = (point: Point): boolean =>
    contour.vertices.some(vertex => getDistance(vertex, point) < inset * 0.8);

  const path = buildRepeated(stitchCount, index => {
    const distance = ((index + 0.2) * contour.length) / stitchCount;
    const start = getEndpoint(distance);
    const end = getEndpoint(distance + stitchLength);
    // The inset contour stretches around concave corners and intersects itself in convex ones.
    const isDistorted =
      getDistance(start, end) > stitchLength * 1.5 ||
      isNearEdge(start) ||
      isNearEdge(end);
    return isDistorted ? '' : `M${formatPoint(start)}L${formatPoint(end)}`;
  });
  return drawThread(path, color, STITCH.width * scale);
}

/** Draws a running stitch along `path`, which has one subpath. */
export function drawStitches(path: string, color: string, scale = 1): Markup {
  return drawSeam(measureContour(path), color, 0, scale);
}

export function drawCrossStitch(color: string): Markup {
  return drawThread(
    'M-3.6,-3.6L3.6,3.6M3.6,-3.6L-3.6,3.6',
    color,
    STITCH.width,
  );
}
