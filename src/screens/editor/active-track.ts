import type { AnyTrackAccessor } from '../../animation/track-edits';
import type { EditorState } from '../../editor/editor';
import {
  CAMERA_ACCESSOR,
  createPoseAccessor,
  createTransformAccessor,
} from '../../project/scene-tracks';
import type { Character } from '../../project/schema/character';
import type { SceneNode } from '../../project/schema/scene';
import type { EditorContext } from './editor-context';
import type { StageMode } from './editor-view';

/** Returns `node` if it is a character with bones. */
export function getRiggedCharacter(
  node: SceneNode | undefined,
): Character | undefined {
  return node?.kind === 'character' && node.bones.length > 0 ? node : undefined;
}

/** Returns the track that Key, Previous key and Next key act on. */
export function getActiveAccessor(
  mode: StageMode,
  node: SceneNode | undefined,
): AnyTrackAccessor | null {
  if (mode === 'camera') {
    return CAMERA_ACCESSOR;
  }
  if (node === undefined) {
    return null;
  }
  return mode === 'pose' && getRiggedCharacter(node)
    ? createPoseAccessor(node.id)
    : createTransformAccessor(node.id);
}

export function getSelectedNode({
  scene,
  selectedNodeId,
}: EditorState): SceneNode | undefined {
  return scene.nodes.find(node => node.id === selectedNodeId);
}

/** Reads the active track from the stores, for an event handler or a canvas. */
export function getCurrentAccessor({
  editor,
  view,
}: EditorContext): AnyTrackAccessor | null {
  return getActiveAccessor(
    view.store.getState().mode,
    getSelectedNode(editor.store.getState()),
  );
}
