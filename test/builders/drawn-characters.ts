import { createHash } from 'node:crypto';
import type { SkCanvas, SkImage } from '@shopify/react-native-skia';
import { createCharacterState } from '../../src/animation/evaluate-character';
import {
  createRasterImage,
  paintRaster,
} from '../../src/drawing/raster/paint-raster';
import type { Raster } from '../../src/drawing/raster/raster';
import { renderPixels } from '../../src/render/surface';
import { convertToRect, type Rect } from '../../src/geometry/rect';
import {
  createCharacterLayer,
  createDrawnCharacter,
} from '../../src/project/create-node';
import { CHARACTER_CANVAS_SIZE } from '../../src/project/scene-size';
import type { Character } from '../../src/project/schema/character';
import { drawCharacter } from '../../src/render/draw-character';

const CANVAS_RECT = convertToRect(CHARACTER_CANVAS_SIZE);

export interface PaintedCharacter {
  character: Character;
  images: Map<string, SkImage>;
}

/** Returns a character without bones whose one layer is what `draw` paints. */
export function paintCharacter(
  draw: (canvas: SkCanvas) => void,
): PaintedCharacter {
  const raster = paintRaster(null, [CANVAS_RECT], draw)!;
  const mediaKey = createHash('sha256').update(raster.pixels).digest('hex');
  const bitmap = {
    file: { mediaKey, type: 'png' as const, byteLength: 1 },
    bounds: raster.bounds,
  };
  return {
    character: {
      ...createDrawnCharacter('Figure', { x: 0, y: 0 }),
      layers: [{ ...createCharacterLayer('Layer'), bitmap }],
    },
    images: new Map([[mediaKey, createRasterImage(raster)]]),
  };
}

export function renderCharacter(
  { character, images }: PaintedCharacter,
  angles: number[],
  bounds: Rect = CANVAS_RECT,
): Raster {
  const state = createCharacterState(character, { x: 0, y: 0, angles });
  return {
    bounds,
    pixels: renderPixels(bounds, canvas =>
      drawCharacter(canvas, state, images),
    ),
  };
}
