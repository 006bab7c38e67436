import { ClipOp, Skia } from '@shopify/react-native-skia';
import { convertToRowMajor } from '../../geometry/matrix';
import { addPoints, type Point } from '../../geometry/point';
import { convertToRect, getBoundingRect, type Rect } from '../../geometry/rect';
import { drawRaster, paintRaster } from '../raster/paint-raster';
import {
  expandToPixels,
  intersectRects,
  uniteRects,
} from '../raster/pixel-rect';
import {
  copyRaster,
  patchRaster,
  type Raster,
  trimRaster,
} from '../raster/raster';
import { renderPixels } from '../../render/surface';
import {
  createSelectionFrame,
  getFrameCorners,
  getFrameMatrix,
  type SelectionFrame,
} from '../tools/selection-frame';
import {
  type DrawingDocument,
  type DrawingEdit,
  getRaster,
  replaceRasters,
  type Selection,
  setActiveRaster,
} from './drawing-document';
import { addLayer, copyActiveLayer } from './layer-edits';

const DUPLICATE_OFFSET: Point = { x: 64, y: 64 };

/** The cut is not anti-aliased, so the two sides rejoin without a seam. */
function clipRaster(raster: Raster, outline: Point[], clipOp: ClipOp): Raster {
  const path = Skia.Path.Polygon(outline, true);
  const pixels = renderPixels(raster.bounds, canvas => {
    canvas.clipPath(path, clipOp, false);
    drawRaster(canvas, raster);
  });
  path.dispose();
  return { bounds: raster.bounds, pixels };
}

/** Selects the active layer's pixels inside `outline`, or nothing if there are none. */
export function selectOutline(
  drawing: DrawingDocument,
  outline: Point[],
): DrawingEdit {
  const raster = getRaster(drawing);
  const rect =
    raster &&
    intersectRects(raster.bounds, expandToPixels(getBoundingRect(outline), 0));
  if (rect === null) {
    return {};
  }
  const area = copyRaster(raster, rect);
  const content = trimRaster(clipRaster(area, outline, ClipOp.Intersect));
  if (content === null) {
    return {};
  }
  const remainder = patchRaster(raster, [
    clipRaster(area, outline, ClipOp.Difference),
  ]);
  return {
    selection: {
      frame: createSelectionFrame(content.bounds),
      content,
      remainder,
    },
  };
}

function getFrameRect(frame: SelectionFrame): Rect {
  return expandToPixels(getBoundingRect(getFrameCorners(frame, 0)), 1);
}

/** Returns `base` with the transformed content painted over it. */
function paintSelection(
  drawing: DrawingDocument,
  base: Raster | null,
  { frame, content }: Selection,
): Raster | null {
  const rect = intersectRects(
    getFrameRect(frame),
    convertToRect(drawing.canvasSize),
  );
  if (rect === null) {
    return base;
  }
  return paintRaster(base, [rect], canvas => {
    canvas.concat(convertToRowMajor(getFrameMatrix(frame)));
    drawRaster(canvas, content);
  });
}

/** Writes the updated selection to the active layer and keeps it selected. */
function updateSelection(
  drawing: DrawingDocument,
  update: (selection: Selection) => Partial<Selection>,
): DrawingEdit {
  if (drawing.selection === null) {
    return {};
  }
  const selection = { ...drawing.selection, ...update(drawing.selection) };
  const changedRect = uniteRects(
    getFrameRect(drawing.selection.frame),
    getFrameRect(selection.frame),
  );
  const dirtyRect = intersectRects(
    changedRect,
    convertToRect(drawing.canvasSize),
  );
  return dirtyRect === null
    ? { selection }
    : {
        ...setActiveRaster(
          drawing,
          paintSelection(drawing, selection.remainder, selection),
          dirtyRect,
        ),
        selection,
      };
}

export function transformSelection(
  drawing: DrawingDocument,
  frame: SelectionFrame,
): DrawingEdit {
  return updateSelection(drawing, () => ({ frame }));
}

/** Mirrors the selection about its centre, in the canvas's own axes. */
export function flipSelection(
  drawing: DrawingDocument,
  direction: 'horizontal' | 'vertical',
): DrawingEdit {
  return updateSelection(drawing, ({ frame }) => ({
    frame: {
      ...frame,
      isMirrored: !frame.isMirrored,
      rotation: (direction === 'horizontal' ? 0 : 180) - frame.rotation,
    },
  }));
}

/** Leaves the selected pixels where they are and selects a displaced copy. */
export function duplicateSelection(drawing: DrawingDocument): DrawingEdit {
  return updateSelection(drawing, ({ frame }) => ({
    frame: { ...frame, center: addPoints(frame.center, DUPLICATE_OFFSET) },
    remainder: getRaster(drawing),
  }));
}

export function deleteSelection(drawing: DrawingDocument): DrawingEdit {
  return drawing.selection === null
    ? {}
    : setActiveRaster(drawing, drawing.selection.remainder);
}

export function cutSelectionToLayer(
  drawing: DrawingDocument,
  name: string,
): DrawingEdit {
  const { selection, rasters, activeLayerId } = drawing;
  if (selection === null) {
    return {};
  }
  const layer = copyActiveLayer(drawing, name);
  return {
    ...addLayer(drawing, layer),
    rasters: replaceRasters(
      rasters,
      [activeLayerId, selection.remainder],
      [layer.id, paintSelection(drawing, null, selection)],
    ),
  };
}
