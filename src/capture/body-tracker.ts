import { interpolateAngle } from '../geometry/angle';
import {
  type BodyPose,
  type BodySample,
  isAngleChannel,
  LEG_CHANNELS,
  mapChannels,
} from './body-pose';
import { isBelowFrame, type LandmarkFrame } from './landmarks';
import { measureAngles } from './measure-angles';
import { RootTracker } from './root-tracker';

/** Feet at the edge of the frame leave it for a few frames at a time. */
const LEG_HOLD_TIMEOUT_MS = 400;

/** Turns landmarks into unfiltered body poses. A channel starts at rest, and holds while it cannot be measured. */
export class BodyTracker {
  private readonly rootTracker = new RootTracker();
  private body: BodyPose;
  private feetInFrameMs = -Infinity;

  constructor(private readonly restBody: BodyPose) {
    this.body = restBody;
  }

  measureBody(frame: LandmarkFrame): BodySample {
    const { timestampMs } = frame;
    const measured = {
      ...measureAngles(frame),
      ...this.rootTracker.measureRoot(frame),
    };
    if (!isBelowFrame(frame, 'ankle')) {
      this.feetInFrameMs = timestampMs;
    } else if (timestampMs - this.feetInFrameMs > LEG_HOLD_TIMEOUT_MS) {
      for (const channel of [...LEG_CHANNELS, 'jumpHeight'] as const) {
        measured[channel] = this.restBody[channel];
      }
    }
    this.body = mapChannels(channel => {
      const previous = this.body[channel];
      const value = measured[channel] ?? previous;
      // The equivalent angle nearest to the previous one, so that filters see no jump at 180 degrees.
      return isAngleChannel(channel)
        ? interpolateAngle(previous, value, 1)
        : value;
    });
    return { timestampMs, body: this.body };
  }
}
