import { drawSheet } from '../motifs/landscape';
import juniper from '../puppets/juniper';
import { drawStandingFigure } from '../rig/draw-figure';
import { applyTransform, CARD, type IllustrationSource } from '../toolkit';

const VIEW_BOX = { x: 0, y: 0, width: 540, height: 756 };

export default {
  viewBox: VIEW_BOX,
  pixelWidth: 600,
  draw: () => [
    drawSheet(VIEW_BOX, CARD.mint),
    applyTransform(
      { x: 290, y: 690, scale: 1.04 },
      drawStandingFigure(juniper, 'wave'),
    ),
  ],
} satisfies IllustrationSource;
