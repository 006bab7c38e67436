import {
  buildEllipse,
  buildRect,
  drawButton,
  drawCopies,
  drawFlat,
  drawPadded,
  drawPair,
  drawSewn,
  drawStitches,
  FELT,
  THREAD,
  type Markup,
  type PropSource,
} from '../toolkit';

const BODY =
  'M-200,0C-220,0 -216,-84 -166,-98C-150,-170 -100,-196 -30,-196C40,-196 80,-160 106,-104C180,-98 216,-70 212,-16C212,-4 204,0 190,0Z';
const REAR_WINDOW = 'M-136,-104C-124,-152 -94,-172 -44,-174V-104Z';
const FRONT_WINDOW = 'M-26,-174C24,-172 56,-148 76,-104H-26Z';
const DOOR_SEAM = 'M-34,-94V-22H50Q80,-50 82,-94';

function drawCar(): Markup {
  const wheel = [
    drawSewn(buildEllipse(0, 0, 48), '#3B3446', { thread: '#8D86A0' }),
    drawButton(0, 0, 26, FELT.cream, FELT.red),
  ];
  return [
    drawSewn(BODY, '#E5483F', { inset: 9 }),
    [REAR_WINDOW, FRONT_WINDOW].map(pane =>
      drawFlat(pane, '#C5E8F4', { thread: FELT.denim, stitchScale: 0.8 }),
    ),
    drawStitches(DOOR_SEAM, FELT.cream),
    drawFlat(buildRect(-20, -86, 30, 10, 5), FELT.cream),
    drawButton(184, -58, 16, FELT.lemon, THREAD.amber),
    drawPair(drawPadded(buildRect(168, -22, 58, 26, 13), '#C5CDD8')),
    drawCopies(wheel, [{ x: -112 }, { x: 116 }]),
  ];
}

export default {
  title: { en: 'Car', de: 'Auto' },
  draw: drawCar,
} satisfies PropSource;
