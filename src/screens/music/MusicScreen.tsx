import VolumeX from 'lucide-react-native/icons/volume-x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MUSIC_TRACKS } from '../../catalog/music';
import { AppText } from '../../components/text/AppText';
import { VolumeSlider } from '../../components/audio/VolumeSlider';
import { Button } from '../../components/controls/Button';
import { Card } from '../../components/layout/Card';
import { Icon } from '../../components/images/Icon';
import { NavigationBar } from '../../components/layout/NavigationBar';
import { Radio } from '../../components/controls/Radio';
import { Row } from '../../components/layout/Row';
import { Screen } from '../../components/layout/Screen';
import { useLayout } from '../../theme/useLayout';
import type { ScreenProps } from '../../types/routes';
import { TrackRow } from './components/TrackRow';
import { useSoundtrackPicker } from './hooks/useSoundtrackPicker';

export function MusicScreen({
  navigation,
}: ScreenProps<'Music'>): React.JSX.Element {
  const { t } = useTranslation();
  const { isLandscape } = useLayout();
  const picker = useSoundtrackPicker();
  const hasNoMusic = picker.selectedId === null;
  return (
    <Screen
      variant="form"
      header={
        <NavigationBar
          title={t('music.title')}
          subtitle={t('music.subtitle')}
          onBack={navigation.goBack}
        />
      }
      footer={
        <View className={isLandscape ? 'flex-row items-center gap-4' : 'gap-1'}>
          <View className="grow px-1">
            <VolumeSlider
              volume={picker.volume}
              isDisabled={hasNoMusic}
              onCommit={picker.changeVolume}
            />
          </View>
          <Button
            size={isLandscape ? 'compact' : 'regular'}
            label={t('common.done')}
            onPress={() => navigation.goBack()}
          />
        </View>
      }
    >
      <Card hasSeparators role="radiogroup" aria-label={t('music.tracks')}>
        <Row
          role="radio"
          aria-checked={hasNoMusic}
          title={t('music.none')}
          className="py-2"
          leading={
            <View className="-ml-1.5 mr-1 h-11 w-11 items-center justify-center rounded-thumbnail bg-control">
              <Icon icon={VolumeX} size={20} tone="secondary" />
            </View>
          }
          trailing={<Radio isSelected={hasNoMusic} />}
          onPress={picker.removeSoundtrack}
        />
        {MUSIC_TRACKS.map(track => (
          <TrackRow
            key={track.id}
            track={track}
            isSelected={track.id === picker.selectedId}
            isLocked={picker.isTrackLocked(track)}
            isPlaying={track.id === picker.playingId}
            onTogglePreview={() => picker.togglePreview(track)}
            onSelect={() => picker.selectTrack(track)}
          />
        ))}
      </Card>
      <AppText variant="caption" className="px-1 pt-2">
        {t('music.note')}
      </AppText>
    </Screen>
  );
}
