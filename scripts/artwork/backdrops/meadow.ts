import type { Size } from '../../../src/geometry/rect';
import {
  buildHill,
  drawScattered,
  drawSheet,
  isLandscape,
} from '../motifs/landscape';
import {
  drawAppleTree,
  drawFlower,
  drawGrassTuft,
  drawMushroom,
  drawPoplar,
} from '../motifs/plants';
import { drawCloud, drawSun } from '../motifs/sky';
import {
  applyTransform,
  buildRect,
  buildSymmetric,
  drawButton,
  drawCopies,
  drawFlat,
  drawPadded,
  drawScenery,
  drawSewn,
  FELT,
  type BackdropSource,
  type Markup,
} from '../toolkit';

function drawCottage(): Markup {
  const chimney = buildRect(18, -104, 16, 40, 3);
  const wall = buildRect(-44, -60, 88, 84, 6);
  const roof = buildSymmetric(
    '0,-108 10,-108 50,-68 58,-52 40,-48 20,-49 0,-49',
  );
  const door = buildRect(-28, -34, 24, 58, 11);
  return [
    drawFlat(chimney, FELT.toffee),
    drawPadded(wall, FELT.cream),
    drawSewn(roof, FELT.coral, { stitchScale: 0.8 }),
    drawFlat(door, FELT.teal),
    drawButton(20, -24, 11, FELT.mustard, FELT.cocoa),
  ];
}

function drawSky(size: Size, horizonY: number): Markup {
  const { width } = size;
  return [
    drawSheet(size, '#86CBEA'),
    drawFlat(buildHill(size, horizonY, [-150, -110, -180, -130]), '#B2E0EE', {
      thread: FELT.white,
      stitchScale: 1.25,
    }),
    applyTransform(
      { x: width - 114, y: 50 + horizonY * 0.16, rotation: 8 },
      drawSun(),
    ),
    drawCopies(drawCloud(), [
      { x: 135, y: horizonY * 0.21, scale: 0.85 },
      { x: width * 0.53, y: horizonY * 0.36, scale: 0.66 },
    ]),
  ];
}

function drawHills(size: Size, horizonY: number): Markup {
  const { width, height } = size;
  const lawn = {
    x: 0,
    y: horizonY + 180,
    width,
    height: height - horizonY - 215,
  };
  return [
    drawScenery(buildHill(size, horizonY, [-10, -70, 10, -50, 0]), '#7CC4A4'),
    applyTransform(
      {
        x: width * (isLandscape(size) ? 0.52 : 0.68),
        y: horizonY + (isLandscape(size) ? 42 : 24),
        rotation: 2,
      },
      drawCottage(),
    ),
    applyTransform(
      { x: width - 46, y: horizonY + 56, rotation: 3, scale: 1.4 },
      drawPoplar(FELT.pine),
    ),
    applyTransform(
      { x: width - 120, y: horizonY + 42, rotation: -3 },
      drawPoplar(FELT.teal),
    ),
    drawScenery(buildHill(size, horizonY, [30, 80, 24, 66]), '#B1D468'),
    applyTransform(
      { x: width * 0.085, y: horizonY + 150, rotation: -2, scale: 1.2 },
      drawAppleTree(),
    ),
    drawScenery(buildHill(size, horizonY, [128, 160, 124]), FELT.leaf),
    drawScattered(lawn, 85, () => drawGrassTuft('#4B9148')),
  ];
}

function drawForeground(size: Size): Markup {
  const { width, height } = size;
  return [
    drawScenery(buildHill(size, height, [-84, -28, -24, -90]), FELT.pine),
    drawCopies(drawMushroom(), [
      { x: width - 70, y: height - 40, rotation: 6, scale: 1.15 },
      { x: width - 128, y: height - 22, rotation: -8, scale: 0.7 },
    ]),
    applyTransform(
      { x: 44, y: height - 104, rotation: -8, scale: 1.1 },
      drawFlower(FELT.cream),
    ),
    applyTransform(
      { x: 104, y: height - 72, rotation: 6 },
      drawFlower(FELT.coral),
    ),
    applyTransform(
      { x: 164, y: height - 50, rotation: 10, scale: 0.8 },
      drawFlower(FELT.lilac),
    ),
  ];
}

function drawMeadow(size: Size): Markup {
  const horizonY = size.height * 0.71 - 118;
  return [
    drawSky(size, horizonY),
    drawHills(size, horizonY),
    drawForeground(size),
  ];
}

export default {
  order: 1,
  title: { en: 'Meadow', de: 'Wiese' },
  draw: drawMeadow,
} satisfies BackdropSource;
