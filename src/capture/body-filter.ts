import {
  type BodyPose,
  type BodySample,
  type Channel,
  isAngleChannel,
  mapChannels,
} from './body-pose';
import { OneEuroFilter } from './one-euro-filter';

/** Gives root movement about the same noise level as the angles. */
const DEGREES_PER_TORSO_LENGTH = 150;

/** Smooths a stream of samples, which may run forwards or backwards in time. */
export class BodyFilter {
  private filters: Record<Channel, OneEuroFilter> | null = null;
  private previousMs = 0;

  filterSample({ timestampMs, body }: BodySample): BodyPose {
    const filters =
      this.filters ??
      mapChannels(
        channel =>
          new OneEuroFilter(
            body[channel],
            isAngleChannel(channel) ? 1 : DEGREES_PER_TORSO_LENGTH,
          ),
      );
    const intervalSeconds = Math.abs(timestampMs - this.previousMs) / 1000;
    this.filters = filters;
    this.previousMs = timestampMs;
    return mapChannels(channel =>
      filters[channel].filterValue(body[channel], intervalSeconds),
    );
  }
}
