import type { Interaction } from '../../../components/stage/touch-tracker';
import { invertMatrix, transformPoint } from '../../../geometry/matrix';
import { addPoints, type Point, subtractPoints } from '../../../geometry/point';
import {
  clampPoint,
  containsPoint,
  convertToRect,
} from '../../../geometry/rect';
import { saveBubble } from '../../../project/bubble-operations';
import type { Bubble } from '../../../project/schema/bubble';
import { createDraftInteraction } from '../draft-interaction';
import type { EditorContext } from '../editor-context';
import type { StageModel } from './stage-model';
import { getSceneOffset } from './transform-tools';

/** Returns the frontmost bubble under `point`. */
export function findBubbleAt(
  model: StageModel,
  point: Point,
): Bubble | undefined {
  const scenePoint = transformPoint(invertMatrix(model.sceneMatrix), point);
  return model.evaluatedScene.bubbles
    .filter(({ bubble, offset }) =>
      containsPoint(bubble.bounds, subtractPoints(scenePoint, offset)),
    )
    .pop()?.bubble;
}

/** Moves the body, whose grabbed point stays on the stage. The tail point stays. */
export function beginBubbleDrag(
  context: EditorContext,
  model: StageModel,
  bubble: Bubble,
  startPoint: Point,
): Interaction<Point> {
  const { bounds } = bubble;
  return createDraftInteraction(context, point => {
    const offset = getSceneOffset(
      model,
      startPoint,
      clampPoint(point, convertToRect(model.size)),
    );
    return saveBubble(model.scene, {
      ...bubble,
      bounds: { ...bounds, ...addPoints(bounds, offset) },
    });
  });
}
