import {
  type SkCanvas,
  Skia,
  type SkSurface,
} from '@shopify/react-native-skia';
import {
  type CartoonPosition,
  locateCartoonFrame,
} from '../animation/locate-cartoon-frame';
import { readPixels } from '../render/surface';
import type { Size } from '../geometry/rect';
import { getSceneSize } from '../project/scene-size';
import type { Project } from '../project/schema/project';
import {
  drawCartoon,
  type FrameStyle,
  getItemText,
  listItemImages,
} from '../render/draw-cartoon';
import type { FontLibrary } from '../render/font-library';
import type { ImageCache, ImageLease } from '../render/image-cache';
import type { LoadedImages } from '../render/render-resources';
import type { Services } from '../services/services';

export interface RenderContext {
  services: Pick<Services, 'surfaceFactory'>;
  imageCache: ImageCache;
  fonts: FontLibrary;
}

export interface FrameOptions extends FrameStyle {
  size: Size;
}

/** Renders a cartoon on one offscreen surface. It holds only the images of the items in the current frame. */
export class FrameRenderer {
  private readonly surface: SkSurface;
  private readonly canvas: SkCanvas;
  private readonly pixelsPerUnit: number;
  private lease: (ImageLease & { itemRange: string }) | null = null;

  constructor(
    private readonly context: RenderContext,
    private readonly cartoon: Project,
    private readonly options: FrameOptions,
  ) {
    const { size } = options;
    const sceneSize = getSceneSize(cartoon.aspect);
    this.pixelsPerUnit = size.width / sceneSize.width;
    this.surface = context.services.surfaceFactory.createSurface(size);
    this.canvas = this.surface.getCanvas();
    this.canvas.scale(this.pixelsPerUnit, size.height / sceneSize.height);
  }

  /** Resolves to premultiplied RGBA in a new buffer. Calls must not overlap. */
  async renderFrame(frame: number): Promise<Uint8Array> {
    const { canvas, cartoon, options } = this;
    const position = locateCartoonFrame(cartoon, frame);
    const images = await this.loadImages(position);
    const resources = { images, fonts: this.context.fonts };
    canvas.clear(Skia.Color('transparent'));
    drawCartoon(canvas, cartoon, position, resources, options);
    return new Uint8Array(readPixels(canvas, options.size).buffer);
  }

  dispose(): void {
    this.lease?.releaseImages();
    this.context.services.surfaceFactory.releaseSurface(this.surface);
  }

  private async loadImages({
    itemIndex,
    transitionProgress,
  }: CartoonPosition): Promise<LoadedImages> {
    const endIndex = itemIndex + (transitionProgress === null ? 1 : 2);
    const itemRange = `${itemIndex}-${endIndex}`;
    if (this.lease?.itemRange !== itemRange) {
      const items = this.cartoon.items.slice(itemIndex, endIndex);
      await this.context.fonts.prepareText(getItemText(items));
      const lease = await this.context.imageCache.acquireImages(
        listItemImages(items, this.cartoon.aspect, this.pixelsPerUnit),
      );
      this.lease?.releaseImages();
      this.lease = { ...lease, itemRange };
    }
    return this.lease.images;
  }
}
