import type { Size } from '../../../src/geometry/rect';
import { buildFloor, drawSheet, isLandscape } from '../motifs/landscape';
import { drawStar } from '../motifs/sky';
import {
  applyMirror,
  applyTransform,
  buildEllipse,
  buildRect,
  buildScallop,
  drawScenery,
  drawSewn,
  drawThread,
  FELT,
  mapRange,
  THREAD,
  type BackdropSource,
  type Markup,
} from '../toolkit';

const DARK_VELVET = '#B92F38';
const CURTAIN_FOLDS = [
  { widthRatio: 1, color: DARK_VELVET },
  { widthRatio: 0.72, color: FELT.red },
  { widthRatio: 0.42, color: '#E0554A' },
];
const BOARD_COLORS = [FELT.toffee, '#C68B54', '#D49D64'];

function drawCurtain({ width, height }: Size): Markup {
  const curtainWidth = Math.min(230, width * 0.23);
  const tieY = height * 0.6;
  const folds = CURTAIN_FOLDS.map(({ widthRatio, color }, index) => {
    const topX = curtainWidth * widthRatio;
    const [tieX, hemX] = [topX * 0.36, topX * 0.66];
    const drape = `C${topX},${height * 0.3} ${topX * 0.8},${height * 0.48} ${tieX},${tieY}`;
    const skirt = `C${topX * 0.6},${height * 0.7} ${hemX},${height * 0.8} ${hemX},${height - 70 + index * 8}`;
    return drawSewn(
      `M-30,-20H${topX}${drape}${skirt}L-30,${height - 50}Z`,
      color,
      { inset: 9 },
    );
  });
  const tie = buildRect(-20, tieY - 13, curtainWidth * 0.4 + 22, 26, 12);
  return [folds, drawSewn(tie, FELT.mustard, { thread: THREAD.amber })];
}

function drawValance(width: number): Markup {
  const swagCount = Math.round(width / 130);
  const swagWidth = width / swagCount;
  return mapRange(swagCount, index =>
    drawSewn(
      buildEllipse((index + 0.5) * swagWidth, 0, swagWidth * 0.56, 62),
      DARK_VELVET,
      { thread: FELT.mustard, inset: 10 },
    ),
  );
}

function drawHangingStar(x: number, y: number): Markup {
  return [
    drawThread(`M${x},0V${y}`, FELT.cream, 2),
    applyTransform({ x, y }, drawStar(28, FELT.mustard)),
  ];
}

function drawTheatre(size: Size): Markup {
  const { width, height } = size;
  const boardHeight = 24 + height * 0.042;
  const floorY = height - 3 * boardHeight;
  const spotlightY = floorY - 70 - height * 0.1;
  const curtain = drawCurtain(size);
  const stars = isLandscape(size)
    ? [drawHangingStar(width * 0.24, 200), drawHangingStar(width * 0.76, 170)]
    : [
        drawHangingStar(width * 0.31, spotlightY * 0.36),
        drawHangingStar(width * 0.5, spotlightY * 0.23),
        drawHangingStar(width * 0.69, spotlightY * 0.32),
      ];
  return [
    drawSheet(size, '#17656F'),
    drawScenery(
      buildScallop(width / 2, spotlightY, 290, { lobeCount: 22, bulge: 1.1 }),
      FELT.teal,
    ),
    drawScenery(buildEllipse(width / 2, spotlightY, 232), '#FBE3A6', {
      thread: '#D9A040',
    }),
    stars,
    BOARD_COLORS.map((color, index) =>
      drawScenery(buildFloor(size, floorY + index * boardHeight), color),
    ),
    curtain,
    applyMirror(curtain, width / 2),
    drawValance(width),
  ];
}

export default {
  order: 3,
  title: { en: 'Theatre', de: 'Theater' },
  draw: drawTheatre,
} satisfies BackdropSource;
