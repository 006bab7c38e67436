import type { Page } from '@playwright/test';
import sharp from 'sharp';
import type { Rect } from '../../../src/geometry/rect';
import { HARDWARE_GRADIENTS } from '../felt/hardware';
import { TEXTURE_TILES } from '../felt/textures';
import { applyTransform, createElement, type Markup } from '../svg/markup';

/** Returns a PNG of the part of `content` that is inside `viewBox`. */
export type RenderPng = (
  content: Markup,
  viewBox: Rect,
  pixelsPerUnit: number,
) => Promise<Buffer>;

async function convertSvgToPng(page: Page, svg: string): Promise<Buffer> {
  // A canvas evaluates each filter once; a screenshot evaluates it for every raster tile.
  const dataUrl = await page.evaluate(async source => {
    const image = new Image();
    image.src = `data:image/svg+xml;base64,${btoa(source)}`;
    await image.decode();
    const canvas = document.createElement('canvas');
    canvas.width = image.width;
    canvas.height = image.height;
    canvas.getContext('2d')!.drawImage(image, 0, 0);
    return canvas.toDataURL();
  }, svg);
  return Buffer.from(dataUrl.slice(dataUrl.indexOf(',') + 1), 'base64');
}

export async function createRasterizer(page: Page): Promise<RenderPng> {
  const definitions: Markup[] = [HARDWARE_GRADIENTS];

  const renderPng: RenderPng = (content, viewBox, scale) => {
    const size = {
      width: Math.round(viewBox.width * scale),
      height: Math.round(viewBox.height * scale),
    };
    const svg = createElement(
      'svg',
      { xmlns: 'http://www.w3.org/2000/svg', ...size },
      createElement('defs', {}, definitions),
      applyTransform(
        { x: -viewBox.x * scale, y: -viewBox.y * scale, scale },
        content,
      ),
    );
    return convertSvgToPng(page, svg);
  };

  for (const { id, size, pixelsPerUnit, draw } of TEXTURE_TILES) {
    const region = { x: 0, y: 0, width: size, height: size };
    const png = await renderPng(draw(size), region, pixelsPerUnit);
    const webp = await sharp(png).webp({ quality: 80 }).toBuffer();
    const href = `data:image/webp;base64,${webp.toString('base64')}`;
    definitions.push(
      createElement(
        'pattern',
        { id, patternUnits: 'userSpaceOnUse', ...region },
        createElement('image', { href, ...region }),
      ),
    );
  }
  return renderPng;
}
