import type { Scene } from '../project/schema/scene';

/** Returns all text that drawing the scene lays out, for `FontLibrary.prepareText`. */
export function getSceneText(scene: Scene): string {
  return scene.bubbles.map(bubble => bubble.text).join(' ');
}
