import type { PuppetryTake } from '../../../animation/puppetry/puppetry-take';
import type { Editor } from '../../../editor/editor';
import { getMaxClipMs } from '../../../project/audio-clip-operations';
import { MAX_MOTION_TAKE_MS } from '../../../project/limits';
import { listCharacters } from '../../../project/node-operations';

const MIN_TAKE_MS = 1000;

/** Returns the duration of the longest take that fits at the playhead. */
export function getMaxTakeMs(editor: Editor): number {
  const { project, scene } = editor.store.getState();
  return Math.min(
    MAX_MOTION_TAKE_MS,
    getMaxClipMs(project, scene, editor.playhead.getFrame()),
  );
}

export function canFitTake(editor: Editor): boolean {
  return getMaxTakeMs(editor) >= MIN_TAKE_MS;
}

/** Returns the first character that was dragged, else the selected one, else null for the narrator. */
export function findSpeakerId(
  take: PuppetryTake,
  selectedNodeId: string | null,
): string | null {
  const characters = listCharacters(take.options.scene);
  return (
    [...take.draggedNodeIds, selectedNodeId].find(nodeId =>
      characters.some(({ id }) => id === nodeId),
    ) ?? null
  );
}
