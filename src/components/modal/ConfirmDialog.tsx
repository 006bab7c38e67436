import { AppModal, type AppModalProps } from './AppModal';
import { Dialog, type DialogProps } from './Dialog';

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
