import type { Size } from '../../../src/geometry/rect';
import { buildHill, drawSheet, isLandscape } from '../motifs/landscape';
import { drawRocket, drawStar, drawStarField } from '../motifs/sky';
import {
  applyTransform,
  buildEllipse,
  drawFill,
  drawFlat,
  drawScenery,
  drawSewn,
  drawStitches,
  drawStripes,
  FELT,
  type BackdropSource,
  type Markup,
} from '../toolkit';

/** Positions are fractions of the frame. */
const STARS = [
  { x: 0.07, y: 0.52 },
  { x: 0.42, y: 0.09 },
  { x: 0.55, y: 0.3 },
  { x: 0.93, y: 0.58 },
  { x: 0.06, y: 0.07 },
  { x: 0.62, y: 0.05 },
  { x: 0.24, y: 0.64 },
  { x: 0.94, y: 0.4 },
];
/** Positions are fractions of the visible ground. */
const CRATERS = [
  { x: 0.13, y: 0.66, radius: 46 },
  { x: 0.33, y: 0.3, radius: 30 },
  { x: 0.58, y: 0.84, radius: 48 },
  { x: 0.76, y: 0.38, radius: 32 },
  { x: 0.91, y: 0.76, radius: 40 },
];

export function drawRingedPlanet(): Markup {
  const backRing =
    'M-140,0C-140,-44 140,-44 140,0L112,0C112,-22 -112,-22 -112,0Z';
  const frontRing =
    'M-140,-1C-140,54 140,54 140,-1L112,-1C112,24 -112,24 -112,-1Z';
  const bands = drawStripes('#F8A07E', {
    top: -52,
    count: 4,
    period: 36,
    thickness: 14,
  });
  return applyTransform(
    { rotation: -18 },
    drawFlat(backRing, '#E5A52E'),
    drawSewn(buildEllipse(0, 0, 80), FELT.coral, { inlay: bands }),
    drawFlat(frontRing, FELT.mustard),
    drawStitches('M-126,4C-110,38 110,38 126,4', '#A8601A'),
  );
}

export function drawEarth(): Markup {
  const continents =
    'M-40,-20Q-10,-36 -4,-14T-22,10T-44,8ZM10,4Q30,-10 42,4T14,34T10,4Z';
  return drawSewn(buildEllipse(0, 0, 38), '#4DA6DC', {
    inlay: drawFill(continents, FELT.leaf),
    stitchScale: 0.8,
  });
}

/** Draws the sky and the moon's surface. There are no stars above `starsTop`. */
export function drawMoonscape(size: Size, starsTop: number): Markup {
  const { width, height } = size;
  const groundHeight = 45 + height * 0.183;
  const groundY = height - groundHeight;
  const ground = `M-40,${groundY + 70}C${width * 0.25},${groundY - 24} ${width * 0.75},${groundY - 24} ${width + 40},${groundY + 70}V${height + 40}H-40Z`;
  const stars = STARS.map(({ x, y }, index) =>
    applyTransform(
      {
        x: x * width,
        y: starsTop + y * (height - starsTop),
        rotation: index * 23,
      },
      drawStar(17 + (index % 3) * 5, index % 3 === 0 ? FELT.cream : FELT.lemon),
    ),
  );
  const craters = CRATERS.map(({ x, y, radius }) =>
    applyTransform(
      { x: x * width, y: groundY + y * groundHeight },
      drawFlat(buildEllipse(0, 0, radius + 9, radius * 0.36 + 7), '#E4DDF3'),
      drawFlat(buildEllipse(0, 0, radius, radius * 0.34), '#A394CE'),
    ),
  );
  return [
    drawSheet(size, '#20265A'),
    drawScenery(buildHill(size, height * 0.32, [25, -75, 63, -13]), '#30327A', {
      thread: '#6F6DC0',
    }),
    drawScenery(buildHill(size, height * 0.55, [-19, 44, -31, 19]), '#4C3F98', {
      thread: '#9484D8',
    }),
    drawStarField({ x: 0, y: starsTop, width, height: groundY - starsTop }),
    stars,
    drawScenery(ground, '#CFC6E6', { thread: '#8877BC' }),
    craters,
  ];
}

function drawSpace(size: Size): Markup {
  const { width, height } = size;
  const earthPosition = isLandscape(size)
    ? { x: width * 0.36, y: height * 0.36 }
    : { x: width * 0.82, y: height * 0.48 };
  return [
    drawMoonscape(size, 0),
    applyTransform(
      { x: width - 165, y: 76 + height * 0.1 },
      drawRingedPlanet(),
    ),
    applyTransform(
      { x: 78 + width * 0.08, y: 100 + height * 0.12, rotation: 32 },
      drawRocket(),
    ),
    applyTransform(earthPosition, drawEarth()),
  ];
}

export default {
  order: 2,
  title: { en: 'Space', de: 'Weltraum' },
  draw: drawSpace,
} satisfies BackdropSource;
