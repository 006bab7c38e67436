import type { Rect } from '../../../src/geometry/rect';
import { drawCheeks } from '../rig/face';
import {
  applyTransform,
  buildEllipse,
  buildScallop,
  buildStar,
  buildSymmetric,
  drawButton,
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
  type Markup,
} from '../toolkit';
import { drawScattered } from './landscape';

export function drawCloud(): Markup {
  const outline =
    'M-70,30C-108,30 -108,-18 -70,-18C-70,-56 -16,-68 4,-34C26,-54 66,-40 64,-10C104,-14 108,30 72,30Z';
  return drawSewn(outline, FELT.white, { thread: THREAD.ice, inset: 8 });
}

/** An embroidered face about 80 units wide. */
export function drawHappyFace(cheekColor = '#F58A6E'): Markup {
  const eye = 'M12,-4q9,-11 18,0';
  const smile = 'M-12,14q12,14 24,0';
  return [
    drawPair(drawThread(eye, FELT.cocoa, 3.2)),
    drawCheeks(32, 12, 9, cheekColor),
    drawThread(smile, FELT.cocoa, 3.2),
  ];
}

export function drawSun(): Markup {
  const rays = buildScallop(0, 0, 68, { lobeCount: 13, bulge: 1.32 });
  return [
    drawScenery(rays, '#F79B3A', { thread: null }),
    drawSewn(buildEllipse(0, 0, 60), FELT.lemon, { thread: '#D9822B' }),
    drawHappyFace(),
  ];
}

export function drawStar(radius: number, color: string = FELT.lemon): Markup {
  return drawPadded(buildStar(0, 0, radius), color);
}

/** Distant stars, embroidered as crosses and knots. */
export function drawStarField(area: Rect): Markup {
  const knot = drawThread('M0,0h.5', FELT.sky, 5);
  const cross = drawThread('M-6,0H6M0,-6V6', FELT.cream, 2);
  return drawScattered(area, 105, index =>
    index % 2 === 0 ? knot : applyTransform({ rotation: index * 13 }, cross),
  );
}

export function drawRocket(): Markup {
  const outerFlame = buildSymmetric('0,50 34,56 18,104 0,128');
  const innerFlame = buildSymmetric('0,50 18,56 10,84 0,100');
  const fin = 'M26,0C56,14 64,44 60,76C48,62 36,56 20,54Z';
  const hull = buildSymmetric('0,-104 40,-70 50,0 28,60 14,62 8,62 0,62');
  const noseCone = 'M-50,-110H50V-58Q0,-44 -50,-58Z';
  return [
    drawFlat(outerFlame, FELT.orange),
    drawFlat(innerFlame, FELT.mustard),
    drawPair(drawPadded(fin, FELT.coral)),
    drawSewn(hull, FELT.cream, {
      thread: THREAD.tan,
      inlay: drawFill(noseCone, FELT.coral),
    }),
    drawButton(0, -12, 19, FELT.teal),
  ];
}

export function drawMoon(): Markup {
  const crescent =
    'M14,-62C-70,-66 -84,50 -6,62C22,66 46,52 58,30C0,46 -26,-24 14,-62Z';
  return [
    drawSewn(crescent, '#FBE08A', { thread: THREAD.amber }),
    drawThread('M-42,-2q8,9 16,0M-26,30q8,7 16,3', FELT.cocoa, 2.8),
    drawDots(FELT.blush, [-38, 18, 6]),
  ];
}
