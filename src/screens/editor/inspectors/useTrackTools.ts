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
import { useToast } from '../../../components/toast/useToast';
import type { FrameRange } from '../../../project/schema/track';
import { useEditorContext, useViewState } from '../editor-context';
import { useLiveValue } from '../hooks/useLiveValue';
import type { Tool } from './ToolRow';
import {
  copyKeyframes,
  listPasteTargets,
  pasteKeyframes,
} from './track-clipboard';

interface TrackTools {
  pasteTool: Tool;
  cutTool: Tool;
  listRangeTools: (range: FrameRange) => Tool[];
}

export function useTrackTools(accessor: AnyTrackAccessor): TrackTools {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const { editor, view, format, editScene } = useEditorContext();
  const scene = useEditorState(state => state.scene);
  const clipboard = useViewState(state => state.clipboard);
  const isAtStart = useLiveValue((_, frame) => frame === 0);
  const pasteTargets = listPasteTargets(scene, accessor, clipboard);

  function copyToClipboard(range: FrameRange): void {
    view.store.setState({ clipboard: copyKeyframes(scene, accessor, range) });
    showToast({ message: t('keys.copied') });
  }

  return {
    pasteTool: {
      label: t('keys.paste'),
      icon: ClipboardPaste,
      isHidden: pasteTargets.length === 0,
      onPress: () =>
        editScene(() =>
          pasteKeyframes(scene, pasteTargets, editor.playhead.getFrame()),
        ),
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
        onPress: () => copyToClipboard(range),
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
