import { buildProject, buildScene } from '../../test/builders/scenes';
import { getCartoonFrameCount } from './cartoon-duration';

const titleCard = {
  kind: 'titleCard',
  id: 'title',
  text: 'Title',
  bgColor: '#000000',
  durationSec: 2,
};
const cut = { type: 'cut', durationSec: 1 };
const fade = { type: 'fade', durationSec: 1 };
const scene = buildScene({ durationFrames: 72 });

function getSeconds(...items) {
  return (
    getCartoonFrameCount({
      ...buildProject(),
      items: items.map(([content, transition]) => ({ content, transition })),
    }) / 24
  );
}

test('a fade takes its own time and a cut takes none', () => {
  expect(getSeconds([titleCard, cut], [scene, fade], [scene, cut])).toBe(9);
});

test("the last item's transition takes no time", () => {
  expect(getSeconds([scene, fade])).toBe(3);
});
