import { paintCharacter } from '../../../test/builders/drawn-characters';
import { drawCircle } from '../../render/draw-shapes';
import { placeFacePart, setFaceSet } from '../../rig/face-placement';
import { refreshMouthCover, setMouthCover } from './mouth-cover';

const FACE_CENTER = { x: 300, y: 300 };
const BODY_CENTER = { x: 300, y: 700 };
const { character, images } = paintCharacter(canvas => {
  drawCircle(canvas, BODY_CENTER, 200, { color: '#45B8AC' });
  drawCircle(canvas, FACE_CENTER, 200, { color: '#FFC566' });
  drawCircle(canvas, FACE_CENTER, 45, { color: '#AA0000' });
});
const talkingCharacter = placeFacePart(
  setFaceSet(character, 'mouth', 'smile', character.layers[0].bitmap!.bounds),
  'mouth',
  { ...FACE_CENTER, scale: 1 },
);

test('the cover has the colour around the drawn mouth', () => {
  expect(setMouthCover(talkingCharacter, true, images).mouth?.coverColor).toBe(
    '#FFC566',
  );
});

test('a moved cover takes the colour of its new surroundings', () => {
  const movedCharacter = placeFacePart(
    setMouthCover(talkingCharacter, true, images),
    'mouth',
    BODY_CENTER,
  );
  expect(refreshMouthCover(movedCharacter, images).mouth?.coverColor).toBe(
    '#45B8AC',
  );
});

test('refreshing adds no cover', () => {
  expect(
    refreshMouthCover(talkingCharacter, images).mouth?.coverColor,
  ).toBeNull();
});
