import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApplication } from '../../app/useApplication';
import { saveFilmToGallery, shareFilm } from '../../export/share-film';
import type { Film } from '../../project/schema/film';
import { ConfirmDialog } from '../modal/ConfirmDialog';
import { useFailureToast } from '../toast/useFailureToast';
import { useToast } from '../toast/useToast';

export interface FilmSharing {
  shareFilm: (film: Film) => void;
  saveToGallery: (film: Film) => void;
  isSharing: boolean;
  isSaving: boolean;
  /** Explains a refused gallery permission. The caller renders it. */
  deniedDialog: ReactNode;
}

export function useFilmSharing(): FilmSharing {
  const { t } = useTranslation();
  const application = useApplication();
  const { permissions } = application.services;
  const { showToast } = useToast();
  const reportFailure = useFailureToast();
  const [isDenied, setIsDenied] = useState(false);

  async function saveIfPermitted(film: Film): Promise<void> {
    if ((await permissions.requestPermission('gallery')) !== 'granted') {
      setIsDenied(true);
      return;
    }
    const dismissToast = showToast({
      message: t('films.saving'),
      isPersistent: true,
    });
    await saveFilmToGallery(application, film).finally(dismissToast);
    showToast({ message: t('films.savedToGallery'), kind: 'success' });
  }

  const share = useMutation({
    mutationFn: (film: Film) => shareFilm(application, film),
    onError: reportFailure,
  });
  const save = useMutation({
    mutationFn: saveIfPermitted,
    onError: reportFailure,
  });

  return {
    shareFilm(film) {
      if (!share.isPending) {
        share.mutate(film);
      }
    },
    saveToGallery: save.mutate,
    isSharing: share.isPending,
    isSaving: save.isPending,
    deniedDialog: (
      <ConfirmDialog
        isVisible={isDenied}
        title={t('films.galleryDenied.title')}
        message={t('films.galleryDenied.message')}
        confirmLabel={t('common.openSettings')}
        onCancel={() => setIsDenied(false)}
        onConfirm={() => {
          setIsDenied(false);
          permissions.openSettings();
        }}
      />
    ),
  };
}
