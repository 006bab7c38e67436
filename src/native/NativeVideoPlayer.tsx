import { StyleSheet } from 'react-native';
import Video from 'react-native-video';
import type { VideoPlayerProps } from '../services/video-player';
import { convertPathToUrl } from './file-url';

export function NativeVideoPlayer({
  path,
  onError,
}: VideoPlayerProps): React.JSX.Element {
  return (
    <Video
      source={{ uri: convertPathToUrl(path) }}
      style={StyleSheet.absoluteFill}
      resizeMode="contain"
      ignoreSilentSwitch="ignore"
      onError={onError}
      controls
      repeat
    />
  );
}
