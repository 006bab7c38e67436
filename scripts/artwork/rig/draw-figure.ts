import type { MouthShape } from '../../../src/project/schema/character';
import { drawShadow } from '../felt/edges';
import {
  applyMatrix,
  applyTransform,
  buildEllipse,
  type Figure,
  type Markup,
} from '../toolkit';
import { POSES, type PoseName } from './poses';
import { createSegments } from './skeleton';

const ANKLE_HEIGHT = 41;
const MOUTH_BY_POSE: Record<PoseName, MouthShape> = {
  rest: 'closed',
  wave: 'mid',
  jump: 'open',
  dance: 'open',
  talk: 'open',
  present: 'mid',
};

/** Draws the whole figure with its pelvis at the origin. */
export function drawFigure(figure: Figure, poseName: PoseName): Markup {
  const parts = figure.drawParts();
  const face = [parts.eyes.open, parts.mouths[MOUTH_BY_POSE[poseName]]];
  return createSegments(parts, figure.proportions, POSES[poseName]).map(
    ({ id, matrix, artwork }) =>
      applyMatrix(matrix, id === 'head' ? [artwork, face] : artwork),
  );
}

/** Draws the figure on a ground shadow, with its soles at the origin. */
export function drawStandingFigure(figure: Figure, poseName: PoseName): Markup {
  const { hip, upperLegLength, lowerLegLength } = figure.proportions;
  const pelvisHeight = hip.y + upperLegLength + lowerLegLength + ANKLE_HEIGHT;
  return [
    drawShadow(buildEllipse(0, 0, 125, 18), {
      offsetY: -2,
      blur: 8,
      opacity: 0.32,
    }),
    applyTransform({ y: -pelvisHeight }, drawFigure(figure, poseName)),
  ];
}
