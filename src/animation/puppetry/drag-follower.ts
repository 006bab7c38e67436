import type { Point } from '../../geometry/point';
import type { Pose, Transform } from '../../project/schema/track';

interface DragSample {
  frame: number;
  /** The finger's displacement since the start of the drag, in scene space. */
  offset: Point;
  /** 0 while the finger is down. */
  secondsSinceRelease: number;
}

interface FollowerFrame {
  pose?: Pose;
  transform?: Transform;
  /** Whether the movement can end on this frame. */
  isSettled: boolean;
}

/** Animates what a finger drags. It has state, so call it once per frame, in order. */
export type DragFollower = (sample: DragSample) => FollowerFrame;
