import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia';
import { decodeRasterImage, encodeRasterImage } from './image-operations';

function createPngData(color: string) {
  const surface = Skia.Surface.Make(8, 4)!;
  surface.getCanvas().clear(Skia.Color(color));
  return Skia.Data.fromBytes(
    encodeRasterImage(surface.makeImageSnapshot(), 'png'),
  );
}

test('keeps colour and alpha through a PNG round trip', () => {
  const pixel = decodeRasterImage(createPngData('#ff000080'))!.readPixels(
    0,
    0,
    {
      width: 1,
      height: 1,
      colorType: ColorType.RGBA_8888,
      alphaType: AlphaType.Unpremul,
    },
  );
  expect([...pixel!]).toEqual([255, 0, 0, 128]);
});

test('resamples to the requested size', () => {
  const image = decodeRasterImage(createPngData('red'), {
    width: 4,
    height: 2,
  })!;
  expect([image.width(), image.height()]).toEqual([4, 2]);
});

test('returns null for data that is not an image', () => {
  expect(
    decodeRasterImage(Skia.Data.fromBytes(Uint8Array.of(1, 2, 3))),
  ).toBeNull();
});
