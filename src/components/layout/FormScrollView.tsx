import { type ReactNode, useRef } from 'react';
import {
  type FocusEvent,
  type LayoutChangeEvent,
  ScrollView,
  type StyleProp,
  View,
  type ViewStyle,
} from 'react-native';

/** Leaves room under a field for its counter or error message. */
const FIELD_MARGIN = 28;

interface FormScrollViewProps {
  contentClassName?: string;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Keeps the focused field in view when the keyboard reduces the scroll view's height. */
export function FormScrollView({
  contentClassName,
  contentStyle,
  children,
}: FormScrollViewProps): React.JSX.Element {
  const scrollView = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const focusedField = useRef<FocusEvent['target']>(null);
  const scrollOffset = useRef(0);

  function revealFocusedField(event: LayoutChangeEvent): void {
    const visibleHeight = event.nativeEvent.layout.height;
    if (content.current === null) {
      return;
    }
    focusedField.current?.measureLayout(
      content.current,
      (_x, y, _width, height) => {
        const minOffset =
          y + Math.min(0, height + FIELD_MARGIN - visibleHeight);
        if (minOffset > scrollOffset.current) {
          scrollView.current?.scrollTo({ y: minOffset, animated: false });
        }
      },
    );
  }

  return (
    <ScrollView
      ref={scrollView}
      alwaysBounceVertical={false}
      contentContainerClassName="grow"
      keyboardShouldPersistTaps="handled"
      onLayout={revealFocusedField}
      onScroll={event =>
        (scrollOffset.current = event.nativeEvent.contentOffset.y)
      }
    >
      <View
        ref={content}
        collapsable={false}
        className={contentClassName}
        style={contentStyle}
        onFocus={event => (focusedField.current = event.target)}
        onBlur={() => (focusedField.current = null)}
      >
        {children}
      </View>
    </ScrollView>
  );
}
