import { TOUCH_RADIUS } from '../../../components/stage/draw-handles';
import { getPolarPoint } from '../../../geometry/angle';
import {
  invertMatrix,
  type Matrix,
  multiplyMatrices,
  transformPoint,
} from '../../../geometry/matrix';
import {
  getDistance,
  getSegmentDistance,
  type Point,
} from '../../../geometry/point';
import type { Size } from '../../../geometry/rect';
import type { Zoom } from '../../../components/stage/zoom-interactions';
import { createRestPose } from '../../../project/create-track';
import type { Bone } from '../../../project/schema/bone';
import type { Character } from '../../../project/schema/character';
import type { Pose } from '../../../project/schema/track';
import { findClosestItem } from '../../../rig/find-best';
import { computeBoneMatrices } from '../../../rig/forward-kinematics';
import {
  getHandlePosition,
  listPoseHandles,
  type PoseHandle,
} from '../../../rig/pose-handles';
import type { RigSession } from '../rig-context';
import type { RigView } from '../rig-view';
import { getFitMatrix } from './fit-matrix';

// Lengths are logical pixels.
export const ARC_RADIUS = 68;
const SHAFT_TOUCH_RADIUS = 8;

/** One snapshot of what the canvas shows, for drawing and for hit tests. */
export interface RigModel extends RigView {
  size: Size;
  character: Character;
  pose: Pose;
  /** From character space to the canvas. */
  viewMatrix: Matrix;
  /** From each bone's rest position to the canvas. */
  boneViewMatrices: Matrix[];
}

export function createRigModel(
  session: RigSession,
  size: Size,
  zoom: Zoom,
): RigModel {
  const view = session.view.getState();
  const character = view.draftCharacter ?? session.character;
  const pose =
    (view.mode === 'test' && view.testPose) || createRestPose(character.bones);
  const zoomMatrix = {
    a: zoom.scale,
    b: 0,
    c: 0,
    d: zoom.scale,
    tx: zoom.x,
    ty: zoom.y,
  };
  const viewMatrix = multiplyMatrices(
    zoomMatrix,
    getFitMatrix(session.contentBounds, size),
  );
  return {
    ...view,
    size,
    character,
    pose,
    viewMatrix,
    boneViewMatrices: computeBoneMatrices(character.bones, pose).map(matrix =>
      multiplyMatrices(viewMatrix, matrix),
    ),
    selectedHandle: getExistingHandle(character, view.selectedHandle),
  };
}

/** The selection and the document are separate stores, so one can briefly be ahead of the other. */
export function getExistingHandle(
  { bones }: Character,
  handle: PoseHandle | null,
): PoseHandle | null {
  return handle !== null && handle.boneIndex < bones.length ? handle : null;
}

export function convertToCharacterSpace(
  { viewMatrix }: RigModel,
  point: Point,
): Point {
  return transformPoint(invertMatrix(viewMatrix), point);
}

export function getHandlePoint(
  { character, boneViewMatrices }: RigModel,
  handle: PoseHandle,
): Point {
  return getHandlePosition(character.bones, boneViewMatrices, handle);
}

export function getBoneEnds(
  model: RigModel,
  boneIndex: number,
): [joint: Point, tip: Point] {
  return [
    getHandlePoint(model, { boneIndex, end: 'joint' }),
    getHandlePoint(model, { boneIndex, end: 'tip' }),
  ];
}

/** Returns the closest handle within `maxDistance` of `point`. */
export function findHandleNear(
  model: RigModel,
  point: Point,
  maxDistance = TOUCH_RADIUS,
): PoseHandle | undefined {
  return findClosestItem(
    listPoseHandles(model.character.bones),
    handle => getDistance(getHandlePoint(model, handle), point),
    maxDistance,
  );
}

/** Returns the joint of the bone under `point`. It tells apart bones that start at the same joint. */
export function findShaftNear(
  model: RigModel,
  point: Point,
): PoseHandle | undefined {
  const boneIndex = findClosestItem(
    [...model.character.bones.keys()],
    index => getSegmentDistance(point, ...getBoneEnds(model, index)),
    SHAFT_TOUCH_RADIUS,
  );
  return boneIndex === undefined ? undefined : { boneIndex, end: 'joint' };
}

/** Returns the bone whose limit arc is shown. */
export function getArcBone({
  mode,
  character,
  selectedHandle,
  magnifiedPoint,
}: RigModel): Bone | null {
  const bone = selectedHandle && character.bones[selectedHandle.boneIndex];
  return mode === 'build' &&
    magnifiedPoint === null &&
    bone !== null &&
    bone.length > 0
    ? bone
    : null;
}

/** `angle` is in degrees from the rest direction of `bone`. */
export function getArcPoint(
  { viewMatrix }: RigModel,
  bone: Bone,
  angle: number,
  radius = ARC_RADIUS,
): Point {
  return getPolarPoint(
    transformPoint(viewMatrix, bone),
    bone.restAngle + angle,
    radius,
  );
}
