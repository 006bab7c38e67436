import { drawBeadEyes } from '../../rig/face';
import type { Eyes, FaceSource } from '../../toolkit';

export default {
  order: 1,
  title: { en: 'Beads', de: 'Perlen' },
  draw: () => drawBeadEyes(36, 0, 14),
} satisfies FaceSource<Eyes>;
