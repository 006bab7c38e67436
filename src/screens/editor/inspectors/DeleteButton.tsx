import Trash from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/controls/IconButton';
import type { Scene } from '../../../project/schema/scene';
import { useEditorContext } from '../editor-context';

interface DeleteButtonProps {
  deleteSelection: (scene: Scene) => Scene;
}

/** Deletes without confirmation, since Undo restores the selection. */
export function DeleteButton({
  deleteSelection,
}: DeleteButtonProps): React.JSX.Element {
  const { t } = useTranslation();
  const { view, editScene } = useEditorContext();

  function handlePress(): void {
    view.store.setState({ selection: null });
    editScene(deleteSelection);
  }

  return (
    <IconButton
      icon={Trash}
      variant="plain"
      tone="danger"
      label={t('common.delete')}
      onPress={handlePress}
    />
  );
}
