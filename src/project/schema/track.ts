import { z } from 'zod';
import {
  frameSchema,
  idSchema,
  nameSchema,
  pointSchema,
  unitIntervalSchema,
} from './primitives';

export const EASINGS = ['linear', 'easeIn', 'easeOut', 'easeInOut'] as const;
export type Easing = (typeof EASINGS)[number];

/**
 * For a node, `x` and `y` are its pivot in scene space. For the camera they
 * are its offset from the scene's centre, and `scale` is its zoom.
 */
const transformSchema = pointSchema.extend({
  scale: z.number().positive(),
  /** Degrees clockwise. */
  rotation: z.number(),
  opacity: unitIntervalSchema,
  /** Whether the node faces opposite to its `isMirrored`. It holds until the next keyframe. */
  isTurned: z.boolean().optional(),
});
export type Transform = z.infer<typeof transformSchema>;

/** `x` and `y` displace the root bone from its rest position, in character space. */
const poseSchema = pointSchema.extend({
  /** Degrees from the rest pose, relative to the parent, in the order of the character's bones. */
  angles: z.array(z.number()),
});
export type Pose = z.infer<typeof poseSchema>;

/** Both ends are inclusive. */
export interface FrameRange {
  startFrame: number;
  endFrame: number;
}

/** A named frame range over ordinary keyframes, such as a captured take or a preset. */
const motionBlockSchema = z.object({
  id: idSchema,
  name: nameSchema,
  startFrame: frameSchema,
  endFrame: frameSchema,
});
export type MotionBlock = z.infer<typeof motionBlockSchema>;

export interface Keyframe<Value> {
  /** Identifies the keyframe in its track. */
  frame: number;
  value: Value;
  /** Applies to the span from this keyframe to the next. */
  easing: Easing;
}

export interface Track<Value> {
  /** The value at every frame while `keyframes` is empty. */
  constantValue: Value;
  /** Sorted by frame. */
  keyframes: Keyframe<Value>[];
  /** Sorted and disjoint. */
  blocks: MotionBlock[];
}

function isSortedByFrame(keyframes: readonly { frame: number }[]): boolean {
  return keyframes.every(
    ({ frame }, index) => index === 0 || keyframes[index - 1].frame < frame,
  );
}

function createTrackSchema<Value>(
  valueSchema: z.ZodType<Value>,
): z.ZodType<Track<Value>> {
  const keyframeSchema = z.object({
    frame: frameSchema,
    value: valueSchema,
    easing: z.enum(EASINGS),
  });
  return z.object({
    constantValue: valueSchema,
    // A scene can hold 100,000 keyframes, which dominate the time to open it unless the schema is compiled.
    keyframes: z.compile(
      z.array(keyframeSchema).refine(isSortedByFrame, {
        message: 'keyframe frames must be strictly increasing',
      }),
    ),
    blocks: z.array(motionBlockSchema),
  });
}

export const transformTrackSchema = createTrackSchema(transformSchema);
export const poseTrackSchema = createTrackSchema(poseSchema);
