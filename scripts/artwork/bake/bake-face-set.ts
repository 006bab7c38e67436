import type { FaceSet } from '../../../src/catalog/artwork-types';
import type { FaceSource } from '../source-types';
import type { Markup } from '../svg/markup';
import { bakeStateSprites, bakeThumbnail, type Baked } from './bitmaps';
import type { RenderPng } from './rasterizer';

/** Denser than puppet parts, because users enlarge a set to fit their drawing. */
const PIXELS_PER_UNIT = 6;
const THUMBNAIL_PIXEL_WIDTH = 192;

/** Mouths and eyes both have an `open` state, which the thumbnail shows. */
export async function bakeFaceSet(
  renderPng: RenderPng,
  { title, draw }: FaceSource<Record<'open', Markup>>,
  id: string,
): Promise<Baked<FaceSet<'open'>>> {
  const states = draw();
  return {
    id,
    title,
    thumbnail: await bakeThumbnail(
      renderPng,
      states.open,
      THUMBNAIL_PIXEL_WIDTH,
    ),
    sprites: await bakeStateSprites(
      renderPng,
      'sprite',
      states,
      PIXELS_PER_UNIT,
    ),
  };
}
