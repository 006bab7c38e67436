import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { interpolateNumber } from '../../geometry/scalar';
import { joinClassNames } from '../class-names';
import { ControlText } from '../text/ControlText';
import { Thumb } from '../controls/Thumb';
import { getTrackFraction } from './slider-values';
import { useSliderGesture } from './useSliderGesture';

const THUMB_SIZE = 24;
const TARGET_SIZE = 44;
/** A screen reader crosses the whole scale in about this many adjustments. */
const ADJUSTMENT_COUNT = 20;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export interface SliderOptions {
  min: number;
  max: number;
  step?: number;
  /** Formats a value, with its unit, for display and for screen readers. */
  formatValue?: (value: number) => string;
  isDisabled?: boolean;
  className?: string;
}

interface SliderTrackProps extends SliderOptions {
  values: readonly number[];
  thumbLabels: readonly string[];
  leading?: ReactNode;
  /** Replaces the plain track. */
  track?: ReactNode;
  hasValueText?: boolean;
  onChange: (values: readonly number[]) => void;
  onCommit: (values: readonly number[]) => void;
}

/** A track with one thumb, filled from the start, or two thumbs, filled between them. */
export function SliderTrack({
  values,
  thumbLabels,
  min,
  max,
  step = 1,
  formatValue = String,
  isDisabled = false,
  leading,
  track,
  hasValueText = false,
  className,
  onChange,
  onCommit,
}: SliderTrackProps): React.JSX.Element {
  const [width, setWidth] = useState(0);
  const trackLength = Math.max(1, width - THUMB_SIZE);
  const scale = { min, max, step };
  const { gesture, displayedValues, setThumb } = useSliderGesture({
    values,
    scale,
    isDisabled,
    onChange,
    onCommit,
    getValueAt: x =>
      interpolateNumber(min, max, (x - THUMB_SIZE / 2) / trackLength),
  });
  const offsets = displayedValues.map(
    value => getTrackFraction(value, scale) * trackLength,
  );
  const [fillStart, fillEnd] = offsets.length === 1 ? [0, offsets[0]] : offsets;
  const adjustment =
    step * Math.max(1, Math.round((max - min) / step / ADJUSTMENT_COUNT));

  return (
    <View
      className={joinClassNames(
        'flex-row items-center gap-2',
        isDisabled && 'opacity-35',
        className,
      )}
    >
      {leading}
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          collapsable={false}
          className="h-11 flex-1 justify-center"
          onLayout={event => setWidth(event.nativeEvent.layout.width)}
        >
          {track ?? (
            <View className="mx-3 h-1 rounded-full bg-inactive">
              <View
                className="h-1 rounded-full bg-accent"
                style={{ marginLeft: fillStart, width: fillEnd - fillStart }}
              />
            </View>
          )}
          {displayedValues.map((value, index) => (
            <View
              key={index}
              accessible
              // iOS gives role="slider" no adjustable trait.
              accessibilityRole="adjustable"
              aria-label={thumbLabels[index]}
              aria-disabled={isDisabled}
              aria-valuetext={formatValue(value)}
              accessibilityActions={isDisabled ? [] : ACCESSIBILITY_ACTIONS}
              onAccessibilityAction={({ nativeEvent }) => {
                if (!isDisabled) {
                  setThumb(
                    index,
                    value +
                      (nativeEvent.actionName === 'increment'
                        ? adjustment
                        : -adjustment),
                  );
                }
              }}
              className="absolute h-11 w-11 items-center justify-center"
              style={{ left: offsets[index] - (TARGET_SIZE - THUMB_SIZE) / 2 }}
            >
              <Thumb size={THUMB_SIZE} />
            </View>
          ))}
        </View>
      </GestureDetector>
      {hasValueText && (
        <ControlText
          aria-hidden
          variant="footnote"
          tone="primary"
          isNumeric
          className="min-w-11 text-right"
        >
          {formatValue(displayedValues[0])}
        </ControlText>
      )}
    </View>
  );
}
