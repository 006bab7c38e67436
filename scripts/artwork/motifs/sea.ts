import {
  applyTransform,
  buildRect,
  buildRoundedPolygon,
  buildStar,
  buildSymmetric,
  drawButton,
  drawFlat,
  drawPadded,
  drawSewn,
  drawStripes,
  drawThread,
  FELT,
  mapRange,
  mixColors,
  THREAD,
  type Markup,
} from '../toolkit';

export function drawStarfish(color: string): Markup {
  const knots = mapRange(5, index =>
    applyTransform(
      { rotation: index * 72 },
      drawThread('M0,-9h.3M0,-19h.3', FELT.cream, 3.6),
    ),
  );
  return [drawPadded(buildStar(0, 0, 32), color), knots];
}

export function drawShell(color: string): Markup {
  const fan = buildSymmetric(
    '0,-42 6,-46 12,-44 15,-38 24,-40 30,-34 29,-26 38,-20 24,-4 10,2 14,10 6,10 0,10',
  );
  const ribs = 'M0,0V-34M-4,0L-15,-30M4,0L15,-30';
  return [
    drawPadded(fan, color),
    drawThread(ribs, mixColors(color, FELT.cocoa, 0.35), 2),
  ];
}

/** The waterline is at the origin. */
export function drawSailboat(): Markup {
  const mainsail = 'M8,-212C64,-170 100,-110 108,-58H8Z';
  const jib = 'M-8,-186C-44,-150 -78,-104 -96,-58H-8Z';
  const pennant = buildRoundedPolygon('0,-250 52,-234 0,-218', 3);
  const hull = buildSymmetric(
    '0,-42 50,-42 100,-44 128,-50 120,-6 96,22 64,22 40,22 20,22 0,22',
  );
  return [
    drawFlat(pennant, FELT.teal),
    drawPadded(buildRect(-5, -254, 10, 220, 4), FELT.bark),
    drawSewn(mainsail, FELT.white, {
      thread: THREAD.tan,
      inlay: drawStripes(FELT.coral, { top: -172, count: 3, period: 40 }),
    }),
    drawSewn(jib, FELT.lemon, { thread: THREAD.amber }),
    drawSewn(hull, FELT.red),
    [-50, 0, 50].map(x => drawButton(x, -11, 12, FELT.cream, FELT.denim)),
  ];
}
