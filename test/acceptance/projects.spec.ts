import type { Page } from '@playwright/test';
import { listAccessibilityFaults } from '../browser/accessibility';
import { setFreeBytes } from '../browser/device-state';
import { expect, test } from '../browser/fixtures';
import { listPreviewFiles, openApp, readPreviewFile } from '../browser/preview';
import {
  createPuppetProject,
  fillNewProjectForm,
} from '../browser/project-flows';
import {
  buildProjectAtLayerLimit,
  seedDamagedProject,
  seedNewerProject,
  seedProjects,
} from '../browser/seed-projects';
import { longPressElement } from '../browser/touch';
import { buildEmptyProject } from '../builders/stored-projects';

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name });
}

async function readStoredJson(page: Page) {
  const paths = await listPreviewFiles(page, '/documents');
  const files = await Promise.all(
    paths
      .filter(path => path.endsWith('.json'))
      .map(path => readPreviewFile(page, path)),
  );
  return files.join('\n');
}

async function openPuppetLibrary(page: Page) {
  await fillNewProjectForm(page);
  await getButton(page, 'Puppet Library').tap();
}

test.beforeEach(({ page }) => openApp(page));

test('check 1: a fresh install shows the empty state and no sample projects', async ({
  page,
}) => {
  await expect(page.getByText('Create your first character')).toBeVisible();
  await expect(getButton(page, 'New Project')).toBeVisible();
  expect(await listPreviewFiles(page, '/documents/projects')).toEqual([]);
});

test('a new project is stored with its format and puppet', async ({ page }) => {
  await createPuppetProject(page, {
    title: 'Moon',
    aspect: '9:16',
    fps: 12,
    puppetName: 'Bolt',
  });
  await expect.poll(() => readStoredJson(page)).toContain('"puppetId":"bolt"');
  await page.reload();
  await expect(getButton(page, 'Moon')).toBeVisible();
  expect(await readStoredJson(page)).toContain('"aspect":"9:16","fps":12');
});

test('a blank title becomes Untitled', async ({ page }) => {
  await createPuppetProject(page, { title: '   ' });
  await page.reload();
  await expect(getButton(page, 'Untitled')).toBeVisible();
});

test('a full device shows an error and keeps the typed title', async ({
  page,
}) => {
  await fillNewProjectForm(page, { title: 'Moon' });
  await setFreeBytes(page, 0);
  await getButton(page, 'Puppet Library').tap();
  await expect(page.getByRole('alert')).toContainText('Not enough storage');
  await expect(page.getByRole('textbox')).toHaveValue('Moon');
});

test('closing New Project with a typed title needs confirmation', async ({
  page,
}) => {
  await fillNewProjectForm(page, { title: 'Moon' });
  await getButton(page, 'Close').tap();
  await getButton(page, 'Discard').tap();
  await expect(page.getByText('Create your first character')).toBeVisible();
});

test('the Free filter hides the Pro puppets', async ({ page }) => {
  await openPuppetLibrary(page);
  await expect(getButton(page, 'Pickle')).toBeAttached();
  await getButton(page, /^Free$/).tap();
  await expect(getButton(page, 'Pickle')).toBeHidden();
});

test('the selected puppet is a still image under Reduce Motion', async ({
  page,
}) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.reload();
  await openPuppetLibrary(page);
  const card = page.getByRole('radio', { name: 'Juniper' });
  await card.tap();
  await expect(card.locator('canvas')).toHaveCount(0);
});

test('a locked puppet opens the paywall', async ({ page }) => {
  await openPuppetLibrary(page);
  await getButton(page, /^Pro$/).tap();
  await getButton(page, 'Pickle').tap();
  await expect(page.getByText('Go big with Bobbin Pro')).toBeVisible();
});

test('a scene with 30 layers accepts no puppet and says why', async ({
  page,
}) => {
  await seedProjects(page, [buildProjectAtLayerLimit('Crowd')]);
  await page.reload();
  await getButton(page, 'Crowd').tap();
  await getButton(page, /^Add$/).tap();
  await expect(getButton(page, /^Puppet$/)).toBeDisabled();
  await expect(page.getByRole('dialog')).toContainText('30 layers');
});

test('each control from Home to the Puppet Library has a role, a label and a 44 px target', async ({
  page,
}) => {
  await expect(getButton(page, 'New Project')).toBeVisible();
  expect(await listAccessibilityFaults(page)).toEqual([]);
  await fillNewProjectForm(page, { title: 'Moon' });
  expect(await listAccessibilityFaults(page)).toEqual([]);
  await getButton(page, 'Puppet Library').tap();
  await expect(page.getByRole('radio', { name: 'Juniper' })).toBeVisible();
  expect(await listAccessibilityFaults(page)).toEqual([]);
});

test.describe('a subscriber', () => {
  test.beforeEach(async ({ page }) => {
    await page.evaluate(() => window.bobbinPreview.billing.purchase('yearly'));
    await page.reload();
  });

  test('sees no Pro banner', async ({ page }) => {
    await expect(page.getByText('Create your first character')).toBeVisible();
    await expect(getButton(page, 'Bobbin Pro')).toBeHidden();
  });

  test('can add a Pro puppet', async ({ page }) => {
    await createPuppetProject(page, { puppetName: 'Pickle' });
    await expect
      .poll(() => readStoredJson(page))
      .toContain('"puppetId":"pickle"');
  });
});

test.describe('the project menu', () => {
  test.beforeEach(async ({ page }) => {
    await seedProjects(page, [buildEmptyProject('Picnic')]);
    await page.reload();
    await longPressElement(getButton(page, 'Picnic'));
  });

  test('renames to at most 60 code points', async ({ page }) => {
    await getButton(page, 'Rename').tap();
    await page.getByRole('textbox').fill('🦊'.repeat(70));
    await getButton(page, 'Save').tap();
    await expect(
      page.getByText('🦊'.repeat(60), { exact: true }),
    ).toBeVisible();
  });

  test('duplicates', async ({ page }) => {
    await getButton(page, 'Duplicate').tap();
    await expect(getButton(page, 'Picnic copy')).toBeVisible();
    await expect(page.getByText('2 projects')).toBeVisible();
  });

  test('deletes after confirmation', async ({ page }) => {
    await getButton(page, 'Delete').tap();
    await expect(page.getByText('Delete “Picnic”?')).toBeVisible();
    await getButton(page, 'Delete').tap();
    await expect(page.getByText('Create your first character')).toBeVisible();
  });

  test('keeps the project when deleting is cancelled', async ({ page }) => {
    await getButton(page, 'Delete').tap();
    await getButton(page, 'Cancel').tap();
    await expect(page.getByRole('dialog')).toBeHidden();
    await expect(getButton(page, 'Picnic')).toBeVisible();
  });

  test('retries a failed rename with the typed title', async ({ page }) => {
    await setFreeBytes(page, 0);
    await getButton(page, 'Rename').tap();
    await page.getByRole('textbox').fill('Moon');
    await getButton(page, 'Save').tap();
    await expect(page.getByRole('alert')).toContainText('Not enough storage');
    await setFreeBytes(page, 1e9);
    await getButton(page, 'Retry').tap();
    await expect(getButton(page, 'Moon')).toBeVisible();
  });
});

test('a project from a newer version asks for an update instead of opening', async ({
  page,
}) => {
  await seedNewerProject(page, 'Future');
  await page.reload();
  await getButton(page, 'Future').tap();
  await expect(page.getByRole('dialog')).toContainText(
    'Update Bobbin to open this',
  );
});

test('S4: a damaged project is listed beside the intact ones', async ({
  page,
}) => {
  await seedProjects(page, [buildEmptyProject('Picnic')]);
  await seedDamagedProject(page);
  await page.reload();
  await expect(getButton(page, 'Damaged project')).toBeVisible();
  await expect(getButton(page, 'Picnic')).toBeVisible();
});
