import {
  buildCharacter,
  buildProject,
  buildScene,
  buildTrack,
  getValuesByFrame,
} from '../../test/builders/scenes';
import { getCharacter } from '../project/node-operations';
import { addTake, getMaxTakeFrameCount } from './take';

const buildPose = (x: number) => ({ x, y: 0, angles: [] });

test('limits a take to 60 s', () => {
  const scene = buildScene();
  expect(getMaxTakeFrameCount(buildProject(scene), scene, 100)).toBe(1440);
});

test("limits a take to the cartoon's remaining length", () => {
  const scene = buildScene({ durationFrames: 120 });
  const project = buildProject(scene, buildScene({ durationFrames: 14_250 }));
  expect(getMaxTakeFrameCount(project, scene, 100)).toBe(50);
});

test('replaces only the keyframes in the kept range', () => {
  const character = buildCharacter([], {
    poseTrack: buildTrack({
      10: buildPose(-1),
      12: buildPose(-2),
      13: buildPose(-3),
    }),
  });
  const take = {
    characterId: character.id,
    startFrame: 10,
    poses: [0, 1, 2, 3].map(buildPose),
    keptRange: { startFrame: 11, endFrame: 12 },
  };
  const scene = addTake(buildScene({ nodes: [character] }), take, 'Take');
  expect(getValuesByFrame(getCharacter(scene, character.id).poseTrack)).toEqual(
    {
      10: buildPose(-1),
      11: buildPose(1),
      12: buildPose(2),
      13: buildPose(-3),
    },
  );
});
