import {
  buildEllipse,
  buildRect,
  buildTube,
  drawCrossStitch,
  drawDots,
  drawFlat,
  drawPadded,
  drawSewn,
  drawThread,
  FELT,
  getTonalThread,
  mixColors,
  type Markup,
  type PuppetParts,
} from '../toolkit';
import type { Proportions } from './proportions';

export const HAND =
  'M0,-10C-14,-10 -22,2 -22,16C-22,31 -13,39 -1,39C8,39 14,34 17,27C27,28 34,19 30,12C27,7 22,7 18,5C16,-4 10,-10 0,-10Z';
export const FOOT =
  'M0,-8C12,-8 20,0 24,6C42,7 52,17 52,28C52,38 42,41 18,41C-14,41 -25,40 -25,22C-25,4 -16,-8 0,-8Z';
const BOOT =
  'M-23,-22C-8,-26 8,-26 23,-22C24,-12 23,-2 25,6C42,7 52,17 52,28C52,38 42,40 18,40C-14,40 -25,41 -25,24C-24,4 -24,-6 -23,-22Z';

/** Both ends are semicircles about the joints, so no rotation opens a gap. */
export function buildLimb(
  length: number,
  startRadius: number,
  endRadius: number,
): string {
  return buildTube(`M0,0V${length}`, startRadius, endRadius);
}

interface LimbStyle {
  color: string;
  /** Colour of the forearm or shin. The default is `color`. */
  lowerColor?: string;
  thread?: string;
  /** Scales the width. */
  thickness?: number;
  /** Replaces the seam and the pivot. */
  inlay?: Markup;
  /** Replaces the cross stitch at the joint. */
  pivot?: Markup;
}

function drawLimbSegment(
  path: string,
  color: string,
  style: LimbStyle,
): Markup {
  const {
    inlay,
    thread = getTonalThread(color),
    pivot = drawCrossStitch(thread),
  } = style;
  if (inlay) {
    return drawPadded(path, color, { inlay });
  }
  return [
    drawSewn(path, color, { thread, inset: 5.5, stitchScale: 0.85 }),
    pivot,
  ];
}

export function drawArms(
  { upperArmLength, lowerArmLength }: Proportions,
  style: LimbStyle,
): Pick<PuppetParts, 'upperArm' | 'lowerArm'> {
  const { color, lowerColor = color, thickness = 1 } = style;
  const upperPath = buildLimb(
    upperArmLength,
    21.5 * thickness,
    18.5 * thickness,
  );
  const lowerPath = buildLimb(
    lowerArmLength - 6,
    19.5 * thickness,
    17.5 * thickness,
  );
  return {
    upperArm: drawLimbSegment(upperPath, color, style),
    lowerArm: drawLimbSegment(lowerPath, lowerColor, style),
  };
}

export function drawLegs(
  { upperLegLength, lowerLegLength }: Proportions,
  style: LimbStyle,
): Pick<PuppetParts, 'upperLeg' | 'lowerLeg'> {
  const { color, lowerColor = color, thickness = 1 } = style;
  const upperPath = buildLimb(
    upperLegLength,
    27.5 * thickness,
    21.5 * thickness,
  );
  const lowerPath = buildLimb(
    lowerLegLength,
    22.5 * thickness,
    19.5 * thickness,
  );
  return {
    upperLeg: drawLimbSegment(upperPath, color, style),
    lowerLeg: drawLimbSegment(lowerPath, lowerColor, style),
  };
}

export function drawHand(color: string): Markup {
  const fingerLines = 'M2,27L2,36M-9,26L-10,34';
  return [
    drawPadded(HAND, color),
    drawThread(fingerLines, mixColors(color, '#2A1208', 0.35), 2),
  ];
}

export function drawPaw(color: string, padColor: string): Markup {
  return [
    drawPadded(HAND, color),
    drawFlat(buildEllipse(-2, 13, 9, 8), padColor),
    drawDots(padColor, [7, 27, 3.6], [-3, 30, 3.6], [-12, 25, 3.6]),
  ];
}

export function drawFoot(color: string, threadColor: string): Markup {
  const toeLines = 'M22,26Q25,31 23,38M36,23Q40,29 38,36';
  return [drawPadded(FOOT, color), drawThread(toeLines, threadColor, 2.4)];
}

export function drawClawedFoot(color: string): Markup {
  const claws = [8, 25, 41].map((x, index) =>
    drawFlat(buildEllipse(x, 34 - index * 1.5, 6.5, 8), FELT.cream),
  );
  return [drawPadded(FOOT, color), claws];
}

export function drawBoot(color: string, soleColor: string): Markup {
  return [
    drawSewn(BOOT, color, { inset: 6 }),
    drawFlat(buildRect(-27, 31, 81, 12, 6), soleColor),
  ];
}
