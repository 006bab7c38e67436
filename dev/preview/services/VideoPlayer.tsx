import { type CSSProperties, useEffect, useState } from 'react';
import type { FileSystem } from '../../../src/services/file-system';
import type {
  VideoPlayer,
  VideoPlayerProps,
} from '../../../src/services/video-player';

const VIDEO_STYLE: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
};

export function createVideoPlayer(fileSystem: FileSystem): VideoPlayer {
  return function BrowserVideoPlayer({ path, onError }: VideoPlayerProps) {
    const [uri, setUri] = useState<string>();
    useEffect(() => {
      fileSystem.getFileUri(path).then(setUri);
    }, [path]);
    return (
      <video
        src={uri}
        style={VIDEO_STYLE}
        onError={onError}
        autoPlay
        controls
        loop
        playsInline
      />
    );
  };
}
