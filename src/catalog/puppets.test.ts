import sharp from 'sharp';
import { readAsset } from '../../test/fakes/fake-bundled-assets';
import { getPolarPoint } from '../geometry/angle';
import { getDistance } from '../geometry/point';
import { containsPoint, getRectCenter } from '../geometry/rect';
import { BONE_ROLES, skeletonSchema } from '../project/schema/bone';
import { getPuppet, PUPPETS } from './puppets';

/** A disc about a joint is unchanged by rotation, so parts that both cover it overlap at every angle. */
const JOINT_RADIUS = 2;
const MIN_OPAQUE_ALPHA = 240;

function getBodySprite(puppet, boneId) {
  return puppet.parts.find(
    part => part.kind === 'body' && part.boneId === boneId,
  ).sprite;
}

/** `region` is in character space. */
function readAlphas({ asset, bounds, pixelSize }, region) {
  const convertToPixels = length =>
    Math.round((length * pixelSize.width) / bounds.width);
  return sharp(readAsset(asset))
    .extract({
      left: convertToPixels(region.x - bounds.x),
      top: convertToPixels(region.y - bounds.y),
      width: convertToPixels(region.width),
      height: convertToPixels(region.height),
    })
    .extractChannel('alpha')
    .raw()
    .toBuffer();
}

async function coversJoint(sprite, { x, y }) {
  const alphas = await readAlphas(sprite, {
    x: x - JOINT_RADIUS,
    y: y - JOINT_RADIUS,
    width: 2 * JOINT_RADIUS,
    height: 2 * JOINT_RADIUS,
  });
  return alphas.every(alpha => alpha >= MIN_OPAQUE_ALPHA);
}

test('has at least 12 puppets', () => {
  expect(PUPPETS.length).toBeGreaterThanOrEqual(12);
});

test('lists the 6 free puppets first', () => {
  expect(PUPPETS.filter(puppet => !puppet.proOnly)).toEqual(
    PUPPETS.slice(0, 6),
  );
});

describe.each(PUPPETS.map(({ id }) => id))('%s', id => {
  const puppet = getPuppet(id);
  const { bones, bounds, parts } = puppet;

  test('has a valid skeleton', () => {
    expect(skeletonSchema.parse(bones)).toEqual(bones);
  });

  test('has a bone for each role, with the role as its id', () => {
    expect(
      bones.filter(bone => bone.id === bone.role).map(bone => bone.id),
    ).toEqual(BONE_ROLES);
  });

  test('has the torso as its root, pointing up from the origin', () => {
    expect(bones[0]).toMatchObject({
      id: 'torso',
      parentId: null,
      x: 0,
      y: 0,
      restAngle: -90,
    });
  });

  test('has its left limbs at positive x', () => {
    const positiveRoles = bones
      .filter(bone => bone.role !== null && bone.x > 0)
      .map(bone => bone.role);
    expect(positiveRoles).toEqual(
      BONE_ROLES.filter(role => role.startsWith('left')),
    );
  });

  test('enables IK on upper and lower limbs only', () => {
    expect(bones.filter(bone => bone.ikEnabled).map(bone => bone.id)).toEqual(
      BONE_ROLES.filter(role => /Upper|Lower/.test(role)),
    );
  });

  test('ends each limb bone at the joint of its child', () => {
    const distances = bones
      .filter(bone => bone.ikEnabled)
      .map(bone =>
        getDistance(
          getPolarPoint(bone, bone.restAngle, bone.length),
          bones.find(child => child.parentId === bone.id),
        ),
      );
    expect(Math.max(...distances)).toBeLessThan(0.001);
  });

  test('enables follow-through on exactly the bones without a role', () => {
    expect(bones.filter(bone => bone.hasFollowThrough)).toEqual(
      bones.filter(bone => bone.role === null),
    );
  });

  test('covers each joint with both of its parts', async () => {
    const uncoveredJoints = [];
    for (const bone of bones.slice(1)) {
      for (const partId of [bone.id, bone.parentId]) {
        if (!(await coversJoint(getBodySprite(puppet, partId), bone))) {
          uncoveredJoints.push({ boneId: bone.id, partId });
        }
      }
    }
    expect(uncoveredJoints).toEqual([]);
  });

  test('has its soles on the bottom edge of its bounds', async () => {
    const foot = getBodySprite(puppet, 'leftFoot');
    const alphas = await readAlphas(foot, {
      ...foot.bounds,
      y: bounds.y + bounds.height - 2,
      height: 2,
    });
    expect(Math.max(...alphas)).toBeGreaterThanOrEqual(MIN_OPAQUE_ALPHA);
  });

  test.each([
    ['mouth', ['closed', 'mid', 'open']],
    ['eyes', ['open', 'closed']],
  ])('has each %s state on its head', (kind, expectedStates) => {
    const { sprites } = parts.find(
      part => part.kind === kind && part.boneId === 'head',
    );
    const headBounds = getBodySprite(puppet, 'head').bounds;
    const states = Object.keys(sprites).filter(state =>
      containsPoint(headBounds, getRectCenter(sprites[state].bounds)),
    );
    expect(states).toEqual(expectedStates);
  });
});
