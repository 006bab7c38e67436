import type { Size } from '../../../src/geometry/rect';
import { buildFloor, drawSheet, isLandscape } from '../motifs/landscape';
import { drawMushroom } from '../motifs/plants';
import { drawCloud, drawRocket } from '../motifs/sky';
import { measureContour } from '../svg/contour';
import {
  applyTransform,
  buildEllipse,
  buildRect,
  buildRepeated,
  buildRoundedPolygon,
  buildSymmetric,
  drawButton,
  drawDots,
  drawFill,
  drawFlat,
  drawPadded,
  drawPair,
  drawScenery,
  drawSewn,
  drawThread,
  FELT,
  getCyclicItem,
  mapRange,
  THREAD,
  type BackdropSource,
  type Markup,
} from '../toolkit';

const ACCENT_COLORS = [
  FELT.coral,
  FELT.mustard,
  FELT.teal,
  FELT.lilac,
  FELT.denim,
];

function drawBunting(width: number): Markup {
  const cord = `M-10,14Q${width / 2},96 ${width + 10},14`;
  const { length, getSample } = measureContour(cord);
  const flag = buildRoundedPolygon('-26,0 26,0 0,58', 4);
  const flagCount = Math.round(length / 68);
  const flags = mapRange(flagCount, index => {
    const { x, y, normalAngle } = getSample(
      ((index + 0.5) / flagCount) * length,
    );
    return applyTransform(
      { x, y, rotation: normalAngle + 90 },
      drawSewn(flag, getCyclicItem(ACCENT_COLORS, index), {
        stitchScale: 0.75,
      }),
    );
  });
  return [flags, drawThread(cord, FELT.white, 4)];
}

function drawWindow(): Markup {
  const view = [
    drawFlat(buildEllipse(-30, 100, 130, 62), FELT.leaf),
    drawDots(FELT.lemon, [30, -44, 22]),
    applyTransform({ x: -30, y: -22, scale: 0.34 }, drawCloud()),
  ];
  const curtain = 'M52,-108H112V96H78C78,60 84,40 92,22C66,-10 54,-60 52,-108Z';
  return [
    drawPadded(buildRect(-92, -100, 184, 196, 10), FELT.white),
    drawFlat(buildRect(-78, -86, 156, 168, 6), '#86CBEA', { inlay: view }),
    drawFlat(buildRect(-5, -88, 10, 172, 2), FELT.white),
    drawFlat(buildRect(-80, 0, 160, 10, 2), FELT.white),
    drawPair(
      drawSewn(curtain, FELT.coral),
      drawButton(101, 22, 9, FELT.mustard),
    ),
    drawPadded(buildRect(-124, -118, 248, 14, 7), FELT.bark),
  ];
}

/** The bed extends left from its foot, which stands at the origin. */
function drawBed(): Markup {
  const patches = mapRange(10, index =>
    drawFlat(
      buildRect(
        -232 + (index % 5) * 44,
        -126 + Math.floor(index / 5) * 48,
        44,
        48,
        2,
      ),
      getCyclicItem(ACCENT_COLORS, index + Math.floor(index / 5) * 2),
      { thread: FELT.cream, stitchScale: 0.7 },
    ),
  );
  const drawPost = (x: number, postHeight: number): Markup => [
    drawSewn(buildRect(x - 12, -postHeight, 24, postHeight, 7), FELT.bark, {
      stitchScale: 0.7,
    }),
    drawPadded(buildEllipse(x, -postHeight - 8, 17), FELT.toffee),
  ];
  return [
    drawPadded(buildRect(-290, -56, 290, 32, 4), FELT.bark),
    drawSewn(buildRect(-286, -108, 280, 56, 16), FELT.cream, {
      thread: THREAD.tan,
    }),
    applyTransform(
      { x: -246, y: -126, rotation: 20 },
      drawSewn(buildRect(-44, -24, 88, 48, 22), FELT.white, {
        thread: THREAD.ice,
      }),
    ),
    drawPadded(buildRect(-232, -126, 220, 96, 18), FELT.cream, {
      inlay: patches,
    }),
    drawPost(-294, 190),
    drawPost(0, 130),
  ];
}

function drawDresser(): Markup {
  const drawers = [-146, -102, -58].map(y => [
    drawFlat(buildRect(-62, y, 124, 38, 6), '#5FBDB8', {
      thread: FELT.cream,
      stitchScale: 0.75,
    }),
    drawButton(0, y + 19, 9, FELT.mustard),
  ]);
  const lamp = [
    drawPadded(
      buildSymmetric('0,-226 8,-226 34,-170 16,-168 10,-168 4,-168 0,-168'),
      FELT.coral,
    ),
    drawSewn(
      buildRoundedPolygon('-28,-282 28,-282 50,-216 -50,-216', 9),
      FELT.lemon,
      { thread: THREAD.amber },
    ),
  ];
  return [
    drawPair(drawFlat(buildRect(44, -16, 18, 22, 5), FELT.bark)),
    lamp,
    drawPadded(buildRect(-74, -160, 148, 150, 9), FELT.teal),
    drawers,
    drawPadded(buildRect(-82, -170, 164, 16, 7), FELT.bark),
  ];
}

function drawBookshelf(): Markup {
  const books = [62, 74, 56, 68].map((bookHeight, index) => [
    drawPadded(
      buildRect(-72 + index * 23, -bookHeight, 21, bookHeight, 3),
      getCyclicItem(ACCENT_COLORS, index + 4),
    ),
    drawThread(
      `M${-67 + index * 23},${12 - bookHeight}h11m-11,7h11`,
      FELT.cream,
      2,
    ),
  ]);
  return [
    books,
    applyTransform({ x: 52, y: -4, scale: 0.62 }, drawMushroom()),
    drawPadded(buildRect(-88, -2, 176, 14, 6), FELT.bark),
  ];
}

function drawPicture(): Markup {
  return [
    drawSewn(buildRect(-56, -66, 112, 132, 8), FELT.mustard, {
      thread: THREAD.amber,
      stitchScale: 0.8,
    }),
    drawFlat(buildRect(-43, -53, 86, 106, 4), FELT.navy),
    applyTransform({ y: -4, rotation: 24, scale: 0.38 }, drawRocket()),
  ];
}

function drawBedroom(size: Size): Markup {
  const { width, height } = size;
  const floorY = height * 0.74;
  const stripes = buildRepeated(Math.ceil(width / 90), index =>
    buildRect(index * 90 + 20, -10, 44, height, 0),
  );
  const rugRadius = width * 0.34;
  const rug = [FELT.plum, FELT.cream, FELT.lilac].map((color, index) =>
    drawScenery(
      buildEllipse(
        width / 2,
        height * 0.895,
        rugRadius - index * 30,
        height * 0.088 - index * 12,
      ),
      color,
      { stitchScale: 0.9 },
    ),
  );
  const picturePosition = isLandscape(size)
    ? { x: 130, y: 190 }
    : { x: 110, y: floorY * 0.42 };
  const windowPosition = isLandscape(size)
    ? { x: width * 0.68, y: 250 }
    : { x: width - 150, y: floorY * 0.22 + 112 };
  const shelfPosition = isLandscape(size)
    ? { x: 350, y: 240 }
    : { x: 290, y: floorY * 0.22 + 100 };
  return [
    drawSheet(size, '#FBE6C4'),
    drawFill(stripes, FELT.blush, 0.25),
    drawScenery(buildFloor(size, floorY - 28), FELT.white, {
      thread: THREAD.tan,
    }),
    ['#C68B54', '#D0975E', '#D9A56C'].map((color, index) =>
      drawScenery(buildFloor(size, floorY + index * height * 0.087), color),
    ),
    rug,
    applyTransform({ ...picturePosition, rotation: -4 }, drawPicture()),
    applyTransform({ ...windowPosition, scale: 0.92 }, drawWindow()),
    applyTransform({ ...shelfPosition, scale: 0.82 }, drawBookshelf()),
    applyTransform(
      { x: Math.min(320, width * 0.33), y: floorY + 36 },
      drawBed(),
    ),
    applyTransform(
      { x: width - 92, y: floorY + 30, scale: isLandscape(size) ? 1 : 0.84 },
      drawDresser(),
    ),
    drawBunting(width),
  ];
}

export default {
  order: 5,
  title: { en: 'Bedroom', de: 'Kinderzimmer' },
  draw: drawBedroom,
} satisfies BackdropSource;
