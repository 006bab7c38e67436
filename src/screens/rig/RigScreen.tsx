import { useEditorState } from '../../app/useEditor';
import { listCharacters } from '../../project/node-operations';
import type { ScreenProps } from '../../types/routes';
import { RigWorkspace } from './components/RigWorkspace';

export function RigScreen({
  route,
}: ScreenProps<'Rig'>): React.JSX.Element | null {
  const { characterId, initialMode = 'build' } = route.params;
  // An undo in the editor can remove the character while this screen animates out.
  const character = useEditorState(state =>
    listCharacters(state.scene).find(({ id }) => id === characterId),
  );
  return character ? (
    <RigWorkspace character={character} initialMode={initialMode} />
  ) : null;
}
