import { invertMatrix, transformPoint } from '../../geometry/matrix';
import {
  getDistance,
  interpolatePoint,
  type Point,
  subtractPoints,
} from '../../geometry/point';
import { getById } from '../../project/list-operations';
import type { NodeMovement } from '../../project/node-movement';
import { getCharacter } from '../../project/node-operations';
import { roundPose, roundTransform } from '../../project/round-values';
import type { ProjectFormat } from '../../project/schema/project';
import type { Scene } from '../../project/schema/scene';
import type { PoseHandle } from '../../rig/pose-handles';
import { sampleTransform } from '../sample-transform';
import { getCameraMatrix } from '../scene-matrices';
import type { DragFollower } from './drag-follower';
import type { GaitMotions } from './gait';
import { createHandFollower } from './hand-follower';
import { createNodeFollower } from './node-follower';
import { getSmoothingFactor } from './smoothing';

const POINTER_SMOOTHING_SECONDS = 0.05;
/** Scene units within which the smoothed pointer has caught up with the finger. */
const ARRIVAL_DISTANCE = 0.5;

export interface DragTarget {
  nodeId: string;
  /** Null for the whole node. */
  handle: PoseHandle | null;
}

export interface DragStart {
  scene: Scene;
  format: ProjectFormat;
  gaitMotions: GaitMotions;
  target: DragTarget;
  frame: number;
  pointer: Point;
}

/** Records one drag, frame by frame. A pointer is a position in the output frame, which a camera move does not affect. */
export class DragRecording {
  readonly movement: NodeMovement;
  private readonly followDrag: DragFollower;
  private readonly grabPoint: Point;
  private frame: number;
  private recordedPointer: Point;
  private smoothedPointer: Point;

  constructor(private readonly start: DragStart) {
    const { scene, format, gaitMotions, target, frame, pointer } = start;
    const { nodeId, handle } = target;
    this.movement = { nodeId, startFrame: frame, poses: [], transforms: [] };
    this.followDrag = handle
      ? createHandFollower(getCharacter(scene, nodeId), handle, frame)
      : createNodeFollower(
          getById(scene.nodes, nodeId),
          gaitMotions,
          frame,
          format.fps,
        );
    this.grabPoint = this.convertToScene(pointer, frame);
    this.frame = frame - 1;
    this.recordedPointer = pointer;
    this.smoothedPointer = pointer;
    this.recordNextFrame(pointer, 0);
  }

  /** Records up to `frame`, where the finger is at `pointer`. The finger's path across dropped frames is a straight line. */
  recordUntil(frame: number, pointer: Point): void {
    while (this.frame < frame) {
      this.recordNextFrame(
        interpolatePoint(
          this.recordedPointer,
          pointer,
          1 / (frame - this.frame),
        ),
        0,
      );
    }
  }

  /** Records how the target comes to rest after a release at `pointer`, at most up to `maxFrame`. */
  recordRelease(pointer: Point, maxFrame: number): void {
    const releaseFrame = this.frame;
    let isAtRest = false;
    while (!isAtRest && this.frame < maxFrame) {
      isAtRest = this.recordNextFrame(
        pointer,
        (this.frame + 1 - releaseFrame) / this.start.format.fps,
      );
    }
  }

  /** Returns whether the target is at rest. */
  private recordNextFrame(
    pointer: Point,
    secondsSinceRelease: number,
  ): boolean {
    this.frame += 1;
    this.recordedPointer = pointer;
    this.smoothedPointer = interpolatePoint(
      this.smoothedPointer,
      pointer,
      getSmoothingFactor(1 / this.start.format.fps, POINTER_SMOOTHING_SECONDS),
    );
    const { pose, transform, isSettled } = this.followDrag({
      frame: this.frame,
      offset: subtractPoints(
        this.convertToScene(this.smoothedPointer, this.frame),
        this.grabPoint,
      ),
      secondsSinceRelease,
    });
    if (pose) {
      this.movement.poses.push(roundPose(pose));
    }
    if (transform) {
      this.movement.transforms.push(roundTransform(transform));
    }
    return (
      isSettled && getDistance(this.smoothedPointer, pointer) < ARRIVAL_DISTANCE
    );
  }

  private convertToScene(pointer: Point, frame: number): Point {
    const { scene, format } = this.start;
    return transformPoint(
      invertMatrix(
        getCameraMatrix(
          sampleTransform(scene.cameraTrack, frame),
          format.aspect,
        ),
      ),
      pointer,
    );
  }
}
