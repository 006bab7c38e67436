import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import {
  canSaveToGallery,
  MAX_GALLERY_FRAME_COUNT,
} from '../../export/share-film';
import type { Film } from '../../project/schema/film';
import { AppText } from '../text/AppText';
import { Button } from '../controls/Button';
import { useFilmSharing } from './useFilmSharing';

interface FilmShareButtonsProps {
  film: Film;
}

export function FilmShareButtons({
  film,
}: FilmShareButtonsProps): React.JSX.Element {
  const { t } = useTranslation();
  const sharing = useFilmSharing();
  return (
    <>
      <Button
        label={t('common.share')}
        icon={Share}
        isLoading={sharing.isSharing}
        onPress={() => sharing.shareFilm(film)}
      />
      <Button
        label={t('films.saveToGallery')}
        icon={Download}
        variant="neutral"
        isLoading={sharing.isSaving}
        isDisabled={!canSaveToGallery(film)}
        onPress={() => sharing.saveToGallery(film)}
      />
      {!canSaveToGallery(film) && (
        <AppText variant="caption" className="text-center">
          {t('films.tooManyFrames', { maxCount: MAX_GALLERY_FRAME_COUNT })}
        </AppText>
      )}
      {sharing.deniedDialog}
    </>
  );
}
