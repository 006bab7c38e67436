import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type SliderOptions, SliderTrack } from './SliderTrack';

type Range = [start: number, end: number];

interface RangeSliderProps extends SliderOptions {
  /** Read by screen readers. */
  label: string;
  value: Readonly<Range>;
  /** Replaces the plain track. */
  track?: ReactNode;
  onChange?: (value: Range) => void;
  onCommit?: (value: Range) => void;
}

/** Two thumbs that cannot cross. The callbacks are called like those of Slider. */
export function RangeSlider({
  label,
  value,
  onChange,
  onCommit,
  ...trackProps
}: RangeSliderProps): React.JSX.Element {
  const { t } = useTranslation();
  return (
    <SliderTrack
      {...trackProps}
      values={value}
      thumbLabels={[
        t('slider.minimum', { label }),
        t('slider.maximum', { label }),
      ]}
      onChange={([start, end]) => onChange?.([start, end])}
      onCommit={([start, end]) => onCommit?.([start, end])}
    />
  );
}
