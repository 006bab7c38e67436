import { MAX_LAYER_COUNT } from '../project/limits';
import { memoizeByReference } from '../project/memoize-by-reference';
import type { Character } from '../project/schema/character';
import type { Bitmap } from '../project/schema/layer';
import { listVisibleBitmaps } from '../project/visible-bitmaps';
import {
  createSkinGrid,
  createSkinMesh,
  type SkinMesh,
} from '../rig/skinning/skin-mesh';
import { findArtworkImage } from './draw-artwork';
import type { LoadedImages } from './render-resources';
import { sampleBitmaps } from './sample-artwork';

/** Enough for the two full scenes of a transition. */
const MAX_MESH_COUNT = 2 * MAX_LAYER_COUNT;

/** By mesh id, in order of last use. */
const meshes = new Map<string, SkinMesh | null>();

function listSkinnedBitmaps({ layers }: Character): Bitmap[] {
  return listVisibleBitmaps(
    layers.filter(layer => layer.binding === 'skinned'),
  );
}

/** Identifies everything that a mesh depends on. Poses, pins and limits are not among that. */
const getMeshId = memoizeByReference((character: Character): string =>
  JSON.stringify([
    listSkinnedBitmaps(character),
    character.bones.map(({ x, y, length, restAngle }) => [
      x,
      y,
      length,
      restAngle,
    ]),
  ]),
);

/**
 * Returns the one mesh of all skinned layers, which keeps an outline on its
 * colours. Returns null if they are blank or one of their images is not loaded.
 */
export function getSkinMesh(
  character: Character,
  images: LoadedImages,
): SkinMesh | null {
  const meshId = getMeshId(character);
  let mesh = meshes.get(meshId);
  if (mesh === undefined) {
    const bitmaps = listSkinnedBitmaps(character);
    if (
      bitmaps.length === 0 ||
      bitmaps.some(bitmap => findArtworkImage(bitmap, images) === undefined)
    ) {
      return null;
    }
    mesh = createSkinMesh(
      sampleBitmaps(bitmaps, images, createSkinGrid),
      character.bones,
    );
  }
  meshes.delete(meshId);
  meshes.set(meshId, mesh);
  if (meshes.size > MAX_MESH_COUNT) {
    const [oldestId] = meshes.keys();
    meshes.delete(oldestId);
  }
  return mesh;
}
