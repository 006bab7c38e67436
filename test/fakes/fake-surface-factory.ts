import { Skia } from '@shopify/react-native-skia';
import type { SurfaceFactory } from '../../src/services/surface-factory';

export function createFakeSurfaceFactory(): SurfaceFactory {
  return {
    createSurface: ({ width, height }) => Skia.Surface.Make(width, height)!,
    releaseSurface: surface => surface.dispose(),
  };
}
