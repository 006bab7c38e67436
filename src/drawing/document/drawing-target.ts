// What a drawing is of: a character's layers, or a scene's drawn layers.
import {
  createCharacterLayer,
  createDrawnCharacter,
  createSceneLayer,
  findSpawnPoint,
} from '../../project/create-node';
import { MAX_LAYER_COUNT } from '../../project/limits';
import { removeById } from '../../project/list-operations';
import {
  addNode,
  countLayers,
  getCharacter,
  removeNode,
  updateCharacter,
} from '../../project/node-operations';
import {
  CHARACTER_CANVAS_SIZE,
  getSceneCanvasSize,
} from '../../project/scene-size';
import type { CharacterLayer, SceneLayer } from '../../project/schema/layer';
import type { Aspect } from '../../project/schema/project';
import type { Scene, SceneNode } from '../../project/schema/scene';
import {
  createDrawingDocument,
  type DrawingDocument,
  type DrawingLayer,
} from './drawing-document';

export interface DrawingTarget {
  /** Without pixels. `maxLayerCount` is 0 if the scene has no room for the drawing. */
  initialDrawing: DrawingDocument;
  /** Null for scene layers. */
  characterId: string | null;
  createLayer(name: string, lowerLayer: DrawingLayer): DrawingLayer;
  /** Returns `scene` with the drawing's layers, whose `bitmap` is current. */
  applyLayers(scene: Scene, layers: readonly DrawingLayer[]): Scene;
}

export interface TargetOptions {
  scene: Scene;
  aspect: Aspect;
  newCharacterName: string;
  getLayerName(layers: readonly DrawingLayer[]): string;
}

function countFreeLayers(scene: Scene, otherNodes: SceneNode[]): number {
  return MAX_LAYER_COUNT - countLayers({ ...scene, nodes: otherNodes });
}

function isCharacterLayer(layer: DrawingLayer): layer is CharacterLayer {
  return 'binding' in layer;
}

/** Without `characterId` the character is new, and is in the scene only while it has pixels. */
export function createCharacterTarget(
  {
    scene: initialScene,
    aspect,
    newCharacterName,
    getLayerName,
  }: TargetOptions,
  characterId?: string,
): DrawingTarget {
  const character =
    characterId === undefined
      ? createDrawnCharacter(
          newCharacterName,
          findSpawnPoint(initialScene, aspect),
        )
      : getCharacter(initialScene, characterId);
  const initialLayers =
    character.layers.length > 0
      ? character.layers
      : [createCharacterLayer(getLayerName([]))];
  return {
    initialDrawing: {
      ...createDrawingDocument(CHARACTER_CANVAS_SIZE, initialLayers),
      maxLayerCount: countFreeLayers(
        initialScene,
        removeById(initialScene.nodes, character.id),
      ),
    },
    characterId: character.id,
    createLayer: (name, lowerLayer) => ({
      ...createCharacterLayer(name),
      ...(isCharacterLayer(lowerLayer) && {
        binding: lowerLayer.binding,
        boneId: lowerLayer.boneId,
      }),
    }),
    applyLayers: (scene, drawingLayers) => {
      const layers = drawingLayers.filter(isCharacterLayer);
      if (
        characterId === undefined &&
        layers.every(layer => layer.bitmap === null)
      ) {
        return removeNode(scene, character.id);
      }
      return scene.nodes.some(node => node.id === character.id)
        ? updateCharacter(scene, character.id, current => ({
            ...current,
            layers,
          }))
        : addNode(scene, { ...character, layers });
    },
  };
}

export function isDrawnLayer(
  node: SceneNode | DrawingLayer,
): node is SceneLayer {
  return 'propId' in node && node.propId === null;
}

/**
 * The layers that existed take the depths that they held among the other nodes,
 * in their new order. A new layer goes directly in front of the layer under it.
 */
function arrangeNodes(
  initialNodes: readonly SceneNode[],
  layers: readonly SceneLayer[],
): SceneNode[] {
  const initialIds = new Set(initialNodes.map(node => node.id));
  const groups: SceneLayer[][] = [[]];
  for (const layer of layers) {
    if (initialIds.has(layer.id)) {
      groups.push([layer]);
    } else if (layer.bitmap !== null) {
      groups[groups.length - 1].push(layer);
    }
  }
  const nodes: SceneNode[] = groups[0];
  let groupIndex = 1;
  for (const node of initialNodes) {
    if (layers.some(layer => layer.id === node.id)) {
      nodes.push(...groups[groupIndex++]);
    } else if (!isDrawnLayer(node)) {
      nodes.push(node);
    }
  }
  return nodes;
}

/** Without `layerId` a new layer is active, if there is room. A new layer is in the scene only while it has pixels. */
export function createSceneTarget(
  { scene: initialScene, aspect, getLayerName }: TargetOptions,
  layerId?: string,
): DrawingTarget {
  const initialLayers = initialScene.nodes.filter(isDrawnLayer);
  const maxLayerCount = countFreeLayers(
    initialScene,
    initialScene.nodes.filter(node => !isDrawnLayer(node)),
  );
  if (
    layerId === undefined &&
    initialLayers.length < Math.max(1, maxLayerCount)
  ) {
    initialLayers.push(createSceneLayer(getLayerName(initialLayers), aspect));
  }
  const drawing = createDrawingDocument(
    getSceneCanvasSize(aspect),
    initialLayers,
  );
  return {
    initialDrawing: {
      ...drawing,
      maxLayerCount,
      activeLayerId: layerId ?? drawing.activeLayerId,
    },
    characterId: null,
    createLayer: name => createSceneLayer(name, aspect),
    applyLayers: (scene, layers) => ({
      ...scene,
      nodes: arrangeNodes(initialScene.nodes, layers.filter(isDrawnLayer)),
    }),
  };
}
