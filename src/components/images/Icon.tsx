import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { type Tone, useToneColor } from '../tone';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  tone?: Tone;
  /** Overrides `tone`. */
  color?: string;
  strokeWidth?: number;
  isFilled?: boolean;
}

/** A decorative icon. The control that contains it carries the label. */
export function Icon({
  icon: Glyph,
  size = 22,
  tone = 'primary',
  color,
  strokeWidth = 2,
  isFilled = false,
}: IconProps): React.JSX.Element {
  const toneColor = useToneColor(tone);
  const strokeColor = color ?? toneColor;
  return (
    <View aria-hidden className="pointer-events-none">
      <Glyph
        size={size}
        color={strokeColor}
        fill={isFilled ? strokeColor : 'none'}
        strokeWidth={strokeWidth}
      />
    </View>
  );
}
