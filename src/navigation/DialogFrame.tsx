import { type ReactNode, useMemo } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useScreenInsets } from '../components/layout/useScreenInsets';
import { clampNumber } from '../geometry/scalar';
import { DialogSizeContext } from '../theme/dialog-size-context';
import { useLayout } from '../theme/useLayout';

const DIALOG_WIDTH = 520;
const MAX_DIALOG_HEIGHT = 880;

interface DialogFrameProps {
  children: ReactNode;
}

/**
 * Centres a screen in a dialog on a tablet, and lets it fill a phone's window.
 * Both layouts have the same tree, so resizing the window keeps the screen's state.
 */
export function DialogFrame({ children }: DialogFrameProps): React.JSX.Element {
  const { height, isTablet, margin } = useLayout();
  const insets = useScreenInsets();
  const marginVertical = Math.max(insets.top, insets.bottom, margin);
  // A height below the width would select the landscape layout; the view shrinks instead.
  const dialogHeight = clampNumber(
    height - 2 * marginVertical,
    DIALOG_WIDTH,
    MAX_DIALOG_HEIGHT,
  );
  const dialogSize = useMemo(
    () => (isTablet ? { width: DIALOG_WIDTH, height: dialogHeight } : null),
    [dialogHeight, isTablet],
  );
  return (
    <View className="flex-1 bg-black/60">
      <KeyboardAvoidingView
        behavior="padding"
        enabled={isTablet}
        style={styles.container}
      >
        <View
          className={
            isTablet
              ? 'shrink self-center overflow-hidden rounded-sheet border border-separator'
              : 'flex-1'
          }
          style={isTablet && { ...dialogSize, marginVertical }}
        >
          <DialogSizeContext value={dialogSize}>{children}</DialogSizeContext>
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'center' },
});
