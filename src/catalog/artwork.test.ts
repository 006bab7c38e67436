import sharp from 'sharp';
import { readAsset } from '../../test/fakes/fake-bundled-assets';
import { containsPoint, getRectCenter } from '../geometry/rect';
import { getSceneSize } from '../project/scene-size';
import { ASPECTS } from '../project/schema/project';
import { BACKDROPS, getBackdrop } from './backdrops';
import { EYE_SETS, getEyeSet, getMouthSet, MOUTH_SETS } from './faces';
import { ILLUSTRATIONS } from './illustrations';
import { getProp, PROPS } from './props';
import { getPuppet, PUPPETS } from './puppets';

const MAX_TOTAL_BYTES = 30_000_000;

const faceSets = [...MOUTH_SETS, ...EYE_SETS];
const allSprites = [
  ...PUPPETS.flatMap(puppet => puppet.parts),
  ...BACKDROPS,
  ...PROPS,
  ...faceSets,
].flatMap(item => item.sprite ?? Object.values(item.sprites));

function readMetadata(asset) {
  return sharp(readAsset(asset)).metadata();
}

describe.each([
  ['getPuppet', getPuppet, PUPPETS],
  ['getBackdrop', getBackdrop, BACKDROPS],
  ['getProp', getProp, PROPS],
  ['getMouthSet', getMouthSet, MOUTH_SETS],
  ['getEyeSet', getEyeSet, EYE_SETS],
])('%s', (_name, getItem, items) => {
  test('returns each listed item by its id', () => {
    expect(items.map(item => getItem(item.id))).toEqual(items);
  });

  test('throws an error that names an unknown id', () => {
    expect(() => getItem('unknown-id')).toThrow('unknown-id');
  });
});

describe.each(ASPECTS)('the %s sprite of each backdrop', aspect => {
  const sprites = BACKDROPS.map(backdrop => backdrop.sprites[aspect]);

  test('covers the scene', () => {
    for (const { bounds } of sprites) {
      expect(bounds).toEqual({ x: 0, y: 0, ...getSceneSize(aspect) });
    }
  });

  test('has a short side of 2160 pixels', () => {
    for (const { pixelSize } of sprites) {
      expect(Math.min(pixelSize.width, pixelSize.height)).toBe(2160);
    }
  });

  test('is opaque', async () => {
    for (const { asset } of sprites) {
      expect((await readMetadata(asset)).hasAlpha).toBe(false);
    }
  });
});

test('each prop is centred on the origin', () => {
  for (const { sprite } of PROPS) {
    expect(getRectCenter(sprite.bounds)).toEqual({ x: 0, y: 0 });
  }
});

test('each face sprite contains the origin', () => {
  const sprites = faceSets.flatMap(set => Object.values(set.sprites));
  expect(
    sprites.filter(({ bounds }) => !containsPoint(bounds, { x: 0, y: 0 })),
  ).toEqual([]);
});

test('each face set is about 100 units wide', () => {
  for (const { sprites } of faceSets) {
    expect(Math.abs(sprites.open.bounds.width - 100)).toBeLessThanOrEqual(15);
  }
});

test('the pixelSize of each sprite is the size of its file', async () => {
  for (const { asset, pixelSize } of allSprites) {
    expect(await readMetadata(asset)).toMatchObject(pixelSize);
  }
});

test('all artwork totals at most 30 MB', () => {
  const assets = [
    ...allSprites.map(sprite => sprite.asset),
    ...[...PUPPETS, ...BACKDROPS, ...PROPS, ...faceSets].map(
      item => item.thumbnail,
    ),
    ...PUPPETS.map(puppet => puppet.portrait),
    ...Object.values(ILLUSTRATIONS),
  ];
  const totalBytes = assets.reduce(
    (sum, asset) => sum + readAsset(asset).length,
    0,
  );
  expect(totalBytes).toBeLessThanOrEqual(MAX_TOTAL_BYTES);
});
