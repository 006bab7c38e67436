import type { TFunction } from 'i18next';
import { formatDuration } from '../../i18n/format-time';
import { formatResolution } from '../../project/resolution';
import type { Film } from '../../project/schema/film';

/** Returns a text such as `MP4 · 720p`. */
export function describeOutput({
  format,
  width,
  height,
}: Pick<Film, 'format' | 'width' | 'height'>): string {
  return `${format.toUpperCase()} · ${formatResolution(Math.min(width, height))}`;
}

/** Adds the film's length to `describeOutput`. */
export function describeFilm(film: Film, t: TFunction): string {
  const length =
    film.format === 'png'
      ? t('films.frameCount', { count: film.frameCount })
      : formatDuration(film.durationMs / 1000);
  return `${describeOutput(film)} · ${length}`;
}
