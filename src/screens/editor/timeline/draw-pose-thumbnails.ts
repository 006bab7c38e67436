import { ClipOp } from '@shopify/react-native-skia';
import { createCharacterState } from '../../../animation/evaluate-character';
import { samplePose } from '../../../animation/sample-pose';
import { createScaleMatrix } from '../../../geometry/matrix';
import { getRectCenter } from '../../../geometry/rect';
import type { Character } from '../../../project/schema/character';
import { drawWithMatrix } from '../../../render/draw-artwork';
import { drawCharacter } from '../../../render/draw-character';
import { drawRoundedRect } from '../../../render/draw-shapes';
import { getRestBounds } from '../../../render/node-bounds';
import { getFrameX, getRowY, listVisibleKeyframes } from './timeline-model';
import type { TimelinePainter } from './timeline-painter';
import type { TimelineRow } from './timeline-rows';

export const THUMBNAIL_SIZE = { width: 34, height: 37 };
const THUMBNAIL_RADIUS = 7;
const MIN_THUMBNAIL_SPACING = 38;

/** Draws the character's pose above each keyframe that has room for it. */
export function drawPoseThumbnails(
  { canvas, model, colors, images }: TimelinePainter,
  row: TimelineRow,
  character: Character,
): void {
  const bounds = getRestBounds(character);
  const scale =
    (THUMBNAIL_SIZE.height - 3) / Math.max(bounds.width, bounds.height);
  for (const frame of listVisibleKeyframes(model, row, MIN_THUMBNAIL_SPACING)) {
    const rect = {
      x: getFrameX(model, frame) - THUMBNAIL_SIZE.width / 2,
      y: getRowY(model, row) + 6,
      ...THUMBNAIL_SIZE,
    };
    const state = createCharacterState(character, {
      ...samplePose(character, frame),
      x: 0,
      y: 0,
    });
    const matrix = createScaleMatrix(
      getRectCenter(bounds),
      getRectCenter(rect),
      scale,
    );
    drawRoundedRect(canvas, rect, THUMBNAIL_RADIUS, { color: colors.paper });
    canvas.save();
    canvas.clipRect(rect, ClipOp.Intersect, false);
    drawWithMatrix(canvas, matrix, () => drawCharacter(canvas, state, images));
    canvas.restore();
  }
}
