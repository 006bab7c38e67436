import type { Size } from '../../../src/geometry/rect';
import { buildHill, drawScattered, drawSheet } from '../motifs/landscape';
import { drawMoon } from '../motifs/sky';
import { drawBeadEyes } from '../rig/face';
import {
  applyTransform,
  buildEllipse,
  buildRect,
  buildRepeated,
  buildRoundedPolygon,
  buildSymmetric,
  buildTube,
  drawButton,
  drawCopies,
  drawDots,
  drawFill,
  drawFlat,
  drawPadded,
  drawPair,
  drawScenery,
  drawSewn,
  drawThread,
  FELT,
  THREAD,
  type BackdropSource,
  type Markup,
} from '../toolkit';

const SNOW = '#F7FAFD';

function drawFir(color: string): Markup {
  const tier = buildSymmetric('0,-84 14,-56 40,-20 66,-2 44,10 20,10 0,10');
  const snowyHem =
    'M-70,-14q14,12 28,0q14,14 28,2q14,12 28,0q14,12 28,-2q14,12 28,0V20H-70Z';
  return [
    drawFlat(buildRect(-10, -30, 20, 40, 3), FELT.bark),
    drawCopies(drawPadded(tier, color, { inlay: drawFill(snowyHem, SNOW) }), [
      { y: -28 },
      { y: -76, scale: 0.8 },
      { y: -118, scale: 0.6 },
    ]),
  ];
}

function drawMountain(): Markup {
  const snowcap = buildRoundedPolygon(
    '-90,-150 -40,-172 -16,-144 12,-176 44,-150 90,-176 0,-300',
    6,
  );
  return drawScenery(
    buildRoundedPolygon('-250,60 0,-260 250,60', 26),
    '#7F92CC',
    { inlay: drawFlat(snowcap, SNOW), thread: '#B9C8EE' },
  );
}

function drawCabin(): Markup {
  const wall = buildRoundedPolygon('-66,24 -66,-66 0,-122 66,-66 66,24', 4);
  const logSeams = buildRepeated(4, index => `M-60,${-58 + index * 20}H60`);
  return [
    drawDots('#DDE4F4', [46, -152, 9], [58, -174, 12], [78, -198, 15]),
    drawFlat(buildRect(30, -136, 22, 50, 3), FELT.cocoa),
    drawPadded(wall, '#C24A42'),
    drawThread(logSeams, '#8E2F30', 2),
    drawFlat(buildRect(-46, -46, 34, 70, 8), FELT.cocoa),
    drawFlat(buildRect(8, -50, 38, 36, 5), FELT.lemon),
    drawThread('M27,-48v32M10,-32h34', FELT.bark, 2.4),
    drawPadded(buildTube('M-80,-58L-14,-116Q0,-128 14,-116L80,-58', 13), SNOW),
  ];
}

function drawSnowman(): Markup {
  const twig = 'M40,-70L82,-100M68,-90l2,-18M68,-90l18,2';
  const carrot = buildRoundedPolygon('-2,-134 -36,-124 -2,-120', 3);
  return [
    drawPair(drawThread(twig, FELT.bark, 4.5)),
    drawSewn(buildEllipse(0, -48, 56, 52), SNOW, { thread: THREAD.ice }),
    drawSewn(buildEllipse(0, -128, 40, 37), SNOW, { thread: THREAD.ice }),
    drawPadded(buildTube('M22,-92L30,-56', 9), FELT.red),
    drawPadded(buildTube('M-32,-98Q0,-84 32,-98', 9), FELT.red),
    drawButton(-2, -62, 7, FELT.teal),
    drawButton(-2, -38, 7, FELT.teal),
    drawBeadEyes(15, -138, 5).open,
    drawFlat(carrot, FELT.orange),
    drawThread('M-11,-113q11,8 22,-1', THREAD.dark, 2.4),
    drawPadded(buildRect(-25, -202, 50, 44, 6), FELT.cocoa),
    drawPadded(buildRect(-40, -166, 80, 12, 6), FELT.cocoa),
  ];
}

function drawSnowflake(index: number): Markup {
  return index % 3 === 0
    ? drawThread('M0,-10V10M-9,-5L9,5M-9,5L9,-5', SNOW, 2.2)
    : drawDots(SNOW, [0, 0, 4]);
}

function drawWinter(size: Size): Markup {
  const { width, height } = size;
  const horizonY = height * 0.66;
  return [
    drawSheet(size, '#2E3C80'),
    drawScenery(
      buildHill(size, horizonY * 0.42, [20, -30, 26, -14]),
      '#44589F',
      { thread: '#8598D4' },
    ),
    applyTransform(
      { x: width - 104, y: 50 + height * 0.07, rotation: -12 },
      drawMoon(),
    ),
    drawCopies(drawMountain(), [
      { x: width * 0.62, y: horizonY, scale: 0.82 },
      { x: width * 0.34, y: horizonY, scale: 1.08 },
      { x: width * 0.98, y: horizonY, scale: 0.66 },
    ]),
    drawScattered({ x: 0, y: 0, width, height: horizonY }, 90, drawSnowflake),
    drawScenery(buildHill(size, horizonY, [-30, 6, -10, -36]), '#C9D9F0', {
      thread: SNOW,
    }),
    applyTransform({ x: width * 0.8, y: horizonY + 22 }, drawCabin()),
    applyTransform(
      { x: 60 + width * 0.12, y: horizonY + 38, scale: 0.95 },
      drawFir(FELT.teal),
    ),
    drawScenery(buildHill(size, horizonY, [30, 52, 26, 40]), '#E2ECF8', {
      thread: THREAD.ice,
    }),
    applyTransform({ x: 56, y: height * 0.8, scale: 1.7 }, drawFir('#2F7A5C')),
    drawScenery(buildHill(size, height * 0.8, [-10, 14, -6]), SNOW, {
      thread: THREAD.ice,
    }),
    applyTransform(
      { x: width - 84, y: height * 0.96, rotation: 3, scale: 0.9 },
      drawSnowman(),
    ),
  ];
}

export default {
  order: 8,
  title: { en: 'Winter night', de: 'Winternacht' },
  draw: drawWinter,
} satisfies BackdropSource;
