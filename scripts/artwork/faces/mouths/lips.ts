import { drawMouthCavity, MOUTH_COLOR } from '../../rig/face';
import {
  buildEllipse,
  buildRect,
  buildSymmetric,
  drawThread,
  drawTrimmed,
  type FaceSource,
  type Markup,
  type Mouths,
} from '../../toolkit';

function drawLips(halfWidth: number, gape: number): Markup {
  const [top, bottom] = [-14 - gape * 0.6, 22 + gape];
  const outline = buildSymmetric(
    `0,${top} 14,${top - 16} ${halfWidth - 16},${top} ${halfWidth},-2 ${halfWidth - 8},${bottom - 10} 20,${bottom} 0,${bottom}`,
  );
  return drawTrimmed(outline, '#E2475A');
}

export default {
  order: 4,
  title: { en: 'Lips', de: 'Lippen' },
  draw: () => ({
    closed: [
      drawLips(50, 0),
      drawThread('M-42,-1Q0,12 42,-1', MOUTH_COLOR, 3.4),
    ],
    mid: [
      drawLips(48, 7),
      drawMouthCavity(
        buildEllipse(0, 4, 32, 11),
        buildEllipse(0, 18, 16, 8),
        buildRect(-24, -10, 48, 11, 4),
      ),
    ],
    open: [
      drawLips(44, 20),
      drawMouthCavity(
        buildEllipse(0, 7, 27, 22),
        buildEllipse(0, 28, 18, 13),
        buildRect(-22, -18, 44, 12, 4),
      ),
    ],
  }),
} satisfies FaceSource<Mouths>;
