import { drawMascot, MASCOT_VIEW_BOX } from '../motifs/mascot';
import { applyTransform, type IllustrationSource } from '../toolkit';

export default {
  viewBox: MASCOT_VIEW_BOX,
  pixelWidth: 625,
  draw: () => applyTransform({ rotation: -8 }, drawMascot('happy')),
} satisfies IllustrationSource;
