import type {
  AudioPlayback,
  AudioPlayer,
  PlaybackOptions,
} from '../../src/services/audio-player';

/** Its position changes only when a test sets `positionMs`. */
export class FakePlayback implements AudioPlayback {
  isPlaying = true;

  constructor(
    readonly path: string,
    public positionMs: number,
    private readonly onEnd?: () => void,
  ) {}

  getPositionMs(): number {
    return this.positionMs;
  }

  async stopPlayback(): Promise<void> {
    this.isPlaying = false;
  }

  simulateEnd(): void {
    if (this.isPlaying) {
      this.isPlaying = false;
      this.onEnd?.();
    }
  }
}

export class FakeAudioPlayer implements AudioPlayer {
  readonly playbacks: FakePlayback[] = [];

  async playFile(
    path: string,
    { startMs = 0, onEnd }: PlaybackOptions = {},
  ): Promise<FakePlayback> {
    const playback = new FakePlayback(path, startMs, onEnd);
    this.playbacks.push(playback);
    return playback;
  }
}
