import {
  type EdgeInsets,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';

const MIN_VERTICAL_INSET = 6;

/** The safe area, with a small vertical margin on displays that have no system bar there. */
export function useScreenInsets(): EdgeInsets {
  const insets = useSafeAreaInsets();
  return {
    ...insets,
    top: Math.max(insets.top, MIN_VERTICAL_INSET),
    bottom: Math.max(insets.bottom, MIN_VERTICAL_INSET),
  };
}
