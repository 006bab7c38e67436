import {
  buildRoundedPolygon,
  buildSymmetric,
  buildTube,
  drawFlat,
  drawSewn,
  drawThread,
  FELT,
  type Markup,
  type PropSource,
} from '../toolkit';

const ENVELOPE = buildSymmetric(
  '0,-180 48,-180 78,-144 78,-102 78,-52 34,-4 0,0',
);
const KNOT = buildRoundedPolygon('0,-10 16,18 -16,18', 5);
const STRING = 'M0,12C-24,56 22,84 2,126S-6,170 4,190';
const HIGHLIGHT = 'M-50,-112Q-46,-142 -22,-152';

function drawBalloon(): Markup {
  return [
    drawThread(STRING, FELT.oat, 3.6),
    drawFlat(KNOT, FELT.red),
    drawSewn(ENVELOPE, '#E5483F'),
    drawFlat(buildTube(HIGHLIGHT, 7, 5), '#FBC4B8'),
  ];
}

export default {
  title: { en: 'Balloon', de: 'Luftballon' },
  draw: drawBalloon,
} satisfies PropSource;
