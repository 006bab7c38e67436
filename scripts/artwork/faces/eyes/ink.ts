import { drawInk, drawInkEye } from '../../motifs/brushes';
import {
  drawCopies,
  drawPair,
  type Eyes,
  type FaceSource,
} from '../../toolkit';

export default {
  order: 4,
  title: { en: 'Ink', de: 'Tusche' },
  draw: () => ({
    open: drawCopies(drawInkEye(), [{ x: -36 }, { x: 36 }]),
    closed: drawPair(drawInk('M20,0Q36,18 52,0', 7)),
  }),
} satisfies FaceSource<Eyes>;
