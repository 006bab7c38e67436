import type { Point } from '../../../src/geometry/point';
import type { Rect } from '../../../src/geometry/rect';
import {
  drawCheeks,
  drawSmileMouths,
  drawWideEyes,
  MOUTH_COLOR,
} from '../rig/face';
import { measureContour } from '../svg/contour';
import {
  applyClip,
  applyTransform,
  buildEllipse,
  buildPolygon,
  buildRect,
  buildRepeated,
  buildSymmetric,
  drawFill,
  drawFlat,
  drawPadded,
  drawPair,
  drawStroke,
  drawThread,
  drawTrimmed,
  FELT,
  getCyclicItem,
  mapRange,
  type Markup,
} from '../toolkit';
import { drawSheet } from './landscape';

export const BRAND_COLOR = '#1C80F2';
export const ICON_VIEW_BOX: Rect = { x: 0, y: 0, width: 512, height: 512 };
export const MASCOT_VIEW_BOX: Rect = {
  x: -200,
  y: -240,
  width: 500,
  height: 480,
};

const FILM_CENTERLINE = 'M60,62C130,84 176,70 196,26C210,-6 214,-40 246,-62';
const FRAME_COLORS = [FELT.mustard, FELT.mint, FELT.blush];
const HOLE_COLOR = '#4A2A2C';

function drawFilmStrip(): Markup {
  const { length, getSample } = measureContour(FILM_CENTERLINE);

  /** `start` is measured back from the loose end, and `offset` sideways from the centerline. */
  function buildBand(
    start: number,
    bandLength: number,
    offset: number,
    halfWidth: number,
  ): string {
    const segmentCount = Math.ceil(bandLength / 9);
    const getEdge = (inset: number): Point[] =>
      mapRange(segmentCount + 1, index =>
        getSample(length - start - (bandLength * index) / segmentCount, inset),
      );
    return buildPolygon([
      ...getEdge(offset - halfWidth),
      ...getEdge(offset + halfWidth).reverse(),
    ]);
  }

  const frames = mapRange(5, index =>
    drawFlat(
      buildBand(9 + index * 43, 35, 0, 17),
      getCyclicItem(FRAME_COLORS, index),
    ),
  );
  const perforations = buildRepeated(
    14,
    index =>
      buildBand(7 + index * 17, 7, -27, 3) +
      buildBand(7 + index * 17, 7, 27, 3),
  );
  return [
    drawPadded(buildBand(0, length, 0, 36), '#463A78'),
    frames,
    drawFill(perforations, FELT.cream),
    drawStroke(perforations, FELT.cream, 1.5),
  ];
}

function drawFlange(y: number, radiusY: number): Markup {
  return [
    drawPadded(buildEllipse(0, y + 15, 150, radiusY + 2), '#D39A58'),
    drawFlat(buildEllipse(0, y, 150, radiusY), '#FBE6BC', {
      thread: '#C4854A',
      inset: 8,
    }),
  ];
}

function drawReel(centerY: number): Markup {
  const holes = mapRange(6, index => {
    const x = Math.cos((index * Math.PI) / 3) * 88;
    const y = centerY + Math.sin((index * Math.PI) / 3) * 41;
    return [
      drawFlat(buildEllipse(x, y, 33, 17.5), FELT.toffee),
      drawFlat(buildEllipse(x, y + 3.5, 30, 14), HOLE_COLOR),
    ];
  });
  return [
    drawFlange(centerY, 72),
    holes,
    drawFlat(buildEllipse(0, centerY, 15, 8.5), HOLE_COLOR),
  ];
}

function drawWinding(): Markup {
  const turnCount = 15;
  const turns = mapRange(turnCount, index => {
    const radius = 104 + Math.sin(((index + 1) / turnCount) * Math.PI) * 9;
    const strand = buildSymmetric(
      `0,29.5 ${radius * 0.4},29.5 ${radius * 0.8},17 ${radius},-8 ${radius + 8},-8 ${radius + 8},4 ${radius},9 ${radius * 0.8},33 ${radius * 0.4},45 0,45`,
    );
    return applyTransform(
      { y: 108 - index * 13 },
      drawFlat(strand, getCyclicItem(['#FA8068', '#F8735E'], index)),
    );
  });
  return [drawPadded(buildRect(-104, -110, 208, 240, 40), FELT.coral), turns];
}

/** A thread bobbin with a film reel on top and a film strip as its loose end. The bobbin is centred on the origin. */
export function drawMascot(mood: 'happy' | 'concerned'): Markup {
  const expression =
    mood === 'happy'
      ? drawSmileMouths({ y: 78, scale: 1.25 }).open
      : [
          drawTrimmed(buildEllipse(0, 92, 14, 16), MOUTH_COLOR),
          drawPair(drawThread('M26,-16Q44,-4 68,-4', MOUTH_COLOR, 5)),
        ];
  return [
    drawFlange(122, 64),
    drawFilmStrip(),
    drawWinding(),
    drawReel(-122),
    drawCheeks(78, 72, 17, '#FFC0B0'),
    drawWideEyes(46, 30, 28, FELT.coral).open,
    expression,
  ];
}

/** The mascot on a blue disc that fills `ICON_VIEW_BOX`. */
export function drawAvatar(): Markup {
  return applyClip(
    buildEllipse(256, 256, 256),
    drawSheet(ICON_VIEW_BOX, BRAND_COLOR),
    applyTransform(
      { x: 240, y: 258, rotation: -9, scale: 0.94 },
      drawMascot('happy'),
    ),
  );
}
