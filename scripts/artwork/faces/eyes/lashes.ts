import { drawLashedEyes } from '../../rig/face';
import type { Eyes, FaceSource } from '../../toolkit';

export default {
  order: 3,
  title: { en: 'Lashes', de: 'Wimpern' },
  draw: () => drawLashedEyes(30, 0),
} satisfies FaceSource<Eyes>;
