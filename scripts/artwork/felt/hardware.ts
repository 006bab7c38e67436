import {
  applyTransform,
  drawFill,
  drawStroke,
  type Markup,
} from '../svg/markup';
import { buildEllipse } from '../svg/paths';
import { drawShadow, type Shadow } from './edges';
import { FELT } from './palette';

const SHADOW: Shadow = { offsetY: 1.2, blur: 1, opacity: 0.5 };

export const HARDWARE_GRADIENTS = `
  <radialGradient id="bead" cx=".4" cy=".3" r=".8">
    <stop stop-color="#54403C"/>
    <stop offset=".6" stop-color="#1C1214"/>
    <stop offset="1" stop-color="#32201E"/>
  </radialGradient>
  <linearGradient id="gloss" x2=".5" y2="1">
    <stop stop-color="#FFFFFF" stop-opacity=".25"/>
    <stop offset=".5" stop-color="#FFFFFF" stop-opacity="0"/>
    <stop offset="1" stop-opacity=".15"/>
  </linearGradient>`;

/** Dark polished plastic, without highlights. */
export function drawPlastic(path: string): Markup {
  return [drawShadow(path, SHADOW), drawFill(path, 'url(#bead)')];
}

export function drawBead(x: number, y: number, radius: number): Markup {
  return applyTransform(
    { x, y, scale: radius / 10 },
    drawPlastic(buildEllipse(0, 0, 10, 11)),
    drawFill(buildEllipse(-3.2, -4.2, 3.2, 3), '#FFFFFF'),
    drawFill(buildEllipse(3.8, 4.2, 1.4), '#FFFFFF', 0.65),
  );
}

export function drawButton(
  x: number,
  y: number,
  radius: number,
  color: string,
  threadColor: string = FELT.cream,
): Markup {
  const disc = buildEllipse(0, 0, 10);
  const recess = buildEllipse(0, 0, 7.3);
  const highlight = 'M-8,-3A8.6,8.6 0 0 1 -2,-8.4';
  const holeOffsets = [-2.6, 2.6];
  const holes = holeOffsets
    .flatMap(holeX => holeOffsets.map(holeY => buildEllipse(holeX, holeY, 1.3)))
    .join('');
  return applyTransform(
    { x, y, scale: radius / 10 },
    drawShadow(disc, SHADOW),
    drawFill(disc, color),
    drawFill(disc, 'url(#gloss)'),
    drawFill(recess, '#000000', 0.08),
    drawStroke(recess, '#000000', 0.8, 0.22),
    drawStroke(highlight, '#FFFFFF', 1, 0.7),
    drawFill(holes, '#1E100C', 0.75),
    drawStroke('M-2.6,-2.6L2.6,2.6M2.6,-2.6L-2.6,2.6', threadColor, 1.4),
  );
}
