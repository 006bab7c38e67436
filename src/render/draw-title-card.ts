import {
  FilterMode,
  MipmapMode,
  type SkCanvas,
  Skia,
  type SkImage,
  TextAlign,
  TileMode,
} from '@shopify/react-native-skia';
import { ILLUSTRATIONS } from '../catalog/illustrations';
import { convertToRect, insetRect, type Size } from '../geometry/rect';
import type { TitleCard } from '../project/schema/project';
import { drawRoundedRect, drawWithPaint } from './draw-shapes';
import { fitParagraph } from './fit-paragraph';
import type { ImageRequest } from './list-image-requests';
import { getImageId, type RenderResources } from './render-resources';

export const FELT_TEXTURE: ImageRequest = {
  source: ILLUSTRATIONS.feltTexture,
  size: { width: 512, height: 512 },
};

// Lengths are scene units.
const STITCH_INSET = 56;
const STITCH_RADIUS = 48;
const STITCH_STYLE = { strokeWidth: 9, dashIntervals: [30, 26] };
const TEXT_INSET = 130;
const SHADOW_OFFSET = 6;
const MAX_FONT_SIZE = 230;
const TEXTURE_SCALE = 2;

const LIGHT_THREAD = { color: '#FBEFD9', shadowColor: '#24100C59' };
const DARK_THREAD = { color: '#3A2A3F', shadowColor: '#24100C24' };
/** Felt with a higher luma takes dark thread. */
const MAX_DARK_LUMA = 0.6;

function getLuma(color: string): number {
  const [red, green, blue] = Skia.Color(color);
  return 0.299 * red + 0.587 * green + 0.114 * blue;
}

function drawFelt(
  canvas: SkCanvas,
  { width, height }: Size,
  color: string,
  texture: SkImage | undefined,
): void {
  const bounds = {
    x: 0,
    y: 0,
    width: width / TEXTURE_SCALE,
    height: height / TEXTURE_SCALE,
  };
  canvas.save();
  canvas.scale(TEXTURE_SCALE, TEXTURE_SCALE);
  drawWithPaint({ color }, paint => {
    // An anti-aliased edge would show as a seam during a slide.
    paint.setAntiAlias(false);
    canvas.drawRect(bounds, paint);
    if (texture !== undefined) {
      const shader = texture.makeShaderOptions(
        TileMode.Repeat,
        TileMode.Repeat,
        FilterMode.Linear,
        MipmapMode.Nearest,
      );
      paint.setShader(shader);
      canvas.drawRect(bounds, paint);
      shader.dispose();
    }
  });
  canvas.restore();
}

/** Draws stitched felt with centred text, from the origin to `size`. */
export function drawTitleCard(
  canvas: SkCanvas,
  { text, bgColor }: TitleCard,
  size: Size,
  { images, fonts }: RenderResources,
): void {
  const thread = getLuma(bgColor) > MAX_DARK_LUMA ? DARK_THREAD : LIGHT_THREAD;
  const bounds = convertToRect(size);
  const textBounds = insetRect(bounds, TEXT_INSET);

  function drawEmbroidery(color: string, offsetY: number): void {
    const paragraph = fitParagraph(fonts, text, textBounds, {
      fontName: 'display',
      fontSize: MAX_FONT_SIZE,
      color,
      textAlign: TextAlign.Center,
      lineHeight: 1.1,
    });
    canvas.save();
    canvas.translate(0, offsetY);
    drawRoundedRect(canvas, insetRect(bounds, STITCH_INSET), STITCH_RADIUS, {
      ...STITCH_STYLE,
      color,
    });
    paragraph.paint(
      canvas,
      textBounds.x,
      (size.height - paragraph.getHeight()) / 2,
    );
    canvas.restore();
    paragraph.dispose();
  }

  drawFelt(canvas, size, bgColor, images.get(getImageId(FELT_TEXTURE.source)));
  drawEmbroidery(thread.shadowColor, SHADOW_OFFSET);
  drawEmbroidery(thread.color, 0);
}
