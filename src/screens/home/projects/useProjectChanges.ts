import { useTranslation } from 'react-i18next';
import { useApplication } from '../../../app/useApplication';
import { useToast } from '../../../components/toast/useToast';
import { MAX_TITLE_LENGTH } from '../../../project/limits';
import { appendSuffix } from '../../../project/text';
import { StorageFullError } from '../../../services/file-system';
import type { ProjectSummary } from '../../../storage/project-summary';

interface ProjectChanges {
  renameProject: (title: string) => Promise<void>;
  duplicateProject: () => Promise<void>;
  deleteProject: () => Promise<void>;
}

/** Changes to a closed project. A failed one is reported in a toast that offers Retry. */
export function useProjectChanges(project: ProjectSummary): ProjectChanges {
  const { t } = useTranslation();
  const { projects } = useApplication().storage;
  const { showToast } = useToast();

  async function applyChange(change: () => Promise<unknown>): Promise<void> {
    try {
      await change();
    } catch (error) {
      showToast({
        message: t(
          error instanceof StorageFullError
            ? 'home.storageFull'
            : 'home.changeFailed',
        ),
        kind: 'error',
        action: {
          label: t('common.retry'),
          onPress: () => applyChange(change),
        },
        isPersistent: true,
      });
    }
  }

  return {
    renameProject: title =>
      applyChange(() => projects.renameProject(project.id, title)),
    duplicateProject: () =>
      applyChange(() =>
        projects.duplicateProject(
          project.id,
          appendSuffix(project.title, t('home.copySuffix'), MAX_TITLE_LENGTH),
        ),
      ),
    deleteProject: () => applyChange(() => projects.deleteProject(project.id)),
  };
}
