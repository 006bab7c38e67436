import { drawHappyFace } from '../motifs/sky';
import {
  applyTransform,
  buildSymmetric,
  drawSewn,
  type Markup,
  type PropSource,
} from '../toolkit';

const OUTLINE = buildSymmetric('0,-40 20,-92 96,-84 96,-20 96,26 42,58 0,92');

function drawHeart(): Markup {
  return [
    drawSewn(OUTLINE, '#F0606E', { inset: 9 }),
    applyTransform({ y: -2 }, drawHappyFace('#FBB4B0')),
  ];
}

export default {
  title: { en: 'Heart', de: 'Herz' },
  draw: drawHeart,
} satisfies PropSource;
