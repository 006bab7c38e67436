import { drawInk, INK_COLOR } from '../../motifs/brushes';
import { MOUTH_COLOR, TONGUE_COLOR } from '../../rig/face';
import {
  applyClip,
  buildEllipse,
  buildSymmetric,
  drawFill,
  drawStroke,
  type FaceSource,
  type Markup,
  type Mouths,
} from '../../toolkit';

const SMILE = 'M-48,-12C-26,22 26,22 48,-12';
const MID_MOUTH = buildSymmetric('0,-10 16,-10 30,-12 42,-14 40,10 22,22 0,22');
const OPEN_MOUTH = buildSymmetric(
  '0,-20 18,-20 34,-22 46,-24 48,20 26,44 0,44',
);

function drawInkMouth(outline: string, tongue: string): Markup {
  return [
    drawFill(outline, MOUTH_COLOR),
    applyClip(outline, drawFill(tongue, TONGUE_COLOR)),
    drawStroke(outline, INK_COLOR, 7),
  ];
}

export default {
  order: 5,
  title: { en: 'Ink', de: 'Tusche' },
  draw: () => ({
    closed: drawInk(SMILE, 9),
    mid: drawInkMouth(MID_MOUTH, buildEllipse(0, 22, 22, 14)),
    open: drawInkMouth(OPEN_MOUTH, buildEllipse(0, 40, 30, 26)),
  }),
} satisfies FaceSource<Mouths>;
