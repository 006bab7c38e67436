import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Copy from 'lucide-react-native/icons/copy';
import FlipHorizontal from 'lucide-react-native/icons/carets-to-axis-dashed-vertical';
import Scissors from 'lucide-react-native/icons/scissors';
import { useTranslation } from 'react-i18next';
import {
  type AnyTrackAccessor,
  insertCut,
  mirrorRange,
} from '../../../animation/track-edits';
import { useEditorState } from '../../../app/useEditor';
import { useToast } from '../../../components/useToast';
import { copyRange, pasteFragment } from '../../../project/keyframe-edits';
import { getCharacter } from '../../../project/node-operations';
import { extendScene, updateTrack } from '../../../project/scene-tracks';
import type { Scene } from '../../../project/schema/scene';
import type { FrameRange } from '../../../project/schema/track';
import { useEditorContext, useViewState } from '../editor-context';
import { useLiveValue } from '../hooks/useLiveValue';
import type { Tool } from './ToolRow';

interface TrackTools {
  pasteTool: Tool;
  cutTool: Tool;
  listRangeTools: (range: FrameRange) => Tool[];
}

/** Keyframes can be pasted between tracks with the same signature. Poses need the same bones and limits. */
function getValueSignature(
  scene: Scene,
  { targetType, nodeId }: AnyTrackAccessor,
): string {
  if (targetType !== 'pose' || nodeId === null) {
    return targetType;
  }
  return getCharacter(scene, nodeId)
    .bones.map(({ id, minAngle, maxAngle }) => [id, minAngle, maxAngle])
    .join();
}

export function useTrackTools(accessor: AnyTrackAccessor): TrackTools {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const { editor, view, format, editScene } = useEditorContext();
  const scene = useEditorState(state => state.scene);
  const clipboard = useViewState(state => state.clipboard);
  const isAtStart = useLiveValue((_, frame) => frame === 0);
  const valueSignature = getValueSignature(scene, accessor);

  function copyKeyframes(range: FrameRange): void {
    view.store.setState({
      clipboard: {
        valueSignature,
        fragment: copyRange(accessor.getTrack(scene), range),
      },
    });
    showToast({ message: t('keys.copied') });
  }

  function pasteKeyframes(): void {
    const frame = editor.playhead.getFrame();
    if (clipboard !== null) {
      const extendedScene = extendScene(
        scene,
        frame + clipboard.fragment.lastFrame,
      );
      editScene(() =>
        updateTrack(extendedScene, accessor, track =>
          pasteFragment(track, clipboard.fragment, frame),
        ),
      );
    }
  }

  return {
    pasteTool: {
      label: t('keys.paste'),
      icon: ClipboardPaste,
      isHidden: clipboard?.valueSignature !== valueSignature,
      onPress: pasteKeyframes,
    },
    cutTool: {
      label: t('keys.cutHere'),
      icon: Scissors,
      isDisabled: isAtStart,
      onPress: () =>
        editScene(() =>
          insertCut(scene, accessor, Math.max(1, editor.playhead.getFrame())),
        ),
    },
    listRangeTools: range => [
      {
        label: t('keys.copy'),
        icon: Copy,
        onPress: () => copyKeyframes(range),
      },
      {
        label: t('keys.mirror'),
        icon: FlipHorizontal,
        onPress: () =>
          editScene(() => mirrorRange(scene, accessor, range, format.aspect)),
      },
    ],
  };
}
