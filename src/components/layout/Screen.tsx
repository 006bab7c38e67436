import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { MAX_CHROME_FONT_SCALE, MAX_FONT_SCALE } from '../../theme/typography';
import { useLayout } from '../../theme/useLayout';
import { MaxFontScaleContext } from '../text/AppText';
import { CappedFontScale } from '../text/CappedFontScale';
import { joinClassNames } from '../class-names';
import { Footer } from './Footer';
import { FormScrollView } from './FormScrollView';
import { useScreenInsets } from './useScreenInsets';

interface ScreenProps {
  /**
   * - `form` scrolls inside the screen margins, in a centred column at most 520 wide.
   * - `fill` gives the children the whole area.
   * - `editor` is `fill` with the system text size capped.
   */
  variant?: 'form' | 'fill' | 'editor';
  /** Lifts the width limit of a form that has two columns. */
  isWide?: boolean;
  header?: ReactNode;
  /** Pinned under the content and above the keyboard. */
  footer?: ReactNode;
  /** False lets artwork extend under the status bar. */
  hasTopInset?: boolean;
  /** False lets an InlineSheet extend under the home indicator. */
  hasBottomInset?: boolean;
  children: ReactNode;
}

export function Screen({
  variant = 'fill',
  isWide = false,
  header,
  footer,
  hasTopInset = true,
  hasBottomInset = true,
  children,
}: ScreenProps): React.JSX.Element {
  const { margin } = useLayout();
  const insets = useScreenInsets();
  const columnClassName =
    variant === 'form' && !isWide && 'w-full max-w-[520px] self-center';
  const marginStyle = { paddingHorizontal: margin };
  // A form without a footer scrolls under the home indicator and ends above it.
  const scrolledInset = variant === 'form' && !footer ? insets.bottom : 0;
  const insetStyle = {
    paddingTop: hasTopInset ? insets.top : 0,
    paddingBottom: hasBottomInset ? insets.bottom - scrolledInset : 0,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <MaxFontScaleContext
      value={variant === 'editor' ? MAX_CHROME_FONT_SCALE : MAX_FONT_SCALE}
    >
      <View className="flex-1 bg-background" style={insetStyle}>
        {/* Android does not resize an edge-to-edge window for the keyboard, so both platforms pad. */}
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <CappedFontScale>{header}</CappedFontScale>
          {variant === 'form' ? (
            <FormScrollView
              contentClassName={joinClassNames('grow pb-3', columnClassName)}
              contentStyle={[marginStyle, { marginBottom: scrolledInset }]}
            >
              {children}
            </FormScrollView>
          ) : (
            <View className="flex-1">{children}</View>
          )}
          {footer ? (
            <View
              className={joinClassNames(columnClassName)}
              style={marginStyle}
            >
              <Footer>{footer}</Footer>
            </View>
          ) : null}
        </KeyboardAvoidingView>
      </View>
    </MaxFontScaleContext>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
