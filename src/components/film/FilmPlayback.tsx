import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useApplication } from '../../app/useApplication';
import type { Size } from '../../geometry/rect';
import type { Film } from '../../project/schema/film';
import { Button } from '../controls/Button';
import { InlineMessage } from '../status/InlineMessage';
import { MediaImage } from '../images/MediaImage';
import { Checkerboard } from './Checkerboard';
import { FrameBox } from './FrameBox';
import { SequencePlayer } from './SequencePlayer';

interface FilmPlaybackProps {
  film: Film;
  maxHeight: number;
}

/** Loops a film of any format. Its file must be on this device. */
export function FilmPlayback({
  film,
  maxHeight,
}: FilmPlaybackProps): React.JSX.Element {
  const { t } = useTranslation();
  const { services, storage } = useApplication();
  const [hasFailed, setHasFailed] = useState(false);
  const reportFailure = (): void => setHasFailed(true);

  function renderFailure(): React.JSX.Element {
    return (
      <View className="flex-1 items-center justify-center gap-1 p-3">
        <InlineMessage message={t('films.playbackFailed')} />
        <Button
          label={t('common.retry')}
          variant="link"
          size="compact"
          onPress={() => setHasFailed(false)}
        />
      </View>
    );
  }

  function renderPlayer(size: Size): React.JSX.Element {
    switch (film.format) {
      case 'mp4':
        return (
          <services.VideoPlayer
            path={storage.blobs.getPath(film.file)}
            onError={reportFailure}
          />
        );
      case 'gif':
        return <MediaImage media={film.file} className="flex-1" />;
      case 'png':
        return (
          <>
            <Checkerboard />
            <SequencePlayer film={film} size={size} onError={reportFailure} />
          </>
        );
    }
  }

  return (
    <View testID="film-playback">
      <FrameBox
        frameSize={film}
        maxHeight={maxHeight}
        renderFrame={hasFailed ? renderFailure : renderPlayer}
      />
    </View>
  );
}
