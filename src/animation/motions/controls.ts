import { interpolateNumber } from '../../geometry/scalar';

/**
 * A biped standing at ease. Controls describe a pose for any skeleton: distances
 * are in leg lengths, with x to the right and heights upward, and angles are degrees.
 */
export const NEUTRAL_CONTROLS = {
  /** How far the whole character has moved along x. */
  travel: 0,
  /** The pelvis, relative to `travel`. */
  hipsX: 0,
  hipsHeight: 0,
  /** Clockwise. The head's tilt is relative to the torso. */
  torso: 0,
  head: 0,
  /** Outward: the arm from hanging along the torso, and each later joint from straight. */
  leftArm: 42,
  leftElbow: -10,
  leftWrist: 0,
  rightArm: 42,
  rightElbow: -10,
  rightWrist: 0,
  /** The ankles, relative to the ground, so the values of a planted foot are constant. */
  leftFootX: 0,
  leftFootHeight: 0,
  rightFootX: 0,
  rightFootHeight: 0,
  /** Clockwise from flat. */
  leftFootTilt: 0,
  rightFootTilt: 0,
  /** Moves the origin of the foot's x from where the foot is drawn, at 0, to below its hip, at 1. */
  leftFootTuck: 0,
  rightFootTuck: 0,
};

export type Controls = typeof NEUTRAL_CONTROLS;
export type ControlName = keyof Controls;

export const CONTROL_NAMES = Object.keys(NEUTRAL_CONTROLS) as ControlName[];

export function createControls(
  getValue: (name: ControlName) => number,
): Controls {
  const controls = { ...NEUTRAL_CONTROLS };
  for (const name of CONTROL_NAMES) {
    controls[name] = getValue(name);
  }
  return controls;
}

export function interpolateControls(
  from: Controls,
  to: Controls,
  t: number,
): Controls {
  return createControls(name => interpolateNumber(from[name], to[name], t));
}

/** Reflects from left to right. */
export function mirrorControls(controls: Controls): Controls {
  const { travel, hipsX, torso, head } = controls;
  const mirrored = {
    ...controls,
    travel: -travel,
    hipsX: -hipsX,
    torso: -torso,
    head: -head,
  };
  for (const [side, oppositeSide] of [
    ['left', 'right'],
    ['right', 'left'],
  ] as const) {
    for (const name of [
      'Arm',
      'Elbow',
      'Wrist',
      'FootHeight',
      'FootTuck',
    ] as const) {
      mirrored[`${side}${name}`] = controls[`${oppositeSide}${name}`];
    }
    mirrored[`${side}FootX`] = -controls[`${oppositeSide}FootX`];
    mirrored[`${side}FootTilt`] = -controls[`${oppositeSide}FootTilt`];
  }
  return mirrored;
}
