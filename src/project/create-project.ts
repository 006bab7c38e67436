import { createId } from './create-id';
import { createTrack, IDENTITY_TRANSFORM } from './create-track';
import type {
  CartoonContent,
  CartoonItem,
  FrameRate,
  Project,
  ProjectFormat,
} from './schema/project';
import type { Background, Scene } from './schema/scene';

const NEW_SCENE_SECONDS = 5;

export function createScene(fps: FrameRate, background: Background): Scene {
  return {
    kind: 'scene',
    id: createId(),
    name: '',
    durationFrames: NEW_SCENE_SECONDS * fps,
    background,
    nodes: [],
    cameraTrack: createTrack(IDENTITY_TRANSFORM),
    audioClips: [],
    bubbles: [],
  };
}

export function createCartoonItem(content: CartoonContent): CartoonItem {
  return { content, transition: { type: 'cut', durationSec: 1 } };
}

export interface ProjectOptions extends ProjectFormat {
  title: string;
  background: Background;
}

/** Returns a project with one empty scene. */
export function createProject({
  title,
  aspect,
  fps,
  background,
}: ProjectOptions): Project {
  const createdAt = new Date().toISOString();
  return {
    id: createId(),
    title,
    aspect,
    fps,
    createdAt,
    updatedAt: createdAt,
    thumbnail: null,
    items: [createCartoonItem(createScene(fps, background))],
    soundtrack: null,
  };
}
