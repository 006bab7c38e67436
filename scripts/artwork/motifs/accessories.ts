import {
  buildRect,
  buildRoundedPolygon,
  drawButton,
  drawCopies,
  drawDots,
  drawPadded,
  drawPair,
  drawSewn,
  drawThread,
  FELT,
  getTonalThread,
  THREAD,
  type Markup,
} from '../toolkit';

/** About 100 units wide, with its knot at the origin. */
export function drawBow(color: string): Markup {
  const loop = 'M2,-6C18,-22 38,-30 46,-22C54,-10 54,10 46,22C38,30 18,22 2,6Z';
  const creases = 'M12,-3L28,-9M12,3L28,9';
  return [
    drawPair(
      drawPadded(loop, color),
      drawThread(creases, getTonalThread(color), 2),
    ),
    drawPadded(buildRect(-11, -13, 22, 26, 9), color),
  ];
}

/** About 170 units wide, with the centre of its rim at the origin. */
export function drawCrown(): Markup {
  const outline = buildRoundedPolygon(
    '-64,0 -84,-100 -36,-58 0,-122 36,-58 84,-100 64,0',
    8,
  );
  const pearls = drawCopies(drawDots(FELT.white, [0, 0, 12]), [
    { x: -82, y: -100 },
    { y: -122 },
    { x: 82, y: -100 },
  ]);
  const rim = buildRect(-72, -18, 144, 28, 12);
  return [
    drawSewn(outline, FELT.lemon, { thread: THREAD.amber }),
    pearls,
    drawSewn(rim, FELT.red),
    drawButton(0, -48, 14, FELT.teal),
    drawPair(drawButton(44, -36, 9, FELT.coral)),
  ];
}
