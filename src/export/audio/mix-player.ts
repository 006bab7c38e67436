import type { SampleRange } from '../../audio/audio-signal';
import { MIX_SAMPLE_RATE, type MixPlan } from '../../audio/mix-plan';
import type { AudioPlayback } from '../../services/audio-player';
import type { Services } from '../../services/services';
import type { AudioMixer } from './audio-mixer';
import {
  type MixPlaybackListener,
  type MixSegment,
  SegmentedPlayback,
} from './segmented-playback';

/** Playback waits for a mix up to this length. A longer one starts from an excerpt. */
const MAX_AWAITED_SAMPLE_COUNT = 20 * MIX_SAMPLE_RATE;
const EXCERPT_SAMPLE_COUNT = 10 * MIX_SAMPLE_RATE;
const SAMPLES_PER_MS = MIX_SAMPLE_RATE / 1000;

interface MixJob extends MixSegment {
  status: 'running' | 'done' | 'failed';
  controller: AbortController;
}

/**
 * Plays a plan and keeps its mix until the plan changes. A long mix starts
 * from a short excerpt, and switches to the complete file where that ends.
 */
export class MixPlayer {
  private planKey = '';
  private completeJob: MixJob | null = null;
  private excerptJob: MixJob | null = null;

  constructor(
    private readonly mixer: AudioMixer,
    private readonly services: Pick<Services, 'audioPlayer' | 'fileSystem'>,
  ) {}

  /** Rejects with `CancelledError` if a later call or `releaseFiles` supersedes it. */
  async playMix(
    plan: MixPlan,
    startMs: number,
    listener: MixPlaybackListener,
  ): Promise<AudioPlayback> {
    const segments = this.prepareSegments(plan, startMs);
    const playback = new SegmentedPlayback(
      this.services.audioPlayer,
      segments,
      listener,
    );
    await playback.startPlayback(startMs);
    return playback;
  }

  releaseFiles(): void {
    this.discardJob(this.completeJob);
    this.discardJob(this.excerptJob);
    this.completeJob = null;
    this.excerptJob = null;
  }

  private prepareSegments(plan: MixPlan, startMs: number): MixSegment[] {
    const planKey = JSON.stringify(plan);
    if (planKey !== this.planKey || this.completeJob?.status === 'failed') {
      this.releaseFiles();
      this.planKey = planKey;
    }
    const completeRange = { startSample: 0, endSample: plan.sampleCount };
    if (
      this.completeJob?.status === 'done' ||
      plan.sampleCount <= MAX_AWAITED_SAMPLE_COUNT
    ) {
      this.completeJob ??= this.startJob(plan, completeRange);
      return [this.completeJob];
    }
    const excerptJob = this.startExcerptJob(plan, startMs);
    this.completeJob ??= this.startJob(plan, completeRange, excerptJob);
    return excerptJob.endMs < this.completeJob.endMs
      ? [excerptJob, this.completeJob]
      : [excerptJob];
  }

  private startExcerptJob(plan: MixPlan, startMs: number): MixJob {
    const startSample = Math.round(startMs * SAMPLES_PER_MS);
    const endSample = Math.min(
      plan.sampleCount,
      startSample + EXCERPT_SAMPLE_COUNT,
    );
    this.discardJob(this.excerptJob);
    this.excerptJob = this.startJob(plan, { startSample, endSample });
    return this.excerptJob;
  }

  private startJob(
    plan: MixPlan,
    range: SampleRange,
    precedingJob?: MixJob,
  ): MixJob {
    const controller = new AbortController();
    const job: MixJob = {
      startMs: Math.round(range.startSample / SAMPLES_PER_MS),
      endMs: Math.round(range.endSample / SAMPLES_PER_MS),
      path: Promise.allSettled([precedingJob?.path]).then(() =>
        this.mixer.writeMix(plan, { range, signal: controller.signal }),
      ),
      status: 'running',
      controller,
    };
    // The playback that needs the file reports a failure.
    job.path.then(
      () => (job.status = 'done'),
      () => (job.status = 'failed'),
    );
    return job;
  }

  /** A job that rejects has left no file, and a file that cannot be deleted goes at the next launch. */
  private discardJob(job: MixJob | null): void {
    job?.controller.abort();
    Promise.allSettled([
      job?.path.then(path => this.services.fileSystem.deletePath(path)),
    ]);
  }
}
