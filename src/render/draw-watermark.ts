import { ClipOp, type SkCanvas } from '@shopify/react-native-skia';
import { ILLUSTRATIONS } from '../catalog/illustrations';
import type { Size } from '../geometry/rect';
import { drawImageInRect } from './draw-image';
import { drawRoundedRect } from './draw-shapes';
import type { ImageRequest } from './list-image-requests';
import { getImageId, type RenderResources } from './render-resources';

export const WATERMARK_AVATAR: ImageRequest = {
  source: ILLUSTRATIONS.mascotAvatar,
  size: { width: 128, height: 128 },
};

// Lengths are scene units.
const MARGIN = 36;
const PILL = { x: 0, y: 0, width: 290, height: 96 };
const AVATAR = { x: 11, y: 11, width: 74, height: 74 };
const TEXT_X = 100;

/** Draws the free plan's badge in the bottom-right corner of a frame of `size`. */
export function drawWatermark(
  canvas: SkCanvas,
  size: Size,
  { images, fonts }: RenderResources,
): void {
  canvas.save();
  canvas.translate(
    size.width - MARGIN - PILL.width,
    size.height - MARGIN - PILL.height,
  );
  drawRoundedRect(canvas, PILL, PILL.height / 2, { color: '#1C1C1EB8' });

  const paragraph = fonts.createParagraph('Bobbin', PILL.width, {
    fontName: 'display',
    fontSize: 52,
    color: '#FFFFFF',
  });
  paragraph.paint(canvas, TEXT_X, (PILL.height - paragraph.getHeight()) / 2);
  paragraph.dispose();

  const avatar = images.get(getImageId(WATERMARK_AVATAR.source));
  if (avatar !== undefined) {
    const radius = AVATAR.width / 2;
    canvas.clipRRect(
      { rect: AVATAR, rx: radius, ry: radius },
      ClipOp.Intersect,
      true,
    );
    drawImageInRect(canvas, avatar, AVATAR);
  }
  canvas.restore();
}
