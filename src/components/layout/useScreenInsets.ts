import { useContext } from 'react';
import {
  type EdgeInsets,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { DialogSizeContext } from '../../theme/dialog-size-context';

const MIN_VERTICAL_INSET = 6;
const DIALOG_INSETS = { top: 10, bottom: 10, left: 0, right: 0 };

/** The safe area, with a small vertical margin on displays that have no system bar there. */
export function useScreenInsets(): EdgeInsets {
  const insets = useSafeAreaInsets();
  if (useContext(DialogSizeContext) !== null) {
    return DIALOG_INSETS;
  }
  return {
    ...insets,
    top: Math.max(insets.top, MIN_VERTICAL_INSET),
    bottom: Math.max(insets.bottom, MIN_VERTICAL_INSET),
  };
}
