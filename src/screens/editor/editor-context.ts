import { createContext } from 'react';
import { useStore } from 'zustand';
import { useRequiredContext } from '../../app/useRequiredContext';
import type { EditFunctions } from '../../components/hooks/useEdit';
import type { Editor } from '../../editor/editor';
import type { ProjectFormat } from '../../project/schema/project';
import type { HapticType } from '../../services/haptics';
import type { EditorView, ViewState } from './editor-view';

/** What the screen's components and tools act on. */
export interface EditorContext extends EditFunctions {
  editor: Editor;
  view: EditorView;
  format: ProjectFormat;
  triggerHaptic: (type: HapticType) => void;
}

export const EditorContextProvider = createContext<EditorContext | null>(null);

export function useEditorContext(): EditorContext {
  return useRequiredContext(EditorContextProvider, 'EditorContextProvider');
}

export function useViewState<Selected>(
  selector: (state: ViewState) => Selected,
): Selected {
  return useStore(useEditorContext().view.store, selector);
}
