import type { ColorName } from '../theme/colors';
import { useColors } from '../theme/useColors';

const TONE_COLORS = {
  primary: 'primary',
  secondary: 'secondary',
  accent: 'accentText',
  success: 'successText',
  warning: 'warningText',
  danger: 'dangerText',
  inverse: 'background',
  onFill: 'onFill',
  pro: 'proFill',
  onPro: 'proText',
} satisfies Record<string, ColorName>;

/** The semantic colour of text or an icon. */
export type Tone = keyof typeof TONE_COLORS;

export function useToneColor(tone: Tone): string {
  return useColors()[TONE_COLORS[tone]];
}
