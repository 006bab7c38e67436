import { getDistance } from '../geometry/point';
import {
  type LandmarkFrame,
  locateMidpoint,
  MIN_CONFIDENCE,
} from './landmarks';

export type Framing = 'nobody' | 'tooClose' | 'tooFar' | 'wholeBody';

/** As a fraction of the frame's long side. Detection is unreliable for a smaller person. */
const MIN_TORSO_LENGTH = 0.09;

function isPersonInView({ landmarks }: LandmarkFrame): boolean {
  return landmarks.some(({ confidence }) => confidence >= MIN_CONFIDENCE);
}

export function classifyFraming(frame: LandmarkFrame): Framing {
  if (!isPersonInView(frame)) {
    return 'nobody';
  }
  const shoulders = locateMidpoint(frame, 'shoulder');
  const hips = locateMidpoint(frame, 'hip');
  if (!shoulders || !hips || !locateMidpoint(frame, 'ankle')) {
    return 'tooClose';
  }
  return getDistance(shoulders, hips) <
    MIN_TORSO_LENGTH * Math.max(frame.width, frame.height)
    ? 'tooFar'
    : 'wholeBody';
}
