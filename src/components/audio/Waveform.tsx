import Svg, { Path } from 'react-native-svg';
import { MAX_WAVEFORM_LEVEL, resizeWaveform } from '../../audio/levels';
import type { Size } from '../../geometry/rect';

const BAR_WIDTH = 2.5;
const BAR_SPACING = 4.5;

interface WaveformProps extends Size {
  /** From 0 to `MAX_WAVEFORM_LEVEL`. */
  levels: readonly number[];
  color: string;
}

/** A small static waveform, for tiles and rows. */
export function Waveform({
  levels,
  color,
  width,
  height,
}: WaveformProps): React.JSX.Element {
  const bars = resizeWaveform(levels, Math.floor(width / BAR_SPACING)).map(
    (level, index) => {
      const length =
        ((height - BAR_WIDTH) * Math.max(1, level)) / MAX_WAVEFORM_LEVEL;
      return `M${(index + 0.5) * BAR_SPACING} ${(height - length) / 2}v${length}`;
    },
  );
  return (
    <Svg aria-hidden width={width} height={height}>
      <Path
        d={bars.join('')}
        stroke={color}
        strokeWidth={BAR_WIDTH}
        strokeLinecap="round"
      />
    </Svg>
  );
}
