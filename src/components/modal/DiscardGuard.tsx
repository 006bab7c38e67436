import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from './ConfirmDialog';
import { useDeferredAction } from './useDeferredAction';

interface DiscardGuardProps {
  hasUnsavedWork: boolean;
  title: string;
  message: string;
  /** Runs first. The screen closes without a question if it resolves to true. */
  saveWork?: () => Promise<boolean>;
}

/** Asks before the screen is left, by any route, with unsaved work. */
export function DiscardGuard({
  hasUnsavedWork,
  title,
  message,
  saveWork,
}: DiscardGuardProps): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );
  const { deferAction, runDeferredAction } = useDeferredAction();
  usePreventRemove(hasUnsavedWork, async ({ data }) => {
    if (saveWork === undefined || !(await saveWork())) {
      setBlockedAction(data.action);
    } else if (navigation.isFocused()) {
      // A second press of Back during the save must not close the next screen too.
      navigation.dispatch(data.action);
    }
  });
  return (
    <ConfirmDialog
      isVisible={blockedAction !== null}
      title={title}
      message={message}
      confirmLabel={t('common.discard')}
      isDestructive
      onCancel={() => setBlockedAction(null)}
      onConfirm={() => {
        setBlockedAction(null);
        deferAction(() => blockedAction && navigation.dispatch(blockedAction));
      }}
      onHidden={runDeferredAction}
    />
  );
}
