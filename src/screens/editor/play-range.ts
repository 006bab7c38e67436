import { Playhead, type PlayOptions } from '../../editor/playhead';
import type { FrameRange } from '../../project/schema/track';

interface RangePlayback
  extends FrameRange, Pick<PlayOptions, 'fps' | 'startAudio'> {
  onFrame: (frame: number) => void;
  /** Not called if the playback is stopped. */
  onEnd: () => void;
}

/** Plays a frame range without moving the editor's playhead. Returns the function that stops it. */
export function playRange({
  startFrame,
  endFrame,
  onFrame,
  onEnd,
  ...options
}: RangePlayback): () => void {
  const playhead = new Playhead();
  playhead.seekFrame(startFrame);
  const unsubscribe = playhead.store.subscribe(({ frame, isPlaying }) =>
    isPlaying ? onFrame(frame) : onEnd(),
  );
  playhead.startPlayback({
    ...options,
    frameCount: endFrame + 1,
    isLooping: false,
  });
  return () => {
    unsubscribe();
    playhead.pausePlayback();
  };
}
