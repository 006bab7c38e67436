import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { AppText } from '../../../components/text/AppText';
import { joinClassNames } from '../../../components/class-names';
import { describeFilm } from '../../../components/film/describe-film';
import { IconButton } from '../../../components/controls/IconButton';
import { Separator } from '../../../components/layout/Separator';
import type { FilmItemProps } from './film-item-props';
import { FilmStatus } from './FilmStatus';
import { FilmThumbnail } from './FilmThumbnail';

interface FilmRowProps extends FilmItemProps {
  isFirst: boolean;
  isLast: boolean;
}

/** The list is virtualized, so each row draws its own part of the grouped card. */
export function FilmRow({
  film,
  download,
  dateText,
  isFirst,
  isLast,
  onPlay,
  onShare,
  onOpenMenu,
}: FilmRowProps): React.JSX.Element {
  const { t } = useTranslation();
  const { title } = film;
  const description = describeFilm(film, t);
  return (
    <View
      className={joinClassNames(
        'bg-card',
        isFirst && 'rounded-t-card',
        isLast && 'mb-3 rounded-b-card',
      )}
    >
      {!isFirst && <Separator />}
      <View className="flex-row items-center pr-0.5">
        <Pressable
          role="button"
          aria-label={`${t('films.play', { title })}, ${description}, ${dateText}`}
          className="flex-1 flex-row items-center gap-3 py-2.5 pl-2 active:opacity-70"
          onPress={onPlay}
        >
          <FilmThumbnail
            film={film}
            download={download}
            className="w-[100px] rounded-thumbnail"
          />
          <View className="flex-1">
            <AppText variant="label" numberOfLines={1}>
              {title}
            </AppText>
            <AppText variant="caption">{description}</AppText>
            <FilmStatus film={film} download={download} dateText={dateText} />
          </View>
        </Pressable>
        <IconButton
          icon={Share}
          label={t('films.share', { title })}
          variant="plain"
          onPress={onShare}
        />
        <IconButton
          icon={Ellipsis}
          label={t('films.menu', { title })}
          variant="plain"
          tone="secondary"
          onPress={onOpenMenu}
        />
      </View>
    </View>
  );
}
