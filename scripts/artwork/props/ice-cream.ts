import {
  applyTransform,
  buildRepeated,
  buildRoundedPolygon,
  buildSymmetric,
  drawButton,
  drawPadded,
  drawPair,
  drawSewn,
  drawThread,
  FELT,
  type Markup,
  type PropSource,
} from '../toolkit';

const CONE = buildRoundedPolygon('-48,0 48,0 0,136', 12);
const SCOOP = buildSymmetric(
  '0,-72 34,-72 54,-46 52,-16 68,-4 54,18 36,8 28,22 10,20 0,10',
);

function drawIceCream(): Markup {
  const waffle = drawPair(
    drawThread(
      buildRepeated(6, index => `M-50,${-50 + index * 26}l100,90`),
      FELT.toffee,
      2.2,
    ),
  );
  const sprinkles = 'M-26,-92l7,-6M4,-104l8,3M24,-82l5,7M-6,-78l-7,4';
  return [
    drawPadded(CONE, '#E5B571', { inlay: waffle }),
    drawSewn(SCOOP, FELT.mint, { thread: FELT.teal }),
    applyTransform({ y: -58, scale: 0.92 }, drawPadded(SCOOP, '#F79BB4')),
    drawThread(sprinkles, FELT.white, 3.6),
    drawThread('M2,-140q2,-18 16,-24', FELT.pine, 3),
    drawButton(0, -132, 14, FELT.red),
  ];
}

export default {
  title: { en: 'Ice cream', de: 'Eis' },
  draw: drawIceCream,
} satisfies PropSource;
