import {
  BlendMode,
  FilterMode,
  MipmapMode,
  type SkCanvas,
  Skia,
  type SkPaint,
  type SkVertices,
  TileMode,
  VertexMode,
} from '@shopify/react-native-skia';
import type { CharacterState } from '../animation/evaluate-character';
import type { Bitmap } from '../project/schema/layer';
import { deformMesh } from '../rig/skinning/deform-mesh';
import { findArtworkImage } from './draw-artwork';
import type { LoadedImages } from './render-resources';
import { getSkinMesh } from './skin-mesh-cache';

/**
 * Returns the posed mesh of the character's skinned layers, which the caller
 * disposes. Returns null if there is none, or if no joint is bent and none is needed.
 */
export function createSkinVertices(
  { character, boneMatrices }: CharacterState,
  images: LoadedImages,
): SkVertices | null {
  const isBent = boneMatrices.some(
    ({ a, b }) => a !== boneMatrices[0].a || b !== boneMatrices[0].b,
  );
  const mesh = isBent ? getSkinMesh(character, images) : null;
  return (
    mesh &&
    Skia.MakeVertices(
      VertexMode.Triangles,
      deformMesh(mesh, boneMatrices),
      mesh.restPositions,
      undefined,
      mesh.triangleIndices,
    )
  );
}

/** Textures `vertices` with `bitmap`. It replaces the shader of `paint`. */
export function drawSkinnedBitmap(
  canvas: SkCanvas,
  vertices: SkVertices,
  bitmap: Bitmap,
  images: LoadedImages,
  paint: SkPaint,
): void {
  const image = findArtworkImage(bitmap, images);
  if (image === undefined) {
    return;
  }
  const { x, y, width, height } = bitmap.bounds;
  const imageMatrix = Skia.Matrix([
    width / image.width(),
    0,
    x,
    0,
    height / image.height(),
    y,
    0,
    0,
    1,
  ]);
  const shader = image.makeShaderOptions(
    TileMode.Decal,
    TileMode.Decal,
    FilterMode.Linear,
    MipmapMode.Nearest,
    imageMatrix,
  );
  paint.setShader(shader);
  // This blend mode applies only to vertex colours, which the mesh does not have.
  canvas.drawVertices(vertices, BlendMode.Src, paint);
  shader.dispose();
  imageMatrix.dispose();
}
