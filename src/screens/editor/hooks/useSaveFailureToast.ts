import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useEditor } from '../../../app/useEditor';
import { useToast } from '../../../components/toast/useToast';

/** Shows a failed save, with Retry, until a save succeeds. */
export function useSaveFailureToast(): void {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const editor = useEditor();

  useEffect(() => {
    let dismissToast: (() => void) | undefined;
    const unsubscribe = editor.store.subscribe(({ saveStatus }, previous) => {
      if (saveStatus === 'saved') {
        dismissToast?.();
      } else if (
        saveStatus !== 'pending' &&
        saveStatus !== previous.saveStatus
      ) {
        dismissToast = showToast({
          message: t(`editor.save.${saveStatus}`),
          kind: 'error',
          isPersistent: true,
          action: {
            label: t('common.retry'),
            onPress: () => editor.flushChanges(),
          },
        });
      }
    });
    return () => {
      unsubscribe();
      dismissToast?.();
    };
  }, [editor, showToast, t]);
}
