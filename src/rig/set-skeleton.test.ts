import { buildArm } from '../../test/builders/skeletons';
import type { Rect } from '../geometry/rect';
import {
  createCharacterLayer,
  createDrawnCharacter,
} from '../project/create-node';
import type { Character } from '../project/schema/character';
import { setKeyframe } from '../project/track-operations';
import { setFaceSet } from './face-placement';
import {
  bindLayer,
  bindUnboundLayers,
  createRigidBinding,
  listUnboundLayers,
} from './layer-binding';
import { dropsKeyedBone, setSkeleton } from './set-skeleton';
import { placeJoint } from './skeleton-edits';

const WHOLE_ARM_BOUNDS = { x: 0, y: -20, width: 200, height: 40 };
const LOWER_ARM_BOUNDS = { x: 100, y: -20, width: 100, height: 40 };

function buildCharacter(
  bounds: Rect = WHOLE_ARM_BOUNDS,
  bones = buildArm(),
): Character {
  const bitmap = {
    file: { mediaKey: 'a'.repeat(64), type: 'png' as const, byteLength: 1 },
    bounds,
  };
  const layers = [{ ...createCharacterLayer('Layer'), id: 'layer', bitmap }];
  const character = setSkeleton(
    { ...createDrawnCharacter('Arm', { x: 0, y: 0 }), layers },
    bones,
  );
  return {
    ...character,
    poseTrack: setKeyframe(character.poseTrack, 0, {
      x: 0,
      y: 0,
      angles: [30, 120],
    }),
  };
}

function getKeyedAngles({ poseTrack }: Character) {
  return poseTrack.keyframes[0].value.angles;
}

describe('poses', () => {
  test('a bone that remains keeps its keyed angle', () => {
    const [, lowerArm] = buildArm({ parentId: null });
    expect(getKeyedAngles(setSkeleton(buildCharacter(), [lowerArm]))).toEqual([
      120,
    ]);
  });

  test('a new bone is keyed at rest', () => {
    const bones = placeJoint(buildArm(), { x: 0, y: 50 });
    expect(getKeyedAngles(setSkeleton(buildCharacter(), bones))).toEqual([
      30, 120, 0,
    ]);
  });

  test('a new bone inherits the keyed angle of its role', () => {
    const character = buildCharacter(
      WHOLE_ARM_BOUNDS,
      buildArm({ role: 'leftLowerArm' }),
    );
    const bones = buildArm({ id: 'refitted', role: 'leftLowerArm' });
    expect(getKeyedAngles(setSkeleton(character, bones))).toEqual([30, 120]);
  });

  test('keyed angles are clamped to new limits', () => {
    expect(
      getKeyedAngles(setSkeleton(buildCharacter(), buildArm({ maxAngle: 90 }))),
    ).toEqual([30, 90]);
  });

  test('a keyed angle stops at the limit on its own side', () => {
    expect(
      getKeyedAngles(setSkeleton(buildCharacter(), buildArm({ maxAngle: 10 }))),
    ).toEqual([30, 10]);
  });

  test('rejects a minimum above the maximum', () => {
    expect(() =>
      setSkeleton(buildCharacter(), buildArm({ minAngle: 10, maxAngle: 0 })),
    ).toThrow('minAngle is greater than maxAngle');
  });
});

describe('bindings', () => {
  test('a layer that spans the skeleton is skinned', () => {
    expect(buildCharacter().layers[0].binding).toBe('skinned');
  });

  test('a body part follows the closest bone', () => {
    expect(buildCharacter(LOWER_ARM_BOUNDS).layers[0]).toMatchObject({
      binding: 'rigid',
      boneId: 'lowerArm',
    });
  });

  test('a binding that the user chose survives an edit', () => {
    const character = bindLayer(
      buildCharacter(LOWER_ARM_BOUNDS),
      'layer',
      createRigidBinding('upperArm'),
    );
    expect(
      setSkeleton(character, buildArm({ length: 90 })).layers[0].boneId,
    ).toBe('upperArm');
  });

  test('the layer of a deleted bone passes to a remaining one', () => {
    const character = bindLayer(
      buildCharacter(),
      'layer',
      createRigidBinding('lowerArm'),
    );
    expect(
      setSkeleton(character, buildArm().slice(0, 1)).layers[0].boneId,
    ).toBe('upperArm');
  });

  test('binding the unbound layers leaves none', () => {
    const character = bindLayer(
      buildCharacter(),
      'layer',
      createRigidBinding(null),
    );
    expect(
      [character, bindUnboundLayers(character)].map(
        state => listUnboundLayers(state).length,
      ),
    ).toEqual([1, 0]);
  });

  test('a mouth follows a new head bone', () => {
    const character = setFaceSet(
      buildCharacter(),
      'mouth',
      'smile',
      WHOLE_ARM_BOUNDS,
    );
    expect(
      setSkeleton(character, buildArm({ id: 'head', role: 'head' })).mouth
        ?.boneId,
    ).toBe('head');
  });
});

test.each([
  [[0, 30], true],
  [[30, 0], false],
])(
  'with keyed angles %j, removing the lower arm drops a keyed bone: %s',
  (angles, expected) => {
    const character = buildCharacter();
    const poseTrack = setKeyframe(character.poseTrack, 0, {
      x: 0,
      y: 0,
      angles,
    });
    expect(
      dropsKeyedBone({ ...character, poseTrack }, character.bones.slice(0, 1)),
    ).toBe(expected);
  },
);
