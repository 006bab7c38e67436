// Gestures that edit the transform of a node or of the camera.
import { storeTransform } from '../../../animation/gesture-edits';
import { sampleTransform } from '../../../animation/sample-transform';
import { getCameraMatrix } from '../../../animation/scene-matrices';
import { getTransformAccessor } from '../../../animation/track-edits';
import type {
  Interaction,
  Pinch,
} from '../../../components/stage/touch-tracker';
import { getDirectionAngle, normalizeAngle } from '../../../geometry/angle';
import {
  invertMatrix,
  multiplyMatrices,
  transformPoint,
} from '../../../geometry/matrix';
import {
  addPoints,
  getDistance,
  type Point,
  subtractPoints,
} from '../../../geometry/point';
import { clampNumber } from '../../../geometry/scalar';
import { updateTrack } from '../../../project/scene-tracks';
import type { Transform } from '../../../project/schema/track';
import { createDraftInteraction } from '../draft-interaction';
import type { EditorContext } from '../editor-context';
import { getCameraZoomRange, limitCameraPan } from './camera-limits';
import type { StageModel } from './stage-model';

export const NODE_SCALE_RANGE = { min: 0.05, max: 5 };
const SNAP_DEGREES = 5;

/** Snaps to a right angle, so that a pinch that only means to scale leaves no tilt. */
function snapRotation(rotation: number): number {
  const rightAngle = Math.round(rotation / 90) * 90;
  return Math.abs(rotation - rightAngle) < SNAP_DEGREES ? rightAngle : rotation;
}

function resizeNode(
  start: Transform,
  scaleFactor: number,
  rotationOffset: number,
): Transform {
  return {
    ...start,
    scale: clampNumber(
      start.scale * scaleFactor,
      NODE_SCALE_RANGE.min,
      NODE_SCALE_RANGE.max,
    ),
    rotation: snapRotation(start.rotation + rotationOffset),
  };
}

/** Returns the scene-space vector between two points of view space. */
export function getSceneOffset(
  model: StageModel,
  from: Point,
  to: Point,
): Point {
  const matrix = invertMatrix(model.sceneMatrix);
  return subtractPoints(
    transformPoint(matrix, to),
    transformPoint(matrix, from),
  );
}

function beginTransformEdit<Input>(
  context: EditorContext,
  { scene, frame }: StageModel,
  nodeId: string | null,
  getTransform: (input: Input, start: Transform) => Transform,
): Interaction<Input> {
  const accessor = getTransformAccessor(nodeId);
  const start = sampleTransform(accessor.getTrack(scene), frame);
  return createDraftInteraction(context, input =>
    updateTrack(scene, accessor, track =>
      storeTransform(track, frame, getTransform(input, start)),
    ),
  );
}

export function beginNodeDrag(
  context: EditorContext,
  model: StageModel,
  nodeId: string,
  startPoint: Point,
): Interaction<Point> {
  return beginTransformEdit(context, model, nodeId, (point, start) => ({
    ...start,
    ...addPoints(start, getSceneOffset(model, startPoint, point)),
  }));
}

/** Scales and rotates the node about its pivot so that the handle follows the finger. */
export function beginNodeResize(
  context: EditorContext,
  model: StageModel,
  nodeId: string,
  startPoint: Point,
): Interaction<Point> {
  let rotationOffset = 0;
  return beginTransformEdit(context, model, nodeId, (point, start) => {
    const pivot = transformPoint(model.sceneMatrix, start);
    const angle =
      getDirectionAngle(pivot, point) - getDirectionAngle(pivot, startPoint);
    rotationOffset += normalizeAngle(angle - rotationOffset);
    return resizeNode(
      start,
      getDistance(pivot, point) / Math.max(1, getDistance(pivot, startPoint)),
      rotationOffset,
    );
  });
}

export function beginNodePinch(
  context: EditorContext,
  model: StageModel,
  nodeId: string,
  startCenter: Point,
): Interaction<Pinch> {
  return beginTransformEdit(context, model, nodeId, (pinch, start) => ({
    ...resizeNode(start, pinch.scale, pinch.rotation),
    ...addPoints(start, getSceneOffset(model, startCenter, pinch.center)),
  }));
}

function beginCameraEdit<Input>(
  context: EditorContext,
  model: StageModel,
  getCamera: (input: Input, start: Transform) => Transform,
): Interaction<Input> {
  return beginTransformEdit(context, model, null, (input, start) =>
    limitCameraPan(
      getCamera(input, start),
      model.scene.background,
      context.format.aspect,
    ),
  );
}

export function beginCameraDrag(
  context: EditorContext,
  model: StageModel,
  startPoint: Point,
): Interaction<Point> {
  return beginCameraEdit(context, model, (point, start) => ({
    ...start,
    ...subtractPoints(start, getSceneOffset(model, startPoint, point)),
  }));
}

/** Zooms and rotates the camera so that the scene point between the fingers stays between them. */
export function beginCameraPinch(
  context: EditorContext,
  model: StageModel,
  startCenter: Point,
): Interaction<Pinch> {
  const zoomRange = getCameraZoomRange(model.scene.background);
  const anchor = transformPoint(invertMatrix(model.sceneMatrix), startCenter);
  return beginCameraEdit(context, model, (pinch, start) => {
    const camera = {
      ...start,
      scale: clampNumber(
        start.scale * pinch.scale,
        zoomRange.min,
        zoomRange.max,
      ),
      rotation: snapRotation(start.rotation - pinch.rotation),
    };
    const sceneMatrix = multiplyMatrices(
      model.frameMatrix,
      getCameraMatrix(camera, context.format.aspect),
    );
    const pointUnderFingers = transformPoint(
      invertMatrix(sceneMatrix),
      pinch.center,
    );
    return {
      ...camera,
      ...addPoints(camera, subtractPoints(anchor, pointUnderFingers)),
    };
  });
}
