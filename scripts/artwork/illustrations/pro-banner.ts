import nova from '../puppets/nova';
import pickle from '../puppets/pickle';
import { drawFigure } from '../rig/draw-figure';
import { applyTransform, type IllustrationSource } from '../toolkit';

/** The bottom edge crops both figures at the chest. */
export default {
  viewBox: { x: 0, y: 0, width: 720, height: 400 },
  pixelWidth: 720,
  draw: () => [
    applyTransform({ x: 520, y: 438, scale: 0.92 }, drawFigure(nova, 'wave')),
    applyTransform({ x: 240, y: 445 }, drawFigure(pickle, 'talk')),
  ],
} satisfies IllustrationSource;
