import { useMemo } from 'react';
import { useEditorState } from '../../../app/useEditor';
import { useEditorContext } from '../editor-context';
import { listTimelineRows, type TimelineRow } from '../timeline/timeline-rows';
import { useActiveAccessor } from './useActiveTrack';

export function useTimelineRows(): TimelineRow[] {
  const { fps } = useEditorContext().format;
  const scene = useEditorState(state => state.scene);
  const activeRowId = useActiveAccessor()?.id;
  return useMemo(
    () => listTimelineRows(scene, fps, activeRowId),
    [scene, fps, activeRowId],
  );
}
