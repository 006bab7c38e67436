import type { Page } from '@playwright/test';
import { listSceneMedia } from '../../src/project/media-references';
import {
  createUniqueEmail,
  deleteProject,
  getSyncBadge,
  openAppOnServer,
  openSyncedApp,
  renameProject,
  signInAndReturnHome,
} from '../browser/account-flows';
import { getButton, goBack, tapButton } from '../browser/controls';
import { drawArm, finishDrawing } from '../browser/draw-flows';
import { getStage, readSavedScene } from '../browser/editor-flows';
import { downloadFile, exportScene } from '../browser/export-flows';
import { readPreviewFile } from '../browser/preview';
import { createDrawingProject } from '../browser/project-flows';
import { finishRig } from '../browser/rig-flows';
import { expect, test } from '../browser/server-fixtures';
import { addVoiceLine, createMicrophoneOptions } from '../browser/voice-flows';
import { SPEECH_PATH } from '../builders/audio-signals';

test.use(createMicrophoneOptions(SPEECH_PATH));

async function readSceneWithMedia(page: Page) {
  const scene = await readSavedScene(page);
  const files = await Promise.all(
    listSceneMedia(scene).map(async ({ mediaKey, type }) => ({
      type,
      bytes: await readPreviewFile(
        page,
        `/documents/media/${mediaKey}.${type}`,
      ),
    })),
  );
  return { scene, files };
}

test('check 12: a project with a drawing, a voice clip and a film reaches a second device', async ({
  page,
  secondPage,
  goServer,
  t,
}) => {
  const email = createUniqueEmail();
  const title = 'Picnic';
  await openAppOnServer(page, goServer.url);
  await signInAndReturnHome(page, goServer.url, email);
  await createDrawingProject(page, { title, aspect: '1:1', fps: 12 });
  await drawArm(page);
  await finishDrawing(page);
  await finishRig(page);
  await addVoiceLine(page, 1);
  const expectedFilm = await exportScene(page, { resolution: 480 });
  await goBack(page);
  await expect(await getSyncBadge(page, title, 'synced')).toBeVisible();
  const expected = await readSceneWithMedia(page);
  expect(expected.files.map(file => file.type)).toEqual(['png', 'wav']);

  await openAppOnServer(secondPage, goServer.url);
  await signInAndReturnHome(secondPage, goServer.url, email);
  await secondPage.getByText(title).tap();
  await getStage(secondPage);
  expect(await readSceneWithMedia(secondPage)).toEqual(expected);

  await goBack(secondPage);
  await secondPage.getByRole('radio', { name: t('home.tab.films') }).tap();
  await tapButton(secondPage, t('films.play', { title }));
  const film = await downloadFile(getButton(secondPage, t('common.share')));
  expect(film.bytes.equals(expectedFilm)).toBe(true);
});

test('an offline edit, its conflict copy and a deletion reach both devices', async ({
  page,
  secondPage,
  goServer,
}) => {
  const email = createUniqueEmail();
  await openSyncedApp(page, goServer.url, email, 'Picnic');
  await openAppOnServer(secondPage, goServer.url);
  await signInAndReturnHome(secondPage, goServer.url, email);

  await page.context().setOffline(true);
  await renameProject(page, 'Picnic', 'Moon');
  await expect(await getSyncBadge(page, 'Moon', 'waiting')).toBeVisible();
  await renameProject(secondPage, 'Picnic', 'Stars');
  await expect(await getSyncBadge(secondPage, 'Stars', 'synced')).toBeVisible();

  await page.context().setOffline(false);
  await expect(await getSyncBadge(page, 'Stars', 'synced')).toBeVisible();
  await expect(
    await getSyncBadge(page, 'Moon (conflict copy)', 'conflict'),
  ).toBeVisible();

  await deleteProject(secondPage, 'Moon (conflict copy)');
  await expect(page.getByText('Moon')).toBeHidden();
});
