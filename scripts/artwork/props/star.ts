import { drawHappyFace } from '../motifs/sky';
import {
  applyTransform,
  buildStar,
  drawSewn,
  FELT,
  THREAD,
  type PropSource,
} from '../toolkit';

export default {
  title: { en: 'Star', de: 'Stern' },
  draw: () => [
    drawSewn(buildStar(0, 0, 104), FELT.lemon, { thread: THREAD.amber }),
    applyTransform({ y: -4, scale: 0.9 }, drawHappyFace()),
  ],
} satisfies PropSource;
