import { Skia } from '@shopify/react-native-skia';
import type { SurfaceFactory } from '../services/surface-factory';

export const surfaceFactory: SurfaceFactory = {
  createSurface({ width, height }) {
    const surface = Skia.Surface.MakeOffscreen(width, height);
    if (!surface) {
      throw new Error(`cannot create a ${width}x${height} GPU surface`);
    }
    return surface;
  },
  // The surface's canvas co-owns it and has no dispose(). After surface.dispose(), the garbage collector
  // would free the texture on its own thread; an undisposed surface is freed on the thread that created it.
  releaseSurface() {},
};
