import { drawBow } from '../motifs/accessories';
import {
  applyTransform,
  buildRect,
  drawDots,
  drawFlat,
  drawPair,
  drawSewn,
  FELT,
  type Markup,
  type PropSource,
} from '../toolkit';

function drawGift(): Markup {
  const polkaDots = drawPair(
    drawDots(FELT.cream, [38, -78, 7], [58, -52, 7], [38, -26, 7]),
  );
  return [
    drawSewn(buildRect(-80, -116, 160, 116, 9), FELT.teal),
    polkaDots,
    drawSewn(buildRect(-92, -140, 184, 40, 9), '#3DB3B0'),
    drawFlat(buildRect(-16, -141, 32, 142, 3), FELT.coral, {
      thread: FELT.cream,
      stitchScale: 0.75,
    }),
    applyTransform({ y: -158, scale: 1.3 }, drawBow(FELT.coral)),
  ];
}

export default {
  title: { en: 'Present', de: 'Geschenk' },
  draw: drawGift,
} satisfies PropSource;
