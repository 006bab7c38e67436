import {
  applyMirror,
  applyTransform,
  buildEllipse,
  buildRect,
  buildSymmetric,
  drawDots,
  drawFlat,
  drawPadded,
  drawPair,
  drawSewn,
  drawThread,
  FELT,
  type Markup,
  type PropSource,
} from '../toolkit';

const FLAME =
  'M0,0C-70,0 -96,-60 -68,-124C-62,-106 -54,-98 -44,-94C-50,-146 -24,-190 12,-214C6,-176 30,-156 42,-122C52,-130 58,-142 60,-156C104,-90 84,0 0,0Z';
const FLAME_CORE = buildSymmetric('0,-84 14,-60 52,-8 0,-4');

function drawCampfire(): Markup {
  const log = applyTransform(
    { y: 8, rotation: 14 },
    drawPadded(buildRect(-108, -20, 216, 40, 18), FELT.bark),
    drawThread('M-80,-6h50M-10,7h60M20,-8h40', FELT.cocoa, 2.4),
    drawFlat(buildEllipse(94, 0, 16, 20), FELT.oat),
    drawThread(buildEllipse(94, 0, 7, 10), FELT.toffee, 2),
  );
  return [
    drawSewn(FLAME, '#E5483F'),
    applyMirror(applyTransform({ scale: 0.7 }, drawFlat(FLAME, '#F79B3A'))),
    drawFlat(FLAME_CORE, '#FBE08A'),
    drawPair(log),
    drawDots(FELT.mustard, [-58, -170, 6], [52, -196, 5]),
  ];
}

export default {
  title: { en: 'Campfire', de: 'Lagerfeuer' },
  draw: drawCampfire,
} satisfies PropSource;
