import Lightbulb from 'lucide-react-native/icons/lightbulb';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useApplication } from '../../../app/useApplication';
import { useEditorState } from '../../../app/useEditor';
import { AppText } from '../../../components/text/AppText';
import { Icon } from '../../../components/images/Icon';
import { IconButton } from '../../../components/controls/IconButton';
import { useActiveAccessor } from '../hooks/useActiveTrack';

type HintName =
  | 'add'
  | 'select'
  | 'pose'
  | 'transform'
  | 'camera'
  | 'secondKey'
  | 'editKeys'
  | 'editBlock';

/** Returns the hint for the next step on the active track. */
function useHintName(): HintName {
  const scene = useEditorState(state => state.scene);
  const accessor = useActiveAccessor();
  if (accessor === null) {
    return scene.nodes.length > 0 ? 'select' : 'add';
  }
  const { keyframes, blocks } = accessor.getTrack(scene);
  const keyframeCount = keyframes.length;
  const blockFrameCount = blocks.reduce(
    (sum, { startFrame, endFrame }) => sum + endFrame - startFrame + 1,
    0,
  );
  if (keyframeCount === 0) {
    return accessor.targetType;
  }
  if (keyframeCount <= blockFrameCount) {
    return 'editBlock';
  }
  return keyframeCount === 1 ? 'secondKey' : 'editKeys';
}

export function EditorHint(): React.JSX.Element | null {
  const { t } = useTranslation();
  const { preferences } = useApplication().storage;
  const dismissedHintIds = useStore(
    preferences,
    state => state.dismissedHintIds,
  );
  const hintId = `editor.hint.${useHintName()}` as const;
  if (dismissedHintIds.includes(hintId)) {
    return null;
  }
  return (
    <View className="mx-2 mb-1.5 mt-1 flex-row items-center gap-2 rounded-card bg-accent-tint pl-3">
      <Icon icon={Lightbulb} size={18} tone="accent" />
      <AppText variant="footnote" tone="primary" className="flex-1 py-1">
        {t(hintId)}
      </AppText>
      <IconButton
        icon={X}
        variant="plain"
        tone="secondary"
        label={t('editor.dismissHint')}
        onPress={() =>
          preferences.setState({
            dismissedHintIds: [...dismissedHintIds, hintId],
          })
        }
      />
    </View>
  );
}
