import type { MouthAttachment } from './schema/character';
import type { Bitmap, Layer } from './schema/layer';
import type { MediaReference } from './schema/media';
import type { Scene, SceneNode } from './schema/scene';

/** Returns the scene without the bitmaps and recordings that have one of `mediaKeys`. */
export function removeSceneMedia(
  scene: Scene,
  mediaKeys: readonly string[],
): Scene {
  const isRemoved = (owner: { file: MediaReference } | null): boolean =>
    owner !== null && mediaKeys.includes(owner.file.mediaKey);

  const clearLayer = <Kind extends Layer>(layer: Kind): Kind =>
    isRemoved(layer.bitmap) ? { ...layer, bitmap: null } : layer;

  const clearMouth = (mouth: MouthAttachment): MouthAttachment =>
    Object.values<Bitmap>(mouth.drawnShapes ?? {}).some(isRemoved)
      ? { ...mouth, drawnShapes: null }
      : mouth;

  const clearNode = (node: SceneNode): SceneNode =>
    node.kind === 'layer'
      ? clearLayer(node)
      : {
          ...node,
          layers: node.layers.map(clearLayer),
          mouth: node.mouth && clearMouth(node.mouth),
        };

  return {
    ...scene,
    nodes: scene.nodes.map(clearNode),
    bubbles: scene.bubbles.map(bubble =>
      isRemoved(bubble.ink) ? { ...bubble, ink: null } : bubble,
    ),
    audioClips: scene.audioClips.filter(
      clip => clip.kind !== 'voice' || !isRemoved(clip),
    ),
  };
}
