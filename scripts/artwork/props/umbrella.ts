import {
  buildSymmetric,
  buildTube,
  drawDots,
  drawFlat,
  drawPadded,
  drawPair,
  drawSewn,
  FELT,
  THREAD,
  type Markup,
  type PropSource,
} from '../toolkit';

const CANOPY = buildSymmetric(
  '0,-130 90,-130 156,-70 162,10 136,-14 86,-14 60,12 40,-6 20,-8 0,-8',
);
const CENTER_PANEL = buildSymmetric(
  '0,-130 36,-110 58,-50 60,12 40,-6 20,-8 0,-8',
);
const HOOK = 'M0,140V172C0,210 -52,210 -52,174';

function drawUmbrella(): Markup {
  return [
    drawPadded(buildTube('M0,-150V150', 6), FELT.oat),
    drawPadded(buildTube(HOOK, 10), FELT.bark),
    drawSewn(CANOPY, FELT.coral),
    drawFlat(CENTER_PANEL, FELT.lemon, { thread: THREAD.amber }),
    drawPair(drawDots(FELT.cream, [78, -78, 9], [118, -38, 9], [82, -34, 6])),
  ];
}

export default {
  title: { en: 'Umbrella', de: 'Regenschirm' },
  draw: drawUmbrella,
} satisfies PropSource;
