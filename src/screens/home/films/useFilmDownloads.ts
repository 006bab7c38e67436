import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAuthState } from '../../../app/useAccount';
import { useApplication } from '../../../app/useApplication';
import { useFailureToast } from '../../../components/toast/useFailureToast';
import { useToast } from '../../../components/toast/useToast';
import type { StoredFilm } from '../../../storage/film-repository';

/** The fraction received so far, or the outcome of the last attempt. */
export type DownloadState = number | 'failed' | undefined;

interface FilmDownloads {
  statesByFilmId: Record<string, DownloadState>;
  /** Runs `action` once the film's file is on this device. During a download, it cancels that instead. */
  runWithFile: (film: StoredFilm, action: () => void) => void;
}

export function useFilmDownloads(): FilmDownloads {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { sync } = useApplication();
  const { session } = useAuthState();
  const { showToast } = useToast();
  const reportFailure = useFailureToast();
  const [statesByFilmId, setStatesByFilmId] = useState<
    Record<string, DownloadState>
  >({});
  const { current: controllers } = useRef(new Map<string, AbortController>());

  useEffect(
    () => () => controllers.forEach(controller => controller.abort()),
    [controllers],
  );

  function setDownloadState(filmId: string, state: DownloadState): void {
    setStatesByFilmId(states => ({ ...states, [filmId]: state }));
  }

  /** Resolves to whether the file arrived. */
  async function downloadFilm(filmId: string): Promise<boolean> {
    const controller = new AbortController();
    const { signal } = controller;
    controllers.set(filmId, controller);
    setDownloadState(filmId, 0);
    try {
      await sync.downloadFilm(filmId, {
        signal,
        onProgress: fraction => setDownloadState(filmId, fraction),
      });
      setDownloadState(filmId, undefined);
      return !signal.aborted;
    } catch (error) {
      setDownloadState(filmId, signal.aborted ? undefined : 'failed');
      if (!signal.aborted) {
        reportFailure(error);
      }
      return false;
    } finally {
      controllers.delete(filmId);
    }
  }

  async function runWithFile(
    film: StoredFilm,
    action: () => void,
  ): Promise<void> {
    const activeController = controllers.get(film.id);
    if (film.isDownloaded) {
      action();
    } else if (activeController) {
      activeController.abort();
    } else if (session?.accountId !== film.ownerId) {
      showToast({
        message: t(
          film.ownerId === null ? 'films.missing' : 'films.signInToDownload',
        ),
      });
    } else if ((await downloadFilm(film.id)) && navigation.isFocused()) {
      action();
    }
  }

  return { statesByFilmId, runWithFile };
}
