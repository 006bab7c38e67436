import type { Rect } from '../../geometry/rect';
import type { Bitmap } from '../../project/schema/layer';
import { intersectRects, uniteRects } from './pixel-rect';

/**
 * A rectangle of canvas pixels; everything outside it is transparent. A raster
 * that a drawing holds is never modified, so history and autosave can share it.
 */
export interface Raster {
  bounds: Rect;
  /** Premultiplied 0xAABBGGRR, row by row. The array spans its whole buffer. */
  pixels: Uint32Array;
}

/** A stored PNG with a low-resolution copy, which is displayed but never edited. */
export interface ReducedRaster extends Bitmap {
  /** Its origin is (0, 0). It is drawn scaled to `bounds`. */
  preview: Raster;
}

export type LayerRaster = Raster | ReducedRaster;

export function isRaster(source: Raster | Bitmap | null): source is Raster {
  return source !== null && 'pixels' in source;
}

export function omitPreview({ file, bounds }: Bitmap): Bitmap {
  return { file, bounds };
}

export function getDisplayRaster(raster: LayerRaster): Raster {
  return isRaster(raster) ? raster : raster.preview;
}

export function getPixel(raster: Raster | null, x: number, y: number): number {
  if (raster === null) {
    return 0;
  }
  const { bounds, pixels } = raster;
  const column = x - bounds.x;
  const row = y - bounds.y;
  return column >= 0 && column < bounds.width && row >= 0 && row < bounds.height
    ? pixels[row * bounds.width + column]
    : 0;
}

/** Overwrites the part of `target` that `source` overlaps. */
function copyPixels(source: Raster, target: Raster): void {
  const overlap = intersectRects(source.bounds, target.bounds);
  if (overlap === null) {
    return;
  }
  const getStartIndex = ({ x, y, width }: Rect): number =>
    (overlap.y - y) * width + overlap.x - x;
  let sourceIndex = getStartIndex(source.bounds);
  let targetIndex = getStartIndex(target.bounds);
  for (let row = 0; row < overlap.height; row++) {
    target.pixels.set(
      source.pixels.subarray(sourceIndex, sourceIndex + overlap.width),
      targetIndex,
    );
    sourceIndex += source.bounds.width;
    targetIndex += target.bounds.width;
  }
}

/** Returns a copy that is cropped or padded to `bounds`. */
export function copyRaster(raster: Raster | null, bounds: Rect): Raster {
  const copy = {
    bounds,
    pixels: new Uint32Array(bounds.width * bounds.height),
  };
  if (raster !== null) {
    copyPixels(raster, copy);
  }
  return copy;
}

/** Like `copyRaster`, but returns `raster` itself if it has `bounds`. The result must not be modified. */
export function cropRaster(raster: Raster | null, bounds: Rect): Raster {
  return raster !== null &&
    raster.bounds.x === bounds.x &&
    raster.bounds.y === bounds.y &&
    raster.bounds.width === bounds.width &&
    raster.bounds.height === bounds.height
    ? raster
    : copyRaster(raster, bounds);
}

function isLineBlank(
  pixels: Uint32Array,
  startIndex: number,
  stride: number,
  pixelCount: number,
): boolean {
  const endIndex = startIndex + stride * pixelCount;
  for (let index = startIndex; index < endIndex; index += stride) {
    if (pixels[index] !== 0) {
      return false;
    }
  }
  return true;
}

/** Crops to the content, reading only the margins. Returns null for a blank raster. */
export function trimRaster(raster: Raster): Raster | null {
  const { pixels, bounds } = raster;
  const { width, height } = bounds;
  let [left, top, right, bottom] = [0, 0, width, height];
  while (top < bottom && isLineBlank(pixels, top * width, 1, width)) {
    top++;
  }
  if (top === bottom) {
    return null;
  }
  while (isLineBlank(pixels, (bottom - 1) * width, 1, width)) {
    bottom--;
  }
  while (isLineBlank(pixels, top * width + left, width, bottom - top)) {
    left++;
  }
  while (isLineBlank(pixels, top * width + right - 1, width, bottom - top)) {
    right--;
  }
  const content = {
    x: bounds.x + left,
    y: bounds.y + top,
    width: right - left,
    height: bottom - top,
  };
  return content.width === width && content.height === height
    ? raster
    : copyRaster(raster, content);
}

/** Returns `raster` with the area of each patch replaced, trimmed. `patches` is not empty. */
export function patchRaster(
  raster: Raster | null,
  patches: readonly Raster[],
): Raster | null {
  const patchBounds = patches.map(patch => patch.bounds).reduce(uniteRects);
  const result = copyRaster(raster, uniteRects(patchBounds, raster?.bounds));
  patches.forEach(patch => copyPixels(patch, result));
  return trimRaster(result);
}
