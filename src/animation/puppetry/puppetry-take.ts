import type { Point } from '../../geometry/point';
import { truncatePath } from '../../project/linked-blocks';
import {
  addLayeredPoses,
  addNodeMovement,
  getMovementRange,
} from '../../project/node-movement';
import type { ProjectFormat } from '../../project/schema/project';
import type { Scene } from '../../project/schema/scene';
import type { FrameRange } from '../../project/schema/track';
import { DragRecording, type DragTarget } from './drag-recording';
import type { GaitMotions } from './gait';

export interface TakeOptions {
  scene: Scene;
  format: ProjectFormat;
  gaitMotions: GaitMotions;
  /** The frames that the take may fill. They can extend past the scene's end. */
  range: FrameRange;
  blockName: string;
}

/** A performance of any number of drags, one at a time. Each becomes a block over what the scene had before it. */
export class PuppetryTake {
  /** In the order of their drags. */
  readonly draggedNodeIds: string[] = [];
  private scene: Scene;
  private frame: number;
  private drag: { recording: DragRecording; pointer: Point } | null = null;

  constructor(readonly options: TakeOptions) {
    this.scene = options.scene;
    this.frame = options.range.startFrame;
  }

  /** Returns the scene with the movement so far. A retake of a path also replaces the rest of the old path. */
  getScene(): Scene {
    const {
      scene,
      drag,
      options: { blockName },
    } = this;
    if (drag === null) {
      return scene;
    }
    const { movement } = drag.recording;
    if (movement.transforms.length === 0) {
      return addLayeredPoses(scene, blockName, movement);
    }
    const range = getMovementRange(movement);
    return addNodeMovement(
      truncatePath(scene, movement.nodeId, range),
      blockName,
      movement,
    );
  }

  advanceToFrame(frame: number): void {
    this.frame = Math.min(frame, this.options.range.endFrame);
    this.drag?.recording.recordUntil(this.frame, this.drag.pointer);
  }

  /** `pointer` is a position in the output frame. */
  beginDrag(target: DragTarget, pointer: Point): void {
    this.endDrag();
    const { scene, frame } = this;
    this.drag = {
      recording: new DragRecording({
        ...this.options,
        scene,
        target,
        frame,
        pointer,
      }),
      pointer,
    };
    this.draggedNodeIds.push(target.nodeId);
  }

  movePointer(pointer: Point): void {
    if (this.drag) {
      this.drag.pointer = pointer;
    }
  }

  endDrag(): void {
    this.drag?.recording.recordRelease(
      this.drag.pointer,
      this.options.range.endFrame,
    );
    this.scene = this.getScene();
    this.drag = null;
  }
}
