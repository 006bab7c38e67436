import {
  applyTransform,
  buildEllipse,
  buildSymmetric,
  drawBead,
  drawFill,
  drawFlat,
  drawPair,
  drawThread,
  drawTrimmed,
  FELT,
  mapValues,
  THREAD,
  type Eyes,
  type Markup,
  type Mouths,
  type Transform,
} from '../toolkit';

export const MOUTH_COLOR = '#5C1F28';
export const TONGUE_COLOR = '#F2807E';

const SMILE_LINE = 'M-21,1C-12,16 12,16 21,1';
const MUZZLE_LINE = 'M-25,0C-20,13 -4,12 0,-1C4,12 20,13 25,0';
const MID_MOUTH = buildSymmetric('0,-1 8,0 15,-3 20,-2 24,6 12,18 0,18');
const OPEN_MOUTH = buildSymmetric('0,-2 9,-1 18,-6 24,-4 30,12 18,33 0,33');
const TONGUE = buildSymmetric('0,17 5,12 14,14 15,22 11,28 6,31 0,31');

function transformStates<State extends string>(
  transform: Transform,
  states: Record<State, Markup>,
): Record<State, Markup> {
  return mapValues(states, markup => applyTransform(transform, markup));
}

/** `transform` positions the centre of the upper lip. `teeth` appear while the mouth is not closed. */
export function drawSmileMouths(
  transform: Transform,
  teeth: Markup = [],
): Mouths {
  return transformStates(transform, {
    closed: drawThread(SMILE_LINE, THREAD.dark, 3.8),
    mid: [
      drawTrimmed(MID_MOUTH, MOUTH_COLOR),
      drawTrimmed(buildEllipse(0, 12.5, 9.5, 4.5), TONGUE_COLOR),
      teeth,
    ],
    open: [
      drawTrimmed(OPEN_MOUTH, MOUTH_COLOR),
      drawTrimmed(TONGUE, TONGUE_COLOR),
      teeth,
    ],
  });
}

/** Like `drawSmileMouths`, with the split upper lip of an animal. */
export function drawMuzzleMouths(transform: Transform, teeth?: Markup): Mouths {
  return {
    ...drawSmileMouths(transform, teeth),
    closed: applyTransform(
      transform,
      drawThread(MUZZLE_LINE, THREAD.dark, 3.8),
    ),
  };
}

/** Draws a mouth of any `outline`, with the paths `tongue` and `teeth` clipped to it. */
export function drawMouthCavity(
  outline: string,
  tongue: string,
  teeth = '',
): Markup {
  return drawTrimmed(outline, MOUTH_COLOR, [
    drawFill(tongue, TONGUE_COLOR),
    drawFill(teeth, FELT.white),
  ]);
}

export function drawClosedEye(
  x: number,
  y: number,
  radius: number,
  color: string = THREAD.dark,
): Markup {
  return drawThread(
    `M${x - radius},${y}q${radius},${radius * 1.1} ${2 * radius},0`,
    color,
    4.2,
  );
}

/** The eyes are at `x` and `-x`. Beads are not reflected, so that their highlights agree. */
export function drawBeadEyes(x: number, y: number, radius: number): Eyes {
  return {
    open: [drawBead(-x, y, radius), drawBead(x, y, radius)],
    closed: drawPair(drawClosedEye(x, y, radius)),
  };
}

export function drawLashedEyes(x: number, y: number): Eyes {
  const lashes = {
    open: 'M11,-8l10,-6M14,-1l10,-1',
    closed: 'M12,3l8,5M6,7l4,8',
  };
  return mapValues(drawBeadEyes(x, y, 14.5), (eyes, state) => [
    eyes,
    drawPair(
      applyTransform({ x, y }, drawThread(lashes[state], '#2B1A18', 2.6)),
    ),
  ]);
}

/** Beads on white felt of `radius`. Closed eyes are covered by lids of `lidColor`. */
export function drawWideEyes(
  x: number,
  y: number,
  radius: number,
  lidColor: string,
): Eyes {
  const outline = buildEllipse(x, y, radius, radius * 1.08);
  const pupils = drawBeadEyes(
    x - radius / 8,
    y + radius / 12,
    radius * 0.62,
  ).open;
  return {
    open: [drawPair(drawTrimmed(outline, FELT.white)), pupils],
    closed: drawPair(
      drawTrimmed(outline, lidColor),
      drawClosedEye(x, y + 2, radius * 0.75),
    ),
  };
}

export function drawCheeks(
  x: number,
  y: number,
  radius = 18,
  color: string = FELT.blush,
): Markup {
  return drawPair(drawFlat(buildEllipse(x, y, radius, radius * 0.78), color));
}
