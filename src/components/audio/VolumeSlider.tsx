import { useTranslation } from 'react-i18next';
import { MAX_VOLUME } from '../../project/schema/audio-clip';
import { Slider } from '../slider/Slider';

interface VolumeSliderProps {
  /** Linear gain. */
  volume: number;
  isDisabled?: boolean;
  onCommit: (volume: number) => void;
}

export function VolumeSlider({
  volume,
  isDisabled,
  onCommit,
}: VolumeSliderProps): React.JSX.Element {
  const { t } = useTranslation();
  return (
    <Slider
      label={t('sounds.volume')}
      min={0}
      max={MAX_VOLUME * 100}
      step={5}
      value={Math.round(volume * 100)}
      formatValue={percent => t('common.percent', { percent })}
      isDisabled={isDisabled}
      onCommit={percent => onCommit(percent / 100)}
    />
  );
}
