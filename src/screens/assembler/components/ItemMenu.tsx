import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import TextCursorInput from 'lucide-react-native/icons/text-cursor-input';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import {
  ActionSheet,
  type SheetAction,
} from '../../../components/modal/ActionSheet';
import { ConfirmDialog } from '../../../components/modal/ConfirmDialog';
import { PromptDialog } from '../../../components/modal/PromptDialog';
import { useEdit } from '../../../components/hooks/useEdit';
import {
  copyContent,
  insertContentAfter,
  removeContent,
  updateScene,
} from '../../../project/cartoon-operations';
import { MAX_NAME_LENGTH } from '../../../project/limits';
import type { CartoonContent, Project } from '../../../project/schema/project';
import { findExceededLimit } from '../find-exceeded-limit';

export interface ItemMenuState {
  content: CartoonContent;
  name: string;
  step: 'actions' | 'rename' | 'delete' | 'closed';
}

interface ItemMenuProps extends ItemMenuState {
  project: Project;
  onStepChange: (step: ItemMenuState['step']) => void;
  onEdit: () => void;
}

export function ItemMenu({
  project,
  content,
  name,
  step,
  onStepChange,
  onEdit,
}: ItemMenuProps): React.JSX.Element {
  const { t } = useTranslation();
  const { editProject } = useEdit();
  const limit = findExceededLimit(project, content);
  const isOnlyScene = removeContent(project, content.id) === project;
  const closeMenu = (): void => onStepChange('closed');

  const renameAction: SheetAction = {
    label: t('common.rename'),
    icon: TextCursorInput,
    onPress: () => onStepChange('rename'),
  };
  const actions: SheetAction[] = [
    { label: t('assembler.edit'), icon: Pencil, onPress: onEdit },
    ...(content.kind === 'scene' ? [renameAction] : []),
    {
      label: t('common.duplicate'),
      detail: limit === null ? undefined : t(`limit.${limit}`),
      icon: Copy,
      isDisabled: limit !== null,
      onPress: () =>
        editProject(current =>
          insertContentAfter(current, content.id, copyContent(content)),
        ),
    },
    {
      label: t('common.delete'),
      detail: isOnlyScene ? t('assembler.onlyScene') : undefined,
      icon: Trash,
      isDestructive: true,
      isDisabled: isOnlyScene,
      onPress: () => onStepChange('delete'),
    },
  ];

  return (
    <>
      <ActionSheet
        isVisible={step === 'actions'}
        title={name}
        actions={actions}
        onClose={closeMenu}
      />
      <PromptDialog
        isVisible={step === 'rename'}
        title={t('scenes.rename')}
        label={t('editor.name')}
        initialValue={name}
        maxLength={MAX_NAME_LENGTH}
        onCancel={closeMenu}
        onConfirm={newName => {
          closeMenu();
          editProject(current =>
            updateScene(current, content.id, scene => ({
              ...scene,
              name: newName,
            })),
          );
        }}
      />
      <ConfirmDialog
        isVisible={step === 'delete'}
        title={t('assembler.deleteTitle', { name })}
        message={t('assembler.deleteMessage')}
        confirmLabel={t('common.delete')}
        isDestructive
        onCancel={closeMenu}
        onConfirm={() => {
          closeMenu();
          editProject(current => removeContent(current, content.id));
        }}
      />
    </>
  );
}
