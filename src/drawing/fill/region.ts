// Sets of pixels as horizontal spans. Rows are computed when they are first
// read, so a small fill never scans the rest of the canvas.
import type { Size } from '../../geometry/rect';

/** Ascending x coordinates in pairs: the first pixel of a span, and the pixel after its last. */
export type Spans = readonly number[];

/** Returns the spans of row `y`. A row outside the canvas is empty. */
export type Region = (y: number) => Spans;

const NO_SPANS: Spans = [];

export function createRegion(
  { height }: Size,
  computeRow: (y: number) => Spans,
): Region {
  const rows = new Array<Spans | undefined>(height);
  return y => (y < 0 || y >= height ? NO_SPANS : (rows[y] ??= computeRow(y)));
}

/** Appends a span that starts at or after the last one, and joins the two if they touch. */
export function appendSpan(spans: number[], start: number, end: number): void {
  const lastIndex = spans.length - 1;
  if (lastIndex < 0 || start > spans[lastIndex]) {
    spans.push(start, end);
  } else if (end > spans[lastIndex]) {
    spans[lastIndex] = end;
  }
}

export function uniteSpans(first: Spans, second: Spans): Spans {
  if (first.length === 0) {
    return second;
  }
  const spans: number[] = [];
  let firstIndex = 0;
  let secondIndex = 0;
  while (firstIndex < first.length || secondIndex < second.length) {
    if (
      secondIndex === second.length ||
      (firstIndex < first.length && first[firstIndex] < second[secondIndex])
    ) {
      appendSpan(spans, first[firstIndex], first[firstIndex + 1]);
      firstIndex += 2;
    } else {
      appendSpan(spans, second[secondIndex], second[secondIndex + 1]);
      secondIndex += 2;
    }
  }
  return spans;
}

export function subtractSpans(spans: Spans, removed: Spans): Spans {
  const remaining: number[] = [];
  let removedIndex = 0;
  for (let index = 0; index < spans.length; index += 2) {
    let start = spans[index];
    const end = spans[index + 1];
    while (removedIndex < removed.length && removed[removedIndex] < end) {
      if (removed[removedIndex] > start) {
        remaining.push(start, removed[removedIndex]);
      }
      start = Math.max(start, removed[removedIndex + 1]);
      if (start > end) {
        break;
      }
      removedIndex += 2;
    }
    if (start < end) {
      remaining.push(start, end);
    }
  }
  return remaining;
}

export function subtractRegion(
  size: Size,
  region: Region,
  removed: Region,
): Region {
  return createRegion(size, y => {
    const spans = region(y);
    return spans.length === 0 ? spans : subtractSpans(spans, removed(y));
  });
}

export function invertRegion(size: Size, region: Region): Region {
  return subtractRegion(size, () => [0, size.width], region);
}

/** Adds every pixel that is within `radius` of the region on both axes. */
export function dilateRegion(
  size: Size,
  region: Region,
  radius: number,
): Region {
  const widened = createRegion(size, y => {
    const spans = region(y);
    const widenedSpans: number[] = [];
    for (let index = 0; index < spans.length; index += 2) {
      appendSpan(
        widenedSpans,
        Math.max(0, spans[index] - radius),
        Math.min(size.width, spans[index + 1] + radius),
      );
    }
    return widenedSpans;
  });
  return createRegion(size, y => {
    let spans = widened(y - radius);
    for (let row = y - radius + 1; row <= y + radius; row++) {
      spans = uniteSpans(spans, widened(row));
    }
    return spans;
  });
}
