import type { Point } from '../../geometry/point';
import type { Size } from '../../geometry/rect';
import { getPixel, type Raster } from '../raster/raster';
import {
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

/** Returns the pixels of which no channel differs from `seedPixel` by more than `maxDifference`. */
function findMatchingRegion(
  { bounds, pixels }: Raster,
  seedPixel: number,
  maxDifference: number,
): Region {
  // In grain, every pixel differs from its neighbour. Lookup tables avoid a function call for each.
  const [redFlags, greenFlags, blueFlags, alphaFlags] = [0, 8, 16, 24].map(
    shift =>
      Uint8Array.from({ length: 256 }, (_, value) =>
        Number(
          Math.abs(value - ((seedPixel >>> shift) & 0xff)) <= maxDifference,
        ),
      ),
  );
  return createRegion(bounds, y => {
    const { width } = bounds;
    // Signed values stay integers in the interpreter, which speeds up the bit operations.
    const row = new Int32Array(
      pixels.buffer,
      y * width * pixels.BYTES_PER_ELEMENT,
      width,
    );
    const spans: number[] = [];
    let previousFlag = 0;
    let x = 0;
    while (x < width) {
      const pixel = row[x];
      const flag =
        alphaFlags[pixel >>> 24] &&
        redFlags[pixel & 0xff] &&
        greenFlags[(pixel >> 8) & 0xff] &&
        blueFlags[(pixel >> 16) & 0xff];
      if (flag !== previousFlag) {
        spans.push(x);
        previousFlag = flag;
      }
      do {
        x++;
      } while (x < width && row[x] === pixel);
    }
    if (previousFlag === 1) {
      spans.push(width);
    }
    return spans;
  });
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
  const matching = findMatchingRegion(image, seedPixel, maxDifference);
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
