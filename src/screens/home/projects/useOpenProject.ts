import { useNavigation } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useApplication } from '../../../app/useApplication';
import { useToast } from '../../../components/toast/useToast';
import type { ProjectSummary } from '../../../storage/project-summary';

/** Returns a function that opens a project in the editor, and reports a recovery or a failure. */
export function useOpenProject(): (project: ProjectSummary) => Promise<void> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { workspace } = useApplication();
  const { showToast } = useToast();
  const isOpeningRef = useRef(false);

  return useCallback(
    async ({ id }) => {
      // Opening a second project would close the one under the editor.
      if (isOpeningRef.current || !navigation.isFocused()) {
        return;
      }
      isOpeningRef.current = true;
      try {
        const recovery = await workspace.openProject(id);
        navigation.navigate('Editor');
        if (recovery !== 'none') {
          showToast({
            message: t(`home.recovery.${recovery}`),
            isPersistent: true,
          });
        }
      } catch {
        // The file system's read errors have no distinct type, and each has the same remedy.
        showToast({ message: t('home.openFailed'), kind: 'error' });
      } finally {
        isOpeningRef.current = false;
      }
    },
    [navigation, showToast, t, workspace],
  );
}
