import '../browser/register-assets';
import { listAccessibilityFaults } from '../browser/accessibility';
import { getButton } from '../browser/controls';
import {
  getOpenSettingsCount,
  setPermissionStatus,
} from '../browser/device-state';
import { openStoredProject } from '../browser/editor-flows';
import { downloadFile, exportScene, openFilms } from '../browser/export-flows';
import { expect, test } from '../browser/fixtures';
import { listPreviewFiles } from '../browser/preview';
import {
  buildCartoon,
  buildColorScene,
  buildDancer,
} from '../builders/cartoons';

const FRAME_COUNT = 8;

/** Exports one film and ends on the Films tab. */
async function createFilm(page, format = 'mp4') {
  const scene = {
    ...buildColorScene('#FFFFFF', FRAME_COUNT),
    nodes: [buildDancer('juniper', FRAME_COUNT)],
  };
  await openStoredProject(page, { ...buildCartoon(scene), title: 'Picnic' });
  const file = await exportScene(page, { format, resolution: 480 });
  await openFilms(page);
  return file;
}

for (const format of ['gif', 'png']) {
  test(`a ${format} film animates in the player`, async ({ page }) => {
    await createFilm(page, format);
    await getButton(page, 'Play Picnic').tap();
    const screenshots = new Set();
    await expect
      .poll(
        async () =>
          screenshots.add(
            (await page.getByTestId('film-playback').screenshot()).toString(
              'base64',
            ),
          ).size,
        { intervals: [30] },
      )
      .toBeGreaterThan(3);
  });
}

test('Share hands over the film under its title', async ({ page }) => {
  const expected = { name: 'Picnic.mp4', bytes: await createFilm(page) };

  expect(await downloadFile(getButton(page, 'Share Picnic'))).toEqual(expected);
});

test('Save to Gallery hands over the film under its title', async ({
  page,
}) => {
  const expected = { name: 'Picnic.mp4', bytes: await createFilm(page) };
  await getButton(page, 'More for Picnic').tap();
  expect(await downloadFile(getButton(page, 'Save to Gallery'))).toEqual(
    expected,
  );
});

test('a denied gallery permission links to the system settings', async ({
  page,
}) => {
  await createFilm(page);
  await setPermissionStatus(page, 'gallery', 'blocked');
  await getButton(page, 'More for Picnic').tap();
  await getButton(page, 'Save to Gallery').tap();
  await getButton(page, 'Open Settings').tap();
  expect(await getOpenSettingsCount(page)).toBe(1);
});

test('deleting a film asks first and removes its file', async ({ page }) => {
  await createFilm(page);
  await getButton(page, 'More for Picnic').tap();
  await getButton(page, 'Delete').tap();
  await expect(page.getByText('Delete “Picnic”?')).toBeVisible();
  await getButton(page, 'Delete').tap();
  await expect(page.getByText('Your films will appear here')).toBeVisible();
  expect(await listPreviewFiles(page, '/documents')).not.toContainEqual(
    expect.stringMatching(/\.mp4$/),
  );
});

test('every control of the Films tab has a role, a label and a 44 px target', async ({
  page,
}) => {
  await createFilm(page);
  expect(await listAccessibilityFaults(page)).toEqual([]);
});
