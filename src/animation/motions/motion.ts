import { memoizeByReference } from '../../project/memoize-by-reference';
import {
  CONTROL_NAMES,
  type ControlName,
  type Controls,
  createControls,
  NEUTRAL_CONTROLS,
} from './controls';
import { type Curve, sampleCurve } from './curve';

/** The controls that advance by one stride with each cycle. */
const ADVANCING_CONTROLS: readonly ControlName[] = [
  'travel',
  'leftFootX',
  'rightFootX',
];

export interface Motion {
  durationSeconds: number;
  /** The part that repeats, between the lead-in and the lead-out. Its end is exclusive. */
  cycle: { startSeconds: number; endSeconds: number };
  /** A control without a curve stays neutral. */
  curves: Partial<Record<ControlName, Curve>>;
}

export function sampleMotion({ curves }: Motion, seconds: number): Controls {
  return createControls(name => {
    const curve = curves[name];
    return curve ? sampleCurve(curve, seconds) : NEUTRAL_CONTROLS[name];
  });
}

export function hasTravel({ curves }: Motion): boolean {
  return curves.travel !== undefined;
}

export function getCycleSeconds({ cycle }: Motion): number {
  return cycle.endSeconds - cycle.startSeconds;
}

export function getRepeatedSeconds(motion: Motion, cycleCount: number): number {
  return motion.durationSeconds + (cycleCount - 1) * getCycleSeconds(motion);
}

/** Returns the travel of one cycle, in leg lengths. */
export const getStride = memoizeByReference((motion: Motion): number => {
  const { startSeconds, endSeconds } = motion.cycle;
  return (
    sampleMotion(motion, endSeconds).travel -
    sampleMotion(motion, startSeconds).travel
  );
});

function repeatCurve(
  curve: Curve,
  motion: Motion,
  cycleCount: number,
  valuePerCycle: number,
): Curve {
  const { startSeconds, endSeconds } = motion.cycle;
  const repeatedCurve: Curve = { times: [], values: [] };
  for (let cycleIndex = 0; cycleIndex < cycleCount; cycleIndex++) {
    const minTime = cycleIndex === 0 ? 0 : startSeconds;
    const maxTime = cycleIndex === cycleCount - 1 ? Infinity : endSeconds;
    curve.times.forEach((time, index) => {
      if (time >= minTime && time < maxTime) {
        repeatedCurve.times.push(time + cycleIndex * getCycleSeconds(motion));
        repeatedCurve.values.push(
          curve.values[index] + cycleIndex * valuePerCycle,
        );
      }
    });
  }
  return repeatedCurve;
}

/** Returns the motion with its cycle played `cycleCount` times. */
export function repeatCycle(motion: Motion, cycleCount: number): Motion {
  const stride = getStride(motion);
  const curves: Motion['curves'] = {};
  for (const name of CONTROL_NAMES) {
    const curve = motion.curves[name];
    curves[name] =
      curve &&
      repeatCurve(
        curve,
        motion,
        cycleCount,
        ADVANCING_CONTROLS.includes(name) ? stride : 0,
      );
  }
  return {
    cycle: motion.cycle,
    durationSeconds: getRepeatedSeconds(motion, cycleCount),
    curves,
  };
}
