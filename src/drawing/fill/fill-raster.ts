import type { Point } from '../../geometry/point';
import { convertToRect, type Rect, type Size } from '../../geometry/rect';
import { convertToPixel } from '../raster/pixel-color';
import { uniteRects } from '../raster/pixel-rect';
import {
  copyRaster,
  cropRaster,
  type Raster,
  trimRaster,
} from '../raster/raster';
import { findFillArea } from './find-fill-area';
import {
  createEdgeTracer,
  getSeedFraction,
  replaceSeedFraction,
} from './line-edge';
import { TimeSlicer } from '../../render/time-slicer';

export const MAX_TOLERANCE = 100;

export interface FillOptions {
  /** A whole pixel inside the canvas. */
  seed: Point;
  color: string;
  /** From 0, the seed's exact colour, to `MAX_TOLERANCE`, any colour. */
  tolerance: number;
}

export interface FillSources {
  canvasSize: Size;
  /** The layer that receives the fill. */
  active: Raster | null;
  /** The visible layers up to and including the active one. */
  lower: Raster | null;
  /** All visible layers. Their lines bound the fill. */
  visible: Raster | null;
}

export interface FillResult {
  raster: Raster | null;
  dirtyRect: Rect;
}

/** Returns the active layer after a bucket fill. */
export async function fillRaster(
  sources: FillSources,
  { seed, color, tolerance }: FillOptions,
  slicer = new TimeSlicer(),
): Promise<FillResult> {
  const canvasRect = convertToRect(sources.canvasSize);
  const { width, height } = canvasRect;
  const active = cropRaster(sources.active, canvasRect);
  const lower =
    sources.lower === sources.active
      ? active
      : cropRaster(sources.lower, canvasRect);
  const visible =
    sources.visible === sources.lower
      ? lower
      : cropRaster(sources.visible, canvasRect);
  const output = copyRaster(sources.active, canvasRect);
  const fillPixel = convertToPixel(color);
  const seedIndex = seed.y * width + seed.x;

  let [left, top, right, bottom] = [width, height, 0, 0];
  const writeSpan = (
    y: number,
    start: number,
    end: number,
    pixel: number,
  ): void => {
    output.pixels.fill(pixel, y * width + start, y * width + end);
    left = Math.min(left, start);
    right = Math.max(right, end);
    top = Math.min(top, y);
    bottom = Math.max(bottom, y + 1);
  };
  const traceEdge = createEdgeTracer(
    visible,
    visible.pixels[seedIndex],
    (index, peakIndex) => {
      // A line on a lower layer would be covered, so its edge is repeated on the active layer.
      const { pixels } =
        active.pixels[peakIndex] === active.pixels[seedIndex] ? lower : active;
      const fraction = getSeedFraction(
        pixels[index],
        pixels[seedIndex],
        pixels[peakIndex],
      );
      if (fraction > 0) {
        const x = index % width;
        writeSpan(
          (index - x) / width,
          x,
          x + 1,
          replaceSeedFraction(
            pixels[index],
            pixels[seedIndex],
            fillPixel,
            fraction,
          ),
        );
      }
    },
  );

  const { interior, border } = await findFillArea(
    visible,
    seed,
    (tolerance * 255) / MAX_TOLERANCE,
    slicer,
  );
  await slicer.visitRows(height, y => {
    const interiorSpans = interior(y);
    for (let index = 0; index < interiorSpans.length; index += 2) {
      writeSpan(y, interiorSpans[index], interiorSpans[index + 1], fillPixel);
    }
    const borderSpans = border(y);
    for (let index = 0; index < borderSpans.length; index += 2) {
      for (let x = borderSpans[index]; x < borderSpans[index + 1]; x++) {
        traceEdge(y * width + x);
      }
    }
  });

  const dirtyRect = {
    x: left,
    y: top,
    width: right - left,
    height: bottom - top,
  };
  return {
    raster: trimRaster(
      cropRaster(output, uniteRects(dirtyRect, sources.active?.bounds)),
    ),
    dirtyRect,
  };
}
