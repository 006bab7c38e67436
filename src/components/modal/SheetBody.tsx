import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Footer } from '../layout/Footer';
import { FormScrollView } from '../layout/FormScrollView';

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
        <FormScrollView contentClassName="px-4 pb-2">{children}</FormScrollView>
      ) : (
        children
      )}
      {footer ? (
        <View className="px-4">
          <Footer>{footer}</Footer>
        </View>
      ) : null}
    </>
  );
}
