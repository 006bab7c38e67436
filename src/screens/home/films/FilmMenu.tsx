import CloudOff from 'lucide-react-native/icons/cloud-off';
import Download from 'lucide-react-native/icons/download';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { useApplication } from '../../../app/useApplication';
import {
  ActionSheet,
  type SheetAction,
} from '../../../components/modal/ActionSheet';
import { ConfirmDialog } from '../../../components/modal/ConfirmDialog';
import { describeFilm } from '../../../components/film/describe-film';
import { useFailureToast } from '../../../components/toast/useFailureToast';
import {
  canSaveToGallery,
  MAX_GALLERY_FRAME_COUNT,
} from '../../../export/share-film';
import { useFormatters } from '../../../i18n/useFormatters';
import type { StoredFilm } from '../../../storage/film-repository';

export type FilmMenuStep = 'actions' | 'delete' | 'closed';

interface FilmMenuProps {
  film: StoredFilm;
  step: FilmMenuStep;
  onStepChange: (step: FilmMenuStep) => void;
  onSaveToGallery: () => void;
}

export function FilmMenu({
  film,
  step,
  onStepChange,
  onSaveToGallery,
}: FilmMenuProps): React.JSX.Element {
  const { t } = useTranslation();
  const { films } = useApplication().storage;
  const reportFailure = useFailureToast();
  const size = useFormatters().formatBytes(film.file.byteLength);
  const closeMenu = (): void => onStepChange('closed');

  const saveAction: SheetAction = {
    label: t('films.saveToGallery'),
    detail: canSaveToGallery(film)
      ? undefined
      : t('films.tooManyFrames', { maxCount: MAX_GALLERY_FRAME_COUNT }),
    icon: Download,
    isDisabled: !canSaveToGallery(film),
    onPress: onSaveToGallery,
  };
  const removeDownloadAction: SheetAction = {
    label: t('films.removeDownload'),
    detail: t('films.removeDownloadDetail', { size }),
    icon: CloudOff,
    onPress: () => films.removeDownload(film.id).catch(reportFailure),
  };
  const deleteAction: SheetAction = {
    label: t('common.delete'),
    icon: Trash,
    isDestructive: true,
    onPress: () => onStepChange('delete'),
  };

  return (
    <>
      <ActionSheet
        isVisible={step === 'actions'}
        title={film.title}
        subtitle={`${describeFilm(film, t)} · ${size}`}
        actions={
          film.isDownloaded && film.syncState === 'synced'
            ? [saveAction, removeDownloadAction, deleteAction]
            : [saveAction, deleteAction]
        }
        onClose={closeMenu}
      />
      <ConfirmDialog
        isVisible={step === 'delete'}
        title={t('films.delete.title', { title: film.title })}
        message={t(
          film.ownerId === null
            ? 'films.delete.message'
            : 'films.delete.syncedMessage',
        )}
        confirmLabel={t('common.delete')}
        isDestructive
        onCancel={closeMenu}
        onConfirm={() => {
          closeMenu();
          films.deleteFilm(film.id).catch(reportFailure);
        }}
      />
    </>
  );
}
