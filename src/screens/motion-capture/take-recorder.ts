import { createStore } from 'zustand/vanilla';
import { bakeTake } from '../../capture/bake-take';
import type { Take } from '../../capture/take';
import type { FrameRange } from '../../project/schema/track';
import type { HapticType } from '../../services/haptics';
import type { StopReason } from '../../types/stop-reason';
import type { LiveMotion } from './live-motion';
import { TakePlayer, type TakePlayerOptions } from './take-player';

const COUNTDOWN_SECONDS = 3;
/** A take needs a distinct start and end to trim between. */
const MIN_FRAME_COUNT = 2;

export interface ReviewState {
  phase: 'review';
  take: Take;
  stopReason: StopReason;
}

export type RecorderState =
  | { phase: 'ready' }
  | { phase: 'countdown'; remainingSeconds: number }
  | { phase: 'recording' }
  | ReviewState;

interface TakeSource {
  characterId: string;
  motion: LiveMotion;
}

export interface TakeRecorderOptions extends TakePlayerOptions {
  maxFrameCount: number;
  triggerHaptic: (type: HapticType) => void;
  onInterruptedTake: (take: Take) => void;
  /** A recording ended without a take, because nobody was in view. */
  onEmptyTake: () => void;
}

/** Runs the countdown, the recording and the replay of one take after another. */
export class TakeRecorder {
  readonly store = createStore<RecorderState>(() => ({ phase: 'ready' }));
  readonly options: TakeRecorderOptions;
  readonly player: TakePlayer;
  /** Set while recording. */
  private source: TakeSource | null = null;
  private countdownTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(options: TakeRecorderOptions) {
    this.options = options;
    this.player = new TakePlayer(options);
    this.player.playhead.store.subscribe(({ isPlaying }) => {
      if (!isPlaying && this.source !== null) {
        this.stopRecording('limit');
      }
    });
  }

  startCountdown(
    source: TakeSource,
    remainingSeconds = COUNTDOWN_SECONDS,
  ): void {
    clearTimeout(this.countdownTimer);
    this.options.triggerHaptic('light');
    this.store.setState({ phase: 'countdown', remainingSeconds }, true);
    this.countdownTimer = setTimeout(
      () =>
        remainingSeconds > 1
          ? this.startCountdown(source, remainingSeconds - 1)
          : this.startRecording(source),
      1000,
    );
  }

  /** Cancels a countdown, ends a recording or pauses a replay. */
  stopRecording(stopReason: StopReason): void {
    const { source } = this;
    this.source = null;
    this.player.playhead.pausePlayback();
    if (source !== null) {
      this.finishTake(source, stopReason);
    } else if (this.store.getState().phase === 'countdown') {
      this.discardTake();
    }
  }

  /** Returns to the ready phase from any other. */
  discardTake(): void {
    clearTimeout(this.countdownTimer);
    this.source?.motion.stopSampling();
    this.source = null;
    this.player.seekFrame(this.options.startFrame);
    this.store.setState({ phase: 'ready' }, true);
  }

  /** Shows the frame at the end that moved. */
  trimTake(keptRange: FrameRange): void {
    const state = this.store.getState();
    if (state.phase === 'review') {
      const hasStartMoved =
        keptRange.startFrame !== state.take.keptRange.startFrame;
      this.player.seekFrame(
        hasStartMoved ? keptRange.startFrame : keptRange.endFrame,
      );
      this.store.setState({ take: { ...state.take, keptRange } });
    }
  }

  replayTake({ keptRange }: Take): void {
    this.player.playRange(keptRange, { isLooping: true });
  }

  private startRecording(source: TakeSource): void {
    this.options.triggerHaptic('medium');
    this.player.playRange(this.getTakeRange(this.options.maxFrameCount), {
      isLooping: false,
      onStart: () => this.source?.motion.startSampling(),
    });
    this.source = source;
    this.store.setState({ phase: 'recording' }, true);
  }

  private finishTake(
    { characterId, motion }: TakeSource,
    stopReason: StopReason,
  ): void {
    const { fps, startFrame, triggerHaptic, onEmptyTake, onInterruptedTake } =
      this.options;
    triggerHaptic('medium');
    const samples = motion.stopSampling();
    if (samples.every(({ framing }) => framing === 'nobody')) {
      this.discardTake();
      onEmptyTake();
      return;
    }
    const frameCount = Math.max(
      MIN_FRAME_COUNT,
      this.player.playhead.getFrame() + 1,
    );
    const poses = bakeTake(motion.target.bones, samples, { fps, frameCount });
    const take = {
      characterId,
      startFrame,
      poses,
      keptRange: this.getTakeRange(frameCount),
    };
    this.store.setState({ phase: 'review', take, stopReason }, true);
    if (stopReason === 'interruption') {
      onInterruptedTake(take);
    } else {
      this.replayTake(take);
    }
  }

  private getTakeRange(frameCount: number): FrameRange {
    const { startFrame } = this.options;
    return { startFrame, endFrame: startFrame + frameCount - 1 };
  }
}
