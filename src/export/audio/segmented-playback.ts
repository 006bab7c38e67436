import type { AudioPlayback, AudioPlayer } from '../../services/audio-player';

/** A file that holds the mix from `startMs` to `endMs`. */
export interface MixSegment {
  startMs: number;
  endMs: number;
  path: Promise<string>;
}

export interface MixPlaybackListener {
  /** Called at the end of the last segment, and after `onError`. */
  onEnd?: () => void;
  /** Called if a segment after the first cannot be played. */
  onError: (error: unknown) => void;
}

/** Plays segments in order. The position holds at the end of one until the next is ready. */
export class SegmentedPlayback implements AudioPlayback {
  private activeFile: { playback: AudioPlayback; offsetMs: number } | null =
    null;
  private heldPositionMs = 0;
  private isStopped = false;

  constructor(
    private readonly audioPlayer: AudioPlayer,
    private readonly segments: readonly MixSegment[],
    private readonly listener: MixPlaybackListener,
  ) {}

  startPlayback(startMs: number): Promise<void> {
    this.heldPositionMs = startMs;
    return this.playSegment(0);
  }

  getPositionMs(): number {
    return this.activeFile === null
      ? this.heldPositionMs
      : this.activeFile.offsetMs + this.activeFile.playback.getPositionMs();
  }

  async stopPlayback(): Promise<void> {
    this.isStopped = true;
    await this.releaseFile(this.getPositionMs());
  }

  private async releaseFile(heldPositionMs: number): Promise<void> {
    const file = this.activeFile;
    this.activeFile = null;
    this.heldPositionMs = heldPositionMs;
    await file?.playback.stopPlayback();
  }

  private async playSegment(index: number): Promise<void> {
    const { path, startMs } = this.segments[index];
    const filePath = await path;
    if (this.isStopped) {
      return;
    }
    const playback = await this.audioPlayer.playFile(filePath, {
      startMs: this.heldPositionMs - startMs,
      onEnd: () =>
        this.finishSegment(index).catch(error => this.reportError(error)),
    });
    this.activeFile = { playback, offsetMs: startMs };
    if (this.isStopped) {
      await this.stopPlayback();
    }
  }

  private async finishSegment(index: number): Promise<void> {
    await this.releaseFile(this.segments[index].endMs);
    if (index + 1 < this.segments.length) {
      await this.playSegment(index + 1);
    } else {
      this.listener.onEnd?.();
    }
  }

  private reportError(error: unknown): void {
    if (!this.isStopped) {
      this.heldPositionMs = this.segments[this.segments.length - 1].endMs;
      this.listener.onError(error);
      this.listener.onEnd?.();
    }
  }
}
