import { createStore } from 'zustand/vanilla';
import type { AudioPlayback } from '../services/audio-player';

export interface PlayheadState {
  frame: number;
  isPlaying: boolean;
}

export interface PlayOptions {
  fps: number;
  frameCount: number;
  isLooping: boolean;
  /** Starts the audio that the frames then follow. Resolves to null if there is none. */
  startAudio?: (startMs: number) => Promise<AudioPlayback | null>;
}

export function startSilentClock(startMs: number): AudioPlayback {
  const originMs = performance.now() - startMs;
  return {
    getPositionMs: () => performance.now() - originMs,
    stopPlayback: async () => {},
  };
}

/**
 * The current frame. Playback derives it from a clock, so a slow device drops
 * frames. Canvases subscribe to `store` directly; a component that selected
 * `frame` would render once per frame.
 */
export class Playhead {
  readonly store = createStore<PlayheadState>(() => ({
    frame: 0,
    isPlaying: false,
  }));
  private playback: AbortController | null = null;

  getFrame(): number {
    return this.store.getState().frame;
  }

  seekFrame(frame: number): void {
    this.pausePlayback();
    this.setFrame(frame);
  }

  /** Plays from the current frame, or from the start if it is the last one. */
  async startPlayback(options: PlayOptions): Promise<void> {
    this.playback?.abort();
    this.playback = new AbortController();
    const { signal } = this.playback;
    const frame =
      this.getFrame() >= options.frameCount - 1 ? 0 : this.getFrame();
    this.store.setState({ frame, isPlaying: true });

    const startMs = Math.ceil((frame * 1000) / options.fps);
    const clock =
      (await options.startAudio?.(startMs)) ?? startSilentClock(startMs);
    if (signal.aborted) {
      await clock.stopPlayback();
      return;
    }
    signal.addEventListener('abort', () => clock.stopPlayback());
    this.followClock(clock, options, signal);
  }

  pausePlayback(): void {
    if (this.playback !== null) {
      this.playback.abort();
      this.playback = null;
      this.store.setState({ isPlaying: false });
    }
  }

  private followClock(
    clock: AudioPlayback,
    options: PlayOptions,
    signal: AbortSignal,
  ): void {
    if (signal.aborted) {
      return;
    }
    // Players report whole milliseconds, so the end of a file can read up to 1 ms short.
    const frame = Math.floor(
      ((clock.getPositionMs() + 1) * options.fps) / 1000,
    );
    this.setFrame(Math.min(frame, options.frameCount - 1));
    if (frame < options.frameCount) {
      requestAnimationFrame(() => this.followClock(clock, options, signal));
    } else if (options.isLooping) {
      this.startPlayback(options);
    } else {
      this.pausePlayback();
    }
  }

  private setFrame(frame: number): void {
    if (frame !== this.getFrame()) {
      this.store.setState({ frame });
    }
  }
}
