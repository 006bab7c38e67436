import { useTranslation } from 'react-i18next';
import { Slider } from '../../../components/slider/Slider';

interface PercentSliderProps {
  label: string;
  /** Values are fractions from 0 to 1. */
  value: number;
  min?: number;
  onChange: (value: number) => void;
  onCommit?: () => void;
}

export function PercentSlider({
  value,
  min = 0,
  onChange,
  ...sliderProps
}: PercentSliderProps): React.JSX.Element {
  const { t } = useTranslation();
  return (
    <Slider
      {...sliderProps}
      value={Math.round(value * 100)}
      min={min * 100}
      max={100}
      formatValue={percent => t('common.percent', { percent })}
      onChange={percent => onChange(percent / 100)}
    />
  );
}
