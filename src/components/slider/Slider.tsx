import type { ReactNode } from 'react';
import { ControlText } from '../text/ControlText';
import { type SliderOptions, SliderTrack } from './SliderTrack';

interface SliderProps extends SliderOptions {
  label: string;
  /** Shows only the track, without the label before it and the value after it. */
  isTextHidden?: boolean;
  value: number;
  /** Replaces the plain track. */
  track?: ReactNode;
  /** Called for each new value, and with the starting value when a drag is cancelled. */
  onChange?: (value: number) => void;
  /** Called once, when a drag, tap or screen reader adjustment completes. */
  onCommit?: (value: number) => void;
}

export function Slider({
  label,
  isTextHidden = false,
  value,
  onChange,
  onCommit,
  ...trackProps
}: SliderProps): React.JSX.Element {
  return (
    <SliderTrack
      {...trackProps}
      values={[value]}
      thumbLabels={[label]}
      leading={
        !isTextHidden && (
          <ControlText aria-hidden variant="footnote" className="min-w-14">
            {label}
          </ControlText>
        )
      }
      hasValueText={!isTextHidden}
      onChange={values => onChange?.(values[0])}
      onCommit={values => onCommit?.(values[0])}
    />
  );
}
