import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Play from 'lucide-react-native/icons/play';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { AppText } from '../../../components/text/AppText';
import { Badge } from '../../../components/status/Badge';
import { Button } from '../../../components/controls/Button';
import { Card } from '../../../components/layout/Card';
import { joinClassNames } from '../../../components/class-names';
import { describeOutput } from '../../../components/film/describe-film';
import { Icon } from '../../../components/images/Icon';
import { IconButton } from '../../../components/controls/IconButton';
import { formatDuration } from '../../../i18n/format-time';
import { useColors } from '../../../theme/useColors';
import { useLayout } from '../../../theme/useLayout';
import type { FilmItemProps } from './film-item-props';
import { FilmStatus } from './FilmStatus';
import { FilmThumbnail } from './FilmThumbnail';

export function FeaturedFilm({
  film,
  download,
  dateText,
  onPlay,
  onShare,
  onOpenMenu,
}: FilmItemProps): React.JSX.Element {
  const { t } = useTranslation();
  const colors = useColors();
  const { width, height } = useLayout();
  const isWide = width > height;
  const { title } = film;
  return (
    <Card className={isWide ? 'flex-row' : undefined}>
      <Pressable
        role="button"
        aria-label={t('films.play', { title })}
        className={joinClassNames('active:opacity-80', isWide && 'w-2/5')}
        onPress={onPlay}
      >
        <FilmThumbnail film={film} download={download}>
          {film.isDownloaded && (
            <View className="absolute bottom-2.5 left-2.5 h-12 w-12 items-center justify-center rounded-full bg-white">
              <Icon icon={Play} size={20} color={colors.onTrack} isFilled />
            </View>
          )}
          <Badge
            label={formatDuration(film.durationMs / 1000)}
            className="absolute bottom-2 right-2"
          />
        </FilmThumbnail>
      </Pressable>
      <View
        className={joinClassNames(
          'flex-row items-center gap-2 py-2.5 pl-4 pr-3',
          isWide && 'flex-1',
        )}
      >
        <View className="flex-1">
          <AppText variant="headline" numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="caption">{describeOutput(film)}</AppText>
          <FilmStatus film={film} download={download} dateText={dateText} />
        </View>
        <Button
          label={t('common.share')}
          aria-label={t('films.share', { title })}
          icon={Share}
          variant="neutral"
          size="compact"
          onPress={onShare}
        />
        <IconButton
          icon={Ellipsis}
          label={t('films.menu', { title })}
          onPress={onOpenMenu}
        />
      </View>
    </Card>
  );
}
