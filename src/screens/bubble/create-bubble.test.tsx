import { buildScene, FORMAT } from '../../../test/builders/scenes';
import { getPuppet } from '../../catalog/puppets';
import { getRectCenter } from '../../geometry/rect';
import { createPuppetCharacter } from '../../project/create-node';
import { createBubble } from './create-bubble';

const SPEAKER_X = 700;

function getBubbleX(...listenerXs) {
  const nodes = [SPEAKER_X, ...listenerXs].map(x =>
    createPuppetCharacter(getPuppet('juniper'), { x, y: 972 }),
  );
  const { bounds } = createBubble(buildScene({ nodes }), FORMAT, {
    style: 'speech',
    frame: 0,
    speakerId: nodes[0].id,
  });
  return getRectCenter(bounds).x;
}

test('a new bubble is on the side toward the centre', () => {
  expect(getBubbleX()).toBeGreaterThan(SPEAKER_X);
});

test('a new bubble avoids the listener', () => {
  expect(getBubbleX(1250)).toBeLessThan(SPEAKER_X);
});
