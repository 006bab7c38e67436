import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from './ConfirmDialog';

interface DiscardGuardProps {
  hasUnsavedWork: boolean;
  title: string;
  message: string;
}

/** Asks before the screen is left, by any route, with unsaved work. */
export function DiscardGuard({
  hasUnsavedWork,
  title,
  message,
}: DiscardGuardProps): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );
  usePreventRemove(hasUnsavedWork, ({ data }) => setBlockedAction(data.action));
  return (
    <ConfirmDialog
      isVisible={blockedAction !== null}
      title={title}
      message={message}
      confirmLabel={t('common.discard')}
      isDestructive
      onCancel={() => setBlockedAction(null)}
      onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
    />
  );
}
