import type { Checkpoint } from '../checkpoint';
import { findBestIndex } from '../find-best';
import type { PixelGrid } from '../mask/mask';
import {
  listRuns,
  measureWeight,
  type Run,
  type ScanAxis,
  scoreSlopes,
  SLOPES,
} from './scanline-runs';
import { findMedian } from './statistics';

/** Paper is ruled if this many parallel lines each cross this fraction of the photo. */
const MIN_LINE_COUNT = 6;
const MIN_LINE_FRACTION = 0.5;
/** Parallel lines with a greater weight are drawn stripes. */
const MAX_RULING_WEIGHT = 240;
/** A stroke on a ruled line raises its weight by at least this factor. */
const MIN_STROKE_FACTOR = 1.4;
/** A margin line crosses this fraction of the photo, and has at most this multiple of the ruling's weight. */
const MIN_MARGIN_FRACTION = 0.4;
const MAX_MARGIN_FACTOR = 2;

/** Adjacent scanlines count as one line, so a filled area does too. */
function countLines(runs: readonly Run[], minLength: number): number {
  const lengths = new Map<number, number>();
  const getLength = (index: number): number => lengths.get(index) ?? 0;
  for (const { scanlineIndex, pixelIndices } of runs) {
    lengths.set(scanlineIndex, getLength(scanlineIndex) + pixelIndices.length);
  }
  return [...lengths.keys()].filter(
    index => getLength(index) >= minLength && getLength(index - 1) < minLength,
  ).length;
}

/** Returns the weight of the ruling that `runs` form, or 0 if they form none. */
function findRulingWeight(runs: readonly Run[], axis: ScanAxis): number {
  const weights = runs
    .map(run => run.weight)
    .filter(weight => weight <= MAX_RULING_WEIGHT);
  const lineCount = countLines(runs, MIN_LINE_FRACTION * axis.length);
  return Math.min(lineCount, weights.length) >= MIN_LINE_COUNT
    ? findMedian(weights)
    : 0;
}

/** A margin line is alone in its direction, and has a weight of its own. */
function isMarginLine(
  { axis, pixelIndices, weight }: Run,
  rulingWeight: number,
): boolean {
  return (
    pixelIndices.length >= MIN_MARGIN_FRACTION * axis.length &&
    weight < MAX_MARGIN_FACTOR * rulingWeight
  );
}

/** Returns the contrasts with 0 for the lines of ruled or squared paper, except under a stroke. */
export async function eraseRuledLines(
  { width, height, values }: PixelGrid<Uint8Array>,
  threshold: number,
  checkpoint: Checkpoint,
): Promise<Uint8Array> {
  const axes = [
    {
      length: width,
      stride: 1,
      lineCount: height,
      lineStride: width,
      slopeSign: 1,
    },
    {
      length: height,
      stride: width,
      lineCount: width,
      lineStride: 1,
      slopeSign: -1,
    },
  ];
  const [rowScores, columnScores] = axes.map(axis =>
    scoreSlopes(values, threshold, axis),
  );
  const slope =
    SLOPES[
      findBestIndex(rowScores, (score, index) => score + columnScores[index])
    ];
  const scans: { runs: Run[]; rulingWeight: number }[] = [];
  for (const axis of axes) {
    const runs = await listRuns(values, threshold, axis, slope, checkpoint);
    scans.push({ runs, rulingWeight: findRulingWeight(runs, axis) });
  }
  const maxRulingWeight = Math.max(...scans.map(scan => scan.rulingWeight));
  const printedRuns = scans.flatMap(({ runs, rulingWeight }) =>
    rulingWeight > 0
      ? runs.map(run => ({ ...run, weight: rulingWeight }))
      : runs.filter(run => isMarginLine(run, maxRulingWeight)),
  );

  const result = values.slice();
  for (const { axis, pixelIndices, weight } of printedRuns) {
    await checkpoint();
    for (const index of pixelIndices) {
      if (
        result[index] > threshold &&
        measureWeight(values, index, axis) < MIN_STROKE_FACTOR * weight
      ) {
        result[index] = 0;
      }
    }
  }
  return result;
}
