import type { Bone } from '../project/schema/bone';
import type { Pose } from '../project/schema/track';
import { BodyFilter } from './body-filter';
import {
  type BodyPose,
  type BodySample,
  getRestBody,
  retargetBody,
} from './body-pose';
import { BodyTracker } from './body-tracker';
import type { LandmarkFrame } from './landmarks';

export interface RetargetedSample extends BodySample {
  filteredBody: BodyPose;
  /** `filteredBody` on the rig. */
  pose: Pose;
}

/** Poses a rig from a live stream of landmarks. Root movement is relative to the first frame. */
export class Retargeter {
  private readonly tracker: BodyTracker;
  private readonly filter = new BodyFilter();

  constructor(private readonly bones: readonly Bone[]) {
    this.tracker = new BodyTracker(getRestBody(bones));
  }

  retargetFrame(frame: LandmarkFrame): RetargetedSample {
    const sample = this.tracker.measureBody(frame);
    const filteredBody = this.filter.filterSample(sample);
    return {
      ...sample,
      filteredBody,
      pose: retargetBody(this.bones, filteredBody),
    };
  }
}
