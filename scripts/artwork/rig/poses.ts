/** Degrees relative to the parent. Zero hangs straight down and positive rotates away from the body. */
export type LimbAngles = readonly [upper: number, lower: number, end: number];

export interface Pose {
  /** Degrees clockwise. */
  torso: number;
  head: number;
  leftArm: LimbAngles;
  rightArm: LimbAngles;
  leftLeg: LimbAngles;
  rightLeg: LimbAngles;
}

/** Sprites and bones are baked in `rest`. The other poses are for thumbnails and illustrations. */
export const POSES = {
  rest: {
    torso: 0,
    head: 0,
    leftArm: [42, -10, 0],
    rightArm: [42, -10, 0],
    leftLeg: [4, -4, 0],
    rightLeg: [4, -4, 0],
  },
  wave: {
    torso: -3,
    head: -6,
    leftArm: [88, 48, 12],
    rightArm: [48, -78, -10],
    leftLeg: [11, -9, -4],
    rightLeg: [3, -5, -1],
  },
  jump: {
    torso: 5,
    head: 4,
    leftArm: [74, 26, 14],
    rightArm: [98, 20, 8],
    leftLeg: [44, -22, -18],
    rightLeg: [40, -62, 0],
  },
  dance: {
    torso: 7,
    head: 5,
    leftArm: [58, 22, 18],
    rightArm: [92, 42, 10],
    leftLeg: [56, -62, 0],
    rightLeg: [-2, -4, 0],
  },
  talk: {
    torso: 0,
    head: 5,
    leftArm: [42, -10, 0],
    rightArm: [52, 62, 16],
    leftLeg: [6, -6, 0],
    rightLeg: [6, -6, 0],
  },
  present: {
    torso: 0,
    head: 0,
    leftArm: [66, 52, 0],
    rightArm: [48, 14, 0],
    leftLeg: [13, -9, -4],
    rightLeg: [13, -9, -4],
  },
} satisfies Record<string, Pose>;

export type PoseName = keyof typeof POSES;
