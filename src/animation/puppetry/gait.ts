// Turns a character's movement into steps. Distances are in leg lengths.
import { clampNumber, interpolateNumber } from '../../geometry/scalar';
import { memoizeByReference } from '../../project/memoize-by-reference';
import { SIDES } from '../../rig/limb-roles';
import {
  type Controls,
  interpolateControls,
  mirrorControls,
  NEUTRAL_CONTROLS,
} from '../motions/controls';
import {
  getCycleSeconds,
  getStride,
  type Motion,
  repeatCycle,
  sampleMotion,
} from '../motions/motion';
import { getSmoothingFactor } from './smoothing';

const SPEED_SMOOTHING_SECONDS = 0.08;
/** Leg lengths per second below which the character stands. */
const MIN_SPEED = 0.08;
const MAX_CYCLES_PER_SECOND = 3;
const START_SECONDS = 0.12;
const STOP_SECONDS = 0.25;
/** The share of the walk's arm swing and foot lift that the slowest steps keep. */
const MIN_INTENSITY = 0.55;
/** A foot is planted at height 0, and follows the cycle freely from this height. */
const FREE_FOOT_HEIGHT = 0.12;
const MAX_FOOT_X = 0.7;
const SETTLED_FOOT_X = 0.03;
/** The phase at which the leading foot lifts. */
const FIRST_STEP_PHASE = 0.55;

export interface GaitMotions {
  walk: Motion;
  run: Motion;
}

export interface Gait {
  controls: Controls;
  /** The position in the cycle, in [0, 1). */
  phase: number;
  /** Smoothed, per second. */
  speed: number;
  /** From 0, standing, to 1, stepping. */
  activity: number;
}

export const STANDING_GAIT: Gait = {
  controls: NEUTRAL_CONTROLS,
  phase: FIRST_STEP_PHASE,
  speed: 0,
  activity: 0,
};

/** The second of three cycles is free of the lead-in and the lead-out. */
const getThreeCycles = memoizeByReference((motion: Motion) =>
  repeatCycle(motion, 3),
);
const getNaturalSpeed = memoizeByReference(
  (motion: Motion) => getStride(motion) / getCycleSeconds(motion),
);

/** Returns the cycle at `phase` without its travel. */
function sampleCycle(motion: Motion, phase: number): Controls {
  const controls = sampleMotion(
    getThreeCycles(motion),
    motion.cycle.endSeconds + phase * getCycleSeconds(motion),
  );
  const { travel, leftFootX, rightFootX } = controls;
  return {
    ...controls,
    travel: 0,
    leftFootX: leftFootX - travel,
    rightFootX: rightFootX - travel,
  };
}

function getRunWeight({ walk, run }: GaitMotions, speed: number): number {
  const walkSpeed = getNaturalSpeed(walk);
  return clampNumber(
    (speed - walkSpeed) / (getNaturalSpeed(run) - walkSpeed),
    0,
    1,
  );
}

/** Below the walk's own speed the steps shorten, and above the run's they quicken. */
function getCyclesPerSecond(motions: GaitMotions, speed: number): number {
  const { walk, run } = motions;
  const stride = interpolateNumber(
    getStride(walk),
    getStride(run),
    getRunWeight(motions, speed),
  );
  return clampNumber(
    speed / stride,
    1 / getCycleSeconds(walk),
    MAX_CYCLES_PER_SECOND,
  );
}

export interface GaitStep {
  /** The movement in the direction that the character faces. */
  forwardDistance: number;
  /** The length of the whole movement, which may also be up or down the stage. */
  distance: number;
  seconds: number;
}

/** A planted foot stays where it is on the ground. After a stop, the character steps until its feet are side by side. */
export function advanceGait(
  gait: Gait,
  motions: GaitMotions,
  { forwardDistance, distance, seconds }: GaitStep,
): Gait {
  const speed = interpolateNumber(
    gait.speed,
    distance / seconds,
    getSmoothingFactor(seconds, SPEED_SMOOTHING_SECONDS),
  );
  const isStepping =
    speed > MIN_SPEED ||
    SIDES.some(
      side => Math.abs(gait.controls[`${side}FootX`]) > SETTLED_FOOT_X,
    );
  const activity = clampNumber(
    gait.activity + seconds / (isStepping ? START_SECONDS : -STOP_SECONDS),
    0,
    1,
  );
  const phase =
    activity === 0
      ? FIRST_STEP_PHASE
      : (gait.phase + getCyclesPerSecond(motions, speed) * seconds) % 1;

  const cycle = interpolateControls(
    sampleCycle(motions.walk, phase),
    sampleCycle(motions.run, phase),
    getRunWeight(motions, speed),
  );
  const walkSpeed = getNaturalSpeed(motions.walk);
  const intensity = interpolateNumber(
    MIN_INTENSITY,
    1,
    Math.min(1, speed / walkSpeed),
  );
  const stepScale = clampNumber(forwardDistance / seconds / walkSpeed, -1, 1);
  const controls = interpolateControls(
    NEUTRAL_CONTROLS,
    cycle,
    activity * intensity,
  );
  for (const side of SIDES) {
    const freedom = Math.min(
      1,
      controls[`${side}FootHeight`] / FREE_FOOT_HEIGHT,
    );
    const plantedX = gait.controls[`${side}FootX`] - forwardDistance;
    const x = interpolateNumber(
      plantedX,
      cycle[`${side}FootX`] * stepScale,
      freedom,
    );
    controls[`${side}FootX`] = clampNumber(x, -MAX_FOOT_X, MAX_FOOT_X);
    controls[`${side}FootTuck`] = interpolateNumber(
      gait.controls[`${side}FootTuck`],
      1,
      freedom,
    );
  }
  return { controls, phase, speed, activity };
}

/** Returns the gait that looks the same once the character is reflected. */
export function turnGait(gait: Gait): Gait {
  return {
    ...gait,
    controls: mirrorControls(gait.controls),
    phase: gait.activity === 0 ? gait.phase : (gait.phase + 0.5) % 1,
  };
}
