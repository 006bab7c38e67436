import type { StoredFilm } from '../../../storage/film-repository';
import type { DownloadState } from './useFilmDownloads';

export interface FilmItemProps {
  film: StoredFilm;
  download: DownloadState;
  /** When the film was made, relative to now. */
  dateText: string;
  onPlay: () => void;
  onShare: () => void;
  onOpenMenu: () => void;
}
