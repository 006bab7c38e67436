import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { listCharacters } from '../../../project/node-operations';
import type { LoadedImages } from '../../../render/render-resources';
import { getSkinMesh } from '../../../render/skin-mesh-cache';
import { useEditorContext } from '../editor-context';

/** Builds each drawn character's mesh in a task of its own, before a drag or playback first bends it. */
export function useSkinMeshPreload(images: LoadedImages | undefined): void {
  const { editor } = useEditorContext();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (images === undefined || !isFocused) {
      return;
    }
    const timers = listCharacters(editor.store.getState().scene).map(
      character => setTimeout(() => getSkinMesh(character, images), 0),
    );
    return () => timers.forEach(timer => clearTimeout(timer));
  }, [editor, images, isFocused]);
}
