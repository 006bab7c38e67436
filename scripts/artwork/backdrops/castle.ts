import type { Size } from '../../../src/geometry/rect';
import {
  buildHill,
  drawScattered,
  drawSheet,
  isLandscape,
} from '../motifs/landscape';
import { drawGrassTuft, drawPoplar } from '../motifs/plants';
import { drawCloud, drawStar } from '../motifs/sky';
import {
  applyMirror,
  applyTransform,
  buildRect,
  buildRepeated,
  buildScallop,
  buildSymmetric,
  drawButton,
  drawCopies,
  drawFlat,
  drawPadded,
  drawPair,
  drawScenery,
  drawSewn,
  drawStitches,
  drawThread,
  FELT,
  formatPoint,
  type BackdropSource,
  type Markup,
} from '../toolkit';

const STONE = '#F3E6DA';
const DARK_STONE = '#CDB6C2';
const MORTAR_THREAD = '#B39AA6';
const ARCH = buildSymmetric(
  '0,-40 12,-40 15,-28 15,-18 15,-12 15,-6 15,0 10,0 5,0 0,0',
);
const BRICKS = 'M-14,0h18M-4,10h18M-18,20h16';

function drawTower(towerHeight: number, roofColor: string): Markup {
  const roof = buildSymmetric('0,-104 8,-84 30,-30 54,0 36,10 16,10 0,10');
  const pennant = 'M0,-136C14,-142 24,-126 44,-130C30,-114 16,-120 0,-112Z';
  return [
    drawSewn(buildRect(-40, -towerHeight, 80, towerHeight + 40, 4), STONE, {
      thread: MORTAR_THREAD,
    }),
    applyTransform(
      { y: -towerHeight },
      drawThread('M0,-96V-138', FELT.cocoa, 3),
      drawFlat(pennant, FELT.lemon),
      drawSewn(roof, roofColor),
      applyTransform({ y: 72 }, drawFlat(ARCH, FELT.mustard)),
      applyTransform({ y: 100 }, drawThread(BRICKS, MORTAR_THREAD, 2.4)),
    ),
  ];
}

function drawKeep(): Markup {
  const battlements = buildRepeated(7, () => 'v-20h26v20h20');
  const wall = `M-151,40V-124${battlements}V40Z`;
  const gate = buildSymmetric(
    '0,-96 34,-96 46,-66 46,-40 46,-10 46,10 46,40 30,40 16,40 0,40',
  );
  return [
    drawPair(applyTransform({ x: 88 }, drawTower(216, FELT.teal))),
    drawTower(262, FELT.red),
    drawPadded(wall, DARK_STONE),
    drawCopies(drawThread(BRICKS, MORTAR_THREAD, 2.4), [
      { x: -92, y: -92 },
      { x: 96, y: -62 },
    ]),
    drawSewn(gate, FELT.bark),
    drawStitches('M0,-88V30', FELT.cocoa),
    drawPair(drawButton(14, -30, 6, FELT.mustard)),
    drawCopies(drawTower(166, FELT.plum), [{ x: -180 }, { x: 180 }]),
  ];
}

function drawRoseBush(): Markup {
  return [
    drawSewn(
      buildScallop(0, 0, 84, { radiusY: 60, lobeCount: 10, bulge: 1.22 }),
      '#2F7A56',
    ),
    drawCopies(drawButton(0, 0, 10, FELT.blush, FELT.red), [
      { x: -42, y: -20 },
      { x: 2, y: -38 },
      { x: 44, y: -14 },
      { x: -2, y: 4 },
    ]),
  ];
}

/** The road widens from the gate, at the origin, to `halfWidth` at `length` below it. */
function drawRoad(halfWidth: number, length: number): Markup {
  const gateEdge = '0,0 20,0 40,0 56,2';
  const sideEdge = [
    { x: 70, y: length * 0.3 },
    { x: halfWidth * 0.9, y: length * 0.36 },
    { x: halfWidth, y: length },
  ].map(formatPoint);
  const frontEdge = `80,${length} 40,${length} 0,${length}`;
  return drawScenery(
    buildSymmetric([gateEdge, ...sideEdge, frontEdge].join(' ')),
    FELT.oat,
    { thread: FELT.toffee },
  );
}

function drawCastle(size: Size): Markup {
  const { width, height } = size;
  const groundY = height * 0.7;
  const centerX = width / 2;
  const castleScale = Math.min(width / 540, groundY / 440);
  const border = [
    applyTransform(
      { x: width * 0.06, y: groundY + 60, scale: 1.4 },
      drawPoplar(FELT.pine),
    ),
    isLandscape(size)
      ? applyTransform(
          { x: width * 0.16, y: groundY + 44 },
          drawPoplar(FELT.teal),
        )
      : [],
    applyTransform({ x: 40, y: height - 24 }, drawRoseBush()),
  ];
  return [
    drawSheet(size, '#B99BDD'),
    drawScenery(buildHill(size, groundY * 0.3, [10, -24, 20, -10]), '#F3A9BC'),
    drawScenery(buildHill(size, groundY * 0.56, [-16, 18, -20, 12]), '#FBCFA4'),
    drawCopies(drawCloud(), [
      { x: width * 0.15, y: groundY * 0.2, scale: 0.8 },
      { x: width * 0.85, y: groundY * 0.22, scale: 0.62 },
    ]),
    drawCopies(drawStar(17), [
      { x: width * 0.33, y: 40 },
      { x: width * 0.7, y: 54, rotation: 20 },
      { x: width * 0.93, y: 34, scale: 0.8 },
    ]),
    drawScenery(
      buildHill(size, groundY, [-70, -150, -50, -60, -140, -80]),
      '#9A8BCB',
    ),
    applyTransform({ x: centerX, y: groundY, scale: castleScale }, drawKeep()),
    drawScenery(buildHill(size, groundY, [36, -4, 36]), '#7DB86A'),
    drawScattered(
      { x: 0, y: groundY + 60, width, height: height - groundY - 70 },
      85,
      () => drawGrassTuft(FELT.pine),
    ),
    applyTransform(
      { x: centerX, y: groundY - 4 },
      drawRoad(width * 0.38, height - groundY + 34),
    ),
    border,
    applyMirror(border, centerX),
  ];
}

export default {
  order: 6,
  title: { en: 'Castle', de: 'Schloss' },
  draw: drawCastle,
} satisfies BackdropSource;
