import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/text/AppText';
import { describeFilm } from '../../../components/film/describe-film';
import { FilmPlayback } from '../../../components/film/FilmPlayback';
import { FilmShareButtons } from '../../../components/film/FilmShareButtons';
import { Mascot } from '../../../components/images/Mascot';
import { NavigationBar } from '../../../components/layout/NavigationBar';
import { SplitScreen } from '../../../components/layout/SplitScreen';
import { useAnnouncement } from '../../../components/hooks/useAnnouncement';
import { useFormatters } from '../../../i18n/useFormatters';
import type { Film } from '../../../project/schema/film';
import { useLayout } from '../../../theme/useLayout';

interface SuccessStepProps {
  film: Film;
}

export function SuccessStep({ film }: SuccessStepProps): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatBytes } = useFormatters();
  const { height, isLandscape } = useLayout();
  const hasMascot = isLandscape || film.width > film.height;
  useAnnouncement(t('export.success.heading'));

  return (
    <SplitScreen
      header={
        <NavigationBar
          title={t('export.success.title')}
          subtitle={`${describeFilm(film, t)} · ${formatBytes(film.file.byteLength)}`}
          onClose={navigation.goBack}
        />
      }
      artwork={
        <FilmPlayback
          film={film}
          maxHeight={height * (isLandscape ? 0.75 : 0.5)}
        />
      }
      footer={<FilmShareButtons film={film} />}
    >
      <View className="grow items-center justify-center gap-1.5 pt-3">
        {hasMascot && <Mascot />}
        <AppText role="heading" variant="display" className="text-center">
          {t('export.success.heading')}
        </AppText>
        <AppText tone="secondary" className="text-center">
          {t('export.success.message')}
        </AppText>
      </View>
    </SplitScreen>
  );
}
