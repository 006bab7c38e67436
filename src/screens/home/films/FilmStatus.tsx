import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/text/AppText';
import { SyncBadge } from '../projects/SyncBadge';
import { useBadgeKind } from '../projects/useBadgeKind';
import type { FilmItemProps } from './film-item-props';

type FilmStatusProps = Pick<FilmItemProps, 'film' | 'download' | 'dateText'>;

/** Shows the film's date and sync badge, unless its download has failed. */
export function FilmStatus({
  film,
  download,
  dateText,
}: FilmStatusProps): React.JSX.Element {
  const { t } = useTranslation();
  const badgeKind = useBadgeKind(film);
  if (download === 'failed') {
    return (
      <AppText variant="caption" weight="semibold" tone="danger">
        {t('films.downloadFailed')}
      </AppText>
    );
  }
  return (
    <View className="flex-row flex-wrap items-center gap-x-1.5">
      <AppText variant="caption" className="shrink">
        {dateText}
      </AppText>
      {badgeKind === 'error' ? (
        <AppText variant="caption" weight="semibold" tone="danger">
          {t('films.notSynced')}
        </AppText>
      ) : (
        badgeKind && <SyncBadge kind={badgeKind} />
      )}
    </View>
  );
}
