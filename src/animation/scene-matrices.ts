import { composeMatrix, type Matrix } from '../geometry/matrix';
import { addPoints } from '../geometry/point';
import { getSceneCenter } from '../project/scene-size';
import type { Aspect } from '../project/schema/project';
import type { SceneNode } from '../project/schema/scene';
import type { Transform } from '../project/schema/track';

/** Returns the matrix from the node's own space to scene space. */
export function getNodeMatrix(node: SceneNode, transform: Transform): Matrix {
  return composeMatrix({
    pivot: node.pivot,
    position: transform,
    rotation: transform.rotation,
    scaleX: node.isMirrored ? -transform.scale : transform.scale,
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
