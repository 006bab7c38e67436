import { useLayout } from '../../theme/useLayout';
import { AppModal, type AppModalProps } from './AppModal';
import { SheetBody, type SheetBodyProps } from './SheetBody';
import { SheetHeader, type SheetHeaderProps } from './SheetHeader';
import { SheetPanel } from './SheetPanel';

type SheetProps = AppModalProps &
  SheetBodyProps &
  Omit<SheetHeaderProps, 'hasGrabber' | 'onClose'>;

/** A modal bottom sheet, or a side panel in landscape. A dialog that opens over it must be one of its children. */
export function Sheet({
  isVisible,
  onClose,
  onHidden,
  isBackdropDimmed,
  isScrollable,
  footer,
  children,
  ...headerProps
}: SheetProps): React.JSX.Element {
  const { isLandscape } = useLayout();
  return (
    <AppModal
      isVisible={isVisible}
      isBackdropDimmed={isBackdropDimmed}
      onClose={onClose}
      onHidden={onHidden}
    >
      <SheetPanel
        header={
          <SheetHeader
            {...headerProps}
            hasGrabber={!isLandscape}
            onClose={onClose}
          />
        }
        onClose={onClose}
      >
        <SheetBody isScrollable={isScrollable} footer={footer}>
          {children}
        </SheetBody>
      </SheetPanel>
    </AppModal>
  );
}
