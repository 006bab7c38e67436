import { View } from 'react-native';
import { joinClassNames } from '../class-names';
import { SheetBody, type SheetBodyProps } from './SheetBody';
import { SheetHeader, type SheetHeaderProps } from './SheetHeader';
import { SurfaceContext } from '../surface';
import { useScreenInsets } from '../layout/useScreenInsets';

interface InlineSheetProps extends SheetBodyProps, Partial<SheetHeaderProps> {
  className?: string;
}

/** A sheet in the screen's own layout, beside a live stage. It applies the bottom inset itself. */
export function InlineSheet({
  title,
  isScrollable,
  footer,
  className,
  children,
  ...headerProps
}: InlineSheetProps): React.JSX.Element {
  const insets = useScreenInsets();
  return (
    <View
      className={joinClassNames(
        'overflow-hidden rounded-t-sheet bg-card',
        className,
      )}
      style={{ paddingBottom: insets.bottom }}
    >
      <SurfaceContext value="card">
        {title ? <SheetHeader title={title} {...headerProps} /> : null}
        <SheetBody isScrollable={isScrollable} footer={footer}>
          {children}
        </SheetBody>
      </SurfaceContext>
    </View>
  );
}
