import { z } from 'zod';
import { audioClipSchema } from './audio-clip';
import { bubbleSchema } from './bubble';
import { characterSchema } from './character';
import { sceneLayerSchema } from './layer';
import { colorSchema, idSchema, nameSchema } from './primitives';
import { transformTrackSchema } from './track';

const backgroundSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('color'), color: colorSchema }),
  z.object({ kind: z.literal('backdrop'), backdropId: idSchema }),
]);
export type Background = z.infer<typeof backgroundSchema>;

const sceneNodeSchema = z.discriminatedUnion('kind', [
  characterSchema,
  sceneLayerSchema,
]);
export type SceneNode = z.infer<typeof sceneNodeSchema>;

export const sceneSchema = z.object({
  kind: z.literal('scene'),
  id: idSchema,
  /** Empty until the user names the scene. */
  name: nameSchema,
  /** Keyframes, clips and bubbles past the end are kept but not played. */
  durationFrames: z.int().min(1),
  background: backgroundSchema,
  /** Back to front. */
  nodes: z.array(sceneNodeSchema),
  cameraTrack: transformTrackSchema,
  audioClips: z.array(audioClipSchema),
  bubbles: z.array(bubbleSchema),
});
export type Scene = z.infer<typeof sceneSchema>;
