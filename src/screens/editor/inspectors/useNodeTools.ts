import { useNavigation } from '@react-navigation/native';
import Bone from 'lucide-react-native/icons/bone';
import BringToFront from 'lucide-react-native/icons/bring-to-front';
import Brush from 'lucide-react-native/icons/brush';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import FlipHorizontal from 'lucide-react-native/icons/carets-to-axis-dashed-vertical';
import SendToBack from 'lucide-react-native/icons/send-to-back';
import { useTranslation } from 'react-i18next';
import { useEditorState } from '../../../app/useEditor';
import {
  addNode,
  copyNode,
  reorderNode,
  updateNode,
} from '../../../project/node-operations';
import type { SceneNode } from '../../../project/schema/scene';
import { useEditorContext } from '../editor-context';
import type { Tool } from './ToolRow';

export function useNodeTools(node: SceneNode): Tool[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { editor, editScene } = useEditorContext();
  const nodes = useEditorState(state => state.scene.nodes);
  const { id } = node;
  const isCharacter = node.kind === 'character';

  function duplicateNode(): void {
    const copy = copyNode(node);
    if (editScene(scene => addNode(scene, copy))) {
      editor.selectNode(copy.id);
    }
  }

  return [
    {
      label: t('node.draw'),
      icon: Brush,
      isHidden: (isCharacter ? node.puppetId : node.propId) !== null,
      onPress: () =>
        navigation.navigate(
          'Draw',
          isCharacter
            ? { kind: 'character', characterId: id }
            : { kind: 'sceneLayer', layerId: id },
        ),
    },
    {
      label: t('node.rig'),
      icon: Bone,
      isHidden: !isCharacter,
      onPress: () => navigation.navigate('Rig', { characterId: id }),
    },
    {
      label: t('node.flip'),
      icon: FlipHorizontal,
      onPress: () =>
        editScene(scene =>
          updateNode(scene, id, current => ({
            ...current,
            isMirrored: !current.isMirrored,
          })),
        ),
    },
    {
      label: t('node.forward'),
      icon: BringToFront,
      isDisabled: nodes[nodes.length - 1] === node,
      onPress: () => editScene(scene => reorderNode(scene, id, 1)),
    },
    {
      label: t('node.backward'),
      icon: SendToBack,
      isDisabled: nodes[0] === node,
      onPress: () => editScene(scene => reorderNode(scene, id, -1)),
    },
    { label: t('common.duplicate'), icon: CopyPlus, onPress: duplicateNode },
  ];
}
