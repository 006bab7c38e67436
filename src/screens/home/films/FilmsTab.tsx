import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useApplication } from '../../../app/useApplication';
import { EmptyState } from '../../../components/status/EmptyState';
import { useFilmSharing } from '../../../components/film/useFilmSharing';
import { SectionHeading } from '../../../components/text/SectionHeading';
import { useCurrentMinute } from '../../../components/hooks/useCurrentMinute';
import { formatRelativeDate } from '../../../i18n/format-date';
import type { StoredFilm } from '../../../storage/film-repository';
import { useLayout } from '../../../theme/useLayout';
import { FeaturedFilm } from './FeaturedFilm';
import type { FilmItemProps } from './film-item-props';
import { FilmMenu, type FilmMenuStep } from './FilmMenu';
import { FilmRow } from './FilmRow';
import { useFilmDownloads } from './useFilmDownloads';

export function FilmsTab(): React.JSX.Element {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const { margin } = useLayout();
  const now = useCurrentMinute();
  const { films } = useStore(useApplication().storage.films.store);
  const { statesByFilmId, runWithFile } = useFilmDownloads();
  const { shareFilm, saveToGallery, deniedDialog } = useFilmSharing();
  const [pressedFilm, setPressedFilm] = useState<StoredFilm | null>(null);
  const [menuStep, setMenuStep] = useState<FilmMenuStep>('closed');
  // A deleted film is still needed while its dialog animates out.
  const menuFilm =
    films.find(({ id }) => id === pressedFilm?.id) ?? pressedFilm;
  const earlierFilms = films.slice(1);

  function getItemProps(film: StoredFilm): FilmItemProps {
    return {
      film,
      download: statesByFilmId[film.id],
      dateText: formatRelativeDate(new Date(film.createdAt), now, i18n),
      onPlay: () =>
        runWithFile(film, () =>
          navigation.navigate('FilmPlayer', { filmId: film.id }),
        ),
      onShare: () => runWithFile(film, () => shareFilm(film)),
      onOpenMenu: () => {
        setPressedFilm(film);
        setMenuStep('actions');
      },
    };
  }

  return (
    <>
      {films.length === 0 ? (
        <EmptyState
          title={t('films.emptyTitle')}
          message={t('films.emptyMessage')}
        />
      ) : (
        <FlashList
          data={earlierFilms}
          keyExtractor={film => film.id}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{ paddingHorizontal: margin }}
          ListHeaderComponent={
            <>
              <FeaturedFilm {...getItemProps(films[0])} />
              {earlierFilms.length > 0 && (
                <SectionHeading
                  title={t('films.earlier')}
                  detail={t('films.count', { count: earlierFilms.length })}
                />
              )}
            </>
          }
          renderItem={({ item, index }) => (
            <FilmRow
              {...getItemProps(item)}
              isFirst={index === 0}
              isLast={index === earlierFilms.length - 1}
            />
          )}
        />
      )}
      {menuFilm && (
        <FilmMenu
          film={menuFilm}
          step={menuStep}
          onStepChange={setMenuStep}
          onSaveToGallery={() =>
            runWithFile(menuFilm, () => saveToGallery(menuFilm))
          }
        />
      )}
      {deniedDialog}
    </>
  );
}
