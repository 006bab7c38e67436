import { DARK_COLORS } from '../../../theme/colors';

/** The overlay lies on paper, so it looks the same in both themes. */
export const OVERLAY_COLORS = {
  paper: DARK_COLORS.paper,
  gridDot: '#DDD5C3',
  bone: '#2A2440',
  selection: DARK_COLORS.accent,
  pin: DARK_COLORS.trackCharacter,
  highlight: DARK_COLORS.onFill,
  label: DARK_COLORS.background,
};
