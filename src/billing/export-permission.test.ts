import { buildCartoon, buildDanceScene } from '../../test/builders/cartoons';
import { getExportPermission } from './export-permission';

const freeProject = buildCartoon(buildDanceScene(1));
const proProject = {
  ...buildCartoon(
    buildDanceScene(1),
    buildDanceScene(1, 'pickle'),
    buildDanceScene(1, 'pickle'),
  ),
  soundtrack: { musicId: 'disco-socks', volume: 1 },
};

test('a free user exports 720p with a watermark', () => {
  expect(getExportPermission(freeProject, 720, false)).toMatchObject({
    isAllowed: true,
    hasWatermark: true,
  });
});

test('a free user cannot export 1080p', () => {
  expect(getExportPermission(freeProject, 1080, false).isAllowed).toBe(false);
});

test('a blocked export names each Pro item once', () => {
  expect(getExportPermission(proProject, 480, false)).toMatchObject({
    isAllowed: false,
    lockedItemNames: [{ en: 'Pickle' }, { en: 'Disco Socks' }],
  });
});

test('a Pro user exports Pro items at 4K without a watermark', () => {
  expect(getExportPermission(proProject, 2160, true)).toMatchObject({
    isAllowed: true,
    hasWatermark: false,
  });
});
