import { createStore } from 'zustand/vanilla';
import type { VoiceClip } from '../../project/schema/audio-clip';
import { StorageFullError } from '../../services/file-system';
import type { RecordingProgress } from '../../services/microphone';
import { createTemporaryPath } from '../../storage/temporary-files';
import type { StopReason } from '../../types/stop-reason';
import {
  type Recording,
  type RecordingContext,
  storeRecording,
} from './store-recording';

/** An interrupted recorder reports no error: its position stops advancing. */
export const STALL_CHECK_INTERVAL_MS = 500;
/** Counting checks, not time, keeps a blocked JavaScript thread from looking like a stall. */
export const MAX_STALLED_CHECK_COUNT = 4;
const MIN_TAKE_MS = 200;
/** The longest take, as recorded and as decoded. */
const REQUIRED_FREE_BYTES = 16 * 2 ** 20;

/** After `decoding`, the recording is kept for `retryProcessing`. */
export type RecorderFailure =
  'microphone' | 'storageFull' | 'tooShort' | 'decoding';

export interface Take {
  /** Stored, but in no scene: the caller sets its `startFrame` and speaker. */
  clip: VoiceClip;
  stopReason: StopReason;
}

export type RecorderState =
  | { phase: 'idle' | 'starting' | 'recording' | 'processing' }
  | { phase: 'failed'; failure: RecorderFailure }
  | { phase: 'recorded'; take: Take };

export interface MeterState {
  positionMs: number;
  /** One linear amplitude per report of the microphone. */
  levels: number[];
  maxLevel: number;
}

const EMPTY_METER: MeterState = { positionMs: 0, levels: [], maxLevel: 0 };

/** Records one take at a time. No method rejects: a failure becomes the `failed` phase. */
export class VoiceRecorder {
  readonly store = createStore<RecorderState>(() => ({ phase: 'idle' }));
  /** Changes about 20 times per second while recording. */
  readonly meterStore = createStore<MeterState>(() => EMPTY_METER);
  private recording: Recording | null = null;
  private stopReason: StopReason = 'user';
  private pendingStart: Promise<boolean> = Promise.resolve(false);
  private pendingTake: Promise<Take | null> = Promise.resolve(null);
  private stallTimer: ReturnType<typeof setInterval> | undefined;
  private stalledCheckCount = 0;

  constructor(private readonly context: RecordingContext) {}

  isBusy(): boolean {
    return ['starting', 'recording', 'processing'].includes(
      this.store.getState().phase,
    );
  }

  /** Replaces the previous take. Resolves to whether the microphone started. */
  async startRecording(maxDurationMs: number): Promise<boolean> {
    if (this.isBusy()) {
      return false;
    }
    const { fileSystem, microphone } = this.context.services;
    this.resetTake();
    this.recording = {
      path: createTemporaryPath(fileSystem, microphone.fileType),
      maxDurationMs,
    };
    this.setState({ phase: 'starting' });
    this.pendingStart = this.openMicrophone(this.recording);
    return this.pendingStart;
  }

  /** Resolves to the take, also if the recording has already stopped, or to null if there is none. */
  async stopRecording(stopReason: StopReason = 'user'): Promise<Take | null> {
    await this.pendingStart;
    if (this.store.getState().phase === 'recording') {
      this.stopReason = stopReason;
      this.pendingTake = this.processRecording(this.closeMicrophone());
    }
    return this.pendingTake;
  }

  retryProcessing(): Promise<Take | null> {
    if (this.store.getState().phase === 'failed') {
      this.pendingTake = this.processRecording(Promise.resolve());
    }
    return this.pendingTake;
  }

  /** Stops the microphone if necessary, and returns to the idle phase. */
  async discardTake(): Promise<void> {
    await this.pendingStart;
    this.recording = null;
    await this.stopRecording();
    this.resetTake();
  }

  private setState(state: RecorderState): void {
    this.store.setState(state, true);
  }

  /** A dropped recording is a temporary file or an unreferenced blob, which storage removes. */
  private resetTake(): void {
    this.pendingTake = Promise.resolve(null);
    this.meterStore.setState(EMPTY_METER);
    this.setState({ phase: 'idle' });
  }

  private async openMicrophone({
    path,
    maxDurationMs,
  }: Recording): Promise<boolean> {
    const { fileSystem, keepAwake, microphone } = this.context.services;
    try {
      const freeBytes = await fileSystem.getFreeBytes();
      if (freeBytes < REQUIRED_FREE_BYTES) {
        throw new StorageFullError(
          `freeBytes ${freeBytes} is below ${REQUIRED_FREE_BYTES}`,
        );
      }
      await microphone.startRecording(path, progress =>
        this.handleProgress(progress, maxDurationMs),
      );
    } catch (error) {
      this.setState({
        phase: 'failed',
        failure:
          error instanceof StorageFullError ? 'storageFull' : 'microphone',
      });
      return false;
    }
    keepAwake.setKeepAwake(true);
    this.stallTimer = setInterval(
      () => this.checkForStall(),
      STALL_CHECK_INTERVAL_MS,
    );
    this.setState({ phase: 'recording' });
    return true;
  }

  private closeMicrophone(): Promise<void> {
    const { keepAwake, microphone } = this.context.services;
    clearInterval(this.stallTimer);
    keepAwake.setKeepAwake(false);
    return microphone.stopRecording();
  }

  private handleProgress(
    { positionMs, level }: RecordingProgress,
    maxDurationMs: number,
  ): void {
    const meter = this.meterStore.getState();
    if (positionMs <= meter.positionMs) {
      return;
    }
    this.stalledCheckCount = 0;
    this.meterStore.setState({
      positionMs,
      levels: [...meter.levels, level],
      maxLevel: Math.max(meter.maxLevel, level),
    });
    if (positionMs >= maxDurationMs) {
      this.stopRecording('limit');
    }
  }

  private checkForStall(): void {
    this.stalledCheckCount += 1;
    const hasStarted = this.meterStore.getState().positionMs > 0;
    if (hasStarted && this.stalledCheckCount >= MAX_STALLED_CHECK_COUNT) {
      this.stopRecording('interruption');
    }
  }

  private async processRecording(
    pendingClose: Promise<void>,
  ): Promise<Take | null> {
    const { recording } = this;
    this.setState({ phase: 'processing' });
    // An interrupted recorder can reject and still leave a complete file, so decoding decides.
    await Promise.allSettled([pendingClose]);
    const state =
      recording === null
        ? { phase: 'idle' as const }
        : await this.createTake(recording);
    this.setState(state);
    return state.phase === 'recorded' ? state.take : null;
  }

  private async createTake(recording: Recording): Promise<RecorderState> {
    try {
      const clip = await storeRecording(this.context, recording);
      return clip.durationMs < MIN_TAKE_MS
        ? { phase: 'failed', failure: 'tooShort' }
        : { phase: 'recorded', take: { clip, stopReason: this.stopReason } };
    } catch {
      // Android writes no valid file for a take without samples.
      const isEmpty = this.meterStore.getState().positionMs < MIN_TAKE_MS;
      return { phase: 'failed', failure: isEmpty ? 'tooShort' : 'decoding' };
    }
  }
}
