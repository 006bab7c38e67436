import { drawEarth, drawMoonscape, drawRingedPlanet } from '../backdrops/space';
import bolt from '../puppets/bolt';
import nova from '../puppets/nova';
import pickle from '../puppets/pickle';
import { drawStandingFigure } from '../rig/draw-figure';
import { applyTransform, type IllustrationSource } from '../toolkit';

const VIEW_BOX = { x: 0, y: 0, width: 975, height: 830 };
/** The status bar covers this much of the top. */
const STATUS_BAR_HEIGHT = 120;

export default {
  viewBox: VIEW_BOX,
  pixelWidth: 1365,
  draw: () => [
    drawMoonscape(VIEW_BOX, STATUS_BAR_HEIGHT),
    applyTransform({ x: 805, y: 260 }, drawRingedPlanet()),
    applyTransform({ x: 263, y: 299 }, drawEarth()),
    applyTransform(
      { x: 160, y: 786, scale: 0.64 },
      drawStandingFigure(nova, 'jump'),
    ),
    applyTransform(
      { x: 826, y: 786, scale: 0.6 },
      drawStandingFigure(bolt, 'wave'),
    ),
    applyTransform(
      { x: 480, y: 790, scale: 0.87 },
      drawStandingFigure(pickle, 'jump'),
    ),
  ],
} satisfies IllustrationSource;
