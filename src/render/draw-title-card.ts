import {
  FilterMode,
  MipmapMode,
  type SkCanvas,
  Skia,
  type SkImage,
  type SkParagraph,
  TextAlign,
  TileMode,
} from '@shopify/react-native-skia';
import type { Rect, Size } from '../geometry/rect';
import { ILLUSTRATIONS } from '../catalog/illustrations';
import type { TitleCard } from '../project/schema/project';
import { drawWithPaint } from './draw-shapes';
import type { FontLibrary } from './font-library';
import type { ImageRequest } from './list-image-requests';
import { getImageId, type RenderResources } from './render-resources';

export const FELT_TEXTURE: ImageRequest = {
  source: ILLUSTRATIONS.feltTexture,
  size: { width: 512, height: 512 },
};

// Lengths are scene units.
const STITCH_INSET = 56;
const STITCH_RADIUS = 48;
const STITCH_WIDTH = 9;
const STITCH_INTERVALS = [30, 26];
const TEXT_INSET = 130;
const SHADOW_OFFSET = 6;
const MAX_FONT_SIZE = 230;
const FONT_SIZE_FACTOR = 0.85;
/** Below this size, a long word is broken instead. */
const MIN_UNBROKEN_FONT_SIZE = 80;

const LIGHT_THREAD = { color: '#FBEFD9', shadowColor: '#24100C59' };
const DARK_THREAD = { color: '#3A2A3F', shadowColor: '#24100C24' };
/** Felt with a higher luma takes dark thread. */
const MAX_DARK_LUMA = 0.6;

function getInsetRect({ width, height }: Size, inset: number): Rect {
  return {
    x: inset,
    y: inset,
    width: width - 2 * inset,
    height: height - 2 * inset,
  };
}

function getLuma(color: string): number {
  const [red, green, blue] = Skia.Color(color);
  return 0.299 * red + 0.587 * green + 0.114 * blue;
}

function drawFelt(
  canvas: SkCanvas,
  bounds: Rect,
  color: string,
  texture: SkImage | undefined,
): void {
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
}

function drawStitches(canvas: SkCanvas, rect: Rect, color: string): void {
  drawWithPaint({ color, strokeWidth: STITCH_WIDTH }, paint => {
    const dashes = Skia.PathEffect.MakeDash(STITCH_INTERVALS, 0);
    paint.setPathEffect(dashes);
    canvas.drawRRect({ rect, rx: STITCH_RADIUS, ry: STITCH_RADIUS }, paint);
    dashes.dispose();
  });
}

/** Uses the largest size at which the text fits without breaking a word. The caller disposes the paragraph. */
function fitTitle(
  text: string,
  { width, height }: Size,
  color: string,
  fonts: FontLibrary,
): SkParagraph {
  for (let fontSize = MAX_FONT_SIZE; ; fontSize *= FONT_SIZE_FACTOR) {
    const paragraph = fonts.createParagraph(text, width, {
      fontName: 'display',
      fontSize,
      color,
      textAlign: TextAlign.Center,
      lineHeight: 1.1,
    });
    if (
      paragraph.getHeight() <= height &&
      (paragraph.getMinIntrinsicWidth() <= width ||
        fontSize < MIN_UNBROKEN_FONT_SIZE)
    ) {
      return paragraph;
    }
    paragraph.dispose();
  }
}

/** Draws stitched felt with centred text, from the origin to `size`. */
export function drawTitleCard(
  canvas: SkCanvas,
  { text, bgColor }: TitleCard,
  size: Size,
  { images, fonts }: RenderResources,
): void {
  const thread = getLuma(bgColor) > MAX_DARK_LUMA ? DARK_THREAD : LIGHT_THREAD;
  const textBounds = getInsetRect(size, TEXT_INSET);

  function drawEmbroidery(color: string, offsetY: number): void {
    const paragraph = fitTitle(text, textBounds, color, fonts);
    canvas.save();
    canvas.translate(0, offsetY);
    drawStitches(canvas, getInsetRect(size, STITCH_INSET), color);
    paragraph.paint(
      canvas,
      textBounds.x,
      (size.height - paragraph.getHeight()) / 2,
    );
    canvas.restore();
    paragraph.dispose();
  }

  drawFelt(
    canvas,
    getInsetRect(size, 0),
    bgColor,
    images.get(getImageId(FELT_TEXTURE.source)),
  );
  drawEmbroidery(thread.shadowColor, SHADOW_OFFSET);
  drawEmbroidery(thread.color, 0);
}
