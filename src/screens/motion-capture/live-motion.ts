import throttle from 'lodash.throttle';
import { createStore } from 'zustand/vanilla';
import { classifyFraming, type Framing } from '../../capture/framing';
import { type LandmarkFrame, mirrorLandmarks } from '../../capture/landmarks';
import { type RetargetedSample, Retargeter } from '../../capture/retargeter';
import type { Bone } from '../../project/schema/bone';
import type { Pose } from '../../project/schema/track';

/** Just under the interval of a 30 fps camera, so that only bursts and faster cameras are throttled. */
const PUBLISH_INTERVAL_MS = 30;
/** A framing must last this long to be shown, so that the hint does not flicker. */
const FRAMING_DEBOUNCE_MS = 300;

/** Each field is null until the first frame. */
interface LiveState {
  /** The last frame that showed a person, oriented like the camera preview. */
  landmarkFrame: LandmarkFrame | null;
  pose: Pose | null;
  framing: Framing | null;
}

export interface MotionTarget {
  bones: readonly Bone[];
  isCharacterMirrored: boolean;
  isPreviewMirrored: boolean;
}

export interface RecordedSample extends RetargetedSample {
  framing: Framing;
}

const EMPTY_STATE: LiveState = {
  landmarkFrame: null,
  pose: null,
  framing: null,
};

/** Makes a character move like the person in the camera preview. */
export class LiveMotion {
  readonly store = createStore(() => EMPTY_STATE);
  private readonly publishState = throttle(
    () => this.store.setState(this.state),
    PUBLISH_INTERVAL_MS,
  );
  readonly target: MotionTarget;
  private retargeter: Retargeter;
  private state = EMPTY_STATE;
  private framingConfirmedMs = -Infinity;
  private samples: RecordedSample[] | null = null;

  constructor(target: MotionTarget) {
    this.target = target;
    this.retargeter = new Retargeter(target.bones);
  }

  addFrame(detectedFrame: LandmarkFrame): void {
    const { isCharacterMirrored, isPreviewMirrored } = this.target;
    const frame = isPreviewMirrored
      ? mirrorLandmarks(detectedFrame)
      : detectedFrame;
    const sample = this.retargeter.retargetFrame(
      isCharacterMirrored ? mirrorLandmarks(frame) : frame,
    );
    const framing = classifyFraming(frame);
    this.samples?.push({ ...sample, framing });
    this.state = {
      landmarkFrame: framing === 'nobody' ? this.state.landmarkFrame : frame,
      pose: sample.pose,
      framing: this.debounceFraming(framing, frame.timestampMs),
    };
    this.publishState();
  }

  /** Starts again from the rest pose, with the person's current position as the origin. */
  startSampling(): void {
    this.retargeter = new Retargeter(this.target.bones);
    this.samples = [];
  }

  stopSampling(): RecordedSample[] {
    const samples = this.samples ?? [];
    this.samples = null;
    return samples;
  }

  /** Forgets the last frame, for a camera that has stopped. */
  clearState(): void {
    this.state = EMPTY_STATE;
    this.framingConfirmedMs = -Infinity;
    this.publishState();
  }

  private debounceFraming(
    framing: Framing,
    timestampMs: number,
  ): Framing | null {
    if (
      framing !== this.state.framing &&
      timestampMs - this.framingConfirmedMs < FRAMING_DEBOUNCE_MS
    ) {
      return this.state.framing;
    }
    this.framingConfirmedMs = timestampMs;
    return framing;
  }
}
