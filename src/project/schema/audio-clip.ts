import { z } from 'zod';
import { MAX_AUDIO_CLIP_MS } from '../limits';
import { MOUTH_SHAPES } from './character';
import { mediaReferenceSchema } from './media';
import { frameSchema, idSchema } from './primitives';

export const VOICE_EFFECTS = ['none', 'high', 'deep', 'robot'] as const;
export type VoiceEffect = (typeof VOICE_EFFECTS)[number];

export const MAX_VOLUME = 2;
export const volumeSchema = z.number().min(0).max(MAX_VOLUME);

/** `frame` counts from the start of the untrimmed recording. The shape holds until the next keyframe. */
const mouthKeyframeSchema = z.object({
  frame: frameSchema,
  shape: z.enum(MOUTH_SHAPES),
});
export type MouthKeyframe = z.infer<typeof mouthKeyframeSchema>;

const baseClipSchema = z.object({
  id: idSchema,
  /** The scene frame at which the trimmed clip starts. */
  startFrame: frameSchema,
  /** Duration of the untrimmed audio. */
  durationMs: z.number().positive().max(MAX_AUDIO_CLIP_MS),
  /** Frames removed from each end. */
  trimStartFrames: frameSchema,
  trimEndFrames: frameSchema,
  /** Linear gain. */
  volume: volumeSchema,
});

const voiceClipSchema = baseClipSchema.extend({
  kind: z.literal('voice'),
  /** The original recording, without the effect. */
  file: mediaReferenceSchema,
  /** Null for the narrator. */
  speakerCharacterId: idSchema.nullable(),
  /** Brings the recording to a standard level, before `volume`. */
  normalizationGain: z.number().positive(),
  voiceEffect: z.enum(VOICE_EFFECTS),
  mouthKeyframes: z.array(mouthKeyframeSchema),
  /** Level of each untrimmed frame, from 0 to 100. */
  waveform: z.array(z.number()),
});
export type VoiceClip = z.infer<typeof voiceClipSchema>;

const effectClipSchema = baseClipSchema.extend({
  kind: z.literal('effect'),
  soundId: idSchema,
});
export type EffectClip = z.infer<typeof effectClipSchema>;

export const audioClipSchema = z.discriminatedUnion('kind', [
  voiceClipSchema,
  effectClipSchema,
]);
export type AudioClip = z.infer<typeof audioClipSchema>;
