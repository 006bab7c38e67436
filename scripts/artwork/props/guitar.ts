import {
  applyTransform,
  buildRect,
  buildRepeated,
  buildSymmetric,
  drawButton,
  drawDots,
  drawFlat,
  drawPadded,
  drawPair,
  drawSewn,
  drawThread,
  FELT,
  THREAD,
  type Markup,
  type PropSource,
} from '../toolkit';

const BODY = buildSymmetric(
  '0,-78 40,-78 60,-56 54,-26 50,-8 46,0 58,16 92,60 62,108 0,108',
);

function drawGuitar(): Markup {
  const frets = buildRepeated(6, index => `M-11,${-168 + index * 20}h22`);
  const strings = buildRepeated(3, index => `M${-7 + index * 7},-196V60`);
  const tuningPegs = drawPair(
    drawButton(27, -216, 7, FELT.cream, FELT.bark),
    drawButton(27, -196, 7, FELT.cream, FELT.bark),
  );
  return applyTransform(
    { rotation: 40 },
    drawSewn(BODY, FELT.orange),
    drawDots(FELT.cream, [0, -8, 31]),
    drawDots(FELT.cocoa, [0, -8, 24]),
    drawPadded(buildRect(-14, -190, 28, 146, 4), FELT.cocoa),
    drawThread(frets, THREAD.tan, 2),
    tuningPegs,
    drawPadded(buildRect(-21, -232, 42, 52, 11), FELT.toffee),
    drawFlat(buildRect(-28, 52, 56, 17, 6), FELT.cocoa),
    drawThread(strings, FELT.cream, 1.6),
  );
}

export default {
  title: { en: 'Guitar', de: 'Gitarre' },
  draw: drawGuitar,
} satisfies PropSource;
