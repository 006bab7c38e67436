import {
  buildEllipse,
  buildRect,
  buildRepeated,
  buildRoundedPolygon,
  buildTube,
  drawFlat,
  drawPadded,
  drawSewn,
  drawStitches,
  drawStroke,
  drawThread,
  FELT,
  type Markup,
  type PropSource,
} from '../toolkit';

const HANDLE = 'M-88,-96C-92,-240 92,-240 88,-96';
const BASKET = buildRoundedPolygon('-116,-104 116,-104 94,4 -94,4', 22);
const NAPKIN = buildRoundedPolygon('-78,-114 46,-114 -18,-34', 8);

function drawBasket(): Markup {
  const weave = buildRepeated(
    28,
    index =>
      `M${-112 + (index % 7) * 32 + (Math.floor(index / 7) % 2) * 16},${-76 + Math.floor(index / 7) * 21}h18`,
  );
  const gingham = [
    buildRepeated(6, index => `M${-72 + index * 24},-120v100`),
    buildRepeated(4, index => `M-90,${-106 + index * 24}h150`),
  ].map(lines => drawStroke(lines, FELT.red, 12, 0.6));
  const baguette = [
    drawPadded(buildTube('M-20,-96L-56,-176', 21), '#EBC080'),
    drawThread(
      'M-62,-164l20,-14M-53,-144l20,-14M-44,-124l20,-14',
      FELT.toffee,
      3.4,
    ),
  ];
  const apples = [
    drawPadded(buildEllipse(12, -122, 25), FELT.leaf),
    drawThread('M52,-144l4,-18', FELT.cocoa, 3.4),
    drawPadded(buildEllipse(52, -124, 27), FELT.red),
  ];
  return [
    drawPadded(buildTube(HANDLE, 10), FELT.bark),
    drawStitches(HANDLE, FELT.oat),
    baguette,
    apples,
    drawPadded(BASKET, '#CE9455', { inlay: drawThread(weave, FELT.bark, 5) }),
    drawSewn(buildRect(-122, -112, 244, 24, 12), FELT.toffee, {
      stitchScale: 0.75,
    }),
    drawFlat(NAPKIN, FELT.white, { inlay: gingham }),
  ];
}

export default {
  title: { en: 'Picnic basket', de: 'Picknickkorb' },
  draw: drawBasket,
} satisfies PropSource;
