import type { Size } from '../../../src/geometry/rect';
import {
  buildHill,
  buildWaves,
  drawScattered,
  drawSheet,
  isLandscape,
} from '../motifs/landscape';
import { drawSailboat, drawShell, drawStarfish } from '../motifs/sea';
import { drawCloud, drawSun } from '../motifs/sky';
import {
  applyTransform,
  buildEllipse,
  buildRoundedPolygon,
  buildSymmetric,
  buildTube,
  drawButton,
  drawCopies,
  drawFlat,
  drawPadded,
  drawPair,
  drawScenery,
  drawSewn,
  drawStitches,
  drawStripes,
  drawThread,
  FELT,
  getTonalThread,
  THREAD,
  type BackdropSource,
  type Markup,
} from '../toolkit';

const SEA_COLORS = ['#2C8FB8', '#3FB0C4', '#7AD2D0'];
const SAND_MOUND = buildSymmetric('0,-8 30,-8 56,8 72,26 50,32 24,32 0,32');
const FROND =
  'M0,0C30,-52 112,-56 156,6C140,-2 130,-2 122,6C112,-6 100,-8 90,2C80,-8 66,-8 56,4C40,-4 20,0 0,0Z';
const FROND_RIB = 'M14,-8C50,-36 104,-34 138,-8';

function drawPalm(trunkHeight: number): Markup {
  const trunk = buildTube(
    `M0,0Q-14,${-trunkHeight * 0.55} 44,${-trunkHeight}`,
    24,
    14,
  );
  const rings = drawStripes(FELT.bark, {
    top: -trunkHeight,
    count: Math.ceil(trunkHeight / 32),
    period: 32,
    thickness: 7,
  });
  const drawFrond = (color: string, rotation: number): Markup =>
    applyTransform(
      { rotation },
      drawPadded(FROND, color),
      drawStitches(FROND_RIB, getTonalThread(color)),
    );
  return [
    drawPadded(trunk, '#C08A52', { inlay: rings }),
    drawFlat(SAND_MOUND, '#EBC988'),
    applyTransform(
      { x: 44, y: -trunkHeight, rotation: 8 },
      drawPair(
        drawFrond(FELT.pine, 38),
        drawFrond(FELT.pine, -44),
        drawFrond('#58AC5C', -2),
      ),
      drawCopies(drawPadded(buildEllipse(0, 0, 17), '#74482F'), [
        { x: -17, y: 10 },
        { x: 17, y: 12 },
        { y: -6 },
      ]),
    ),
  ];
}

function drawSandcastle(): Markup {
  const sandColor = '#E2B56E';
  const tower = drawSewn(
    buildRoundedPolygon(
      '-28,0 -24,-84 -10,-84 -10,-72 10,-72 10,-84 24,-84 28,0',
      3,
    ),
    sandColor,
    { stitchScale: 0.8 },
  );
  return [
    drawThread('M0,-100V-166', FELT.bark, 3.4),
    drawFlat(buildRoundedPolygon('1,-168 42,-154 1,-140', 3), FELT.red),
    drawCopies(tower, [{ x: -50 }, { x: 50 }, { y: 4, scale: 1.45 }]),
    drawFlat(
      buildSymmetric('0,-46 16,-46 17,-28 17,2 10,2 6,2 0,2'),
      FELT.toffee,
    ),
    drawButton(0, -72, 9, FELT.teal),
  ];
}

function drawSea(size: Size, horizonY: number): Markup {
  const [farWaves, ...nearWaves] = SEA_COLORS.map((color, index) =>
    drawScenery(
      buildWaves(size, horizonY + index * 42, 76 + index * 22, index * 0.4),
      color,
    ),
  );
  return [
    farWaves,
    applyTransform(
      { x: size.width * 0.8, y: horizonY + 46, rotation: -4, scale: 0.46 },
      drawSailboat(),
    ),
    nearWaves,
  ];
}

function drawBeach(size: Size): Markup {
  const { width, height } = size;
  const shoreY = height * 0.72;
  const horizonY = shoreY - 150;
  const sand = { x: 0, y: shoreY + 40, width, height: height - shoreY - 40 };
  const gull = drawThread('M-20,0q11,-14 20,2q9,-16 20,-2', FELT.white, 4);
  return [
    drawSheet(size, '#9ADAF0'),
    drawScenery(buildHill(size, horizonY, [-70, -100, -60, -90]), '#CDEDF0'),
    applyTransform(
      { x: width - 112, y: 50 + horizonY * 0.14, rotation: -8, scale: 0.85 },
      drawSun(),
    ),
    applyTransform(
      {
        x: width * (isLandscape(size) ? 0.45 : 0.3),
        y: 40 + horizonY * 0.08,
        scale: 0.75,
      },
      drawCloud(),
    ),
    drawCopies(gull, [
      { x: width * 0.62, y: horizonY * 0.42 },
      { x: width * 0.62 + 54, y: horizonY * 0.42 + 28, scale: 0.7 },
    ]),
    drawSea(size, horizonY),
    drawScenery(buildHill(size, shoreY, [-34, -6, -24, 0, -28]), FELT.white, {
      thread: THREAD.ice,
    }),
    drawScenery(buildHill(size, shoreY, [-18, 16, 2, 22, -8]), '#F6DCA0', {
      thread: THREAD.tan,
    }),
    drawScattered(sand, 80, () =>
      drawThread('M0,0h.4M11,6h.4M-6,9h.4', '#D8B070', 3.6),
    ),
    applyTransform({ x: 62, y: shoreY + 54 }, drawPalm(height * 0.3 + 190)),
    applyTransform({ x: width - 98, y: height * 0.9 }, drawSandcastle()),
    applyTransform(
      { x: 64, y: height - 46, rotation: 18 },
      drawStarfish(FELT.coral),
    ),
    applyTransform(
      { x: 142, y: height - 22, rotation: 16, scale: 0.8 },
      drawShell(FELT.white),
    ),
    applyTransform(
      { x: width - 176, y: height - 18, rotation: -20, scale: 0.75 },
      drawShell(FELT.blush),
    ),
  ];
}

export default {
  order: 4,
  title: { en: 'Beach', de: 'Strand' },
  draw: drawBeach,
} satisfies BackdropSource;
