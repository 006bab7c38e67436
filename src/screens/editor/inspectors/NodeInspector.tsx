import TextCursorInput from 'lucide-react-native/icons/text-cursor-input';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { AnyTrackAccessor } from '../../../animation/track-edits';
import { PromptDialog } from '../../../components/modal/PromptDialog';
import { MAX_NAME_LENGTH } from '../../../project/limits';
import {
  removeNode,
  updateCharacter,
  updateNode,
} from '../../../project/node-operations';
import type { SceneNode } from '../../../project/schema/scene';
import { InspectorPanel } from '../components/InspectorPanel';
import { useEditorContext } from '../editor-context';
import { DeleteButton } from './DeleteButton';
import { SwitchRow } from './SwitchRow';
import { ToolRow } from './ToolRow';
import { TransformSlider } from './TransformSlider';
import { useNodeTools } from './useNodeTools';
import { useTrackTools } from './useTrackTools';

interface NodeInspectorProps {
  node: SceneNode;
  /** The node's active track. */
  accessor: AnyTrackAccessor;
  onClose?: () => void;
}

export function NodeInspector({
  node,
  accessor,
  onClose,
}: NodeInspectorProps): React.JSX.Element {
  const { t } = useTranslation();
  const { editScene } = useEditorContext();
  const nodeTools = useNodeTools(node);
  const { pasteTool, cutTool } = useTrackTools(accessor);
  const [isRenaming, setIsRenaming] = useState(false);
  const renameTool = {
    label: t('common.rename'),
    icon: TextCursorInput,
    onPress: (): void => setIsRenaming(true),
  };

  function renameNode(name: string): void {
    setIsRenaming(false);
    editScene(scene =>
      updateNode(scene, node.id, current => ({ ...current, name })),
    );
  }

  function setSecondaryMotion(hasSecondaryMotion: boolean): void {
    editScene(scene =>
      updateCharacter(scene, node.id, character => ({
        ...character,
        hasSecondaryMotion,
      })),
    );
  }

  return (
    <InspectorPanel
      title={node.name}
      actions={
        <DeleteButton deleteSelection={scene => removeNode(scene, node.id)} />
      }
      onClose={onClose}
    >
      <ToolRow tools={[pasteTool, ...nodeTools, cutTool, renameTool]} />
      <TransformSlider
        label={t('node.size')}
        nodeId={node.id}
        property="scale"
      />
      <TransformSlider
        label={t('node.rotation')}
        nodeId={node.id}
        property="rotation"
      />
      <TransformSlider
        label={t('node.opacity')}
        nodeId={node.id}
        property="opacity"
      />
      {node.kind === 'character' && (
        <SwitchRow
          label={t('node.secondaryMotion')}
          value={node.hasSecondaryMotion}
          onChange={setSecondaryMotion}
        />
      )}
      <PromptDialog
        isVisible={isRenaming}
        title={t('common.rename')}
        label={t('editor.name')}
        initialValue={node.name}
        maxLength={MAX_NAME_LENGTH}
        onConfirm={renameNode}
        onCancel={() => setIsRenaming(false)}
      />
    </InspectorPanel>
  );
}
