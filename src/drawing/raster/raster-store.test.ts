import {
  buildRasterStore,
  buildSolidRaster,
  hashRaster,
  listPixelPoints,
} from '../../../test/builders/drawings';
import { createFakeServices } from '../../../test/fakes/create-fake-services';

test('every premultiplied value survives the PNG', async () => {
  const bounds = { x: 0, y: 0, width: 256, height: 256 };
  const raster = {
    bounds,
    pixels: Uint32Array.from(
      listPixelPoints(bounds),
      ({ x: red, y: alpha }) => (alpha << 24) | Math.min(red, alpha),
    ),
  };
  const rasterStore = buildRasterStore();
  expect(
    hashRaster(
      await rasterStore.loadRaster(await rasterStore.saveRaster(raster)),
    ),
  ).toBe(hashRaster(raster));
});

test('a loaded raster is not written again', async () => {
  const services = createFakeServices();
  const rasterStore = buildRasterStore(services);
  const bitmap = await rasterStore.saveRaster(
    buildSolidRaster({ x: 5, y: 7, width: 4, height: 4 }, 'red'),
  );
  services.fileSystem.setFreeBytes(0);
  expect(
    await rasterStore.saveRaster(await rasterStore.loadRaster(bitmap)),
  ).toEqual(bitmap);
});
