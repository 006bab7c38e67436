import type { Size } from '../../../geometry/rect';
import { clampNumber } from '../../../geometry/scalar';
import { findKeyframeIndex } from '../../../project/keyframe-search';
import type { Scene } from '../../../project/schema/scene';
import { containsFrame } from '../../../project/track-operations';
import { getCurrentAccessor } from '../active-track';
import { getDisplayedScene } from '../draft-interaction';
import type { EditorContext } from '../editor-context';
import type { Selection, TimelineViewport } from '../editor-view';
import { listTimelineRows, type TimelineRow } from './timeline-rows';

export const RULER_HEIGHT = 44;
/** Room for half a pose thumbnail before frame 0. */
export const LEADING_PADDING = 25;
/** Lets the end of the scene scroll clear of the Next frame button. */
const TRAILING_PADDING = 44;

/** The lanes at one instant. Coordinates are logical pixels from the top left of the ruler. */
export interface TimelineModel extends TimelineViewport, Size {
  scene: Scene;
  fps: number;
  rows: TimelineRow[];
  selection: Selection | null;
  pixelsPerFrame: number;
}

export function listDisplayedRows(context: EditorContext): TimelineRow[] {
  return listTimelineRows(
    getDisplayedScene(context),
    context.format.fps,
    getCurrentAccessor(context)?.id,
  );
}

export function createTimelineModel(
  context: EditorContext,
  size: Size,
): TimelineModel {
  const { view, format } = context;
  const viewport = view.timelineViewport.getState();
  return {
    ...viewport,
    ...size,
    scene: getDisplayedScene(context),
    fps: format.fps,
    rows: listDisplayedRows(context),
    selection: view.store.getState().selection,
    pixelsPerFrame: viewport.pixelsPerSecond / format.fps,
  };
}

export function getFrameX(model: TimelineModel, frame: number): number {
  return LEADING_PADDING + frame * model.pixelsPerFrame - model.scrollX;
}

/** Returns a fractional, unclamped frame. */
export function getFrameAt(model: TimelineModel, x: number): number {
  return (x + model.scrollX - LEADING_PADDING) / model.pixelsPerFrame;
}

export function clampFrame(scene: Scene, frame: number): number {
  return clampNumber(Math.round(frame), 0, scene.durationFrames - 1);
}

export function getRowY(model: TimelineModel, row: TimelineRow): number {
  return RULER_HEIGHT + row.top - model.scrollY;
}

/** Clamps the scroll offsets of `viewport` to the content. */
export function clampViewport(
  model: TimelineModel,
  viewport: Partial<TimelineViewport>,
): Partial<TimelineViewport> {
  const { pixelsPerSecond, scrollX, scrollY } = { ...model, ...viewport };
  const lastRow = model.rows[model.rows.length - 1];
  const contentWidth =
    LEADING_PADDING +
    (model.scene.durationFrames / model.fps) * pixelsPerSecond +
    TRAILING_PADDING;
  const contentHeight = RULER_HEIGHT + lastRow.top + lastRow.height;
  return {
    pixelsPerSecond,
    scrollX: clampNumber(scrollX, 0, Math.max(0, contentWidth - model.width)),
    scrollY: clampNumber(scrollY, 0, Math.max(0, contentHeight - model.height)),
  };
}

/**
 * Lists the frames of the row's visible keyframes outside blocks, at least
 * `minSpacing` pixels apart. Its cost depends on the width, not on the track's length.
 */
export function listVisibleKeyframes(
  model: TimelineModel,
  row: TimelineRow,
  minSpacing: number,
): number[] {
  if (row.accessor === null) {
    return [];
  }
  const { keyframes, blocks } = row.accessor.getTrack(model.scene);
  const lastFrame = Math.min(
    getFrameAt(model, model.width + LEADING_PADDING),
    model.scene.durationFrames - 1,
  );
  const frameStep = Math.ceil(minSpacing / model.pixelsPerFrame);
  // Starting at a multiple of the step keeps the same keyframes visible while the lane scrolls.
  let searchFrame =
    Math.floor(getFrameAt(model, -LEADING_PADDING) / frameStep) * frameStep;
  const frames: number[] = [];
  while (true) {
    const frame =
      keyframes[findKeyframeIndex(keyframes, searchFrame - 1) + 1]?.frame ??
      Infinity;
    if (frame > lastFrame) {
      return frames;
    }
    const block = blocks.find(candidate => containsFrame(candidate, frame));
    if (block === undefined) {
      frames.push(frame);
    }
    searchFrame = block === undefined ? frame + frameStep : block.endFrame + 1;
  }
}
