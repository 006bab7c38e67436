import {
  Image,
  type ImageProps,
  StyleSheet,
  View,
  type ViewProps,
} from 'react-native';
import type { MediaReference } from '../../project/schema/media';
import { joinClassNames } from '../class-names';
import { useMediaUri } from './useMediaUri';

interface MediaImageProps
  extends
    Pick<ViewProps, 'className' | 'style'>,
    Pick<ImageProps, 'blurRadius' | 'resizeMode'> {
  media: MediaReference | null;
}

/** A stored image. The caller gives it a size, which it keeps while the image is absent. */
export function MediaImage({
  media,
  className,
  style,
  ...imageProps
}: MediaImageProps): React.JSX.Element {
  const uri = useMediaUri(media);
  return (
    <View
      className={joinClassNames(
        'pointer-events-none overflow-hidden',
        className,
      )}
      style={style}
    >
      {uri !== null && (
        <Image
          source={{ uri }}
          style={StyleSheet.absoluteFill}
          {...imageProps}
        />
      )}
    </View>
  );
}
