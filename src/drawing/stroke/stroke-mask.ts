'worklet';

// The mask of one stroke, in tiles that are allocated when the stroke reaches
// them. A new segment redraws and uploads only the tiles that it touches.
import {
  type SkCanvas,
  type SkPaint,
  type SkPicture,
  type SkSurface,
} from '@shopify/react-native-skia';
import { convertToRect, type Rect, type Size } from '../../geometry/rect';
import { intersectRects, uniteRects } from '../raster/pixel-rect';
import { createSurface, drawSmoothImage } from '../../render/surface';
import { recordPicture } from '../record-picture';

const TILE_SIZE = 256;

interface MaskTile {
  bounds: Rect;
  surface: SkSurface;
  canvas: SkCanvas;
  /** The part of `bounds` that has been stamped. */
  dirtyRect: Rect;
  /** The tile as paint. Null after a stamp, until the mask is drawn. */
  picture: SkPicture | null;
}

/** Owns its paints. */
export interface StrokeMask {
  canvasSize: Size;
  /** Fills a new tile. */
  blankPaint: SkPaint;
  /** Converts the mask to colour. */
  colorPaint: SkPaint;
  tiles: Map<string, MaskTile>;
}

function createTile(mask: StrokeMask, bounds: Rect, dirtyRect: Rect): MaskTile {
  const surface = createSurface(bounds);
  const canvas = surface.getCanvas();
  canvas.drawPaint(mask.blankPaint);
  return { bounds, surface, canvas, dirtyRect, picture: null };
}

/** Calls `stamp` for each tile that `rect` overlaps inside the canvas. */
export function stampMask(
  mask: StrokeMask,
  rect: Rect,
  stamp: (canvas: SkCanvas) => void,
): void {
  const area = intersectRects(rect, convertToRect(mask.canvasSize));
  if (area === null) {
    return;
  }
  for (
    let y = area.y - (area.y % TILE_SIZE);
    y < area.y + area.height;
    y += TILE_SIZE
  ) {
    for (
      let x = area.x - (area.x % TILE_SIZE);
      x < area.x + area.width;
      x += TILE_SIZE
    ) {
      const bounds = { x, y, width: TILE_SIZE, height: TILE_SIZE };
      const dirtyRect = intersectRects(area, bounds) ?? bounds;
      const tileId = `${x},${y}`;
      const tile =
        mask.tiles.get(tileId) ?? createTile(mask, bounds, dirtyRect);
      mask.tiles.set(tileId, tile);
      tile.dirtyRect = uniteRects(tile.dirtyRect, dirtyRect);
      tile.picture?.dispose();
      tile.picture = null;
      stamp(tile.canvas);
    }
  }
}

function recordTile({ surface, bounds }: MaskTile, paint: SkPaint): SkPicture {
  const image = surface.makeImageSnapshot();
  const picture = recordPicture(canvas =>
    drawSmoothImage(canvas, image, bounds, paint),
  );
  image.dispose();
  return picture;
}

/** Paints the stroke onto the layer that `canvas` holds. */
export function drawStrokeMask(canvas: SkCanvas, mask: StrokeMask): void {
  mask.tiles.forEach(tile => {
    tile.picture ??= recordTile(tile, mask.colorPaint);
    canvas.drawPicture(tile.picture);
  });
}

export function listDirtyRects(mask: StrokeMask): Rect[] {
  return Array.from(mask.tiles.values(), tile => tile.dirtyRect);
}

export function disposeMask(mask: StrokeMask): void {
  mask.tiles.forEach(tile => {
    tile.picture?.dispose();
    tile.surface.dispose();
  });
  mask.blankPaint.dispose();
  mask.colorPaint.dispose();
}
