import { AppModal, type AppModalProps } from './modal/AppModal';
import { Dialog, type DialogProps } from './modal/Dialog';

type ConfirmDialogProps = DialogProps &
  Pick<AppModalProps, 'isVisible' | 'onHidden'>;

export function ConfirmDialog({
  isVisible,
  onHidden,
  ...dialogProps
}: ConfirmDialogProps): React.JSX.Element {
  return (
    <AppModal
      isVisible={isVisible}
      onClose={dialogProps.onCancel}
      onHidden={onHidden}
    >
      <Dialog {...dialogProps} />
    </AppModal>
  );
}
