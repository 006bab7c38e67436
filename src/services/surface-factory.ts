import type { SkSurface } from '@shopify/react-native-skia';
import type { Size } from '../geometry/rect';

export interface SurfaceFactory {
  /** Returns the fastest offscreen surface for export frames. Use it only on the calling thread. */
  createSurface(size: Size): SkSurface;
  /** Replaces `surface.dispose()`. */
  releaseSurface(surface: SkSurface): void;
}
