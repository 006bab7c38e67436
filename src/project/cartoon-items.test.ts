import { buildProject, buildScene } from '../../test/builders/scenes';
import {
  createTitleCard,
  moveItem,
  putTitleCard,
  setTransition,
} from './cartoon-items';

const scene = buildScene();
const opening = createTitleCard('Opening');
const project = putTitleCard(buildProject(scene), opening);

function listContents({ items }) {
  return items.map(item => item.content);
}

test('the first title card opens the cartoon', () => {
  expect(listContents(project)).toEqual([opening, scene]);
});

test('a further title card goes to the end', () => {
  const ending = createTitleCard('The End');
  expect(listContents(putTitleCard(project, ending))).toEqual([
    opening,
    scene,
    ending,
  ]);
});

test('an edited title card keeps its index', () => {
  const edited = { ...opening, text: 'Edited' };
  expect(listContents(putTitleCard(project, edited))).toEqual([edited, scene]);
});

test('a moved item keeps its transition', () => {
  const transition = { type: 'wipe', durationSec: 0.5 };
  const moved = moveItem(setTransition(project, scene.id, transition), 1, 0);
  expect(moved.items[0]).toEqual({ content: scene, transition });
});
