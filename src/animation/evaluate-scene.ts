import type { Matrix } from '../geometry/matrix';
import type { SceneLayer } from '../project/schema/layer';
import type { Aspect, ProjectFormat } from '../project/schema/project';
import type { Background, Scene, SceneNode } from '../project/schema/scene';
import { containsFrame } from '../project/track-operations';
import { evaluateBubble, type EvaluatedBubble } from './evaluate-bubble';
import { type CharacterState, evaluateCharacter } from './evaluate-character';
import { sampleTransform } from './sample-transform';
import { getCameraMatrix, getNodeMatrix } from './scene-matrices';

interface EvaluatedTransform {
  id: string;
  /** From the node's own space to scene space. */
  matrix: Matrix;
  opacity: number;
}

export type EvaluatedNode =
  | (EvaluatedTransform & { kind: 'character'; state: CharacterState })
  | (EvaluatedTransform & { kind: 'layer'; layer: SceneLayer });

export interface EvaluatedScene {
  aspect: Aspect;
  /** Null leaves the frame transparent. */
  background: Background | null;
  cameraMatrix: Matrix;
  nodes: EvaluatedNode[];
  bubbles: EvaluatedBubble[];
}

export function evaluateNode(
  node: SceneNode,
  scene: Scene,
  frame: number,
  fps: number,
): EvaluatedNode {
  const transform = sampleTransform(node.transformTrack, frame);
  const { id } = node;
  const { opacity } = transform;
  const matrix = getNodeMatrix(node, transform);
  return node.kind === 'character'
    ? {
        kind: 'character',
        id,
        matrix,
        opacity,
        state: evaluateCharacter(node, scene, frame, fps),
      }
    : { kind: 'layer', id, matrix, opacity, layer: node };
}

/** A pure function of its arguments, so scrubbing, playback and export agree. */
export function evaluateScene(
  scene: Scene,
  frame: number,
  { aspect, fps }: ProjectFormat,
): EvaluatedScene {
  return {
    aspect,
    background: scene.background,
    cameraMatrix: getCameraMatrix(
      sampleTransform(scene.cameraTrack, frame),
      aspect,
    ),
    nodes: scene.nodes.map(node => evaluateNode(node, scene, frame, fps)),
    bubbles: scene.bubbles
      .filter(bubble => containsFrame(bubble, frame))
      .map(bubble => evaluateBubble(bubble, scene, frame, fps)),
  };
}
