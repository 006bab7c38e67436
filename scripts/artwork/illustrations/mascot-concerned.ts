import { drawMascot, MASCOT_VIEW_BOX } from '../motifs/mascot';
import { applyTransform, type IllustrationSource } from '../toolkit';

export default {
  viewBox: MASCOT_VIEW_BOX,
  pixelWidth: 625,
  draw: () => applyTransform({ rotation: 5 }, drawMascot('concerned')),
} satisfies IllustrationSource;
