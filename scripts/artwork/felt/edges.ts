import { getBoundingRect } from '../../../src/geometry/rect';
import { interpolateNumber } from '../../../src/geometry/scalar';
import { createRandom, getJitter } from '../../support/random';
import { getCyclicItem, mapRange } from '../collections';
import type { Contour } from '../svg/contour';
import {
  applyBlur,
  applyTransform,
  drawFill,
  drawStroke,
  type Markup,
} from '../svg/markup';
import { buildPolygon, buildRect, buildRepeated } from '../svg/paths';
import { mixColors, SHADOW_COLOR } from './palette';
import { buildFiber, FIBER_WIDTH } from './textures';

const WOBBLE = { spacing: 13, amplitude: 0.55 };
const FUZZ = { spacing: 0.8, amplitude: 0.55 };
const STRAY_FIBER_SPACING = 2.2;

export interface Shadow {
  offsetY: number;
  blur: number;
  opacity: number;
}

/** Displaces `contour` by the slow wobble of scissors and the fine fuzz of wool. */
export function buildCutEdge({ path, length, getSample }: Contour): string {
  const getRandom = createRandom(path);
  const wobbles = mapRange(Math.ceil(length / WOBBLE.spacing), () =>
    getJitter(getRandom, WOBBLE.amplitude),
  );
  const vertexCount = Math.ceil(length / FUZZ.spacing);
  return buildPolygon(
    mapRange(vertexCount, index => {
      const position = (index / vertexCount) * wobbles.length;
      const wobbleIndex = Math.floor(position);
      const wobble = interpolateNumber(
        wobbles[wobbleIndex],
        getCyclicItem(wobbles, wobbleIndex + 1),
        position - wobbleIndex,
      );
      return getSample(
        (index / vertexCount) * length,
        wobble + getJitter(getRandom, FUZZ.amplitude),
      );
    }),
  );
}

export function drawStrayFibers(
  { path, length, getSample }: Contour,
  feltColor: string,
): Markup {
  const getRandom = createRandom(path);
  const fibers = buildRepeated(Math.floor(length / STRAY_FIBER_SPACING), () => {
    const root = getSample(getRandom() * length, 0.8);
    const angle = root.normalAngle + 180 + getJitter(getRandom, 83);
    return buildFiber(root, angle, 2 + getRandom() ** 3 * 4, getRandom);
  });
  return drawStroke(
    fibers,
    mixColors(feltColor, '#FFFFFF', 0.08),
    FIBER_WIDTH,
    0.6,
  );
}

export function drawShadow(
  path: string,
  { offsetY, blur, opacity }: Shadow,
  color = SHADOW_COLOR,
): Markup {
  return applyTransform(
    { y: offsetY },
    applyBlur(blur, drawFill(path, color, opacity)),
  );
}

/** Draws the shadow of the area outside `contour`. The caller clips it to the piece. */
export function drawInnerShadow(
  contour: Contour,
  shadow: Shadow,
  color: string,
): Markup {
  const { x, y, width, height } = getBoundingRect(contour.vertices);
  const margin = 3 * shadow.blur + Math.abs(shadow.offsetY);
  const surround = buildRect(
    x - margin,
    y - margin,
    width + 2 * margin,
    height + 2 * margin,
    0,
  );
  return drawShadow(surround + contour.path, shadow, color);
}
