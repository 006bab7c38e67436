import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Mascot } from '../../../components/images/Mascot';
import { useMeasuredSize } from '../../../components/stage/useMeasuredSize';
import { useColors } from '../../../theme/useColors';

export const THREAD_COLOR = '#F8735E';
const TWIST_COLOR = '#C74A3E';
const THREAD_WIDTH = 10;
const TWIST_SPACING = 7;

interface ThreadProgressBarProps {
  /** In [0, 1]. */
  fraction: number;
}

/** The mascot unwinds a thread along a row of stitches. */
export function ThreadProgressBar({
  fraction,
}: ThreadProgressBarProps): React.JSX.Element {
  const { t } = useTranslation();
  const colors = useColors();
  const [size, handleLayout] = useMeasuredSize();
  const radius = THREAD_WIDTH / 2;
  const trackLength = (size?.width ?? THREAD_WIDTH) - THREAD_WIDTH;
  const threadLength = trackLength * fraction;
  const twists = Array.from(
    { length: Math.floor(threadLength / TWIST_SPACING) },
    (_, index) => `M${radius + index * TWIST_SPACING} 8.5l5 -7`,
  );
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('export.progress.title')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
      className="pt-2"
      onLayout={handleLayout}
    >
      <View className="flex-row">
        <View style={{ flexGrow: fraction }} />
        <Mascot size={124} />
        <View style={{ flexGrow: 1 - fraction }} />
      </View>
      <Svg width="100%" height={THREAD_WIDTH} strokeLinecap="round">
        <Path
          d={`M${radius} ${radius}h${trackLength}`}
          stroke={colors.inactive}
          strokeWidth={3}
          strokeDasharray={[7, 9]}
        />
        <Path
          d={`M${radius} ${radius}h${threadLength}`}
          stroke={THREAD_COLOR}
          strokeWidth={THREAD_WIDTH}
        />
        <Path d={twists.join('')} stroke={TWIST_COLOR} strokeWidth={1.4} />
      </Svg>
    </View>
  );
}
