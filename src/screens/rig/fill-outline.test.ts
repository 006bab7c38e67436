import { paintCharacter } from '../../../test/builders/drawn-characters';
import { listVisibleBitmaps } from '../../project/visible-bitmaps';
import { drawWithPaint } from '../../render/draw-shapes';
import { readPixels } from '../../render/surface';
import { createOutlineFill } from './fill-outline';

function fillRing(sweepAngle: number) {
  const { character, images } = paintCharacter(canvas =>
    drawWithPaint({ color: '#000000', strokeWidth: 16 }, paint =>
      canvas.drawArc(
        { x: 100, y: 100, width: 800, height: 800 },
        0,
        sweepAngle,
        false,
        paint,
      ),
    ),
  );
  return createOutlineFill(listVisibleBitmaps(character.layers), images);
}

test('fills a ring with a small gap up to its line', () => {
  const { image, bounds } = fillRing(356.5)!;
  const filledArea = readPixels(image, bounds).filter(
    pixel => pixel === 0xffffffff,
  ).length;
  expect(Math.abs(Math.sqrt(filledArea / Math.PI) - 400)).toBeLessThan(8);
});

test('an open curve has no fill', () => {
  expect(fillRing(270)).toBeNull();
});
