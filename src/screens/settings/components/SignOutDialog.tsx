import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAuthState } from '../../../app/useAccount';
import { useApplication } from '../../../app/useApplication';
import { Card } from '../../../components/layout/Card';
import { ConfirmDialog } from '../../../components/modal/ConfirmDialog';
import { describeFailure } from '../../../components/toast/describe-failure';
import { InlineMessage } from '../../../components/status/InlineMessage';
import { Row } from '../../../components/layout/Row';
import { Switch } from '../../../components/controls/Switch';
import { signOutAndRemoveSyncedWork } from '../../../sync/leave-account';

interface SignOutDialogProps {
  isVisible: boolean;
  onClose: () => void;
}

export function SignOutDialog({
  isVisible,
  onClose,
}: SignOutDialogProps): React.JSX.Element {
  const { t } = useTranslation();
  const application = useApplication();
  const { session } = useAuthState();
  const [shouldRemoveWork, setShouldRemoveWork] = useState(false);
  const signOut = useMutation({
    mutationFn: () =>
      shouldRemoveWork
        ? signOutAndRemoveSyncedWork(application)
        : application.auth.signOut(),
    onSuccess: () => {
      onClose();
      application.queryClient.invalidateQueries({ queryKey: ['storageUsage'] });
    },
  });

  return (
    <ConfirmDialog
      isVisible={isVisible}
      title={t('account.signOut.title')}
      message={
        shouldRemoveWork
          ? t('account.signOut.removeMessage')
          : t('account.signOut.message')
      }
      confirmLabel={t('account.signOut')}
      isLoading={signOut.isPending}
      onConfirm={signOut.mutate}
      onCancel={onClose}
      onHidden={() => {
        setShouldRemoveWork(false);
        signOut.reset();
      }}
    >
      {(session || shouldRemoveWork) && (
        <Card>
          <Row
            title={t('account.signOut.remove')}
            trailing={
              <Switch
                label={t('account.signOut.remove')}
                value={shouldRemoveWork}
                onChange={setShouldRemoveWork}
              />
            }
          />
        </Card>
      )}
      {signOut.error && (
        <InlineMessage message={describeFailure(signOut.error, t)} />
      )}
    </ConfirmDialog>
  );
}
