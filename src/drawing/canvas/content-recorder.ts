import {
  type SkCanvas,
  type SkImage,
  type SkPaint,
  type SkPicture,
} from '@shopify/react-native-skia';
import { createLayerPaint } from '../../render/layer-paint';
import {
  type DrawingDocument,
  type DrawingLayer,
  getActiveIndex,
  getRaster,
} from '../document/drawing-document';
import { createRasterImage } from '../raster/paint-raster';
import { getDisplayRaster, type LayerRaster } from '../raster/raster';
import { drawSmoothImage } from '../../render/surface';
import { recordPicture } from '../record-picture';
import type { CanvasContent } from './canvas-session';

/** What a canvas shows besides the layers, in canvas pixels. None of it is saved. */
export interface CanvasDecoration {
  drawBackground(canvas: SkCanvas): void;
  drawGuides?(canvas: SkCanvas): void;
  /** True for scene layers. A character's layers blend only with each other. */
  blendsWithBackground: boolean;
}

/** Records a drawing for the UI thread. An unchanged layer keeps its image, and so its GPU texture. */
export class ContentRecorder {
  private readonly images = new Map<LayerRaster, SkImage>();

  recordContent(
    drawing: DrawingDocument,
    decoration: CanvasDecoration,
  ): CanvasContent {
    const { layers, selection, rasters, lastStrokeId } = drawing;
    const activeIndex = getActiveIndex(drawing);
    const { opacity, blend, visible } = layers[activeIndex];
    this.releaseImages([
      ...rasters.values(),
      selection?.content,
      selection?.remainder,
    ]);
    return {
      pictures: {
        background: recordPicture(decoration.drawBackground),
        lowerLayers: this.recordLayers(drawing, layers.slice(0, activeIndex)),
        activeLayer: recordPicture(canvas =>
          this.drawRaster(
            canvas,
            selection === null ? getRaster(drawing) : selection.remainder,
          ),
        ),
        selection: recordPicture(canvas =>
          this.drawRaster(canvas, selection?.content ?? null),
        ),
        upperLayers: this.recordLayers(drawing, layers.slice(activeIndex + 1)),
        guides: recordPicture(canvas => decoration.drawGuides?.(canvas)),
      },
      activeStyle: { opacity, blend },
      isActiveVisible: visible,
      isIsolated:
        !decoration.blendsWithBackground &&
        layers.some(layer => layer.blend !== 'normal'),
      selectionFrame: selection?.frame ?? null,
      lastStrokeId,
    };
  }

  /** Recorded pictures stay valid: they hold their own references. */
  releaseImages(
    keptRasters: readonly (LayerRaster | null | undefined)[] = [],
  ): void {
    for (const [raster, image] of this.images) {
      if (!keptRasters.includes(raster)) {
        image.dispose();
        this.images.delete(raster);
      }
    }
  }

  private recordLayers(
    drawing: DrawingDocument,
    layers: readonly DrawingLayer[],
  ): SkPicture {
    return recordPicture(canvas => {
      for (const { id, opacity, blend } of layers.filter(
        layer => layer.visible,
      )) {
        const paint = createLayerPaint(opacity, blend);
        this.drawRaster(canvas, drawing.rasters.get(id) ?? null, paint);
        paint.dispose();
      }
    });
  }

  private drawRaster(
    canvas: SkCanvas,
    raster: LayerRaster | null,
    paint?: SkPaint,
  ): void {
    if (raster !== null) {
      const image =
        this.images.get(raster) ?? createRasterImage(getDisplayRaster(raster));
      this.images.set(raster, image);
      const { x, y, width, height } = raster.bounds;
      canvas.save();
      canvas.translate(x, y);
      canvas.scale(width / image.width(), height / image.height());
      drawSmoothImage(canvas, image, { x: 0, y: 0 }, paint);
      canvas.restore();
    }
  }
}
