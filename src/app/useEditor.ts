import { useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { Editor, EditorState } from '../editor/editor';
import type { ProjectFormat } from '../project/schema/project';
import { useApplication } from './useApplication';

/** Returns the editor that was open at mount, which a screen still needs while it animates out. */
export function useEditor(): Editor {
  const { workspace } = useApplication();
  const [editor] = useState(() => workspace.getEditor());
  return editor;
}

export function useEditorState<Selected>(
  selector: (state: EditorState) => Selected,
): Selected {
  return useStore(useEditor().store, selector);
}

export function useProjectFormat(): ProjectFormat {
  return useEditorState(
    useShallow(({ project: { aspect, fps } }) => ({ aspect, fps })),
  );
}
