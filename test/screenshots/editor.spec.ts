import { addPoints } from '../../src/geometry/point';
import { getButton } from '../browser/controls';
import {
  addKeyAtFrame,
  chooseAddOption,
  getJointPosition,
  getStage,
  getStagePoint,
  getTimelinePoint,
  readSavedScene,
  scrubToFrame,
} from '../browser/editor-flows';
import { expect, test } from '../browser/fixtures';
import { openApp } from '../browser/preview';
import {
  addLibraryPuppet,
  createPuppetProject,
} from '../browser/project-flows';
import { dragFinger, tapPoints } from '../browser/touch';
import { captureScreen } from './capture-screen';

async function keyWave(page, aspect) {
  await expect
    .poll(async () => (await readSavedScene(page)).nodes)
    .toHaveLength(1);
  const wrist = getJointPosition(await readSavedScene(page), 'leftHand');
  await addKeyAtFrame(page, 0);
  await addKeyAtFrame(page, 72);
  await scrubToFrame(page, 48);
  await dragFinger(
    page,
    await getStagePoint(page, wrist, aspect),
    await getStagePoint(page, addPoints(wrist, { x: 30, y: -170 }), aspect),
  );
}

test('wide editor', async ({ page, t }) => {
  await openApp(page);
  await createPuppetProject(page, { title: 'The Big Picnic' });
  await getStage(page);
  await captureScreen(page, 'editor-empty');

  await keyWave(page, '16:9');
  await captureScreen(page, 'editor-posed');
  await chooseAddOption(page, t('add.puppet'));
  await addLibraryPuppet(page, 'Mina');
  await getButton(page, t('timeline.track', { name: 'Mina' })).tap();
  await page.getByRole('radio', { name: t('editor.mode.move') }).tap();
  await captureScreen(page, 'editor-character');

  await getButton(page, t('editor.fullScreen')).tap();
  await getStage(page);
  await captureScreen(page, 'editor-full-screen');
});

test('vertical editor', async ({ page, t }) => {
  await openApp(page);
  await createPuppetProject(page, {
    title: 'Bolt on the Moon',
    aspect: '9:16',
    puppetName: 'Bolt',
  });
  await keyWave(page, '9:16');
  await tapPoints(page, await getTimelinePoint(page, 48, 50));
  await captureScreen(page, 'editor-key-selected');

  await getButton(page, t('editor.onionSkin')).tap();
  await tapPoints(
    page,
    await getStagePoint(
      page,
      getJointPosition(await readSavedScene(page), 'leftHand', 48),
      '9:16',
    ),
  );
  await captureScreen(page, 'editor-joint');
});

for (const [name, aspect] of [
  ['square', '1:1'],
  ['portrait', '4:5'],
] as const) {
  test(`a ${name} scene`, async ({ page, t }) => {
    await openApp(page);
    await createPuppetProject(page, { aspect, puppetName: 'Bruno' });
    await getStage(page);
    await captureScreen(page, `editor-${name}`);
    await getButton(page, t('editor.action.bubble')).tap();
    await captureScreen(page, `bubble-${name}`);
    await getButton(page, t('common.close')).tap();
    await getButton(page, t('editor.export')).tap();
    await captureScreen(page, `export-${name}`);
  });
}

test('editor sheets', async ({ page, t }) => {
  const closeSheet = () =>
    page
      .getByRole('dialog')
      .getByRole('button', { name: t('common.close') })
      .last()
      .tap();
  await openApp(page);
  await createPuppetProject(page, { aspect: '1:1', title: 'W'.repeat(60) });
  await getButton(page, t('editor.action.add')).tap();
  await captureScreen(page, 'editor-add');
  await closeSheet();
  await chooseAddOption(page, t('add.backdrop'));
  await captureScreen(page, 'editor-backdrops');
  await closeSheet();
  await chooseAddOption(page, t('add.prop'));
  await captureScreen(page, 'editor-props');
  await closeSheet();
  await page.getByText(t('scenes.position', { number: 1, total: 1 })).tap();
  await captureScreen(page, 'editor-scenes');
  await closeSheet();

  await page.evaluate(() => window.bobbinPreview.fileSystem.setFreeBytes(0));
  await getButton(page, t('editor.key')).tap();
  await expect(page.getByText(t('editor.save.storageFull'))).toBeVisible();
  await captureScreen(page, 'editor-save-failed');
});
