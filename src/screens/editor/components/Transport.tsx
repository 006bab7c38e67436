import DiamondPlus from 'lucide-react-native/icons/diamond-plus';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Redo from 'lucide-react-native/icons/redo-2';
import Repeat from 'lucide-react-native/icons/repeat';
import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Undo from 'lucide-react-native/icons/undo-2';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { addKeyframes } from '../../../animation/track-edits';
import { useEditorState } from '../../../app/useEditor';
import { Button } from '../../../components/controls/Button';
import { IconButton } from '../../../components/controls/IconButton';
import { useLayout } from '../../../theme/useLayout';
import { getCurrentAccessor } from '../active-track';
import { findAdjacentStop } from '../adjacent-stop';
import { useEditorContext, useViewState } from '../editor-context';
import { usePlayback } from '../hooks/usePlayback';

export const Transport = memo(function TransportContent(): React.JSX.Element {
  const { t } = useTranslation();
  const { isCompact } = useLayout();
  const context = useEditorContext();
  const { editor, editScene, triggerHaptic } = context;
  const canUndo = useEditorState(state => state.history.undoStack.length > 0);
  const canRedo = useEditorState(state => state.history.redoStack.length > 0);
  const hasSelectedNode = useEditorState(
    state => state.selectedNodeId !== null,
  );
  const isCameraMode = useViewState(state => state.mode === 'camera');
  const isLooping = useViewState(state => state.isLooping);
  const { isPlaying, togglePlayback, toggleLooping } = usePlayback();

  function seekKeyframe(direction: -1 | 1): void {
    const { scene } = editor.store.getState();
    const track = getCurrentAccessor(context)?.getTrack(scene) ?? {
      keyframes: [],
      blocks: [],
    };
    editor.playhead.seekFrame(
      findAdjacentStop(
        track,
        editor.playhead.getFrame(),
        direction,
        scene.durationFrames - 1,
      ),
    );
  }

  function addKeyframe(): void {
    const accessor = getCurrentAccessor(context);
    if (accessor !== null) {
      triggerHaptic('light');
      editScene(scene =>
        addKeyframes(scene, accessor, [editor.playhead.getFrame()]),
      );
    }
  }

  const keyButtonProps = {
    icon: DiamondPlus,
    label: t('editor.key'),
    isDisabled: !hasSelectedNode && !isCameraMode,
    onPress: addKeyframe,
  };
  return (
    <View className="min-h-14 flex-row items-center justify-between bg-background pl-1.5 pr-2.5">
      <View className="flex-row">
        <IconButton
          icon={Undo}
          variant="plain"
          label={t('common.undo')}
          isDisabled={!canUndo}
          onPress={() => editor.undoEdit()}
        />
        <IconButton
          icon={Redo}
          variant="plain"
          label={t('common.redo')}
          isDisabled={!canRedo}
          onPress={() => editor.redoEdit()}
        />
      </View>
      <View className="flex-row items-center">
        <IconButton
          icon={SkipBack}
          variant="plain"
          label={t('editor.previousKey')}
          onPress={() => seekKeyframe(-1)}
        />
        <IconButton
          icon={isPlaying ? Pause : Play}
          variant="inverse"
          size="large"
          isIconFilled
          label={t(isPlaying ? 'common.pause' : 'common.play')}
          onPress={togglePlayback}
        />
        <IconButton
          icon={SkipForward}
          variant="plain"
          label={t('editor.nextKey')}
          onPress={() => seekKeyframe(1)}
        />
      </View>
      <View className="flex-row items-center gap-0.5">
        <IconButton
          icon={Repeat}
          variant="plain"
          tone={isLooping ? 'accent' : 'secondary'}
          role="switch"
          aria-checked={isLooping}
          label={t('editor.loop')}
          onPress={toggleLooping}
        />
        {isCompact ? (
          <IconButton variant="accent" {...keyButtonProps} />
        ) : (
          <Button size="compact" {...keyButtonProps} />
        )}
      </View>
    </View>
  );
});
