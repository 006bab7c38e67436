import type { Point } from '../../geometry/point';
import type { Size } from '../../geometry/rect';
import { getPixelDifference } from '../raster/pixel-color';
import { getPixel, type Raster } from '../raster/raster';
import {
  appendSpan,
  createRegion,
  dilateRegion,
  invertRegion,
  type Region,
  type Spans,
  subtractRegion,
  uniteSpans,
} from './region';
import type { TimeSlicer } from '../../render/time-slicer';

/** Lines are thickened by this on each side, which closes gaps of up to twice as many pixels. */
const GAP_RADIUS = 2;

export interface FillArea {
  interior: Region;
  /** The line pixels that touch the interior. */
  border: Region;
}

function findMatchingSpans(
  row: Uint32Array,
  seedPixel: number,
  maxDifference: number,
): Spans {
  const spans: number[] = [];
  const width = row.length;
  let x = 0;
  while (x < width) {
    const start = x;
    const pixel = row[x];
    do {
      x++;
    } while (x < width && row[x] === pixel);
    if (getPixelDifference(pixel, seedPixel) <= maxDifference) {
      appendSpan(spans, start, x);
    }
  }
  return spans;
}

/** Returns the index of the first span that ends after `x`. */
function findSpanIndex(spans: Spans, x: number): number {
  let low = 0;
  let high = spans.length / 2;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (spans[middle * 2 + 1] > x) {
      high = middle;
    } else {
      low = middle + 1;
    }
  }
  return low * 2;
}

/** Returns the 4-connected components of `region` that overlap `seeds`. */
async function findComponents(
  size: Size,
  region: Region,
  seeds: Region,
  slicer: TimeSlicer,
): Promise<Region> {
  const visitedFlags = new Array<Uint8Array | undefined>(size.height);
  const stack: { y: number; start: number; end: number }[] = [];
  const visitOverlaps = (y: number, start: number, end: number): void => {
    const spans = region(y);
    for (
      let index = findSpanIndex(spans, start);
      index < spans.length && spans[index] < end;
      index += 2
    ) {
      const flags = (visitedFlags[y] ??= new Uint8Array(spans.length / 2));
      if (flags[index / 2] === 0) {
        flags[index / 2] = 1;
        stack.push({ y, start: spans[index], end: spans[index + 1] });
      }
    }
  };

  await slicer.visitRows(size.height, y => {
    const spans = seeds(y);
    for (let index = 0; index < spans.length; index += 2) {
      visitOverlaps(y, spans[index], spans[index + 1]);
    }
  });
  for (let span = stack.pop(); span !== undefined; span = stack.pop()) {
    visitOverlaps(span.y - 1, span.start, span.end);
    visitOverlaps(span.y + 1, span.start, span.end);
    if (slicer.isSliceOver()) {
      await slicer.yieldThread();
    }
  }
  return createRegion(size, y => {
    const flags = visitedFlags[y];
    return flags === undefined
      ? []
      : region(y).filter((_, index) => flags[index >> 1] === 1);
  });
}

/**
 * Finds the area of similar colour around `seed`. `image` covers the canvas.
 * The fill spreads only where a 5x5 square fits, so it passes no small gap, and
 * then takes the adjoining pixels that are too narrow for the square, such as corners.
 */
export async function findFillArea(
  image: Raster,
  seed: Point,
  maxDifference: number,
  slicer: TimeSlicer,
): Promise<FillArea> {
  const size = image.bounds;
  const seedPixel = getPixel(image, seed.x, seed.y);
  const seedRegion = createRegion(size, y =>
    y === seed.y ? [seed.x, seed.x + 1] : [],
  );
  const matching = createRegion(size, y =>
    findMatchingSpans(
      image.pixels.subarray(y * size.width, (y + 1) * size.width),
      seedPixel,
      maxDifference,
    ),
  );
  const squareCenters = invertRegion(
    size,
    dilateRegion(size, invertRegion(size, matching), GAP_RADIUS),
  );
  const narrow = subtractRegion(
    size,
    matching,
    dilateRegion(size, squareCenters, GAP_RADIUS),
  );

  const reachedCenters = await findComponents(
    size,
    squareCenters,
    dilateRegion(size, seedRegion, GAP_RADIUS),
    slicer,
  );
  const wide = dilateRegion(size, reachedCenters, GAP_RADIUS);
  const wideWithNeighbors = dilateRegion(size, wide, 1);
  const reachedNarrow = await findComponents(
    size,
    narrow,
    y => uniteSpans(wideWithNeighbors(y), seedRegion(y)),
    slicer,
  );

  const interior = createRegion(size, y =>
    uniteSpans(wide(y), reachedNarrow(y)),
  );
  return {
    interior,
    border: subtractRegion(size, dilateRegion(size, interior, 1), matching),
  };
}
