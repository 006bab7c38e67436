import type { Interaction } from '../../components/stage/touch-tracker';
import type { Scene } from '../../project/schema/scene';
import type { EditorContext } from './editor-context';
import { NO_DRAFT } from './editor-view';

/** Shows each input's scene as a draft, and commits the last one as a single edit. */
export function createDraftInteraction<Input>(
  { view, editScene }: EditorContext,
  createDraft: (input: Input) => Scene,
  onCommit?: () => void,
): Required<Interaction<Input>> {
  return {
    update: input => view.draft.setState({ scene: createDraft(input) }),
    end: () => {
      const { scene } = view.draft.getState();
      view.draft.setState(NO_DRAFT);
      if (scene !== null && editScene(() => scene)) {
        onCommit?.();
      }
    },
    cancel: () => view.draft.setState(NO_DRAFT),
  };
}

/** Returns the scene that the canvases show. */
export function getDisplayedScene({ editor, view }: EditorContext): Scene {
  return view.draft.getState().scene ?? editor.store.getState().scene;
}
