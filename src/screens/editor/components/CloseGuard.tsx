import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApplication } from '../../../app/useApplication';
import { ConfirmDialog } from '../../../components/modal/ConfirmDialog';

interface CloseGuardProps {
  /** The editor stays open if it resolves to false. */
  onBeforeClose: () => Promise<boolean>;
}

/** Saves and closes the project before the editor leaves the stack, and asks if the save fails. */
export function CloseGuard({
  onBeforeClose,
}: CloseGuardProps): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { workspace } = useApplication();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );
  const isClosing = useRef(false);

  usePreventRemove(true, async ({ data: { action } }) => {
    if (isClosing.current) {
      return;
    }
    isClosing.current = true;
    if (!(await onBeforeClose())) {
      isClosing.current = false;
    } else if (await workspace.closeSavedProject()) {
      navigation.dispatch(action);
    } else {
      isClosing.current = false;
      setBlockedAction(action);
    }
  });

  async function discardChanges(action: NavigationAction): Promise<void> {
    setBlockedAction(null);
    await workspace.closeProject();
    navigation.dispatch(action);
  }

  return (
    <ConfirmDialog
      isVisible={blockedAction !== null}
      title={t('editor.unsavedTitle')}
      message={t('editor.unsavedMessage')}
      confirmLabel={t('common.discard')}
      cancelLabel={t('editor.keepEditing')}
      isDestructive
      onConfirm={() => blockedAction && discardChanges(blockedAction)}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
