import {
  buildBubble,
  buildCharacter,
  buildScene,
} from '../../test/builders/scenes';
import { SceneSerializer } from './scene-serializer';

const [firstNode, secondNode] = ['First', 'Second'].map(name =>
  buildCharacter([], { name }),
);

test('matches JSON.stringify for a scene without nodes', () => {
  const scene = buildScene({ name: '"nodes": $&', bubbles: [buildBubble()] });
  expect(new SceneSerializer().serializeScene(scene)).toBe(
    JSON.stringify(scene),
  );
});

test('matches JSON.stringify after nodes are edited and reordered', () => {
  const serializer = new SceneSerializer();
  serializer.serializeScene(buildScene({ nodes: [firstNode, secondNode] }));
  const editedScene = buildScene({
    nodes: [secondNode, { ...firstNode, name: 'Renamed' }],
  });
  expect(serializer.serializeScene(editedScene)).toBe(
    JSON.stringify(editedScene),
  );
});

test('serializes an unchanged node once', () => {
  const node = { ...firstNode, toJSON: jest.fn(() => firstNode) };
  const serializer = new SceneSerializer();
  serializer.serializeScene(buildScene({ nodes: [node] }));
  serializer.serializeScene(buildScene({ nodes: [node, secondNode] }));
  expect(node.toJSON).toHaveBeenCalledTimes(1);
});
