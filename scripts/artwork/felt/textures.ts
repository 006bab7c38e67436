import { getPolarPoint } from '../../../src/geometry/angle';
import type { Point } from '../../../src/geometry/point';
import {
  createRandom,
  getJitter,
  type RandomGenerator,
} from '../../support/random';
import {
  createElement,
  drawCopies,
  drawFill,
  drawStroke,
  type Markup,
} from '../svg/markup';
import { buildRepeated, formatPoint } from '../svg/paths';
import { getLuma } from './palette';

/** A seamless translucent tile. It is rasterized once, because noise filters are too slow to run for each piece. */
export interface TextureTile {
  id: string;
  /** Side length in art units. */
  size: number;
  pixelsPerUnit: number;
  draw(size: number): Markup;
}

const FIBERS_PER_LAYER = 1000;
const FIBER_LAYERS = [
  { color: '#FFFAF0', opacity: 0.17 },
  { color: '#FFFAF0', opacity: 0.09 },
  { color: '#3A1A10', opacity: 0.09 },
];
export const FIBER_WIDTH = 0.5;

export function buildFiber(
  start: Point,
  angle: number,
  length: number,
  getRandom: RandomGenerator,
): string {
  const control = getPolarPoint(
    start,
    angle + getJitter(getRandom, 57),
    length / 2,
  );
  const end = getPolarPoint(start, angle, length);
  return `M${formatPoint(start)}Q${formatPoint(control)} ${formatPoint(end)}`;
}

/** Darkens where the noise is below its mean and lightens where it is above. */
function drawNoise(size: number, frequency: number, strength: number): Markup {
  const region = { x: 0, y: 0, width: size, height: size };
  const layers = [
    { id: 'darken', gray: 0, slope: -strength },
    { id: 'lighten', gray: 1, slope: strength },
  ];
  return layers.map(({ id, gray, slope }) => [
    createElement(
      'filter',
      {
        id,
        filterUnits: 'userSpaceOnUse',
        ...region,
        'color-interpolation-filters': 'sRGB',
      },
      createElement('feTurbulence', {
        type: 'fractalNoise',
        baseFrequency: frequency,
        numOctaves: 3,
        stitchTiles: 'stitch',
      }),
      createElement('feColorMatrix', {
        values: `0 0 0 0 ${gray} `.repeat(3) + `${slope} 0 0 0 ${-slope / 2}`,
      }),
    ),
    createElement('rect', { ...region, filter: `url(#${id})` }),
  ]);
}

function drawFiberTile(size: number): Markup {
  const getRandom = createRandom('fibers');
  const fibers = FIBER_LAYERS.map(({ color, opacity }) => {
    const path = buildRepeated(FIBERS_PER_LAYER, () => {
      const start = { x: getRandom() * size, y: getRandom() * size };
      return buildFiber(
        start,
        getRandom() * 360,
        5 + getRandom() * 10,
        getRandom,
      );
    });
    return drawStroke(path, color, FIBER_WIDTH, opacity);
  });
  // The neighbouring copies continue the fibers that cross an edge.
  const offsets = [-size, 0, size];
  return [
    drawCopies(
      fibers,
      offsets.flatMap(x => offsets.map(y => ({ x, y }))),
    ),
    drawNoise(size, 0.55, 0.38),
  ];
}

export const TEXTURE_TILES: readonly TextureTile[] = [
  { id: 'fibers', size: 180, pixelsPerUnit: 4, draw: drawFiberTile },
  {
    id: 'mottle',
    size: 360,
    pixelsPerUnit: 1,
    draw: size => drawNoise(size, 0.035, 0.1),
  },
];

/** Fibers are attenuated on dark felt, where full opacity looks like scratches. */
export function drawTexture(path: string, feltColor: string): Markup {
  const opacity = Math.min(1, 0.2 + getLuma(feltColor) / 190);
  return TEXTURE_TILES.map(({ id }) => drawFill(path, `url(#${id})`, opacity));
}
