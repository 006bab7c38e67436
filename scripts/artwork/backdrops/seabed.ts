import type { Size } from '../../../src/geometry/rect';
import {
  buildHill,
  buildWaves,
  drawScattered,
  drawSheet,
} from '../motifs/landscape';
import { drawShell, drawStarfish } from '../motifs/sea';
import { drawHappyFace } from '../motifs/sky';
import {
  applyMirror,
  applyOpacity,
  applyTransform,
  buildEllipse,
  buildRepeated,
  buildSymmetric,
  buildTube,
  drawBead,
  drawCopies,
  drawFlat,
  drawPadded,
  drawScenery,
  drawSewn,
  drawStitches,
  drawStroke,
  drawThread,
  FELT,
  getTonalThread,
  THREAD,
  type BackdropSource,
  type Markup,
} from '../toolkit';

const CORAL_BRANCHES = [
  'M0,-30C-30,-40 -50,-60 -50,-104',
  'M0,-50C30,-58 46,-80 46,-122',
  'M-44,-70Q-70,-70 -80,-88',
  'M40,-84Q66,-80 76,-100',
  'M0,10C4,-50 -10,-100 -4,-150',
];

function drawFish(color: string, finColor: string): Markup {
  const tail =
    'M30,0C44,-18 58,-28 68,-26C62,-10 62,10 68,26C58,28 44,18 30,0Z';
  const dorsalFin = 'M-16,-24C-6,-46 18,-44 24,-18Z';
  const stripes = drawStroke(
    'M-4,-34q10,34 0,68M20,-34q10,34 0,68',
    FELT.white,
    9,
  );
  return [
    drawFlat(tail, finColor),
    drawFlat(dorsalFin, finColor),
    drawPadded(buildEllipse(0, 0, 44, 30), color, { inlay: stripes }),
    drawBead(-23, -6, 5.5),
    drawThread('M-36,9q6,6 12,3', THREAD.dark, 2),
  ];
}

function drawKelp(bendCount: number, color: string): Markup {
  const stem = `M0,0q24,-36 0,-72${buildRepeated(bendCount - 1, () => 't0,-72')}`;
  return [
    drawPadded(buildTube(stem, 19, 9), color),
    drawStitches(stem, getTonalThread(color)),
  ];
}

function drawJellyfish(): Markup {
  const bell = buildSymmetric(
    '0,-46 30,-46 46,-20 46,4 40,14 30,12 24,6 16,14 8,14 0,8',
  );
  const tentacles = buildRepeated(
    4,
    index => `M${-27 + index * 18},4q-10,16 0,30t0,${24 + (index % 2) * 14}`,
  );
  return [
    drawThread(tentacles, '#F8D0E4', 4.5),
    drawSewn(bell, '#F2A6CE', { stitchScale: 0.75 }),
    applyTransform({ y: -18, scale: 0.62 }, drawHappyFace(FELT.coral)),
  ];
}

function drawBubble(): Markup {
  return applyOpacity(
    0.7,
    drawThread(buildEllipse(0, 0, 9), '#D8F4F8', 2),
    drawThread('M-4,-2q1,-3 4,-3', FELT.white, 1.6),
  );
}

function drawSeabed(size: Size): Markup {
  const { width, height } = size;
  const sandY = height * 0.78;
  const kelpBendCount = Math.round(height / 170);
  const coral = CORAL_BRANCHES.map(branch =>
    drawPadded(buildTube(branch, 13, 11), FELT.coral),
  );
  const clownfishX = 120 + width * 0.1;
  const shoalY = height * 0.17;
  return [
    drawSheet(size, '#9BE0E4'),
    drawScenery(buildWaves(size, 30, 110, 0), '#4FBBD0'),
    drawScenery(buildHill(size, height * 0.25, [20, -20, 30, -10]), '#369FC4'),
    drawScenery(buildHill(size, height * 0.5, [-20, 24, -16, 20]), '#2A82B4'),
    drawScattered({ x: 0, y: 70, width, height: sandY - 140 }, 150, drawBubble),
    drawScenery(
      buildHill(size, sandY, [-120, -60, -24, -50, -30, -130]),
      '#27538F',
    ),
    applyTransform(
      { x: 38, y: sandY + 20 },
      drawKelp(kelpBendCount + 1, FELT.pine),
    ),
    applyTransform(
      { x: 92, y: sandY + 30, rotation: 4 },
      drawKelp(kelpBendCount - 1, FELT.leaf),
    ),
    applyTransform(
      { x: width - 32, y: sandY + 20 },
      drawKelp(kelpBendCount - 1, '#4FB58A'),
    ),
    applyTransform({ x: width - 116, y: sandY + 10 }, coral),
    drawScenery(buildHill(size, sandY, [-10, 16, -4, 6]), '#F0D9A4', {
      thread: THREAD.tan,
    }),
    drawScattered(
      { x: 0, y: sandY + 34, width, height: height - sandY - 40 },
      100,
      () => drawThread('M-14,0q7,-6 14,0t14,0', '#D3B072', 2.4),
    ),
    applyMirror(
      applyTransform(
        { x: clownfishX, y: height * 0.2, rotation: 6 },
        drawFish(FELT.orange, FELT.mustard),
      ),
      clownfishX,
    ),
    drawCopies(drawFish(FELT.lemon, FELT.plum), [
      { x: width * 0.56, y: shoalY, scale: 0.55 },
      { x: width * 0.56 + 66, y: shoalY - 26, scale: 0.45 },
      { x: width * 0.56 + 72, y: shoalY + 28, scale: 0.48 },
    ]),
    applyTransform(
      { x: width - 104, y: height * 0.3, rotation: 10 },
      drawJellyfish(),
    ),
    drawSewn(buildEllipse(24, height - 8, 96, 74), '#8683B8'),
    drawSewn(buildEllipse(122, height + 4, 56, 40), '#A5A0CE'),
    applyTransform(
      { x: 48, y: height - 46, rotation: -14 },
      drawStarfish(FELT.orange),
    ),
    applyTransform(
      { x: width - 62, y: height - 30, rotation: -14, scale: 1.25 },
      drawShell(FELT.blush),
    ),
  ];
}

export default {
  order: 7,
  title: { en: 'Under the sea', de: 'Unter Wasser' },
  draw: drawSeabed,
} satisfies BackdropSource;
