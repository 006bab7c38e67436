import { drawCloud, drawHappyFace } from '../motifs/sky';
import { applyTransform, FELT, type PropSource } from '../toolkit';

export default {
  title: { en: 'Cloud', de: 'Wolke' },
  draw: () => [
    applyTransform({ scale: 1.6 }, drawCloud()),
    applyTransform({ x: -6, y: -8 }, drawHappyFace(FELT.blush)),
  ],
} satisfies PropSource;
