import {
  buildRect,
  buildScallop,
  buildSymmetric,
  drawButton,
  drawCopies,
  drawDots,
  drawFlat,
  drawPadded,
  drawSewn,
  drawThread,
  FELT,
  mixColors,
  type Markup,
} from '../toolkit';

// Each plant is rooted at the origin, except the flower, whose blossom is there.

export function drawAppleTree(): Markup {
  const trunk = buildSymmetric(
    '0,-150 6,-150 10,-150 14,-150 12,-80 14,-30 26,0 14,6 6,6 0,6',
  );
  const crown = buildScallop(0, -200, 88, {
    radiusY: 84,
    lobeCount: 9,
    bulge: 1.24,
  });
  const apples = drawCopies(drawButton(0, 0, 11, FELT.red), [
    { x: -44, y: -218 },
    { x: 14, y: -250 },
    { x: 48, y: -192 },
    { x: -12, y: -166 },
  ]);
  return [
    drawSewn(trunk, FELT.bark),
    drawSewn(crown, '#4A9B5A', { inset: 9 }),
    apples,
  ];
}

export function drawPoplar(color: string): Markup {
  const trunk = buildRect(-7, -20, 14, 30, 3);
  const crown = buildSymmetric(
    '0,-130 16,-130 40,-66 40,-42 40,-18 20,-12 0,-12',
  );
  const branches =
    'M0,-96V-24M0,-64l-14,-14M0,-64l14,-14M0,-40l-19,-16M0,-40l19,-16';
  return [
    drawFlat(trunk, FELT.bark),
    drawPadded(crown, color),
    drawThread(branches, mixColors(color, FELT.cream, 0.6), 2.2),
  ];
}

export function drawFlower(
  color: string,
  centerColor: string = FELT.mustard,
): Markup {
  const stem = 'M0,0Q5,26 0,54';
  const leaf = 'M2,40C6,22 20,18 30,20C28,34 16,42 2,40Z';
  const petals = buildScallop(0, 0, 11, { lobeCount: 6, bulge: 2.6 });
  return [
    drawThread(stem, '#2C6B44', 4),
    drawFlat(leaf, '#A9D66E'),
    drawFlat(petals, color),
    drawButton(0, 0, 8.5, centerColor),
  ];
}

export function drawMushroom(capColor: string = FELT.red): Markup {
  const stalk = buildRect(-13, -36, 26, 42, 11);
  const cap = buildSymmetric('0,-74 26,-74 42,-52 42,-36 42,-26 20,-26 0,-26');
  return [
    drawPadded(stalk, FELT.cream),
    drawPadded(cap, capColor),
    drawDots(FELT.cream, [-20, -44, 6], [2, -59, 7], [21, -42, 5]),
  ];
}

export function drawGrassTuft(color: string): Markup {
  return drawThread('M-3,0l-6,-11M0,0v-15M3,0l6,-11', color, 2.4);
}
