import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../../components/ConfirmDialog';

interface DiscardTitleDialogProps {
  hasUnsavedTitle: boolean;
}

/** Asks before the screen is left with a typed title. */
export function DiscardTitleDialog({
  hasUnsavedTitle,
}: DiscardTitleDialogProps): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );
  usePreventRemove(hasUnsavedTitle, ({ data }) =>
    setBlockedAction(data.action),
  );
  return (
    <ConfirmDialog
      isVisible={blockedAction !== null}
      title={t('newProject.discard.title')}
      message={t('newProject.discard.message')}
      confirmLabel={t('common.discard')}
      isDestructive
      onCancel={() => setBlockedAction(null)}
      onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
    />
  );
}
