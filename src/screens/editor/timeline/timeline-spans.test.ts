import { buildBubble, buildScene } from '../../../../test/builders/scenes';
import {
  listBubbleSpans,
  moveSpan,
  packSpans,
  trimSpan,
} from './timeline-spans';

const scene = buildScene({
  bubbles: [
    buildBubble({ id: 'a', startFrame: 0, endFrame: 10 }),
    buildBubble({ id: 'b', startFrame: 10, endFrame: 20 }),
    buildBubble({ id: 'c', startFrame: 11, endFrame: 30 }),
  ],
});
const spans = listBubbleSpans(scene);

test('only overlapping spans get separate lanes', () => {
  expect(packSpans(spans).map(lane => lane.map(span => span.id))).toEqual([
    ['a', 'c'],
    ['b'],
  ]);
});

test('moving a span past the end extends the scene', () => {
  expect(moveSpan(scene, spans[0], 115).durationFrames).toBe(126);
});

test('the start of a span cannot pass its end', () => {
  expect(
    trimSpan(scene, spans[0], 'startFrame', 50, 24).bubbles[0],
  ).toMatchObject({ startFrame: 9, endFrame: 10 });
});
