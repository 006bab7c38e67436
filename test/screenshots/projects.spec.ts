import { expect, test } from '../browser/fixtures';
import { openApp } from '../browser/preview';
import {
  createPuppetProject,
  fillNewProjectForm,
} from '../browser/project-flows';
import {
  seedDamagedProject,
  seedNewerProject,
  seedProjects,
} from '../browser/seed-projects';
import { longPressElement } from '../browser/touch';
import { buildEmptyProject } from '../builders/stored-projects';
import { captureScreen } from './capture-screen';

const LONGEST_TITLE =
  'The Wonderfully Long Adventure of Juniper and Mina in Winter';

/** Longer than the pause after which the editor captures a thumbnail. */
const THUMBNAIL_DELAY_MS = 2500;
const PUPPET_PROJECTS = [
  { title: 'Bolt on the Moon', aspect: '9:16', puppetName: 'Bolt' },
  { title: 'The Big Picnic' },
] as const;

test('from the empty state to the puppet library', async ({ page, t }) => {
  await openApp(page);
  await expect(page.getByText(t('home.empty.title'))).toBeVisible();
  await captureScreen(page, 'projects-empty');
  await fillNewProjectForm(page, { title: 'The Big Picnic' });
  await captureScreen(page, 'new-project-default');

  const libraryButton = page.getByRole('button', {
    name: t('puppetLibrary.title'),
  });
  await page.getByRole('textbox').fill(LONGEST_TITLE);
  await page.evaluate(() => window.bobbinPreview.fileSystem.setFreeBytes(0));
  await libraryButton.tap();
  await captureScreen(page, 'new-project-error');

  await page.evaluate(() => window.bobbinPreview.fileSystem.setFreeBytes(1e9));
  await libraryButton.tap();
  await expect(
    page.getByRole('radio', { name: 'Juniper' }).locator('canvas'),
  ).toBeVisible();
  await captureScreen(page, 'puppet-library-default');
  await page
    .getByRole('button', { name: t('puppetLibrary.filter.pro'), exact: true })
    .tap();
  await captureScreen(page, 'puppet-library-locked');
});

test('the grid and its menu', async ({ page, t }) => {
  await openApp(page);
  await seedDamagedProject(page);
  await seedNewerProject(page, 'Star Hoppers');
  await seedProjects(page, [buildEmptyProject(LONGEST_TITLE)]);
  await page.reload();
  for (const options of PUPPET_PROJECTS) {
    await createPuppetProject(page, options);
    await page.waitForTimeout(THUMBNAIL_DELAY_MS);
    await page
      .getByRole('button', { name: t('common.back'), exact: true })
      .tap();
  }
  const card = page.getByRole('button', { name: LONGEST_TITLE });
  await expect(card).toBeVisible();
  await captureScreen(page, 'projects-grid');

  await longPressElement(card);
  await captureScreen(page, 'projects-menu');
  await page.getByRole('button', { name: t('common.rename') }).tap();
  await expect(page.getByRole('textbox')).toBeVisible();
  await captureScreen(page, 'projects-rename');
  await page.getByRole('button', { name: t('common.cancel') }).tap();
  await expect(page.getByRole('dialog')).toBeHidden();

  await longPressElement(card);
  const deleteButton = page.getByRole('button', { name: t('common.delete') });
  await deleteButton.tap();
  await expect(
    page.getByRole('button', { name: t('common.cancel') }),
  ).toBeVisible();
  await captureScreen(page, 'projects-delete');
  await page.evaluate(() => window.bobbinPreview.fileSystem.setFreeBytes(0));
  await page.getByRole('button', { name: t('common.cancel') }).tap();
  await expect(page.getByRole('dialog')).toBeHidden();
  await longPressElement(card);
  await page.getByRole('button', { name: t('common.duplicate') }).tap();
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureScreen(page, 'projects-save-error');
});

test('while storage opens', async ({ page }) => {
  await openApp(page, ({ fileSystem }) => {
    fileSystem.listDirectory = () => new Promise(() => {});
  });
  await captureScreen(page, 'projects-loading');
});

test('when storage cannot be read', async ({ page, pageErrors, t }) => {
  await openApp(page, ({ fileSystem }) => {
    fileSystem.listDirectory = () => Promise.reject(new Error('EIO'));
  });
  await expect(
    page.getByRole('button', { name: t('common.retry') }),
  ).toBeVisible();
  await captureScreen(page, 'projects-load-error');
  expect(pageErrors.splice(0)).toEqual([expect.stringContaining('EIO')]);
});
