import { composeMatrix, type Matrix } from '../geometry/matrix';
import { addPoints } from '../geometry/point';
import { getSceneCenter } from '../project/scene-size';
import type { Aspect } from '../project/schema/project';
import type { SceneNode } from '../project/schema/scene';
import type { Transform } from '../project/schema/track';

/** Returns 1 if the node is drawn as its artwork is, and -1 if it is reflected. */
export function getFacing(node: SceneNode, transform: Transform): 1 | -1 {
  return node.isMirrored === (transform.isTurned ?? false) ? 1 : -1;
}

/** Returns the matrix from the node's own space to scene space. */
export function getNodeMatrix(node: SceneNode, transform: Transform): Matrix {
  return composeMatrix({
    pivot: node.pivot,
    position: transform,
    rotation: transform.rotation,
    scaleX: getFacing(node, transform) * transform.scale,
    scaleY: transform.scale,
  });
}

/** Returns the matrix from scene space to the output frame, which has the scene's size. */
export function getCameraMatrix(camera: Transform, aspect: Aspect): Matrix {
  const center = getSceneCenter(aspect);
  return composeMatrix({
    pivot: addPoints(center, camera),
    position: center,
    rotation: -camera.rotation,
    scaleX: camera.scale,
    scaleY: camera.scale,
  });
}
