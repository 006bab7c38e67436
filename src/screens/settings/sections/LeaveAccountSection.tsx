import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAuthState } from '../../../app/useAccount';
import { Card } from '../../../components/layout/Card';
import { Row } from '../../../components/layout/Row';
import { DeleteAccountDialog } from '../components/DeleteAccountDialog';
import { DownloadAccountDialog } from '../components/DownloadAccountDialog';
import { SignOutDialog } from '../components/SignOutDialog';

export function LeaveAccountSection(): React.JSX.Element {
  const { t } = useTranslation();
  const { owner, session } = useAuthState();
  const [dialog, setDialog] = useState<
    'signOut' | 'download' | 'delete' | null
  >(null);
  // The dialog is still on screen when the account is gone.
  const [emailToDelete, setEmailToDelete] = useState('');
  const closeDialog = (): void => setDialog(null);

  return (
    <>
      {owner && (
        <Card hasSeparators className="mt-5">
          <Row
            title={t('account.signOut')}
            icon={LogOut}
            tone="accent"
            onPress={() => setDialog('signOut')}
          />
          {session && (
            <Row
              title={t('account.delete')}
              icon={Trash}
              tone="danger"
              onPress={() => {
                setEmailToDelete(owner.email);
                setDialog('download');
              }}
            />
          )}
        </Card>
      )}
      <SignOutDialog isVisible={dialog === 'signOut'} onClose={closeDialog} />
      <DownloadAccountDialog
        isVisible={dialog === 'download'}
        onContinue={() => setDialog('delete')}
        onClose={closeDialog}
      />
      <DeleteAccountDialog
        isVisible={dialog === 'delete'}
        email={emailToDelete}
        onClose={closeDialog}
      />
    </>
  );
}
