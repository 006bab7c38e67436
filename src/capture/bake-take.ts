import { sampleTrack } from '../animation/sample-track';
import { interpolateNumber } from '../geometry/scalar';
import { createTrack } from '../project/create-track';
import { roundPose } from '../project/round-values';
import type { Bone } from '../project/schema/bone';
import type { Keyframe, Pose } from '../project/schema/track';
import { BodyFilter } from './body-filter';
import {
  type BodyPose,
  getRestBody,
  mapChannels,
  retargetBody,
} from './body-pose';
import type { RetargetedSample } from './retargeter';

export interface BakeOptions {
  fps: number;
  frameCount: number;
}

function interpolateBody(from: BodyPose, to: BodyPose, t: number): BodyPose {
  return mapChannels(channel =>
    interpolateNumber(from[channel], to[channel], t),
  );
}

/** Returns one pose per frame, resampled by timestamp from the first sample. */
export function bakeTake(
  bones: readonly Bone[],
  samples: readonly RetargetedSample[],
  { fps, frameCount }: BakeOptions,
): Pose[] {
  // A backward pass leads by as much as the live pass lags, so their mean is on time.
  const backwardFilter = new BodyFilter();
  const keyframes = [...samples]
    .reverse()
    .map((sample): Keyframe<BodyPose> => ({
      frame: ((sample.timestampMs - samples[0].timestampMs) * fps) / 1000,
      value: interpolateBody(
        sample.filteredBody,
        backwardFilter.filterSample(sample),
        0.5,
      ),
      easing: 'linear',
    }))
    .reverse();
  const track = { ...createTrack(getRestBody(bones)), keyframes };
  return Array.from({ length: frameCount }, (_, frame) =>
    roundPose(retargetBody(bones, sampleTrack(track, frame, interpolateBody))),
  );
}
