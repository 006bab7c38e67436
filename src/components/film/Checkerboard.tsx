import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useMeasuredSize } from '../stage/useMeasuredSize';

const CELL_SIZE = 8;

/** Fills its parent with the pattern that stands for transparency. */
export function Checkerboard(): React.JSX.Element {
  const [size, handleLayout] = useMeasuredSize();
  const { width = 0, height = 0 } = size ?? {};
  const rows = Array.from(
    { length: Math.ceil(height / CELL_SIZE) },
    (_, index) =>
      `M${(index % 2) * CELL_SIZE} ${(index + 0.5) * CELL_SIZE}H${width}`,
  );
  return (
    <View
      aria-hidden
      className="absolute inset-0 bg-white"
      onLayout={handleLayout}
    >
      <Svg width={width} height={height}>
        <Path
          d={rows.join('')}
          stroke="#DEDEE3"
          strokeWidth={CELL_SIZE}
          strokeDasharray={[CELL_SIZE, CELL_SIZE]}
        />
      </Svg>
    </View>
  );
}
