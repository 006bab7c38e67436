import type { ExportProgress } from './export-film';
import type { ExportPlan } from './export-plan';

// Typical fractions of an export's duration.
const MIXING_WEIGHT = 0.1;
const SAVING_WEIGHT = 0.02;
const MIN_MEASURED_MS = 500;

export interface ProgressSummary extends ExportProgress {
  /** Of the whole export, in [0, 1]. */
  totalFraction: number;
  /** Null outside the drawing stage, and until its speed is known. */
  remainingMs: number | null;
}

/** Derives the overall progress and the remaining time from the reports of one export. */
export class ProgressTracker {
  private readonly mixingWeight: number;
  /** Speed is measured from the first frame, because loading images delays that one. */
  private firstFrame: { timeMs: number; fraction: number } | null = null;

  constructor({ mix }: Pick<ExportPlan, 'mix'>) {
    this.mixingWeight = mix === null ? 0 : MIXING_WEIGHT;
  }

  summarizeProgress(progress: ExportProgress, timeMs: number): ProgressSummary {
    const { stage, fraction } = progress;
    const { mixingWeight } = this;
    const totalFractions = {
      mixing: fraction * mixingWeight,
      drawing: mixingWeight + fraction * (1 - mixingWeight - SAVING_WEIGHT),
      saving: 1 - SAVING_WEIGHT,
    };
    return {
      ...progress,
      totalFraction: totalFractions[stage],
      remainingMs:
        stage === 'drawing' && fraction > 0
          ? this.estimateRemainingMs(fraction, timeMs)
          : null,
    };
  }

  private estimateRemainingMs(fraction: number, timeMs: number): number | null {
    this.firstFrame ??= { timeMs, fraction };
    const elapsedMs = timeMs - this.firstFrame.timeMs;
    return elapsedMs < MIN_MEASURED_MS
      ? null
      : (elapsedMs * (1 - fraction)) / (fraction - this.firstFrame.fraction);
  }
}
