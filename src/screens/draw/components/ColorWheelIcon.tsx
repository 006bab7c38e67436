import Svg, { Circle } from 'react-native-svg';
import { convertHsvToHex } from '../../../components/color/hsv';

const SIZE = 22;
const CENTER = SIZE / 2;
const RING_WIDTH = 3.5;
const RING_RADIUS = CENTER - RING_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;
const HUES = Array.from({ length: 18 }, (_, index) => index * 20);

interface ColorWheelIconProps {
  color: string;
}

/** A ring of hues around the current colour. */
export function ColorWheelIcon({
  color,
}: ColorWheelIconProps): React.JSX.Element {
  return (
    <Svg width={SIZE} height={SIZE}>
      <Circle cx={CENTER} cy={CENTER} r={RING_RADIUS} fill="#FFFFFF" />
      {HUES.map(hue => (
        <Circle
          key={hue}
          cx={CENTER}
          cy={CENTER}
          r={RING_RADIUS}
          fill="none"
          stroke={convertHsvToHex({ hue, saturation: 72, brightness: 100 })}
          strokeWidth={RING_WIDTH}
          strokeDasharray={[CIRCUMFERENCE * (1 - hue / 360), CIRCUMFERENCE]}
        />
      ))}
      <Circle
        cx={CENTER}
        cy={CENTER}
        r={CENTER - RING_WIDTH - 1.5}
        fill={color}
      />
    </Svg>
  );
}
