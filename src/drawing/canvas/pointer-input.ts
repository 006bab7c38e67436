'worklet';

// Decides what each pointer does: one uses the tool, two fingers pinch, a tap
// of two or three is undo or redo, and a stylus overrides every finger.
import { getDistance, type Point } from '../../geometry/point';
import type { PointerSample } from '../stroke/stroke-path';
import { beginTool } from '../tools/begin-tool';
import type { ToolGesture } from '../tools/tool';
import { type CanvasSession, setViewport } from './canvas-session';
import { convertToCanvas, pinchViewport, type Viewport } from './viewport';

const TAP_SLOP = 12;
const TAP_TIMEOUT_MS = 400;

/** A touch event, in screen points. */
export interface PointerInput extends Point {
  id: number;
  timeMs: number;
}

export interface TrackedPointer {
  id: number;
  /** Where it was when the number of fingers last changed. */
  origin: Point;
  position: Point;
  /** Whether it has moved too far for a tap. */
  hasMoved: boolean;
  /** Whether it has been down together with the stylus. No finger acts until every palm lifts. */
  isPalm: boolean;
}

interface NavigationMode {
  kind: 'navigation';
  /** The viewport when the number of fingers last changed. */
  originViewport: Viewport;
  startTimeMs: number;
  maxFingerCount: number;
  hasMoved: boolean;
}

export type InputMode =
  | { kind: 'idle' }
  | {
      kind: 'tool';
      pointerId: number;
      pressure: number | null;
      gesture: ToolGesture;
    }
  | NavigationMode;

function getCanvasSample(
  { viewport }: CanvasSession,
  input: PointerInput,
  pressure: number | null,
): PointerSample {
  const { x, y } = convertToCanvas(viewport, input);
  return { x, y, pressure, timeMs: input.timeMs };
}

function cancelInput(session: CanvasSession): void {
  if (session.input.kind === 'tool') {
    session.input.gesture.cancelGesture();
  } else if (session.input.kind === 'navigation') {
    setViewport(session, session.input.originViewport);
  }
  session.input = { kind: 'idle' };
}

function startTool(
  session: CanvasSession,
  input: PointerInput,
  pressure: number | null,
): void {
  if (session.content !== null) {
    const gesture = beginTool(
      session,
      session.content,
      getCanvasSample(session, input, pressure),
    );
    session.input = { kind: 'tool', pointerId: input.id, pressure, gesture };
  }
}

/** Starts navigation, or continues it from the current positions with another number of fingers. */
function restartNavigation(session: CanvasSession, timeMs: number): void {
  const { input, pointers } = session;
  const previous =
    input.kind === 'navigation'
      ? input
      : { startTimeMs: timeMs, maxFingerCount: 0, hasMoved: false };
  if (input.kind === 'tool') {
    input.gesture.cancelGesture();
  }
  pointers.forEach(pointer => {
    pointer.origin = pointer.position;
  });
  session.input = {
    kind: 'navigation',
    originViewport: session.viewport,
    startTimeMs: previous.startTimeMs,
    maxFingerCount: Math.max(previous.maxFingerCount, pointers.length),
    hasMoved: previous.hasMoved || pointers.some(pointer => pointer.hasMoved),
  };
}

function endNavigation(
  session: CanvasSession,
  { hasMoved, startTimeMs, maxFingerCount }: NavigationMode,
  timeMs: number,
): void {
  session.input = { kind: 'idle' };
  if (hasMoved) {
    setViewport(session, session.viewport);
  } else if (timeMs - startTimeMs <= TAP_TIMEOUT_MS && maxFingerCount <= 3) {
    session.events.push({
      type: 'history',
      direction: maxFingerCount === 2 ? 'undo' : 'redo',
    });
  }
}

/** A pointer is a finger until `handleStylusPressure` is called. */
export function handlePointerDown(
  session: CanvasSession,
  input: PointerInput,
): void {
  const { pointers } = session;
  const isPalm =
    session.input.kind === 'tool' && session.input.pressure !== null;
  pointers.push({
    id: input.id,
    origin: input,
    position: input,
    hasMoved: false,
    isPalm,
  });
  if (pointers.some(pointer => pointer.isPalm)) {
    return;
  }
  if (pointers.length > 1) {
    restartNavigation(session, input.timeMs);
  } else if (!session.settings.isStylusOnly) {
    startTool(session, input, null);
  }
}

/**
 * Pressure arrives after the touch event and names no pointer. The first value
 * makes the newest pointer the stylus, and cancels what the fingers began.
 */
export function handleStylusPressure(
  session: CanvasSession,
  pressure: number,
  timeMs: number,
): void {
  const { pointers, input } = session;
  const stylus = pointers[pointers.length - 1];
  if (input.kind === 'tool' && input.pressure !== null) {
    input.pressure = pressure;
  } else if (pointers.length > 0 && !stylus.isPalm) {
    cancelInput(session);
    pointers.forEach(pointer => {
      pointer.isPalm = pointer !== stylus;
    });
    startTool(
      session,
      { id: stylus.id, x: stylus.origin.x, y: stylus.origin.y, timeMs },
      pressure,
    );
  }
}

export function handlePointerMove(
  session: CanvasSession,
  input: PointerInput,
): void {
  const { pointers } = session;
  const pointer = pointers.find(({ id }) => id === input.id);
  if (pointer === undefined) {
    return;
  }
  pointer.position = input;
  pointer.hasMoved ||= getDistance(pointer.origin, input) > TAP_SLOP;

  const mode = session.input;
  if (mode.kind === 'tool' && mode.pointerId === input.id) {
    mode.gesture.updateGesture(getCanvasSample(session, input, mode.pressure));
  } else if (mode.kind === 'navigation') {
    mode.hasMoved ||= pointer.hasMoved;
    if (mode.hasMoved && pointers.length > 1) {
      session.viewport = pinchViewport(
        mode.originViewport,
        pointers.map(({ origin }) => origin),
        pointers.map(({ position }) => position),
      );
    }
  }
}

export function handlePointerUp(
  session: CanvasSession,
  input: PointerInput,
): void {
  const mode = session.input;
  session.pointers = session.pointers.filter(({ id }) => id !== input.id);
  if (mode.kind === 'tool' && mode.pointerId === input.id) {
    session.input = { kind: 'idle' };
    const event = mode.gesture.endGesture();
    if (event !== null) {
      session.events.push(event);
    }
  } else if (mode.kind === 'navigation' && session.pointers.length > 0) {
    restartNavigation(session, input.timeMs);
  } else if (mode.kind === 'navigation') {
    endNavigation(session, mode, input.timeMs);
  }
}

/** The system took the touches. Nothing that they began is kept. */
export function cancelPointers(session: CanvasSession): void {
  cancelInput(session);
  session.pointers = [];
}
