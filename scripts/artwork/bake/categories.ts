import type { IllustrationSource, ItemSource } from '../source-types';
import { bakeBackdrop } from './bake-backdrop';
import { bakeFaceSet } from './bake-face-set';
import { bakeProp } from './bake-prop';
import { bakePuppet } from './bake-puppet';
import { bakeBitmap, type BitmapFile } from './bitmaps';
import type { RenderPng } from './rasterizer';

export interface Category {
  /** The path of the sources under `scripts/artwork`, and of the output under `assets`. */
  directory: string;
  /** Whether the index module exports an array or an object keyed by camel-case id. */
  indexFormat: 'array' | 'object';
  /** Returns the default export of the item's generated module. */
  bakeItem(
    renderPng: RenderPng,
    source: ItemSource,
    id: string,
  ): Promise<object>;
}

function bakeIllustration(
  renderPng: RenderPng,
  { draw, viewBox, pixelWidth }: IllustrationSource,
): Promise<BitmapFile> {
  return bakeBitmap(renderPng, {
    name: 'image',
    content: draw(),
    viewBox,
    pixelWidth,
    quality: 86,
  });
}

export const CATEGORIES: readonly Category[] = [
  { directory: 'puppets', indexFormat: 'array', bakeItem: bakePuppet },
  { directory: 'props', indexFormat: 'array', bakeItem: bakeProp },
  { directory: 'faces/mouths', indexFormat: 'array', bakeItem: bakeFaceSet },
  { directory: 'faces/eyes', indexFormat: 'array', bakeItem: bakeFaceSet },
  {
    directory: 'illustrations',
    indexFormat: 'object',
    bakeItem: bakeIllustration,
  },
  { directory: 'backdrops', indexFormat: 'array', bakeItem: bakeBackdrop },
];
