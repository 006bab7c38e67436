import { drawMouthCavity } from '../../rig/face';
import {
  buildEllipse,
  buildRect,
  buildSymmetric,
  drawThread,
  THREAD,
  type FaceSource,
  type Mouths,
} from '../../toolkit';

const SMILE = 'M-46,-12Q0,26 46,-12M-52,-7l11,-11M52,-7l-11,-11';
const MID_MOUTH = buildSymmetric('0,-12 18,-12 36,-16 50,-20 46,8 24,20 0,20');
const OPEN_MOUTH = buildSymmetric(
  '0,-20 18,-20 36,-24 50,-26 52,18 28,42 0,42',
);

export default {
  order: 3,
  title: { en: 'Big grin', de: 'Grinsen' },
  draw: () => ({
    closed: drawThread(SMILE, THREAD.dark, 6.5),
    mid: drawMouthCavity(
      MID_MOUTH,
      buildEllipse(0, 22, 22, 12),
      buildRect(-38, -30, 76, 30, 12),
    ),
    open: drawMouthCavity(
      OPEN_MOUTH,
      buildEllipse(0, 40, 30, 22),
      buildRect(-40, -36, 80, 32, 12),
    ),
  }),
} satisfies FaceSource<Mouths>;
