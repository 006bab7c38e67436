import type { Page } from '@playwright/test';
import { listAccessibilityFaults } from '../browser/accessibility';
import { setFreeBytes } from '../browser/device-state';
import { grantPro } from '../browser/export-flows';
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

function getMatchingButton(page: Page, name: string | RegExp) {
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
  await getMatchingButton(page, 'Puppet Library').tap();
}

test.beforeEach(({ page }) => openApp(page));

test('check 1: a fresh install shows the empty state and no sample projects', async ({
  page,
}) => {
  await expect(page.getByText('Create your first character')).toBeVisible();
  await expect(getMatchingButton(page, 'New Project')).toBeVisible();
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
  await expect(getMatchingButton(page, 'Moon')).toBeVisible();
  expect(await readStoredJson(page)).toContain('"aspect":"9:16","fps":12');
});

test('a blank title becomes Untitled', async ({ page }) => {
  await createPuppetProject(page, { title: '   ' });
  await page.reload();
  await expect(getMatchingButton(page, 'Untitled')).toBeVisible();
});

test('a full device shows an error and keeps the typed title', async ({
  page,
}) => {
  await fillNewProjectForm(page, { title: 'Moon' });
  await setFreeBytes(page, 0);
  await getMatchingButton(page, 'Puppet Library').tap();
  await expect(page.getByRole('alert')).toContainText('Not enough storage');
  await expect(page.getByRole('textbox')).toHaveValue('Moon');
});

test('closing New Project with a typed title needs confirmation', async ({
  page,
}) => {
  await fillNewProjectForm(page, { title: 'Moon' });
  await getMatchingButton(page, 'Close').tap();
  await getMatchingButton(page, 'Discard').tap();
  await expect(page.getByText('Create your first character')).toBeVisible();
});

test('the Free filter hides the Pro puppets', async ({ page }) => {
  await openPuppetLibrary(page);
  await expect(getMatchingButton(page, 'Pickle')).toBeAttached();
  await getMatchingButton(page, /^Free$/).tap();
  await expect(getMatchingButton(page, 'Pickle')).toBeHidden();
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
  await getMatchingButton(page, /^Pro$/).tap();
  await getMatchingButton(page, 'Pickle').tap();
  await expect(page.getByText('Go big with Bobbin Pro')).toBeVisible();
});

test('a scene with 30 layers accepts no puppet and says why', async ({
  page,
}) => {
  await seedProjects(page, [buildProjectAtLayerLimit('Crowd')]);
  await page.reload();
  await getMatchingButton(page, 'Crowd').tap();
  await getMatchingButton(page, /^Add$/).tap();
  await expect(getMatchingButton(page, /^Puppet$/)).toBeDisabled();
  await expect(page.getByRole('dialog')).toContainText('30 layers');
});

test('each control from Home to the Puppet Library has a role, a label and a 44 px target', async ({
  page,
}) => {
  await expect(getMatchingButton(page, 'New Project')).toBeVisible();
  expect(await listAccessibilityFaults(page)).toEqual([]);
  await fillNewProjectForm(page, { title: 'Moon' });
  expect(await listAccessibilityFaults(page)).toEqual([]);
  await getMatchingButton(page, 'Puppet Library').tap();
  await expect(page.getByRole('radio', { name: 'Juniper' })).toBeVisible();
  expect(await listAccessibilityFaults(page)).toEqual([]);
});

test.describe('a subscriber', () => {
  test.beforeEach(async ({ page }) => {
    await grantPro(page);
    await page.reload();
  });

  test('sees no Pro banner', async ({ page }) => {
    await expect(page.getByText('Create your first character')).toBeVisible();
    await expect(getMatchingButton(page, 'Bobbin Pro')).toBeHidden();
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
    await longPressElement(getMatchingButton(page, 'Picnic'));
  });

  test('renames to at most 60 code points', async ({ page }) => {
    await getMatchingButton(page, 'Rename').tap();
    await page.getByRole('textbox').fill('🦊'.repeat(70));
    await getMatchingButton(page, 'Save').tap();
    await expect(
      page.getByText('🦊'.repeat(60), { exact: true }),
    ).toBeVisible();
  });

  test('duplicates', async ({ page }) => {
    await getMatchingButton(page, 'Duplicate').tap();
    await expect(getMatchingButton(page, 'Picnic copy')).toBeVisible();
    await expect(page.getByText('2 projects')).toBeVisible();
  });

  test('deletes after confirmation', async ({ page }) => {
    await getMatchingButton(page, 'Delete').tap();
    await expect(page.getByText('Delete “Picnic”?')).toBeVisible();
    await getMatchingButton(page, 'Delete').tap();
    await expect(page.getByText('Create your first character')).toBeVisible();
  });

  test('keeps the project when deleting is cancelled', async ({ page }) => {
    await getMatchingButton(page, 'Delete').tap();
    await getMatchingButton(page, 'Cancel').tap();
    await expect(page.getByRole('dialog')).toBeHidden();
    await expect(getMatchingButton(page, 'Picnic')).toBeVisible();
  });

  test('retries a failed rename with the typed title', async ({ page }) => {
    await setFreeBytes(page, 0);
    await getMatchingButton(page, 'Rename').tap();
    await page.getByRole('textbox').fill('Moon');
    await getMatchingButton(page, 'Save').tap();
    await expect(page.getByRole('alert')).toContainText('Not enough storage');
    await setFreeBytes(page, 1e9);
    await getMatchingButton(page, 'Retry').tap();
    await expect(getMatchingButton(page, 'Moon')).toBeVisible();
  });
});

test('a project from a newer version asks for an update instead of opening', async ({
  page,
}) => {
  await seedNewerProject(page, 'Future');
  await page.reload();
  await getMatchingButton(page, 'Future').tap();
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
  await expect(getMatchingButton(page, 'Damaged project')).toBeVisible();
  await expect(getMatchingButton(page, 'Picnic')).toBeVisible();
});
