import { drawClosedEye, drawWideEyes } from '../../rig/face';
import { drawPair, FELT, type Eyes, type FaceSource } from '../../toolkit';

export default {
  order: 2,
  title: { en: 'Wide awake', de: 'Hellwach' },
  // Closed eyes have no lids, because the colour of the drawing is unknown.
  draw: () => ({
    open: drawWideEyes(28, 0, 23, FELT.white).open,
    closed: drawPair(drawClosedEye(28, 0, 20)),
  }),
} satisfies FaceSource<Eyes>;
