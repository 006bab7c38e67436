import { useNavigation } from '@react-navigation/native';
import Music from 'lucide-react-native/icons/music';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getMusicTrack } from '../../../catalog/music';
import { Waveform } from '../../../components/audio/Waveform';
import { Card } from '../../../components/layout/Card';
import { Icon } from '../../../components/images/Icon';
import { ProBadge } from '../../../components/status/ProBadge';
import { Row } from '../../../components/layout/Row';
import { SectionHeading } from '../../../components/text/SectionHeading';
import { useIsPro } from '../../../components/hooks/useIsPro';
import { useLanguage } from '../../../i18n/useLanguage';
import type { Soundtrack } from '../../../project/schema/project';
import { useThemeName } from '../../../theme/theme-context';
import { useColors } from '../../../theme/useColors';

interface SoundtrackCardProps {
  soundtrack: Soundtrack | null;
}

export function SoundtrackCard({
  soundtrack,
}: SoundtrackCardProps): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = useLanguage();
  const colors = useColors();
  const waveformColor =
    useThemeName() === 'dark' ? colors.trackMusic : colors.warningText;
  const isPro = useIsPro();
  const track = soundtrack && getMusicTrack(soundtrack.musicId);

  return (
    <>
      <SectionHeading title={t('assembler.soundtrack')} />
      <Card>
        <Row
          title={track?.title[language] ?? t('assembler.addMusic')}
          subtitle={t(
            track ? 'assembler.loopsToFit' : 'assembler.addMusicDetail',
          )}
          leading={
            <View className="my-2.5 -ml-1.5 h-11 w-11 items-center justify-center rounded-thumbnail bg-track-music">
              <Icon icon={Music} color={colors.onTrack} />
            </View>
          }
          trailing={
            track?.proOnly && !isPro ? (
              <ProBadge />
            ) : (
              track && (
                <Waveform
                  levels={track.waveform}
                  color={waveformColor}
                  width={92}
                  height={30}
                />
              )
            )
          }
          hasChevron
          onPress={() => navigation.navigate('Music')}
        />
      </Card>
    </>
  );
}
