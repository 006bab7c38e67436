'worklet';

import type { SkCanvas } from '@shopify/react-native-skia';
import { getDirectionAngle } from '../../geometry/angle';
import { invertMatrix, transformPoint } from '../../geometry/matrix';
import { getDistance, type Point } from '../../geometry/point';
import { containsPoint, convertToRect } from '../../geometry/rect';
import { clampNumber } from '../../geometry/scalar';
import type { CanvasSession } from '../canvas/canvas-session';
import { convertToView, type Viewport } from '../canvas/viewport';
import { expandToPixels } from '../raster/pixel-rect';
import {
  drawDashedLine,
  drawDisc,
  drawRotationHandle,
  OVERLAY_COLOR,
} from './draw-overlay';
import {
  getEdgePoint,
  getFrameCorners,
  getFrameMatrix,
  getPaddedBounds,
  type SelectionFrame,
} from './selection-frame';
import type { ToolGesture } from './tool';

// Lengths are screen points.
const FRAME_MARGIN = 8;
const ROTATION_HANDLE_MARGIN = 38;
const CORNER_RADIUS = 5;
const HIT_RADIUS = 22;
const MIN_SCALE = 0.05;
const MAX_SCALE = 20;
/** Degrees within which a rotation snaps to a right angle. */
const SNAP_ANGLE = 3;

type Operation = 'move' | 'scale' | 'rotate';

interface Handles {
  corners: Point[];
  rotationHandle: Point;
  /** Where the rotation handle joins the frame. */
  rotationBase: Point;
}

/** Returns screen points. The rotation handle moves to the bottom edge when the top one is out of view. */
export function getHandles(frame: SelectionFrame, viewport: Viewport): Handles {
  const getViewPoint = (edge: 'top' | 'bottom', margin: number): Point =>
    convertToView(viewport, getEdgePoint(frame, edge, margin / viewport.scale));
  const reachableRect = expandToPixels(
    convertToRect(viewport.viewSize),
    -FRAME_MARGIN,
  );
  const edge = containsPoint(
    reachableRect,
    getViewPoint('top', ROTATION_HANDLE_MARGIN),
  )
    ? 'top'
    : 'bottom';
  return {
    corners: getFrameCorners(frame, FRAME_MARGIN / viewport.scale).map(corner =>
      convertToView(viewport, corner),
    ),
    rotationHandle: getViewPoint(edge, ROTATION_HANDLE_MARGIN),
    rotationBase: getViewPoint(edge, FRAME_MARGIN),
  };
}

export function drawSelectionHandles(
  canvas: SkCanvas,
  frame: SelectionFrame,
  viewport: Viewport,
): void {
  const { corners, rotationHandle, rotationBase } = getHandles(frame, viewport);
  drawDashedLine(canvas, [rotationBase, rotationHandle], false);
  drawDashedLine(canvas, corners, true);
  corners.forEach(corner =>
    drawDisc(canvas, corner, CORNER_RADIUS, OVERLAY_COLOR),
  );
  drawRotationHandle(canvas, rotationHandle);
}

/** The centre competes with the handles, so that a small selection can still be moved. */
function findOperation(
  frame: SelectionFrame,
  viewport: Viewport,
  point: Point,
): Operation | null {
  const { corners, rotationHandle } = getHandles(frame, viewport);
  const viewPoint = convertToView(viewport, point);
  const hitRadius = Math.min(
    HIT_RADIUS,
    getDistance(point, frame.center) * viewport.scale,
  );
  if (getDistance(viewPoint, rotationHandle) < hitRadius) {
    return 'rotate';
  }
  if (corners.some(corner => getDistance(viewPoint, corner) < hitRadius)) {
    return 'scale';
  }
  const sourcePoint = transformPoint(
    invertMatrix(getFrameMatrix(frame)),
    point,
  );
  return containsPoint(
    getPaddedBounds(frame, FRAME_MARGIN / viewport.scale),
    sourcePoint,
  )
    ? 'move'
    : null;
}

function dragFrame(
  frame: SelectionFrame,
  operation: Operation,
  from: Point,
  to: Point,
): SelectionFrame {
  const { center } = frame;
  switch (operation) {
    case 'move':
      // A move by whole pixels needs no resampling.
      return {
        ...frame,
        center: {
          x: center.x + Math.round(to.x - from.x),
          y: center.y + Math.round(to.y - from.y),
        },
      };
    case 'scale':
      return {
        ...frame,
        scale: clampNumber(
          (frame.scale * getDistance(center, to)) / getDistance(center, from),
          MIN_SCALE,
          MAX_SCALE,
        ),
      };
    case 'rotate': {
      const rotation =
        frame.rotation +
        getDirectionAngle(center, to) -
        getDirectionAngle(center, from);
      const rightAngle = Math.round(rotation / 90) * 90;
      return {
        ...frame,
        rotation:
          Math.abs(rotation - rightAngle) < SNAP_ANGLE ? rightAngle : rotation,
      };
    }
  }
}

/** Moves, scales or rotates the selection. Returns null if `start` is not on it. */
export function beginTransform(
  session: CanvasSession,
  start: Point,
): ToolGesture | null {
  const startFrame = session.content?.selectionFrame ?? null;
  const operation =
    startFrame && findOperation(startFrame, session.viewport, start);
  if (startFrame === null || operation === null) {
    return null;
  }
  let frame = startFrame;
  const showFrame = (selectionFrame: SelectionFrame): void => {
    frame = selectionFrame;
    if (session.content?.selectionFrame) {
      session.content = { ...session.content, selectionFrame };
    }
  };
  return {
    updateGesture: sample =>
      showFrame(dragFrame(startFrame, operation, start, sample)),
    endGesture: () =>
      frame === startFrame ? null : { type: 'transform', frame },
    cancelGesture: () => showFrame(startFrame),
  };
}
