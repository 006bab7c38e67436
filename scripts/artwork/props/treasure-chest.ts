import {
  buildRect,
  buildRoundedPolygon,
  buildScallop,
  buildSymmetric,
  drawButton,
  drawCopies,
  drawDots,
  drawFlat,
  drawPadded,
  drawPair,
  drawSewn,
  drawStitches,
  drawThread,
  FELT,
  THREAD,
  type Markup,
  type PropSource,
} from '../toolkit';

const OPEN_LID = buildSymmetric(
  '0,-216 70,-216 112,-204 112,-160 112,-140 106,-116 102,-96 60,-96 30,-96 0,-96',
);
const COIN_POSITIONS = [
  { x: -66, y: -114 },
  { x: -34, y: -132 },
  { x: 2, y: -146 },
  { x: 66, y: -114 },
  { x: -6, y: -114 },
];

function drawChest(): Markup {
  const gem = buildRoundedPolygon('22,-146 50,-146 60,-132 36,-106 12,-132', 3);
  const keyhole = 'M0,-76h.1M0,-74V-62';
  return [
    drawSewn(OPEN_LID, FELT.bark),
    drawFlat(buildRect(-90, -196, 180, 104, 26), '#8E2F40'),
    drawPadded(
      buildScallop(0, -100, 92, { radiusY: 50, lobeCount: 16, bulge: 1.16 }),
      FELT.mustard,
    ),
    drawCopies(drawButton(0, 0, 15, FELT.lemon, THREAD.amber), COIN_POSITIONS),
    drawPadded(gem, '#4CC6C4'),
    drawSewn(buildRect(-112, -102, 224, 108, 12), FELT.toffee),
    drawStitches('M-100,-58H100', FELT.cocoa),
    drawStitches('M-100,-28H100', FELT.cocoa),
    drawPair(
      drawFlat(buildRect(62, -103, 26, 110, 4), FELT.cocoa),
      drawDots(FELT.mustard, [75, -84, 4.5], [75, -48, 4.5], [75, -12, 4.5]),
    ),
    drawPadded(buildRect(-22, -104, 44, 58, 12), FELT.lemon),
    drawThread(keyhole, FELT.cocoa, 7),
  ];
}

export default {
  title: { en: 'Treasure chest', de: 'Schatztruhe' },
  draw: drawChest,
} satisfies PropSource;
