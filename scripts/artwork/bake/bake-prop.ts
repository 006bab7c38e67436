import type { Prop } from '../../../src/catalog/artwork-types';
import type { PropSource } from '../source-types';
import { bakeSprite, bakeThumbnail, type Baked } from './bitmaps';
import type { RenderPng } from './rasterizer';

const THUMBNAIL_PIXEL_WIDTH = 288;

export async function bakeProp(
  renderPng: RenderPng,
  { title, draw }: PropSource,
  id: string,
): Promise<Baked<Prop>> {
  const content = draw();
  const sprite = await bakeSprite(renderPng, 'sprite', content);
  const { width, height } = sprite.bounds;
  return {
    id,
    title,
    thumbnail: await bakeThumbnail(renderPng, content, THUMBNAIL_PIXEL_WIDTH),
    sprite: {
      ...sprite,
      bounds: { x: -width / 2, y: -height / 2, width, height },
    },
  };
}
