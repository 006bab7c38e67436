import type { PuppetPart, Sprite } from '../catalog/artwork-types';
import { getBackdrop } from '../catalog/backdrops';
import { getEyeSet, getMouthSet } from '../catalog/faces';
import { getPuppet } from '../catalog/puppets';
import type { Size } from '../geometry/rect';
import { memoizeByReference } from '../project/memoize-by-reference';
import type { Character } from '../project/schema/character';
import type { Bitmap } from '../project/schema/layer';
import type { Aspect } from '../project/schema/project';
import type { Scene, SceneNode } from '../project/schema/scene';
import type { Track, Transform } from '../project/schema/track';
import { getLayerArtwork } from './draw-scene';
import type { ImageSource } from './render-resources';

export interface ImageRequest {
  source: ImageSource;
  /** Pixels to decode to. */
  size: Size;
}

/** Bounds the number of cached sizes per image, and keeps enough pixels to mesh a silhouette. */
const MAX_REDUCTION = 8;

/** Requests the smallest power-of-two reduction that has at least `pixelsPerUnit`. */
function createRequest(
  artwork: Sprite | Bitmap,
  pixelsPerUnit: number,
): ImageRequest {
  const [source, fullSize] =
    'asset' in artwork
      ? [artwork.asset, artwork.pixelSize]
      : [artwork.file, artwork.bounds];
  const surplus = fullSize.width / (artwork.bounds.width * pixelsPerUnit);
  const reduction = Math.min(
    MAX_REDUCTION,
    2 ** Math.max(0, Math.floor(Math.log2(surplus))),
  );
  return {
    source,
    size: {
      width: Math.ceil(fullSize.width / reduction),
      height: Math.ceil(fullSize.height / reduction),
    },
  };
}

export function listArtworkImages(
  artworks: readonly (Sprite | Bitmap | null)[],
  pixelsPerUnit: number,
): ImageRequest[] {
  return artworks
    .filter(artwork => artwork !== null)
    .map(artwork => createRequest(artwork, pixelsPerUnit));
}

function listPartSprites(part: PuppetPart): Sprite[] {
  return part.kind === 'body' ? [part.sprite] : Object.values(part.sprites);
}

/** `pixelsPerUnit` is output pixels per unit of character space. */
export function listCharacterImages(
  { puppetId, layers, mouth, eyes }: Character,
  pixelsPerUnit: number,
): ImageRequest[] {
  const body =
    puppetId === null
      ? layers.map(layer => layer.bitmap)
      : getPuppet(puppetId).parts.flatMap(listPartSprites);
  const requests = listArtworkImages(body, pixelsPerUnit);
  if (mouth !== null) {
    const shapes = Object.values<Sprite | Bitmap>(
      mouth.drawnShapes ?? getMouthSet(mouth.setId).sprites,
    );
    requests.push(...listArtworkImages(shapes, pixelsPerUnit * mouth.scale));
  }
  if (eyes !== null) {
    requests.push(
      ...listArtworkImages(
        Object.values(getEyeSet(eyes.setId).sprites),
        pixelsPerUnit * eyes.scale,
      ),
    );
  }
  return requests;
}

const getMaxScale = memoizeByReference(
  ({ constantValue, keyframes }: Track<Transform>): number =>
    keyframes.length === 0
      ? constantValue.scale
      : keyframes.reduce(
          (maxScale, { value }) => Math.max(maxScale, value.scale),
          0,
        ),
);

function listNodeImages(
  node: SceneNode,
  scenePixelsPerUnit: number,
): ImageRequest[] {
  const pixelsPerUnit = scenePixelsPerUnit * getMaxScale(node.transformTrack);
  if (node.kind === 'character') {
    return listCharacterImages(node, pixelsPerUnit);
  }
  return listArtworkImages([getLayerArtwork(node)], pixelsPerUnit);
}

/** Lists the images of every frame. `outputPixelsPerUnit` is the output's width over the scene's. */
export function listSceneImages(
  scene: Scene,
  aspect: Aspect,
  outputPixelsPerUnit: number,
): ImageRequest[] {
  const { background, nodes, bubbles, cameraTrack } = scene;
  const pixelsPerUnit = outputPixelsPerUnit * getMaxScale(cameraTrack);
  const backdrop =
    background.kind === 'backdrop'
      ? getBackdrop(background.backdropId).sprites[aspect]
      : null;
  return [
    ...listArtworkImages([backdrop], pixelsPerUnit),
    ...nodes.flatMap(node => listNodeImages(node, pixelsPerUnit)),
    ...bubbles.flatMap(({ ink, bounds }) =>
      ink === null
        ? []
        : [
            createRequest(
              ink,
              (pixelsPerUnit * bounds.width) / ink.bounds.width,
            ),
          ],
    ),
  ];
}
