import '../browser/register-assets';
import { getPuppet } from '../../src/catalog/puppets';
import {
  createPuppetCharacter,
  createSceneLayer,
} from '../../src/project/create-node';
import { getButton } from '../browser/controls';
import {
  chooseAddOption,
  getJointPosition,
  getStage,
  openScene,
} from '../browser/editor-flows';
import { expect, test } from '../browser/fixtures';
import {
  holdAndDrag,
  openPuppetry,
  startTake,
  stopTake,
} from '../browser/motion-flows';
import { openApp } from '../browser/preview';
import { createPuppetProject } from '../browser/project-flows';
import { openMyCharacters, seedStickFigure } from '../browser/seed-characters';
import { seedProjects } from '../browser/seed-projects';
import { dispatchTouch } from '../browser/touch';
import { buildCharacter, buildProject, buildScene } from '../builders/scenes';
import { buildArm } from '../builders/skeletons';
import { captureScreen } from './capture-screen';

const PICNIC = buildScene({
  background: { kind: 'backdrop', backdropId: 'meadow' },
  nodes: [
    createPuppetCharacter(getPuppet('juniper'), { x: 560, y: 972 }),
    createPuppetCharacter(getPuppet('mina'), { x: 1460, y: 972 }),
  ],
});

test('motions and puppetry', async ({ page, t }) => {
  await openScene(page, PICNIC);
  await chooseAddOption(page, t('add.motion'));
  const tiles = page
    .getByRole('radiogroup', { name: t('motions.title') })
    .getByRole('radio');
  await tiles.nth(2).tap();
  await captureScreen(page, 'motions-presets');
  await tiles.last().tap();
  await getButton(page, t('motions.mirror')).tap();
  await getButton(page, t('motions.repeat', { cycleCount: 1 })).tap();
  await captureScreen(page, 'motions-settings');
  await getButton(page, t('common.close')).tap();

  await openPuppetry(page);
  await captureScreen(page, 'puppetry-idle');
  await startTake(page);
  await holdAndDrag(page, getJointPosition(PICNIC, 'torso'), { x: 400, y: 0 });
  await captureScreen(page, 'puppetry-recording');
  await dispatchTouch(page, 'touchEnd');
  await stopTake(page);
  await captureScreen(page, 'puppetry-added');
  await page.evaluate(
    () => (window.bobbinPreview.permissions.statuses.microphone = 'blocked'),
  );
  await page.getByRole('switch').tap();
  await captureScreen(page, 'puppetry-denied');
  await getButton(page, t('common.close')).tap();
  await captureScreen(page, 'editor-take');
});

test('motions in a vertical project', async ({ page, t }) => {
  await openApp(page);
  await createPuppetProject(page, { aspect: '9:16', puppetName: 'Bolt' });
  await chooseAddOption(page, t('add.motion'));
  await getStage(page);
  await captureScreen(page, 'motions-vertical');
  await getButton(page, t('common.close')).tap();
  await openPuppetry(page);
  await captureScreen(page, 'puppetry-vertical');
});

for (const [state, nodes] of Object.entries({
  empty: [],
  'no-roles': [buildCharacter(buildArm())],
})) {
  test(`motions, ${state}`, async ({ page, t }) => {
    await openScene(page, { ...PICNIC, nodes });
    await chooseAddOption(page, t('add.motion'));
    await captureScreen(page, `motions-${state}`);
  });
}

test('My Characters, empty', async ({ page, t }) => {
  await openApp(page);
  await openMyCharacters(page, [buildProject(buildScene())]);
  await expect(
    page.getByText(t('puppetLibrary.mine.emptyTitle')),
  ).toBeVisible();
  await captureScreen(page, 'my-characters-empty');
});

test('My Characters, loading and failed', async ({ page, t }) => {
  await openApp(page);
  const character = await seedStickFigure(page, 'Ruby', '#E5484D');
  await seedProjects(page, [
    { ...buildProject(buildScene({ nodes: [character] })), title: 'Cast' },
  ]);
  await openScene(page, buildScene());
  await chooseAddOption(page, t('add.puppet'));
  const pendingRead = await page.evaluateHandle(() => {
    const controller = new AbortController();
    const bytes = new Promise<never>((_, reject) => {
      controller.signal.onabort = () => reject(new Error('EIO'));
    });
    const { fileSystem } = window.bobbinPreview;
    fileSystem.readText = fileSystem.readBytes = () => bytes;
    return controller;
  });
  await getButton(page, t('puppetLibrary.filter.mine')).tap();
  await captureScreen(page, 'my-characters-loading');
  await pendingRead.evaluate(controller => controller.abort());
  await expect(page.getByText(t('puppetLibrary.mine.failed'))).toBeVisible();
  await captureScreen(page, 'my-characters-failed');
});

test('My Characters at the layer limit', async ({ page }) => {
  await openApp(page);
  const characters = [
    await seedStickFigure(page, 'Ruby', '#E5484D'),
    await seedStickFigure(page, 'Professor Noodle the Magnificent', '#3E63DD'),
    await seedStickFigure(page, 'Sprout', '#30A46C'),
  ];
  const layers = Array.from({ length: 29 }, () =>
    createSceneLayer('Layer', '16:9'),
  );
  await openMyCharacters(page, [
    buildProject(buildScene({ nodes: layers })),
    { ...buildProject(buildScene({ nodes: characters })), title: 'Cast' },
  ]);
  await page.getByRole('radio', { name: 'Sprout' }).tap();
  await expect(
    page.getByRole('radio').locator('img[src^="blob:"]'),
  ).toHaveCount(2);
  await captureScreen(page, 'my-characters-limit');
});
