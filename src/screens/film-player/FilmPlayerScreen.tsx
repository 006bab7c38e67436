import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useApplication } from '../../app/useApplication';
import { EmptyState } from '../../components/status/EmptyState';
import { describeFilm } from '../../components/film/describe-film';
import { FilmPlayback } from '../../components/film/FilmPlayback';
import { FilmShareButtons } from '../../components/film/FilmShareButtons';
import { NavigationBar } from '../../components/layout/NavigationBar';
import { Screen } from '../../components/layout/Screen';
import { useMeasuredSize } from '../../components/stage/useMeasuredSize';
import { useFormatters } from '../../i18n/useFormatters';
import { useLayout } from '../../theme/useLayout';
import type { ScreenProps } from '../../types/routes';
import { joinClassNames } from '../../components/class-names';

export function FilmPlayerScreen({
  navigation,
  route,
}: ScreenProps<'FilmPlayer'>): React.JSX.Element {
  const { t } = useTranslation();
  const { formatBytes } = useFormatters();
  const { isLandscape, margin } = useLayout();
  const [playerSize, handlePlayerLayout] = useMeasuredSize();
  // Sync can delete the film while it plays.
  const film = useStore(useApplication().storage.films.store, ({ films }) =>
    films.find(({ id }) => id === route.params.filmId),
  );

  return (
    <Screen
      header={
        <NavigationBar
          title={film?.title ?? t('home.tab.films')}
          subtitle={
            film &&
            `${describeFilm(film, t)} · ${formatBytes(film.file.byteLength)}`
          }
          onClose={navigation.goBack}
        />
      }
    >
      {film ? (
        <View
          className={joinClassNames(
            'flex-1 gap-3 pb-1.5',
            isLandscape && 'flex-row',
          )}
          style={{ paddingHorizontal: margin }}
        >
          <View className="flex-1 justify-center" onLayout={handlePlayerLayout}>
            {playerSize && (
              <FilmPlayback film={film} maxHeight={playerSize.height} />
            )}
          </View>
          <View
            className={joinClassNames(
              'gap-2 self-center',
              isLandscape ? 'w-60' : 'w-full max-w-[472px]',
            )}
          >
            <FilmShareButtons film={film} />
          </View>
        </View>
      ) : (
        <EmptyState mood="concerned" title={t('films.missing')} />
      )}
    </Screen>
  );
}
