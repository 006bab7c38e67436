import Diamond from 'lucide-react-native/icons/diamond';
import { useTranslation } from 'react-i18next';
import { deleteRange, openBlock } from '../../../project/keyframe-edits';
import { listLinkedAccessors } from '../../../project/linked-blocks';
import { updateTrack } from '../../../project/scene-tracks';
import { InspectorPanel } from '../components/InspectorPanel';
import { useEditorContext } from '../editor-context';
import type { Span } from '../timeline/timeline-spans';
import { DeleteButton } from './DeleteButton';
import { formatRange } from './format-range';
import { ToolRow } from './ToolRow';
import { useNudgeTools } from './useNudgeTools';
import { useTrackTools } from './useTrackTools';

/** Separates keyframes on consecutive frames enough to tap them. */
const EDITING_PIXELS_PER_FRAME = 18;

interface BlockInspectorProps {
  span: Span & { kind: 'block' };
  onClose: () => void;
}

export function BlockInspector({
  span,
  onClose,
}: BlockInspectorProps): React.JSX.Element {
  const { t } = useTranslation();
  const { editor, view, format, editScene } = useEditorContext();
  const { accessor, block, range } = span;
  const { pasteTool, listRangeTools } = useTrackTools(accessor);
  const nudgeTools = useNudgeTools(span);

  function showKeyframes(): void {
    onClose();
    editScene(scene =>
      updateTrack(scene, accessor, track => openBlock(track, block.id)),
    );
    view.timelineViewport.setState({
      pixelsPerSecond: EDITING_PIXELS_PER_FRAME * format.fps,
      scrollX: EDITING_PIXELS_PER_FRAME * editor.playhead.getFrame(),
    });
  }

  return (
    <InspectorPanel
      title={block.name}
      subtitle={formatRange(range, format.fps)}
      actions={
        <DeleteButton
          deleteSelection={scene =>
            listLinkedAccessors(scene, accessor, range).reduce(
              (result, linkedAccessor) =>
                updateTrack(result, linkedAccessor, track =>
                  deleteRange(track, range),
                ),
              scene,
            )
          }
        />
      }
      onClose={onClose}
    >
      <ToolRow
        tools={[
          { label: t('keys.editKeys'), icon: Diamond, onPress: showKeyframes },
          ...listRangeTools(range),
          pasteTool,
          ...nudgeTools,
        ]}
      />
    </InspectorPanel>
  );
}
