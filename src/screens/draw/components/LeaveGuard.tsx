import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../../components/ConfirmDialog';

interface LeaveGuardProps {
  flushChanges: () => Promise<boolean>;
}

/** Saves before the screen closes, and asks before it closes with unsaved changes. */
export function LeaveGuard({
  flushChanges,
}: LeaveGuardProps): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );

  function leaveScreen(action: NavigationAction): void {
    // A second press of Back during the save must not close the editor too.
    if (navigation.isFocused()) {
      navigation.dispatch(action);
    }
  }

  usePreventRemove(true, async ({ data }) => {
    if (await flushChanges()) {
      leaveScreen(data.action);
    } else {
      setBlockedAction(data.action);
    }
  });

  return (
    <ConfirmDialog
      isVisible={blockedAction !== null}
      title={t('draw.leave.title')}
      message={t('draw.leave.message')}
      confirmLabel={t('common.discard')}
      isDestructive
      onConfirm={() => blockedAction && leaveScreen(blockedAction)}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
