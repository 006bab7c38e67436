import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { createCharacterState } from '../../../animation/evaluate-character';
import { useEditor } from '../../../app/useEditor';
import { useHaptics } from '../../../app/useHaptics';
import { useImages } from '../../../components/stage/useImages';
import { useEdit } from '../../../components/hooks/useEdit';
import type { Rect } from '../../../geometry/rect';
import { createRestPose } from '../../../project/create-track';
import {
  getCharacter,
  updateCharacter,
} from '../../../project/node-operations';
import type { Character } from '../../../project/schema/character';
import { listCharacterImages } from '../../../render/list-image-requests';
import { getCharacterBounds } from '../../../render/node-bounds';
import { setSkeleton } from '../../../rig/set-skeleton';
import type { RigSession } from '../rig-context';
import { createRigView, NO_DRAFT, type RigMode } from '../rig-view';

/** Artwork is decoded in full, for zooming. More layers than this could exhaust memory, and are halved. */
const MAX_FULL_SIZE_LAYER_COUNT = 8;

function getContentBounds(character: Character): Rect {
  return getCharacterBounds(
    createCharacterState(character, createRestPose(character.bones)),
  );
}

/** Edits go straight into the open project, so its autosave covers Back and backgrounding. */
export function useRigSession(
  character: Character,
  initialMode: RigMode,
): RigSession {
  const editor = useEditor();
  const { editScene } = useEdit();
  const triggerHaptic = useHaptics();
  const [view] = useState(() => createRigView(character, initialMode));
  const pixelsPerUnit =
    character.layers.length > MAX_FULL_SIZE_LAYER_COUNT ? 0.5 : 2;
  const images = useImages(listCharacterImages(character, pixelsPerUnit));

  // The framing follows a changed drawing, but stays still while joints are edited.
  const [contentBounds, setContentBounds] = useState(() =>
    getContentBounds(character),
  );
  useFocusEffect(
    useCallback(
      () =>
        setContentBounds(
          getContentBounds(
            getCharacter(editor.store.getState().scene, character.id),
          ),
        ),
      [editor, character.id],
    ),
  );

  // A draft stays until its edit is rendered, so the canvas never shows the old state in between.
  useEffect(() => view.setState(NO_DRAFT), [view, character]);

  return useMemo(() => {
    const editCharacter: RigSession['editCharacter'] = edit =>
      editScene(scene => updateCharacter(scene, character.id, edit));
    return {
      character,
      contentBounds,
      images,
      view,
      editCharacter,
      editBones: edit =>
        editCharacter(current => setSkeleton(current, edit(current.bones))),
      triggerHaptic,
    };
  }, [character, contentBounds, images, view, editScene, triggerHaptic]);
}
