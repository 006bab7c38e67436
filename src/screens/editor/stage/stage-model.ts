import {
  type EvaluatedNode,
  type EvaluatedScene,
  evaluateScene,
} from '../../../animation/evaluate-scene';
import {
  invertMatrix,
  getMatrixScale,
  type Matrix,
  multiplyMatrices,
  transformPoint,
} from '../../../geometry/matrix';
import type { Point } from '../../../geometry/point';
import {
  clampPoint,
  containsPoint,
  convertToRect,
  fitRect,
  insetRect,
  type Size,
  transformCorners,
} from '../../../geometry/rect';
import { getSceneSize } from '../../../project/scene-size';
import type { Scene, SceneNode } from '../../../project/schema/scene';
import { getNodeBounds } from '../../../render/node-bounds';
import { getDisplayedScene } from '../draft-interaction';
import type { EditorContext } from '../editor-context';

const RESIZE_HANDLE_INSET = 14;

/** The stage at one instant. View space is the stage's logical pixels. */
export interface StageModel {
  size: Size;
  scene: Scene;
  frame: number;
  evaluatedScene: EvaluatedScene;
  selectedNode: SceneNode | undefined;
  /** From the output frame to view space. */
  frameMatrix: Matrix;
  /** From scene space, through the camera, to view space. */
  sceneMatrix: Matrix;
}

export function createStageModel(
  context: EditorContext,
  size: Size,
): StageModel {
  const { editor, view, format } = context;
  const scene = getDisplayedScene(context);
  const frame = view.draft.getState().frame ?? editor.playhead.getFrame();
  const evaluatedScene = evaluateScene(scene, frame, format);
  const { selectedNodeId } = editor.store.getState();

  const zoom = view.stageZoom.getState();
  const sceneSize = getSceneSize(format.aspect);
  const frameRect = fitRect(sceneSize, size);
  const scale = (frameRect.width / sceneSize.width) * zoom.scale;
  const frameMatrix = {
    a: scale,
    b: 0,
    c: 0,
    d: scale,
    tx: frameRect.x * zoom.scale + zoom.x,
    ty: frameRect.y * zoom.scale + zoom.y,
  };
  return {
    size,
    scene,
    frame,
    evaluatedScene,
    selectedNode: scene.nodes.find(node => node.id === selectedNodeId),
    frameMatrix,
    sceneMatrix: multiplyMatrices(frameMatrix, evaluatedScene.cameraMatrix),
  };
}

/** Returns the matrix from the node's own space to view space. */
export function getNodeViewMatrix(
  model: StageModel,
  node: EvaluatedNode,
): Matrix {
  return multiplyMatrices(model.sceneMatrix, node.matrix);
}

/** Returns the smallest node under `point`, so that a large drawing does not shadow what is on it. */
export function findNodeAt(
  model: StageModel,
  point: Point,
): SceneNode | undefined {
  const hits = model.evaluatedScene.nodes.flatMap((node, index) => {
    const matrix = getNodeViewMatrix(model, node);
    const bounds = getNodeBounds(node);
    const isVisible = node.kind === 'character' || node.layer.visible;
    const isHit =
      isVisible &&
      containsPoint(bounds, transformPoint(invertMatrix(matrix), point));
    return isHit
      ? [
          {
            index,
            area: bounds.width * bounds.height * getMatrixScale(matrix) ** 2,
          },
        ]
      : [];
  });
  hits.sort(
    (first, second) => first.area - second.area || second.index - first.index,
  );
  return hits.length > 0 ? model.scene.nodes[hits[0].index] : undefined;
}

/** Returns the corners of the node's bounds in view space. */
export function getNodeOutline(
  model: StageModel,
  node: EvaluatedNode,
): Point[] {
  return transformCorners(getNodeViewMatrix(model, node), getNodeBounds(node));
}

/** Returns the handle that scales and rotates the node: a corner, kept inside the stage. */
export function getResizeHandle(model: StageModel, node: EvaluatedNode): Point {
  const [, , corner] = getNodeOutline(model, node);
  return clampPoint(
    corner,
    insetRect(convertToRect(model.size), RESIZE_HANDLE_INSET),
  );
}
