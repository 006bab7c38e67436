import { buildProject, buildScene } from '../../test/builders/scenes';
import {
  createTitleCard,
  putTitleCard,
  setTransition,
} from '../project/cartoon-items';
import {
  getPosterFrame,
  listItemStartFrames,
  locateCartoonFrame,
} from './locate-cartoon-frame';

const scenes = [
  buildScene({ durationFrames: 72 }),
  buildScene({ durationFrames: 72 }),
];
/** A title of 2 s, a scene of 3 s, a fade of 1 s and a scene of 3 s. */
const project = setTransition(
  putTitleCard(buildProject(...scenes), createTitleCard('Title')),
  scenes[0].id,
  { type: 'fade', durationSec: 1 },
);

test('a transition takes its own time and a cut takes none', () => {
  expect(listItemStartFrames(project)).toEqual([0, 48, 144]);
});

test.each([
  [47, 0, 47, null],
  [48, 1, 0, null],
  [119, 1, 71, null],
  [120, 1, 71, 1 / 25],
  [143, 1, 71, 24 / 25],
  [144, 2, 0, null],
])(
  'frame %i is in item %i at frame %i',
  (frame, itemIndex, contentFrame, transitionProgress) => {
    expect(locateCartoonFrame(project, frame)).toEqual({
      itemIndex,
      contentFrame,
      transitionProgress,
    });
  },
);

test('a frame past the end gives the last frame', () => {
  expect(locateCartoonFrame(project, 1000)).toEqual(
    locateCartoonFrame(project, 215),
  );
});

test('the poster frame is the middle of the first scene', () => {
  expect(getPosterFrame(project)).toBe(84);
});
