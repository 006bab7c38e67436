import { useLayout } from '../../theme/useLayout';

export const GRID_GAP = 12;
const MIN_TABLET_CARD_WIDTH = 200;

/** Returns the number of columns of a full-width grid of cards. */
export function useGridColumnCount(): number {
  const { width, margin, isLandscape, isTablet } = useLayout();
  if (isTablet) {
    return Math.floor(
      (width - 2 * margin + GRID_GAP) / (MIN_TABLET_CARD_WIDTH + GRID_GAP),
    );
  }
  return isLandscape ? 4 : 2;
}
