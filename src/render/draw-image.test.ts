import { drawImageInRect } from './draw-image';
import { drawRoundedRect } from './draw-shapes';
import { renderImage, renderPixels } from './surface';

test('a one-pixel line survives a reduction to an eighth', () => {
  const image = renderImage({ x: 0, y: 0, width: 64, height: 64 }, canvas =>
    drawRoundedRect(canvas, { x: 0, y: 9, width: 64, height: 1 }, 0, {
      color: '#000000',
    }),
  );
  const bounds = { x: 0, y: 0, width: 8, height: 8 };
  const pixels = renderPixels(bounds, canvas =>
    drawImageInRect(canvas, image, bounds),
  );
  expect(pixels[12] >>> 24).toBeGreaterThan(16);
});
