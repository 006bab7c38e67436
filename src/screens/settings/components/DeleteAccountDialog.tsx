import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useApplication } from '../../../app/useApplication';
import { ConfirmDialog } from '../../../components/modal/ConfirmDialog';
import { describeFailure } from '../../../components/toast/describe-failure';
import { InlineMessage } from '../../../components/status/InlineMessage';
import { useToast } from '../../../components/toast/useToast';
import { deleteAccount } from '../../../sync/leave-account';

interface DeleteAccountDialogProps {
  isVisible: boolean;
  email: string;
  onClose: () => void;
}

export function DeleteAccountDialog({
  isVisible,
  email,
  onClose,
}: DeleteAccountDialogProps): React.JSX.Element {
  const { t } = useTranslation();
  const application = useApplication();
  const { showToast } = useToast();
  const deletion = useMutation({
    mutationFn: () => deleteAccount(application),
    onSuccess: () => {
      onClose();
      showToast({ message: t('account.delete.done') });
    },
  });

  return (
    <ConfirmDialog
      isVisible={isVisible || deletion.isPending}
      title={t('account.delete.title')}
      message={t('account.delete.message', { email })}
      confirmLabel={t('account.delete')}
      isDestructive
      isLoading={deletion.isPending}
      onConfirm={deletion.mutate}
      onCancel={onClose}
      onHidden={deletion.reset}
    >
      {deletion.error && (
        <InlineMessage message={describeFailure(deletion.error, t)} />
      )}
    </ConfirmDialog>
  );
}
