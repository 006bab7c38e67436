import { useContext } from 'react';
import { useWindowDimensions } from 'react-native';
import { DialogSizeContext } from './dialog-size-context';

const MIN_TABLET_SIDE = 600;
const MIN_REGULAR_WIDTH = 375;
const MIN_REGULAR_HEIGHT = 700;

export interface Layout {
  width: number;
  height: number;
  /** A small phone, or any phone in landscape. */
  isCompact: boolean;
  /** A phone in landscape. A tablet keeps its own layout in both orientations. */
  isLandscape: boolean;
  isTablet: boolean;
  /** The horizontal screen margin. */
  margin: number;
}

export function computeLayout(width: number, height: number): Layout {
  if (Math.min(width, height) >= MIN_TABLET_SIDE) {
    return {
      width,
      height,
      isCompact: false,
      isLandscape: false,
      isTablet: true,
      margin: 24,
    };
  }
  const isCompact = width < MIN_REGULAR_WIDTH || height < MIN_REGULAR_HEIGHT;
  return {
    width,
    height,
    isCompact,
    isLandscape: width > height,
    isTablet: false,
    margin: isCompact ? 12 : 16,
  };
}

/** Returns the layout of the window. Inside a tablet dialog, it is that of an upright phone of the dialog's size. */
export function useLayout(): Layout {
  const windowSize = useWindowDimensions();
  const { width, height } = useContext(DialogSizeContext) ?? windowSize;
  return computeLayout(width, height);
}
