import { buildBubble } from '../../../test/builders/scenes';
import { createBubbleDrag } from './bubble-drag';

const AREA = { x: 0, y: 0, width: 1920, height: 1080 };
const bubble = buildBubble({
  bounds: { x: 100, y: 100, width: 400, height: 200 },
  tailX: 300,
  tailY: 400,
});

function dragBubble(from, to) {
  return createBubbleDrag(bubble, from, 50, AREA)(to);
}

test('a drag near the tail point moves only the tail', () => {
  expect(dragBubble({ x: 310, y: 400 }, { x: 410, y: 500 })).toEqual({
    ...bubble,
    tailX: 400,
    tailY: 500,
  });
});

test('a drag of a corner keeps the opposite corner', () => {
  expect(dragBubble({ x: 100, y: 100 }, { x: 50, y: 20 }).bounds).toEqual({
    x: 50,
    y: 20,
    width: 450,
    height: 280,
  });
});

test('the body stays inside the picture', () => {
  expect(dragBubble({ x: 300, y: 200 }, { x: 5000, y: 200 }).bounds.x).toBe(
    1520,
  );
});
