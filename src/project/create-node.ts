import type { Point } from '../geometry/point';
import type { Rect } from '../geometry/rect';
import { createId } from './create-id';
import {
  createRestPose,
  createTrack,
  IDENTITY_TRANSFORM,
} from './create-track';
import {
  CHARACTER_CANVAS_SIZE,
  getSceneCanvasSize,
  getSceneCenter,
  getSceneSize,
} from './scene-size';
import type { Bone } from './schema/bone';
import type { Character } from './schema/character';
import type { CharacterLayer, Layer, SceneLayer } from './schema/layer';
import type { Aspect } from './schema/project';
import type { Scene } from './schema/scene';

const PUPPET_SCALE = 1.3;
const DRAWN_CHARACTER_SCALE = 0.45;
const GROUND_HEIGHT_FRACTION = 0.9;
/** Fractions of the scene's width, in order of preference. */
const SPAWN_FRACTIONS = [0.5, 0.76, 0.24, 0.63, 0.37];

/** Returns the point on the ground that is farthest from the scene's nodes. */
export function findSpawnPoint(scene: Scene, aspect: Aspect): Point {
  const { width, height } = getSceneSize(aspect);
  const occupiedXs = scene.nodes.map(
    ({ transformTrack }) =>
      (transformTrack.keyframes[0]?.value ?? transformTrack.constantValue).x,
  );
  const clearances = SPAWN_FRACTIONS.map(fraction =>
    Math.round(
      Math.min(...occupiedXs.map(x => Math.abs(x - fraction * width))),
    ),
  );
  const fraction = SPAWN_FRACTIONS[clearances.indexOf(Math.max(...clearances))];
  return {
    x: Math.round(fraction * width),
    y: Math.round(GROUND_HEIGHT_FRACTION * height),
  };
}

function createLayer(name: string): Layer {
  return {
    id: createId(),
    name,
    opacity: 1,
    blend: 'normal',
    visible: true,
    bitmap: null,
  };
}

export function createCharacterLayer(name: string): CharacterLayer {
  return { ...createLayer(name), binding: 'rigid', boneId: null };
}

/** Returns a character without layers or bones, whose canvas stands on `groundPoint`. */
export function createDrawnCharacter(
  name: string,
  groundPoint: Point,
): Character {
  const pivot = {
    x: CHARACTER_CANVAS_SIZE.width / 2,
    y: CHARACTER_CANVAS_SIZE.height / 2,
  };
  return {
    kind: 'character',
    id: createId(),
    name,
    sourceType: 'drawn',
    puppetId: null,
    layers: [],
    bones: [],
    mouth: null,
    eyes: null,
    pivot,
    isMirrored: false,
    hasSecondaryMotion: true,
    transformTrack: createTrack({
      ...IDENTITY_TRANSFORM,
      x: groundPoint.x,
      y: groundPoint.y - pivot.y * DRAWN_CHARACTER_SCALE,
      scale: DRAWN_CHARACTER_SCALE,
    }),
    poseTrack: createTrack(createRestPose([])),
  };
}

interface PuppetDefinition {
  id: string;
  name: string;
  bones: Bone[];
  bounds: Rect;
}

export function createPuppetCharacter(
  puppet: PuppetDefinition,
  groundPoint: Point,
): Character {
  const soleY = puppet.bounds.y + puppet.bounds.height;
  return {
    ...createDrawnCharacter(puppet.name, groundPoint),
    sourceType: 'puppet',
    puppetId: puppet.id,
    bones: puppet.bones,
    pivot: { x: 0, y: 0 },
    transformTrack: createTrack({
      ...IDENTITY_TRANSFORM,
      x: groundPoint.x,
      y: groundPoint.y - soleY * PUPPET_SCALE,
      scale: PUPPET_SCALE,
    }),
    poseTrack: createTrack(createRestPose(puppet.bones)),
  };
}

/** Returns a blank layer whose canvas covers the scene. */
export function createSceneLayer(name: string, aspect: Aspect): SceneLayer {
  const canvasSize = getSceneCanvasSize(aspect);
  return {
    ...createLayer(name),
    kind: 'layer',
    propId: null,
    pivot: { x: canvasSize.width / 2, y: canvasSize.height / 2 },
    isMirrored: false,
    transformTrack: createTrack({
      ...IDENTITY_TRANSFORM,
      ...getSceneCenter(aspect),
      scale: getSceneSize(aspect).width / canvasSize.width,
    }),
  };
}

export function createPropLayer(
  name: string,
  propId: string,
  center: Point,
): SceneLayer {
  return {
    ...createLayer(name),
    kind: 'layer',
    propId,
    pivot: { x: 0, y: 0 },
    isMirrored: false,
    transformTrack: createTrack({ ...IDENTITY_TRANSFORM, ...center }),
  };
}
