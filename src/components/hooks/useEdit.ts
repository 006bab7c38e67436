import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useEditor } from '../../app/useEditor';
import type { EditOptions } from '../../editor/editor';
import { LimitExceededError } from '../../project/limits';
import type { Project } from '../../project/schema/project';
import type { Scene } from '../../project/schema/scene';
import { useToast } from '../toast/useToast';

/** Each function returns false, and explains the limit in a toast, if the edit would exceed one. */
export interface EditFunctions {
  editProject: (
    edit: (project: Project) => Project,
    options?: EditOptions,
  ) => boolean;
  editScene: (edit: (scene: Scene) => Scene, options?: EditOptions) => boolean;
}

export function useEdit(): EditFunctions {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const editor = useEditor();

  return useMemo(() => {
    function runEdit(applyEdit: () => void): boolean {
      try {
        applyEdit();
        return true;
      } catch (error) {
        if (!(error instanceof LimitExceededError)) {
          throw error;
        }
        showToast({ message: t(`limit.${error.limitName}`), kind: 'error' });
        return false;
      }
    }
    return {
      editProject: (edit, options) =>
        runEdit(() => editor.editProject(edit, options)),
      editScene: (edit, options) =>
        runEdit(() => editor.editScene(edit, options)),
    };
  }, [editor, showToast, t]);
}
