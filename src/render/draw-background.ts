import {
  FilterMode,
  MipmapMode,
  type SkCanvas,
  Skia,
  TileMode,
} from '@shopify/react-native-skia';
import { getBackdrop } from '../catalog/backdrops';
import type { Aspect } from '../project/schema/project';
import type { Background } from '../project/schema/scene';
import { findArtworkImage } from './draw-artwork';
import type { LoadedImages } from './render-resources';

/** Fills the clip. A backdrop is mirrored past its edges, so a camera move never shows a void. */
export function drawBackground(
  canvas: SkCanvas,
  background: Background,
  aspect: Aspect,
  images: LoadedImages,
): void {
  if (background.kind === 'color') {
    canvas.drawColor(Skia.Color(background.color));
    return;
  }
  const sprite = getBackdrop(background.backdropId).sprites[aspect];
  const image = findArtworkImage(sprite, images);
  if (image === undefined) {
    return;
  }
  const shader = image.makeShaderOptions(
    TileMode.Mirror,
    TileMode.Mirror,
    FilterMode.Linear,
    MipmapMode.Nearest,
  );
  const paint = Skia.Paint();
  paint.setShader(shader);
  canvas.save();
  canvas.scale(
    sprite.bounds.width / image.width(),
    sprite.bounds.height / image.height(),
  );
  canvas.drawPaint(paint);
  canvas.restore();
  paint.dispose();
  shader.dispose();
}
