import type { Backdrop } from '../../../src/catalog/artwork-types';
import { getSceneSize } from '../../../src/project/scene-size';
import { mapValuesInSeries } from '../collections';
import { BACKDROP_VIEW_BOXES } from '../motifs/landscape';
import type { BackdropSource } from '../source-types';
import { bakeBitmap, type Baked } from './bitmaps';
import type { RenderPng } from './rasterizer';

/** The density of a 4K export. */
const PIXELS_PER_SCENE_UNIT = 2;
const QUALITY = 66;
const THUMBNAIL_PIXEL_WIDTH = 560;

export async function bakeBackdrop(
  renderPng: RenderPng,
  { title, draw }: BackdropSource,
  id: string,
): Promise<Baked<Backdrop>> {
  const wideViewBox = BACKDROP_VIEW_BOXES['16:9'];
  const thumbnail = await bakeBitmap(renderPng, {
    name: 'thumbnail',
    content: draw(wideViewBox),
    viewBox: wideViewBox,
    pixelWidth: THUMBNAIL_PIXEL_WIDTH,
  });
  const sprites = await mapValuesInSeries(
    BACKDROP_VIEW_BOXES,
    async (viewBox, aspect) => {
      const { width, height } = getSceneSize(aspect);
      const pixelSize = {
        width: width * PIXELS_PER_SCENE_UNIT,
        height: height * PIXELS_PER_SCENE_UNIT,
      };
      const asset = await bakeBitmap(renderPng, {
        name: aspect.replace(':', 'by'),
        content: draw(viewBox),
        viewBox,
        pixelWidth: pixelSize.width,
        quality: QUALITY,
      });
      return { asset, pixelSize, bounds: { x: 0, y: 0, width, height } };
    },
  );
  return { id, title, thumbnail, sprites };
}
