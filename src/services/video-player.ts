import type { ComponentType } from 'react';

export interface VideoPlayerProps {
  path: string;
  onError: () => void;
}

/** Fills its parent and loops the MP4 from mount, with the platform's controls. */
export type VideoPlayer = ComponentType<VideoPlayerProps>;
