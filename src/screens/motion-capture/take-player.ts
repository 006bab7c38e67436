import { Playhead, startSilentClock } from '../../editor/playhead';
import type { FrameRange } from '../../project/schema/track';
import type { AudioPlayback } from '../../services/audio-player';

export interface TakePlayerOptions {
  fps: number;
  startFrame: number;
  /** Plays the scene's audio. Resolves to null if it has none at `startMs`. */
  startAudio: (startMs: number) => Promise<AudioPlayback | null>;
}

interface PlayRangeOptions {
  isLooping: boolean;
  /** Called when the frames start to advance, which waits for the audio. */
  onStart?: () => void;
}

/** Plays a range of scene frames, which may extend past the end of the scene and its audio. */
export class TakePlayer {
  /** Counts frames from the start of the range. */
  readonly playhead = new Playhead();
  private readonly options: TakePlayerOptions;
  private originFrame: number;

  constructor(options: TakePlayerOptions) {
    this.options = options;
    this.originFrame = options.startFrame;
  }

  getSceneFrame(): number {
    return this.originFrame + this.playhead.getFrame();
  }

  /** Pauses at a scene frame. */
  seekFrame(frame: number): void {
    this.playhead.seekFrame(frame - this.originFrame);
  }

  /** Plays from the current frame if it is inside the range, and otherwise from its start. */
  playRange(
    { startFrame, endFrame }: FrameRange,
    { isLooping, onStart }: PlayRangeOptions,
  ): void {
    const { fps, startAudio } = this.options;
    const frame = Math.max(startFrame, this.getSceneFrame());
    this.originFrame = startFrame;
    this.seekFrame(frame);
    this.playhead.startPlayback({
      fps,
      frameCount: endFrame - startFrame + 1,
      isLooping,
      async startAudio(startMs) {
        const audio = await startAudio(
          Math.round((1000 * startFrame) / fps) + startMs,
        );
        const clock = startSilentClock(startMs);
        onStart?.();
        return {
          ...clock,
          stopPlayback: async () => audio?.stopPlayback(),
        };
      },
    });
  }
}
