import type { SkImage } from '@shopify/react-native-skia';
import type { MediaReference } from '../project/schema/media';
import type { AssetModule } from '../services/bundled-assets';
import type { FontLibrary } from './font-library';

export type ImageSource = AssetModule | MediaReference;
export type ImageId = AssetModule | string;

/** Decoded images, at any resolution. An image that is still loading is absent and is not drawn. */
export type LoadedImages = ReadonlyMap<ImageId, SkImage>;

export function getImageId(source: ImageSource): ImageId {
  return typeof source === 'object' ? source.mediaKey : source;
}

export interface RenderResources {
  images: LoadedImages;
  fonts: FontLibrary;
}
