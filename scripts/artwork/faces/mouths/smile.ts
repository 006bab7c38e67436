import { drawSmileMouths } from '../../rig/face';
import type { FaceSource, Mouths } from '../../toolkit';

export default {
  order: 1,
  title: { en: 'Smile', de: 'Lächeln' },
  draw: () => drawSmileMouths({ y: -20, scale: 2 }),
} satisfies FaceSource<Mouths>;
