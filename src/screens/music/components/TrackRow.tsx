import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { MusicTrack } from '../../../catalog/music';
import { Waveform } from '../../../components/audio/Waveform';
import { Felt } from '../../../components/images/Felt';
import { Icon } from '../../../components/images/Icon';
import { ProBadge } from '../../../components/status/ProBadge';
import { Radio } from '../../../components/controls/Radio';
import { Row } from '../../../components/layout/Row';
import { Touchable } from '../../../components/controls/Touchable';
import { formatDuration } from '../../../i18n/format-time';
import { useLanguage } from '../../../i18n/useLanguage';
import { useColors } from '../../../theme/useColors';

interface TrackRowProps {
  track: MusicTrack;
  isSelected: boolean;
  isLocked: boolean;
  isPlaying: boolean;
  onTogglePreview: () => void;
  onSelect: () => void;
}

export function TrackRow({
  track,
  isSelected,
  isLocked,
  isPlaying,
  onTogglePreview,
  onSelect,
}: TrackRowProps): React.JSX.Element {
  const { t } = useTranslation();
  const language = useLanguage();
  const colors = useColors();
  const name = track.title[language];
  return (
    <View className="flex-row items-center pl-2.5">
      <Touchable
        aria-label={t(isPlaying ? 'music.stop' : 'music.play', { name })}
        onPress={onTogglePreview}
      >
        <Felt
          color={track.color}
          className="h-11 w-11 items-center justify-center rounded-thumbnail"
        >
          <Icon
            icon={isPlaying ? Square : Play}
            size={18}
            color={colors.onTrack}
            isFilled
          />
        </Felt>
      </Touchable>
      <Row
        role="radio"
        aria-checked={isSelected}
        aria-label={isLocked ? t('music.locked', { name }) : name}
        title={name}
        subtitle={`${track.mood[language]} · ${formatDuration(track.durationMs / 1000)}`}
        className="flex-1 py-1"
        trailing={
          <>
            {isPlaying && (
              <Waveform
                levels={track.waveform}
                color={colors.accentText}
                width={36}
                height={22}
              />
            )}
            {isLocked && <ProBadge />}
            {(isSelected || !isLocked) && <Radio isSelected={isSelected} />}
          </>
        }
        onPress={onSelect}
      />
    </View>
  );
}
