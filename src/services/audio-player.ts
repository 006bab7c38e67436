export interface AudioPlayback {
  /** Advances continuously between the player's own reports. */
  getPositionMs(): number;
  /** Releases the player. May be called more than once. */
  stopPlayback(): Promise<void>;
}

export interface PlaybackOptions {
  startMs?: number;
  /** Called when the file ends, but not after `stopPlayback`. */
  onEnd?: () => void;
}

export interface AudioPlayer {
  /** Resolves when the WAV or M4A file at `path` is playing. */
  playFile(path: string, options?: PlaybackOptions): Promise<AudioPlayback>;
}
