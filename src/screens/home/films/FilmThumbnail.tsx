import type { ReactNode } from 'react';
import { View } from 'react-native';
import { joinClassNames } from '../../../components/class-names';
import { Checkerboard } from '../../../components/film/Checkerboard';
import { MediaImage } from '../../../components/images/MediaImage';
import { MediaThumbnail } from '../../../components/images/MediaThumbnail';
import { DownloadIndicator } from './DownloadIndicator';
import type { FilmItemProps } from './film-item-props';

interface FilmThumbnailProps extends Pick<FilmItemProps, 'film' | 'download'> {
  className?: string;
  children?: ReactNode;
}

export function FilmThumbnail({
  film,
  download,
  className,
  children,
}: FilmThumbnailProps): React.JSX.Element {
  const isTransparent = film.thumbnail.type === 'png';
  return (
    <View
      className={joinClassNames(
        'aspect-video items-center justify-center overflow-hidden',
        className,
      )}
    >
      {isTransparent ? (
        <>
          <Checkerboard />
          <MediaImage
            media={film.thumbnail}
            resizeMode="contain"
            className="absolute inset-0"
          />
        </>
      ) : (
        <MediaThumbnail media={film.thumbnail} className="absolute inset-0" />
      )}
      {!film.isDownloaded && <DownloadIndicator download={download} />}
      {children}
    </View>
  );
}
