import type { MouthShape } from '../../../src/project/schema/character';
import type { Aspect } from '../../../src/project/schema/project';
import meadow from '../backdrops/meadow';
import juniper from '../puppets/juniper';
import { drawStandingFigure } from '../rig/draw-figure';
import { drawMuzzleMouths } from '../rig/face';
import {
  applyTransform,
  buildEllipse,
  drawSewn,
  FELT,
  THREAD,
  type IllustrationSource,
} from '../toolkit';
import { BACKDROP_VIEW_BOXES } from './landscape';

const MOUTH_OFFSETS: Record<MouthShape, number> = {
  closed: -6,
  mid: -11,
  open: -21,
};

/** A miniature scene in the proportions of `aspect`. */
export function createAspectSample(
  aspect: Aspect,
  pixelWidth: number,
): IllustrationSource {
  const viewBox = BACKDROP_VIEW_BOXES[aspect];
  const { width, height } = viewBox;
  const figureTransform = {
    x: width / 2,
    y: height * 0.92,
    scale: Math.min(1.2, height / 760),
  };
  return {
    viewBox,
    pixelWidth,
    draw: () => [
      meadow.draw(viewBox),
      applyTransform(figureTransform, drawStandingFigure(juniper, 'rest')),
    ],
  };
}

export function createMouthBadge(shape: MouthShape): IllustrationSource {
  return {
    viewBox: { x: -80, y: -80, width: 160, height: 160 },
    pixelWidth: 240,
    draw: () => [
      drawSewn(buildEllipse(0, 0, 68), FELT.cream, { thread: THREAD.tan }),
      drawMuzzleMouths({ y: MOUTH_OFFSETS[shape], scale: 1.5 })[shape],
    ],
  };
}
