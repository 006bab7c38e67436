import sharp from 'sharp';
import type { Sprite } from '../../../src/catalog/artwork-types';
import { getRectCenter, type Rect } from '../../../src/geometry/rect';
import { mapValuesInSeries } from '../collections';
import type { Markup } from '../svg/markup';
import type { RenderPng } from './rasterizer';

/** A puppet that fills the height of a 3840x2160 frame has about this many pixels per art unit. */
const SPRITE_PIXELS_PER_UNIT = 4;
const DEFAULT_QUALITY = 78;
const MEASURED_REGION: Rect = { x: -500, y: -700, width: 1000, height: 1100 };

/** Minimum alpha of the pixels that `measureBounds` counts. */
export const ALPHA_THRESHOLD = { withShadows: 2, solid: 200 };

/** A file that the generated module of an item refers to with `require`. */
export class BitmapFile {
  constructor(
    readonly fileName: string,
    readonly data: Buffer,
  ) {}
}

/** `Value` with a `BitmapFile` for each bundled asset. */
export type Baked<Value> = {
  [Key in keyof Value]: Key extends 'asset' | 'thumbnail' | 'portrait'
    ? BitmapFile
    : Baked<Value[Key]>;
};

interface BitmapRequest {
  name: string;
  content: Markup;
  viewBox: Rect;
  pixelWidth: number;
  /** WebP quality from 1 to 100. */
  quality?: number;
}

export async function bakeBitmap(
  renderPng: RenderPng,
  {
    name,
    content,
    viewBox,
    pixelWidth,
    quality = DEFAULT_QUALITY,
  }: BitmapRequest,
): Promise<BitmapFile> {
  const png = await renderPng(content, viewBox, pixelWidth / viewBox.width);
  return new BitmapFile(
    `${name}.webp`,
    await sharp(png).webp({ quality, alphaQuality: 75 }).toBuffer(),
  );
}

export async function measureBounds(
  renderPng: RenderPng,
  content: Markup,
  minAlpha: number,
): Promise<Rect> {
  const { x, y, width, height } = MEASURED_REGION;
  const png = await renderPng(content, MEASURED_REGION, 1);
  const alphas = await sharp(png).extractChannel('alpha').raw().toBuffer();
  let [left, top, right, bottom] = [width, height, 0, 0];
  for (let index = 0; index < alphas.length; index++) {
    if (alphas[index] >= minAlpha) {
      const [column, row] = [index % width, Math.floor(index / width)];
      left = Math.min(left, column);
      top = Math.min(top, row);
      right = Math.max(right, column + 1);
      bottom = row + 1;
    }
  }
  if (right === 0) {
    throw new Error(`content has no pixel with alpha of at least ${minAlpha}`);
  }
  if (left === 0 || top === 0 || right === width || bottom === height) {
    throw new Error(
      `content exceeds the region ${JSON.stringify(MEASURED_REGION)}`,
    );
  }
  return { x: x + left, y: y + top, width: right - left, height: bottom - top };
}

/** Bakes `content`, cropped to its visible pixels. */
export async function bakeSprite(
  renderPng: RenderPng,
  name: string,
  content: Markup,
  pixelsPerUnit = SPRITE_PIXELS_PER_UNIT,
): Promise<Baked<Sprite>> {
  const bounds = await measureBounds(
    renderPng,
    content,
    ALPHA_THRESHOLD.withShadows,
  );
  const pixelSize = {
    width: bounds.width * pixelsPerUnit,
    height: bounds.height * pixelsPerUnit,
  };
  const asset = await bakeBitmap(renderPng, {
    name,
    content,
    viewBox: bounds,
    pixelWidth: pixelSize.width,
  });
  return { asset, pixelSize, bounds };
}

export function bakeStateSprites<State extends string>(
  renderPng: RenderPng,
  name: string,
  states: Record<State, Markup>,
  pixelsPerUnit?: number,
): Promise<Record<State, Baked<Sprite>>> {
  return mapValuesInSeries(states, (content, state) =>
    bakeSprite(renderPng, `${name}-${state}`, content, pixelsPerUnit),
  );
}

/** Bakes `content` centred in a transparent square, with a small margin. */
export async function bakeThumbnail(
  renderPng: RenderPng,
  content: Markup,
  pixelWidth: number,
): Promise<BitmapFile> {
  const bounds = await measureBounds(renderPng, content, ALPHA_THRESHOLD.solid);
  const center = getRectCenter(bounds);
  const side = Math.max(bounds.width, bounds.height) * 1.16;
  const viewBox = {
    x: center.x - side / 2,
    y: center.y - side / 2,
    width: side,
    height: side,
  };
  return bakeBitmap(renderPng, {
    name: 'thumbnail',
    content,
    viewBox,
    pixelWidth,
  });
}
