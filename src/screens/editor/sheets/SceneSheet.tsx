import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Plus from 'lucide-react-native/icons/plus';
import TextCursorInput from 'lucide-react-native/icons/text-cursor-input';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useEditorState } from '../../../app/useEditor';
import { ConfirmDialog } from '../../../components/modal/ConfirmDialog';
import { Grid } from '../../../components/layout/Grid';
import { PromptDialog } from '../../../components/modal/PromptDialog';
import { Sheet } from '../../../components/modal/Sheet';
import { ToolButton } from '../../../components/controls/ToolButton';
import { getContentName } from '../../../components/film/content-name';
import {
  copyContent,
  insertContentAfter,
  listScenes,
  removeContent,
} from '../../../project/cartoon-operations';
import { createScene } from '../../../project/create-project';
import { MAX_NAME_LENGTH, MAX_SCENE_COUNT } from '../../../project/limits';
import type { Scene } from '../../../project/schema/scene';
import { useEditorContext } from '../editor-context';
import { SceneLengthControl } from './SceneLengthControl';
import { SceneTile } from './SceneTile';
import type { EditorSheetProps } from './sheet-props';

export function SceneSheet({
  isVisible,
  onClose,
}: EditorSheetProps): React.JSX.Element {
  const { t } = useTranslation();
  const { editor, format, editProject, editScene } = useEditorContext();
  const project = useEditorState(state => state.project);
  const scenes = listScenes(project);
  const activeScene = useEditorState(state => state.scene);
  const [isRenaming, setIsRenaming] = useState(false);
  const [isDeleting, setIsDeleting] = useState(false);
  const isAtLimit = scenes.length >= MAX_SCENE_COUNT;

  function openScene(sceneId: string): void {
    editor.selectScene(sceneId);
    onClose();
  }

  function addScene(scene: Scene): void {
    if (
      editProject(current => insertContentAfter(current, activeScene.id, scene))
    ) {
      editor.selectScene(scene.id);
    }
    onClose();
  }

  function renameScene(name: string): void {
    setIsRenaming(false);
    editScene(scene => ({ ...scene, name }));
  }

  function deleteScene(): void {
    setIsDeleting(false);
    editProject(current => removeContent(current, activeScene.id));
  }

  const tools = [
    {
      label: t('scenes.add'),
      icon: Plus,
      isDisabled: isAtLimit,
      onPress: () => addScene(createScene(format.fps, activeScene.background)),
    },
    {
      label: t('common.duplicate'),
      icon: CopyPlus,
      isDisabled: isAtLimit,
      onPress: () => addScene(copyContent(activeScene)),
    },
    {
      label: t('common.rename'),
      icon: TextCursorInput,
      onPress: () => setIsRenaming(true),
    },
    {
      label: t('common.delete'),
      icon: Trash,
      isDisabled: scenes.length === 1,
      onPress: () => setIsDeleting(true),
    },
  ];

  return (
    <Sheet
      isVisible={isVisible}
      title={t('scenes.title')}
      subtitle={isAtLimit ? t('limit.sceneCount') : undefined}
      subtitleTone="warning"
      onClose={onClose}
      footer={
        <>
          <SceneLengthControl />
          <View className="flex-row">
            {tools.map(tool => (
              <ToolButton
                key={tool.label}
                variant="pill"
                className="flex-1"
                {...tool}
              />
            ))}
          </View>
        </>
      }
    >
      <Grid columnCount={3} gap={8}>
        {scenes.map(scene => (
          <SceneTile
            key={scene.id}
            scene={scene}
            name={getContentName(project, scene, t)}
            fps={format.fps}
            isSelected={scene.id === activeScene.id}
            onPress={() => openScene(scene.id)}
          />
        ))}
      </Grid>
      <PromptDialog
        isVisible={isRenaming}
        title={t('scenes.rename')}
        label={t('editor.name')}
        initialValue={activeScene.name}
        maxLength={MAX_NAME_LENGTH}
        onConfirm={renameScene}
        onCancel={() => setIsRenaming(false)}
      />
      <ConfirmDialog
        isVisible={isDeleting}
        title={t('assembler.deleteTitle', {
          name: getContentName(project, activeScene, t),
        })}
        message={t('assembler.deleteMessage')}
        confirmLabel={t('common.delete')}
        isDestructive
        onConfirm={deleteScene}
        onCancel={() => setIsDeleting(false)}
      />
    </Sheet>
  );
}
