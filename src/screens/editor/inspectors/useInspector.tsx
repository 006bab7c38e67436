import { useEditorState } from '../../../app/useEditor';
import { listKeyframesInRange } from '../../../project/track-operations';
import { AudioClipInspector } from '../audio/AudioClipInspector';
import { useEditorContext, useViewState } from '../editor-context';
import { useActiveJoint } from '../hooks/useActiveJoint';
import { useActiveAccessor, useSelectedNode } from '../hooks/useActiveTrack';
import { useTimelineRows } from '../hooks/useTimelineRows';
import { findSpan } from '../timeline/timeline-rows';
import { BlockInspector } from './BlockInspector';
import { BubbleInspector } from './BubbleInspector';
import { CameraInspector } from './CameraInspector';
import { JointInspector } from './JointInspector';
import { KeyframeInspector } from './KeyframeInspector';
import { NodeInspector } from './NodeInspector';

/**
 * Returns the inspector of the selection, or null if there is none or an undo
 * removed it. A permanent inspector falls back to the selected node or the camera.
 */
export function useInspector({
  isPermanent = false,
} = {}): React.JSX.Element | null {
  const { view } = useEditorContext();
  const scene = useEditorState(state => state.scene);
  const selection = useViewState(state => state.selection);
  const rows = useTimelineRows();
  const node = useSelectedNode();
  const activeAccessor = useActiveAccessor();
  const joint = useActiveJoint();
  const clearSelection = (): void => view.store.setState({ selection: null });

  if (selection?.kind === 'keyframes') {
    const accessor = rows.find(row => row.id === selection.rowId)?.accessor;
    const keyframes = accessor
      ? listKeyframesInRange(accessor.getTrack(scene), selection.range)
      : [];
    if (accessor && keyframes.length > 0) {
      return (
        <KeyframeInspector
          accessor={accessor}
          keyframes={keyframes}
          onClose={clearSelection}
        />
      );
    }
  }
  const span =
    selection?.kind === 'span' ? findSpan(rows, selection.spanId) : undefined;
  switch (span?.kind) {
    case 'block':
      return <BlockInspector span={span} onClose={clearSelection} />;
    case 'clip':
      return (
        <AudioClipInspector
          key={span.id}
          clip={span.clip}
          onClose={clearSelection}
        />
      );
    case 'bubble':
      return <BubbleInspector span={span} onClose={clearSelection} />;
  }
  if (selection?.kind === 'joint' && joint !== null) {
    return <JointInspector joint={joint} onClose={clearSelection} />;
  }
  if (activeAccessor === null || (selection?.kind !== 'node' && !isPermanent)) {
    return null;
  }
  const onClose = isPermanent ? undefined : clearSelection;
  return node && activeAccessor.nodeId !== null ? (
    <NodeInspector node={node} accessor={activeAccessor} onClose={onClose} />
  ) : (
    <CameraInspector onClose={onClose} />
  );
}
