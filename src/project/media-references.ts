import { memoizeByReference } from './memoize-by-reference';
import type { Bitmap } from './schema/layer';
import type { MediaReference } from './schema/media';
import type { Scene, SceneNode } from './schema/scene';

function listNodeBitmaps(node: SceneNode): (Bitmap | null)[] {
  if (node.kind === 'layer') {
    return [node.bitmap];
  }
  return [
    ...node.layers.map(layer => layer.bitmap),
    ...Object.values<Bitmap>(node.mouth?.drawnShapes ?? {}),
  ];
}

/** Lists every blob that the scene refers to. A blob may be listed more than once. */
export const listSceneMedia = memoizeByReference(
  (scene: Scene): MediaReference[] => {
    const bitmaps = [
      ...scene.nodes.flatMap(listNodeBitmaps),
      ...scene.bubbles.map(bubble => bubble.ink),
    ];
    return [
      ...bitmaps.filter(bitmap => bitmap !== null).map(bitmap => bitmap.file),
      ...scene.audioClips
        .filter(clip => clip.kind === 'voice')
        .map(clip => clip.file),
    ];
  },
);
