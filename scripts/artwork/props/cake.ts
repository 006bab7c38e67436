import {
  applyTransform,
  buildRect,
  buildRepeated,
  buildSymmetric,
  drawButton,
  drawCopies,
  drawDots,
  drawFlat,
  drawPadded,
  drawSewn,
  drawStripes,
  FELT,
  getCyclicItem,
  type Markup,
  type PropSource,
} from '../toolkit';

const FLAME = buildSymmetric('0,-34 8,-22 20,0 0,2');

function drawTier(
  halfWidth: number,
  tierHeight: number,
  color: string,
): Markup {
  const dripCount = Math.round(halfWidth / 20);
  const dripWidth = (2 * halfWidth + 8) / dripCount;
  const drips = buildRepeated(
    dripCount,
    index =>
      `c0,${20 + (index % 2) * 12} ${-dripWidth},${20 + (index % 2) * 12} ${-dripWidth},0`,
  );
  const icing = `M${-halfWidth - 4},16q0,-20 20,-20H${halfWidth - 16}q20,0 20,20${drips}Z`;
  return [
    drawSewn(buildRect(-halfWidth, 0, 2 * halfWidth, tierHeight, 12), color),
    drawPadded(icing, FELT.white),
  ];
}

function drawCake(): Markup {
  const candle = [
    drawPadded(buildRect(-7, -46, 14, 52, 4), FELT.white, {
      inlay: drawStripes(FELT.teal, { top: -46, count: 4, period: 14 }),
    }),
    applyTransform(
      { y: -52 },
      drawFlat(FLAME, FELT.mustard),
      drawDots(FELT.orange, [0, -7, 4.5]),
    ),
  ];
  return [
    drawCopies(candle, [{ x: -40, y: -150 }, { y: -154 }, { x: 40, y: -150 }]),
    applyTransform({ y: -150 }, drawTier(76, 76, '#F283A5')),
    applyTransform({ y: -82 }, drawTier(112, 84, FELT.bark)),
    [-72, -24, 24, 72].map((x, index) =>
      drawButton(x, -24, 9, getCyclicItem([FELT.coral, FELT.mustard], index)),
    ),
    drawSewn(buildRect(-138, -2, 276, 22, 11), FELT.sky, { stitchScale: 0.7 }),
  ];
}

export default {
  title: { en: 'Cake', de: 'Torte' },
  draw: drawCake,
} satisfies PropSource;
