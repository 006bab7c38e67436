import { clampNumber } from '../../geometry/scalar';
import type { Checkpoint } from '../checkpoint';
import { createMask, type Mask, type RgbaImage } from '../mask/mask';
import { measureContrast } from './measure-contrast';
import { eraseRuledLines } from './ruled-lines';
import { findMedian, findQuantile, listSamples } from './statistics';

/** Ink exceeds the contrast of the paper's grain by this fraction of the strokes' contrast, within this range out of 255. */
const MARGIN_FRACTION = 0.25;
const MIN_MARGIN = 7;
const MAX_MARGIN = 14;
const STROKE_QUANTILE = 0.995;
/** Ink also exceeds the contrast of the grain by this factor. */
const GRAIN_FACTOR = 3;
/** Ruled lines are traced at this fraction of the threshold for ink, at which faint ones are continuous. */
const RULING_THRESHOLD_FRACTION = 0.8;
/** A prime, so that the samples do not line up in columns. */
const SAMPLE_STRIDE = 97;

function findInkThreshold(contrasts: Uint8Array): number {
  const samples = listSamples(contrasts, SAMPLE_STRIDE);
  const grainContrast = findMedian(samples);
  const margin = clampNumber(
    MARGIN_FRACTION * findQuantile(samples, STROKE_QUANTILE),
    MIN_MARGIN,
    MAX_MARGIN,
  );
  return Math.max(grainContrast + margin, GRAIN_FACTOR * grainContrast);
}

/** Marks drawn lines and the rims of filled areas, but not shadows, grain or ruled lines. */
export async function detectInk(
  photo: RgbaImage,
  checkpoint: Checkpoint,
): Promise<Mask> {
  const contrasts = await measureContrast(photo, checkpoint);
  const threshold = findInkThreshold(contrasts.values);
  await checkpoint();
  const inkContrasts = await eraseRuledLines(
    contrasts,
    RULING_THRESHOLD_FRACTION * threshold,
    checkpoint,
  );
  return createMask(photo, index => inkContrasts[index] > threshold);
}
