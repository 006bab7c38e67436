import { useState } from 'react';
import { useEditor, useEditorState } from '../../../app/useEditor';
import { getCharacter } from '../../../project/node-operations';
import { useRig } from '../rig-context';

interface RigHistory {
  canUndo: boolean;
  canRedo: boolean;
  undoEdit: () => void;
  redoEdit: () => void;
}

function hasNewStep<Snapshot>(
  stack: readonly Snapshot[],
  initialStack: readonly Snapshot[],
): boolean {
  return stack.length > 0 && !initialStack.includes(stack[stack.length - 1]);
}

/** The project's history, limited to the steps since the screen opened: an earlier one could remove the character. */
export function useRigHistory(): RigHistory {
  const editor = useEditor();
  const { character, view } = useRig();
  const history = useEditorState(state => state.history);
  const [initialHistory] = useState(history);

  function applyStep(step: () => void): void {
    step();
    if (
      getCharacter(editor.store.getState().scene, character.id).bones.length !==
      character.bones.length
    ) {
      view.setState({ selectedHandle: null });
    }
  }

  return {
    canUndo: hasNewStep(history.undoStack, initialHistory.undoStack),
    canRedo: hasNewStep(history.redoStack, initialHistory.redoStack),
    undoEdit: () => applyStep(() => editor.undoEdit()),
    redoEdit: () => applyStep(() => editor.redoEdit()),
  };
}
