import { useNavigation } from '@react-navigation/native';
import { useEditor } from '../../../app/useEditor';
import { useEdit } from '../../../components/hooks/useEdit';
import type { Point } from '../../../geometry/point';
import { findSpawnPoint } from '../../../project/create-node';
import { addNode } from '../../../project/node-operations';
import type { Character } from '../../../project/schema/character';

type CreateCharacter = (groundPoint: Point) => Character;

/** Returns a function that adds a character to the active scene, selects it and returns to the editor. */
export function useAddCharacter(): (createCharacter: CreateCharacter) => void {
  const navigation = useNavigation();
  const editor = useEditor();
  const { editScene } = useEdit();
  return createCharacter => {
    // The button still receives presses while the screen animates out.
    if (navigation.isFocused()) {
      const { project, scene } = editor.store.getState();
      const character = createCharacter(findSpawnPoint(scene, project.aspect));
      if (editScene(activeScene => addNode(activeScene, character))) {
        editor.selectNode(character.id);
        navigation.goBack();
      }
    }
  };
}
