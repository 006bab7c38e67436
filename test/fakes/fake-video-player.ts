import { createElement } from 'react';
import type { VideoPlayerProps } from '../../src/services/video-player';

/** Renders a host element with the test id `video-player`, without importing React Native. */
export function FakeVideoPlayer(props: VideoPlayerProps): React.JSX.Element {
  return createElement('VideoPlayer', { ...props, testID: 'video-player' });
}
