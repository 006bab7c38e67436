import { drawMascot } from '../motifs/mascot';
import juniper from '../puppets/juniper';
import { drawStandingFigure } from '../rig/draw-figure';
import {
  applyTransform,
  buildEllipse,
  buildScallop,
  buildStar,
  CARD,
  drawCopies,
  drawScenery,
  drawSewn,
  FELT,
  THREAD,
  type IllustrationSource,
  type Markup,
} from '../toolkit';

const BORDER_COLOR = '#1F7F88';

function drawPatch(): Markup {
  const star = drawSewn(buildStar(0, 0, 42), FELT.mustard, {
    thread: THREAD.amber,
    stitchScale: 0.8,
  });
  return [
    drawScenery(
      buildScallop(0, 0, 268, { lobeCount: 24, bulge: 1.1 }),
      BORDER_COLOR,
      { thread: null },
    ),
    drawScenery(buildEllipse(0, 0, 250), CARD.sky, {
      thread: BORDER_COLOR,
      stitchScale: 1.5,
    }),
    applyTransform(
      { x: -58, y: 218, scale: 0.76 },
      drawStandingFigure(juniper, 'wave'),
    ),
    applyTransform(
      { x: 118, y: 124, rotation: -8, scale: 0.47 },
      drawMascot('happy'),
    ),
    drawCopies(star, [
      { x: 150, y: -116, rotation: 14, scale: 0.63 },
      { x: -268, y: -232, rotation: -12, scale: 0.5 },
      { x: 270, y: -222, rotation: 20, scale: 0.36 },
    ]),
  ];
}

export default {
  viewBox: { x: -310, y: -310, width: 620, height: 620 },
  pixelWidth: 1024,
  draw: drawPatch,
} satisfies IllustrationSource;
