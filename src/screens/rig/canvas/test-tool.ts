import type { Interaction } from '../../../components/stage/touch-tracker';
import { addPoints, type Point, subtractPoints } from '../../../geometry/point';
import { hasReachedLimit } from '../../../rig/angle-limits';
import { dragPoseHandle } from '../../../rig/drag-pose-handle';
import type { RigSession } from '../rig-context';
import {
  convertToCharacterSpace,
  findHandleNear,
  getHandlePoint,
  type RigModel,
} from './rig-model';

export function handleTestTap(
  { view }: RigSession,
  model: RigModel,
  point: Point,
): void {
  view.setState({ selectedHandle: findHandleNear(model, point) ?? null });
}

/** Poses the view only, never the document. Returns null if there is no joint under the finger. */
export function beginTestDrag(
  { view, triggerHaptic }: RigSession,
  model: RigModel,
  startPoint: Point,
): Interaction<Point> | null {
  const { bones } = model.character;
  const handle = findHandleNear(model, startPoint);
  if (handle === undefined) {
    return null;
  }
  const grabOffset = subtractPoints(getHandlePoint(model, handle), startPoint);
  let { pose } = model;
  view.setState({ selectedHandle: handle });
  return {
    update: point => {
      const previousPose = pose;
      pose = dragPoseHandle(
        bones,
        pose,
        handle,
        convertToCharacterSpace(model, addPoints(point, grabOffset)),
      );
      if (hasReachedLimit(bones, previousPose, pose)) {
        triggerHaptic('light');
      }
      view.setState({ testPose: pose });
    },
    cancel: () => view.setState({ testPose: model.testPose }),
  };
}
