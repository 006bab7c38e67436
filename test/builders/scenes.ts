import { createDrawnCharacter } from '../../src/project/create-node';
import {
  createCartoonItem,
  createProject,
  createScene,
} from '../../src/project/create-project';
import {
  createRestPose,
  createTrack,
  IDENTITY_TRANSFORM,
} from '../../src/project/create-track';
import type { Bone } from '../../src/project/schema/bone';
import type { Bubble } from '../../src/project/schema/bubble';
import type { VoiceClip } from '../../src/project/schema/audio-clip';
import type { Character } from '../../src/project/schema/character';
import type { Project, ProjectFormat } from '../../src/project/schema/project';
import type { Scene } from '../../src/project/schema/scene';
import type { Track, Transform } from '../../src/project/schema/track';
import { createVoiceClip } from '../../src/project/audio-clip-operations';

export const FORMAT: ProjectFormat = { aspect: '16:9', fps: 24 };
const BACKGROUND = { kind: 'color', color: '#FFFFFF' } as const;

export function buildScene(properties: Partial<Scene> = {}): Scene {
  return { ...createScene(FORMAT.fps, BACKGROUND), ...properties };
}

export function buildProject(...scenes: Scene[]): Project {
  return {
    ...createProject({ ...FORMAT, title: 'Test', background: BACKGROUND }),
    items: scenes.map(createCartoonItem),
  };
}

/** Builds linear keyframes from values indexed by frame. */
export function buildTrack<Value>(
  valuesByFrame: Record<number, Value>,
): Track<Value> {
  const keyframes = Object.entries(valuesByFrame).map(([frame, value]) => ({
    frame: Number(frame),
    value,
    easing: 'linear' as const,
  }));
  return { ...createTrack(keyframes[0].value), keyframes };
}

export function getValuesByFrame<Value>(
  track: Track<Value>,
): Record<number, Value> {
  return Object.fromEntries(
    track.keyframes.map(({ frame, value }) => [frame, value]),
  );
}

export function buildTransform(properties: Partial<Transform> = {}): Transform {
  return { ...IDENTITY_TRANSFORM, ...properties };
}

/** Builds a character without artwork whose space is scene space. */
export function buildCharacter(
  bones: Bone[],
  properties: Partial<Character> = {},
): Character {
  return {
    ...createDrawnCharacter('Test', { x: 0, y: 0 }),
    bones,
    pivot: { x: 0, y: 0 },
    hasSecondaryMotion: false,
    transformTrack: createTrack(IDENTITY_TRANSFORM),
    poseTrack: createTrack(createRestPose(bones)),
    ...properties,
  };
}

export function buildBubble(properties: Partial<Bubble> = {}): Bubble {
  return {
    id: 'bubble',
    style: 'speech',
    text: 'Hello',
    textColor: '#000000',
    ink: null,
    bounds: { x: 100, y: 100, width: 400, height: 200 },
    tailX: 300,
    tailY: 400,
    attachedCharacterId: null,
    startFrame: 10,
    endFrame: 40,
    ...properties,
  };
}

/** Builds a silent clip of 24 frames. */
export function buildVoiceClip(properties: Partial<VoiceClip> = {}): VoiceClip {
  const file = {
    mediaKey: 'a'.repeat(64),
    type: 'wav',
    byteLength: 1,
  } as const;
  return {
    ...createVoiceClip({
      file,
      durationMs: 1000,
      mouthKeyframes: [],
      waveform: [],
      normalizationGain: 1,
    }),
    ...properties,
  };
}
