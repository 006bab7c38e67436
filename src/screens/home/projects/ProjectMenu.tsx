import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import {
  ActionSheet,
  type SheetAction,
} from '../../../components/modal/ActionSheet';
import { ConfirmDialog } from '../../../components/modal/ConfirmDialog';
import { PromptDialog } from '../../../components/modal/PromptDialog';
import { MAX_TITLE_LENGTH } from '../../../project/limits';
import type { ProjectSummary } from '../../../storage/project-summary';
import { RESTORABLE_DAY_COUNT } from '../../../storage/record-state';
import { getProjectTitle } from './project-title';
import { useProjectChanges } from './useProjectChanges';

export type ProjectMenuStep =
  'actions' | 'rename' | 'delete' | 'syncDetails' | 'closed';

interface ProjectMenuProps {
  project: ProjectSummary;
  step: ProjectMenuStep;
  onStepChange: (step: ProjectMenuStep) => void;
}

export function ProjectMenu({
  project,
  step,
  onStepChange,
}: ProjectMenuProps): React.JSX.Element {
  const { t } = useTranslation();
  const { renameProject, duplicateProject, deleteProject } =
    useProjectChanges(project);
  const { availability } = project;
  const title = getProjectTitle(project, t);
  const closeMenu = (): void => onStepChange('closed');
  const editActions: SheetAction[] = [
    {
      label: t('common.rename'),
      icon: Pencil,
      onPress: () => onStepChange('rename'),
    },
    { label: t('common.duplicate'), icon: Copy, onPress: duplicateProject },
  ];
  const deleteAction: SheetAction = {
    label: t('common.delete'),
    icon: Trash,
    isDestructive: true,
    onPress: () => onStepChange('delete'),
  };

  return (
    <>
      <ActionSheet
        isVisible={step === 'actions'}
        title={title}
        subtitle={
          availability === 'available'
            ? undefined
            : t(`home.project.${availability}`)
        }
        actions={
          availability === 'available'
            ? [...editActions, deleteAction]
            : [deleteAction]
        }
        onClose={closeMenu}
      />
      <PromptDialog
        isVisible={step === 'rename'}
        title={t('home.rename.title')}
        label={t('newProject.titleLabel')}
        initialValue={title}
        maxLength={MAX_TITLE_LENGTH}
        onCancel={closeMenu}
        onConfirm={newTitle => {
          closeMenu();
          if (newTitle !== title) {
            renameProject(newTitle);
          }
        }}
      />
      <ConfirmDialog
        isVisible={step === 'delete'}
        title={t('home.delete.title', { title })}
        message={
          availability === 'damaged'
            ? t('home.delete.damagedMessage')
            : t('home.delete.message', { dayCount: RESTORABLE_DAY_COUNT })
        }
        confirmLabel={t('common.delete')}
        isDestructive
        onCancel={closeMenu}
        onConfirm={() => {
          closeMenu();
          deleteProject();
        }}
      />
    </>
  );
}
