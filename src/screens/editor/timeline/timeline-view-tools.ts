// Gestures that scrub, scroll and zoom without editing.
import type {
  Interaction,
  Pinch,
} from '../../../components/stage/touch-tracker';
import type { Point } from '../../../geometry/point';
import { clampNumber } from '../../../geometry/scalar';
import { findKeyframeIndex } from '../../../project/keyframe-search';
import type { EditorContext } from '../editor-context';
import { findSnapFrame } from './timeline-hit-test';
import {
  clampFrame,
  clampViewport,
  createTimelineModel,
  getFrameAt,
  LEADING_PADDING,
  type TimelineModel,
} from './timeline-model';

/** The minimum shows 10 minutes on a phone. */
const MIN_PIXELS_PER_SECOND = 0.4;
const MAX_PIXELS_PER_SECOND = 720;
/** Fraction of a fling's velocity that remains after one millisecond. */
const FLING_DECAY = 0.996;
/** Pixels per millisecond. */
const MIN_FLING_VELOCITY = 0.05;
const MAX_FLING_PAUSE_MS = 80;

/** Moves the playhead to `x`, snapping to the active row's keyframes and ticking as it passes them. */
export function scrubToX(
  context: EditorContext,
  model: TimelineModel,
  x: number,
): void {
  const { playhead } = context.editor;
  const activeRows = model.rows.filter(row => row.isActive);
  const touchedFrame = getFrameAt(model, x);
  const frame = clampFrame(
    model.scene,
    findSnapFrame(model, touchedFrame, activeRows) ?? touchedFrame,
  );
  const keyframes =
    activeRows[0]?.accessor?.getTrack(model.scene).keyframes ?? [];
  if (
    findKeyframeIndex(keyframes, frame) !==
    findKeyframeIndex(keyframes, playhead.getFrame())
  ) {
    context.triggerHaptic('selection');
  }
  playhead.seekFrame(frame);
}

export function beginScrub(
  context: EditorContext,
  { width, height }: TimelineModel,
): Interaction<Point> {
  // The lanes scroll to follow the playhead, so each step needs a new model.
  return {
    update: point =>
      scrubToX(
        context,
        createTimelineModel(context, { width, height }),
        point.x,
      ),
  };
}

/** Continues a horizontal scroll until it slows down or something else scrolls the lanes. */
function continueFling(
  context: EditorContext,
  model: TimelineModel,
  velocity: number,
): void {
  const { timelineViewport } = context.view;
  const viewport = timelineViewport.getState();
  const startMs = performance.now();
  requestAnimationFrame(() => {
    if (
      Math.abs(velocity) >= MIN_FLING_VELOCITY &&
      timelineViewport.getState() === viewport
    ) {
      const elapsedMs = performance.now() - startMs;
      timelineViewport.setState(
        clampViewport(model, {
          ...viewport,
          scrollX: viewport.scrollX - velocity * elapsedMs,
        }),
      );
      continueFling(context, model, velocity * FLING_DECAY ** elapsedMs);
    }
  });
}

export function beginHorizontalScroll(
  context: EditorContext,
  model: TimelineModel,
  startX: number,
): Interaction<Point> {
  let lastSample = { x: startX, timeMs: performance.now(), velocity: 0 };
  return {
    update: ({ x }) => {
      const timeMs = performance.now();
      const velocity =
        (x - lastSample.x) / Math.max(8, timeMs - lastSample.timeMs);
      lastSample = {
        x,
        timeMs,
        velocity: (velocity + lastSample.velocity) / 2,
      };
      context.view.timelineViewport.setState(
        clampViewport(model, { scrollX: model.scrollX + startX - x }),
      );
    },
    end: () => {
      if (performance.now() - lastSample.timeMs < MAX_FLING_PAUSE_MS) {
        continueFling(context, model, lastSample.velocity);
      }
    },
  };
}

export function beginVerticalScroll(
  { view }: EditorContext,
  model: TimelineModel,
  startY: number,
): Interaction<Point> {
  return {
    update: ({ y }) =>
      view.timelineViewport.setState(
        clampViewport(model, { scrollY: model.scrollY + startY - y }),
      ),
  };
}

export function beginTimelineZoom(
  { view }: EditorContext,
  model: TimelineModel,
  startCenter: Point,
): Interaction<Pinch> {
  const anchorSeconds = getFrameAt(model, startCenter.x) / model.fps;
  return {
    update: ({ center, scale }) => {
      const pixelsPerSecond = clampNumber(
        model.pixelsPerSecond * scale,
        MIN_PIXELS_PER_SECOND,
        MAX_PIXELS_PER_SECOND,
      );
      const scrollX =
        anchorSeconds * pixelsPerSecond + LEADING_PADDING - center.x;
      view.timelineViewport.setState(
        clampViewport(model, { pixelsPerSecond, scrollX }),
      );
    },
  };
}
