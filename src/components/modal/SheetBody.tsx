import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

export interface SheetBodyProps {
  /** False omits the scroll view and its margins, for content that is itself a list. */
  isScrollable?: boolean;
  /** Pinned under the content. */
  footer?: ReactNode;
  children: ReactNode;
}

export function SheetBody({
  isScrollable = true,
  footer,
  children,
}: SheetBodyProps): React.JSX.Element {
  return (
    <>
      {isScrollable ? (
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="px-4 pb-2"
        >
          {children}
        </ScrollView>
      ) : (
        children
      )}
      {footer ? <View className="gap-2 px-4 pb-1.5 pt-2">{footer}</View> : null}
    </>
  );
}
