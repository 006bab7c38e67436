import { JsiSkSurface } from '@shopify/react-native-skia/lib/module/skia/web/JsiSkSurface';
import type {
  CanvasKit as CanvasKitApi,
  GrDirectContext,
} from 'canvaskit-wasm';
import type { SurfaceFactory } from '../../../src/services/surface-factory';

declare const CanvasKit: CanvasKitApi;

/**
 * All surfaces share one WebGL context. `Skia.Surface.MakeOffscreen` leaks a context per call,
 * and past 16 the browser discards the oldest, which is the stage's.
 */
export function createSurfaceFactory(): SurfaceFactory {
  let context: GrDirectContext | null = null;
  return {
    createSurface({ width, height }) {
      context ??= CanvasKit.MakeWebGLContext(
        CanvasKit.GetWebGLContext(document.createElement('canvas')),
      );
      const surface =
        context && CanvasKit.MakeRenderTarget(context, width, height);
      if (!surface) {
        throw new Error(`cannot create a ${width}x${height} WebGL surface`);
      }
      return new JsiSkSurface(CanvasKit, surface);
    },
    releaseSurface: surface => surface.dispose(),
  };
}
