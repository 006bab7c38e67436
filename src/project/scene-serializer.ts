import type { Scene, SceneNode } from './schema/scene';

/**
 * Converts successive versions of a scene to JSON, reusing the text of each node that is unchanged
 * since the previous call. Nodes hold the keyframes, and so nearly all of a scene's bytes.
 */
export class SceneSerializer {
  /** Not a `WeakMap`, in which the undo history would keep the text of every version alive. */
  private nodeTexts = new Map<SceneNode, string>();

  /** Equals `JSON.stringify(scene)`. */
  serializeScene(scene: Scene): string {
    const texts = scene.nodes.map(
      node => this.nodeTexts.get(node) ?? JSON.stringify(node),
    );
    this.nodeTexts = new Map(
      scene.nodes.map((node, index) => [node, texts[index]]),
    );
    const members = Object.entries(scene).map(
      ([name, value]) =>
        `"${name}":${name === 'nodes' ? `[${texts.join()}]` : JSON.stringify(value)}`,
    );
    return `{${members.join()}}`;
  }
}
