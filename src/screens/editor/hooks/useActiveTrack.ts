import { useMemo } from 'react';
import type { AnyTrackAccessor } from '../../../animation/track-edits';
import { useEditorState } from '../../../app/useEditor';
import type { SceneNode } from '../../../project/schema/scene';
import { getActiveAccessor, getSelectedNode } from '../active-track';
import { useViewState } from '../editor-context';

export function useSelectedNode(): SceneNode | undefined {
  return useEditorState(getSelectedNode);
}

export function useActiveAccessor(): AnyTrackAccessor | null {
  const mode = useViewState(state => state.mode);
  const node = useSelectedNode();
  return useMemo(() => getActiveAccessor(mode, node), [mode, node]);
}
