import { type Colors, DARK_COLORS, LIGHT_COLORS } from './colors';
import { useThemeName } from './theme-context';

/** Returns the active theme's colours, for code that cannot use class names. */
export function useColors(): Colors {
  return useThemeName() === 'dark' ? DARK_COLORS : LIGHT_COLORS;
}
