import { TOUCH_RADIUS } from '../../../components/stage/draw-handles';
import type { Interaction } from '../../../components/stage/touch-tracker';
import { getDirectionAngle, normalizeAngle } from '../../../geometry/angle';
import {
  addPoints,
  getDistance,
  type Point,
  subtractPoints,
} from '../../../geometry/point';
import { clampPoint, convertToRect } from '../../../geometry/rect';
import { clampNumber, roundNumber } from '../../../geometry/scalar';
import type { Bone } from '../../../project/schema/bone';
import type { AngleLimits } from '../../../rig/angle-limits';
import { updateInferredRoles } from '../../../rig/infer-roles';
import { findHandleAtRest, type PoseHandle } from '../../../rig/pose-handles';
import {
  extendHandle,
  moveHandle,
  placeJoint,
  updateBone,
} from '../../../rig/skeleton-edits';
import type { RigSession } from '../rig-context';
import { NO_DRAFT } from '../rig-view';
import {
  convertToCharacterSpace,
  findHandleNear,
  findShaftNear,
  getArcBone,
  getArcPoint,
  getHandlePoint,
  type RigModel,
} from './rig-model';

/** In logical pixels. A shorter drag from a joint is an unsteady tap. */
const MIN_BONE_LENGTH = 12;

/** Commits `bones`, which has a new end at `position`, and selects that end. */
function commitExtension(
  session: RigSession,
  bones: Bone[],
  position: Point,
): void {
  session.editBones(previousBones => updateInferredRoles(previousBones, bones));
  session.view.setState({
    selectedHandle: findHandleAtRest(bones, position) ?? null,
  });
  session.triggerHaptic('light');
}

/** A tap on a joint toggles its selection. With the Add tool, a tap elsewhere places a joint, connected to the selected one. */
export function handleBuildTap(
  session: RigSession,
  model: RigModel,
  point: Point,
): void {
  const { character, selectedHandle, tool } = model;
  const handle = findHandleNear(model, point) ?? findShaftNear(model, point);
  if (handle !== undefined) {
    const isSelected =
      handle.boneIndex === selectedHandle?.boneIndex &&
      handle.end === selectedHandle.end;
    session.view.setState({ selectedHandle: isSelected ? null : handle });
    session.triggerHaptic('selection');
  } else if (tool === 'add') {
    const position = convertToCharacterSpace(model, point);
    const bones =
      selectedHandle === null
        ? placeJoint(character.bones, position)
        : extendHandle(character.bones, selectedHandle, position);
    commitExtension(session, bones, position);
  } else {
    session.view.setState({ selectedHandle: null });
  }
}

/** `offset` is in logical pixels. */
export function nudgeHandle(
  session: RigSession,
  model: RigModel,
  handle: PoseHandle,
  offset: Point,
): void {
  const position = convertToCharacterSpace(
    model,
    addPoints(getHandlePoint(model, handle), offset),
  );
  session.editBones(bones => moveHandle(bones, handle, position));
}

/** The Add tool draws a new bone out of `handle`, and the Move tool moves it. */
function beginHandleDrag(
  session: RigSession,
  model: RigModel,
  handle: PoseHandle,
  startPoint: Point,
): Interaction<Point> {
  const { character, size, tool } = model;
  const handlePoint = getHandlePoint(model, handle);
  const grabOffset =
    tool === 'move' ? subtractPoints(handlePoint, startPoint) : { x: 0, y: 0 };
  const editSkeleton = tool === 'move' ? moveHandle : extendHandle;
  let endPoint = handlePoint;
  const getPosition = (): Point => convertToCharacterSpace(model, endPoint);
  const createBones = (): Bone[] =>
    editSkeleton(character.bones, handle, getPosition());

  session.view.setState({ selectedHandle: handle });
  return {
    update: point => {
      endPoint = clampPoint(addPoints(point, grabOffset), convertToRect(size));
      session.view.setState({
        draftCharacter: { ...character, bones: createBones() },
        magnifiedPoint: getPosition(),
      });
    },
    end: () => {
      if (tool === 'move') {
        session.editBones(createBones);
      } else if (
        Math.min(
          getDistance(handlePoint, endPoint),
          getDistance(startPoint, endPoint),
        ) >= MIN_BONE_LENGTH
      ) {
        commitExtension(session, createBones(), getPosition());
      } else {
        session.view.setState(NO_DRAFT);
      }
    },
    cancel: () => session.view.setState(NO_DRAFT),
  };
}

/** The dragged limit stops at the other one. */
function beginLimitDrag(
  session: RigSession,
  model: RigModel,
  bone: Bone,
  limitName: keyof AngleLimits,
): Interaction<Point> {
  const { character } = model;
  const center = getArcPoint(model, bone, 0, 0);
  const [min, max] =
    limitName === 'minAngle' ? [-180, bone.maxAngle] : [bone.minAngle, 180];
  let unwrappedAngle = bone[limitName];
  const createBones = (): Bone[] =>
    updateBone(character.bones, bone.id, {
      [limitName]: clampNumber(roundNumber(unwrappedAngle, 0), min, max),
    });
  return {
    update: point => {
      unwrappedAngle += normalizeAngle(
        getDirectionAngle(center, point) - bone.restAngle - unwrappedAngle,
      );
      session.view.setState({
        draftCharacter: { ...character, bones: createBones() },
      });
    },
    end: () => session.editBones(createBones),
    cancel: () => session.view.setState(NO_DRAFT),
  };
}

/** Returns the limit whose handle is closer to `point`. Of two that coincide, it is the one that can move toward it. */
function chooseLimit(
  model: RigModel,
  bone: Bone,
  point: Point,
): keyof AngleLimits {
  const inwardAngle = bone.minAngle === bone.maxAngle ? -0.1 : 0.1;
  const distanceToMin = getDistance(
    getArcPoint(model, bone, bone.minAngle + inwardAngle),
    point,
  );
  const distanceToMax = getDistance(
    getArcPoint(model, bone, bone.maxAngle - inwardAngle),
    point,
  );
  return distanceToMin < distanceToMax ? 'minAngle' : 'maxAngle';
}

/** Drags the closest joint or limit handle. Returns null if there is none under the finger. */
export function beginBuildDrag(
  session: RigSession,
  model: RigModel,
  startPoint: Point,
  point: Point,
): Interaction<Point> | null {
  const arcBone = getArcBone(model);
  const limitPoints = arcBone
    ? [arcBone.minAngle, arcBone.maxAngle].map(angle =>
        getArcPoint(model, arcBone, angle),
      )
    : [];
  const limitDistance = Math.min(
    ...limitPoints.map(limitPoint => getDistance(limitPoint, startPoint)),
  );
  const handle = findHandleNear(
    model,
    startPoint,
    Math.min(TOUCH_RADIUS, limitDistance),
  );
  if (handle !== undefined) {
    return beginHandleDrag(session, model, handle, startPoint);
  }
  return arcBone !== null && limitDistance <= TOUCH_RADIUS
    ? beginLimitDrag(
        session,
        model,
        arcBone,
        chooseLimit(model, arcBone, point),
      )
    : null;
}
