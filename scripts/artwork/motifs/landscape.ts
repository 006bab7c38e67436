import type { Rect, Size } from '../../../src/geometry/rect';
import type { Aspect } from '../../../src/project/schema/project';
import { createRandom } from '../../support/random';
import { drawTexture } from '../felt/textures';
import {
  applyTransform,
  buildRect,
  buildRepeated,
  drawFill,
  mapRange,
  type Markup,
} from '../toolkit';

/** The area that a backdrop composes, in art units. */
export const BACKDROP_VIEW_BOXES: Record<Aspect, Rect> = {
  '16:9': { x: 0, y: 0, width: 1120, height: 630 },
  '9:16': { x: 0, y: 0, width: 630, height: 1120 },
  '1:1': { x: 0, y: 0, width: 760, height: 760 },
  '4:5': { x: 0, y: 0, width: 700, height: 875 },
};

/** Distance by which full-width pieces extend past the frame, which hides their side seams. */
const BLEED = 40;

export function isLandscape({ width, height }: Size): boolean {
  return width > height;
}

/** Fills the whole frame. */
export function drawSheet({ width, height }: Size, color: string): Markup {
  const path = buildRect(
    -BLEED,
    -BLEED,
    width + 2 * BLEED,
    height + 2 * BLEED,
    0,
  );
  return [drawFill(path, color), drawTexture(path, color)];
}

/** Returns the area below a smooth curve through `baseY + offset` for evenly spaced `offsets`. */
export function buildHill(
  { width, height }: Size,
  baseY: number,
  offsets: readonly number[],
): string {
  const levels = offsets.map(offset => baseY + offset);
  const step = (width + 2 * BLEED) / (levels.length - 1);
  const slopes = buildRepeated(levels.length - 1, index => {
    const rise = levels[index + 1] - levels[index];
    return `c${step * 0.45},0 ${step * 0.55},${rise} ${step},${rise}`;
  });
  return `M${-BLEED},${levels[0]}${slopes}V${height + BLEED}H${-BLEED}Z`;
}

/** Returns the area below the horizontal line at `top`. */
export function buildFloor(size: Size, top: number): string {
  return buildHill(size, top, [0, 0]);
}

/** Draws one motif at a random position in each cell of a grid over `area`. Cells are about `spacing` wide. */
export function drawScattered(
  area: Rect,
  spacing: number,
  drawMotif: (index: number) => Markup,
): Markup {
  const getRandom = createRandom(JSON.stringify([area, spacing]));
  const columnCount = Math.max(1, Math.round(area.width / spacing));
  const rowCount = Math.max(1, Math.round(area.height / spacing));
  return mapRange(columnCount * rowCount, index => {
    const column = (index % columnCount) + 0.1 + getRandom() * 0.8;
    const row = Math.floor(index / columnCount) + 0.1 + getRandom() * 0.8;
    return applyTransform(
      {
        x: area.x + (column / columnCount) * area.width,
        y: area.y + (row / rowCount) * area.height,
        scale: 0.7 + getRandom() * 0.5,
      },
      drawMotif(index),
    );
  });
}

/** Returns the area below a row of wave crests at `top`. `phase` shifts them left, in wavelengths. */
export function buildWaves(
  { width, height }: Size,
  top: number,
  wavelength: number,
  phase: number,
): string {
  const left = -BLEED - phase * wavelength;
  const troughs = buildRepeated(
    Math.ceil((width + BLEED - left) / wavelength),
    () => `q${wavelength / 2},${wavelength * 0.3} ${wavelength},0`,
  );
  return `M${left},${top}${troughs}V${height + BLEED}H${left}Z`;
}
