import {
  applyTransform,
  buildStar,
  buildTube,
  drawButton,
  drawCopies,
  drawFlat,
  drawPadded,
  drawSewn,
  drawStripes,
  drawThread,
  FELT,
  THREAD,
  type Markup,
  type PropSource,
} from '../toolkit';

function drawWand(): Markup {
  const sparkle = drawThread('M-9,0H9M0,-9V9', FELT.lemon, 3.4);
  return applyTransform(
    { rotation: 20 },
    drawFlat(buildTube('M0,20C30,40 14,70 44,96', 5), FELT.coral),
    drawFlat(buildTube('M0,20C-30,44 -12,66 -38,84', 5), FELT.teal),
    drawPadded(buildTube('M0,0V190', 9), FELT.plum, {
      inlay: drawStripes(FELT.lilac, { top: 50, count: 6, period: 26 }),
    }),
    drawSewn(buildStar(0, 0, 56), FELT.lemon, {
      thread: THREAD.amber,
      stitchScale: 0.8,
    }),
    drawButton(0, 0, 11, FELT.coral),
    drawCopies(sparkle, [
      { x: -56, y: -54 },
      { x: 54, y: -58, scale: 0.8 },
      { x: 70, y: 26, scale: 0.7 },
    ]),
  );
}

export default {
  title: { en: 'Magic wand', de: 'Zauberstab' },
  draw: drawWand,
} satisfies PropSource;
