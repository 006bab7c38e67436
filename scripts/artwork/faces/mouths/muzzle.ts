import { drawMuzzleMouths } from '../../rig/face';
import {
  buildRoundedPolygon,
  drawPair,
  drawTrimmed,
  FELT,
  type FaceSource,
  type Mouths,
} from '../../toolkit';

const FANG = buildRoundedPolygon('8,-2 18,-3.5 13.5,9', 2);

export default {
  order: 2,
  title: { en: 'Animal', de: 'Tier' },
  draw: () =>
    drawMuzzleMouths(
      { y: -18, scale: 1.9 },
      drawPair(drawTrimmed(FANG, FELT.white)),
    ),
} satisfies FaceSource<Mouths>;
