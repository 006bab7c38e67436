import Clapperboard from 'lucide-react-native/icons/clapperboard';
import { View, type ViewProps } from 'react-native';
import type { MediaReference } from '../../project/schema/media';
import { joinClassNames } from '../class-names';
import { Icon } from './Icon';
import { MediaImage } from './MediaImage';

interface MediaThumbnailProps extends Pick<ViewProps, 'className' | 'style'> {
  media: MediaReference | null;
}

/** Shows a frame of any aspect ratio at its full height. A blurred copy fills the sides of a narrow one. */
export function MediaThumbnail({
  media,
  className,
  style,
}: MediaThumbnailProps): React.JSX.Element {
  return (
    <View
      className={joinClassNames(
        'items-center justify-center overflow-hidden bg-control',
        className,
      )}
      style={style}
    >
      <Icon icon={Clapperboard} size={28} tone="secondary" />
      <MediaImage media={media} blurRadius={12} className="absolute -inset-6" />
      <MediaImage
        media={media}
        resizeMode="contain"
        className="absolute aspect-video h-full"
      />
    </View>
  );
}
