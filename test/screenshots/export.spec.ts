import '../browser/register-assets';
import { getButton, goBack, tapButton } from '../browser/controls';
import {
  buildCartoon,
  buildDancer,
  buildDanceScene,
  buildTitleCard,
} from '../builders/cartoons';
import { openAppOnServer, signIn } from '../browser/account-flows';
import { openStoredProject } from '../browser/editor-flows';
import {
  exportScene,
  openExport,
  openFilms,
  startExport,
  waitForExport,
} from '../browser/export-flows';
import { expect, test } from '../browser/server-fixtures';
import { captureScreen } from './capture-screen';

function buildPicnic(durationFrames = 144, guestId = 'bruno') {
  const meadow = {
    ...buildDanceScene(durationFrames),
    name: 'In the meadow',
    nodes: [
      buildDancer('juniper', durationFrames, { x: 620, y: 980 }),
      buildDancer('mina', durationFrames, { x: 1300, y: 980 }),
    ],
  };
  const dance = {
    ...buildDanceScene(384, guestId, 'theatre'),
    name: 'The big dance',
  };
  return {
    ...buildCartoon(
      buildTitleCard(),
      meadow,
      { type: 'fade', durationSec: 1 },
      dance,
    ),
    title: 'The Big Picnic',
    soundtrack: { musicId: 'sunny-ukulele', volume: 1 },
  };
}

async function openAssembler(page, t) {
  await getButton(page, t('editor.cartoon')).tap();
  const strip = page.getByRole('radiogroup', {
    name: t('assembler.filmStrip'),
  });
  await expect(strip.locator('img')).toHaveCount(3);
}

test('assembler', async ({ page, t }) => {
  await openStoredProject(page, buildPicnic());
  await openAssembler(page, t);
  await page
    .getByRole('button', {
      name: t('assembler.transition', { name: 'In the meadow' }),
    })
    .tap();
  await captureScreen(page, 'assembler-transition');
  await getButton(page, t('assembler.play')).tap();
  await captureScreen(page, 'assembler-playing');
  await getButton(page, t('assembler.closePreview')).tap();
  await page.getByTestId('cartoon-item').first().tap();
  await captureScreen(page, 'assembler-menu');
  await getButton(page, t('assembler.edit')).tap();
  await expect(
    page.getByRole('textbox', { name: t('assembler.text') }),
  ).toBeVisible();
  await captureScreen(page, 'assembler-title-card');
});

test('vertical cartoon', async ({ page, t }) => {
  const scene = {
    ...buildDanceScene(6),
    nodes: [buildDancer('juniper', 6, { x: 540, y: 1600 })],
  };
  const ending = buildTitleCard({
    text: 'Thanks for watching! Made by Robin and the whole of class 4b, with lots of felt',
    bgColor: '#FFC45C',
  });
  await openStoredProject(page, {
    ...buildCartoon(buildTitleCard(), scene, ending),
    aspect: '9:16',
  });
  await openAssembler(page, t);
  await captureScreen(page, 'assembler-vertical');
  await getButton(page, t('assembler.export')).tap();
  await captureScreen(page, 'export-cartoon');
  await page.getByRole('radio', { name: t('export.scope.scene') }).tap();
  await startExport(page, { resolution: 480 });
  await waitForExport(page);
  await captureScreen(page, 'export-success-vertical');
});

test('export', async ({ page, t }) => {
  await openStoredProject(page, buildPicnic());
  await openExport(page);
  await page.getByRole('radio', { name: 'PNG' }).tap();
  await captureScreen(page, 'export-png');
  await page.getByRole('radio', { name: 'GIF' }).tap();
  await captureScreen(page, 'export-gif');
  await page.getByRole('radio', { name: 'MP4' }).tap();
  await captureScreen(page, 'export-options');

  await startExport(page);
  await expect
    .poll(
      async () =>
        Number(
          await page
            .getByRole('progressbar', { name: t('export.progress.title') })
            .getAttribute('aria-valuenow'),
        ),
      { timeout: 90_000 },
    )
    .toBeGreaterThan(25);
  await captureScreen(page, 'export-progress');
  await getButton(page, t('common.cancel')).tap();

  await page.evaluate(() => {
    window.bobbinPreview.videoEncoder.maxSideLength = 1000;
  });
  await startExport(page);
  await captureScreen(page, 'export-failure');
  await page.evaluate(() => window.bobbinPreview.fileSystem.setFreeBytes(1e6));
  await getButton(page, t('export.failure.changeOptions')).tap();
  await captureScreen(page, 'export-no-storage');
});

test('films', async ({ page, t }) => {
  const title = 'The Big Picnic';
  await openStoredProject(page, buildPicnic(12));
  await exportScene(page, { format: 'gif', resolution: 480 });
  await exportScene(page, { format: 'png', resolution: 480 });
  await openExport(page);
  await startExport(page);
  await waitForExport(page);
  await captureScreen(page, 'export-success');
  await getButton(page, t('common.close')).tap();
  await openFilms(page);
  await captureScreen(page, 'films-list');
  await getButton(page, t('films.menu', { title })).first().tap();
  await captureScreen(page, 'films-menu');
  await getButton(page, t('common.delete')).tap();
  await expect(page.getByText(t('films.delete.message'))).toBeVisible();
  await captureScreen(page, 'films-delete');
  await getButton(page, t('common.cancel')).tap();

  await page.getByRole('button', { name: 'PNG' }).tap();
  await captureScreen(page, 'film-player-png');
  await page.evaluate(() => {
    window.bobbinPreview.permissions.statuses.gallery = 'blocked';
  });
  await getButton(page, t('films.saveToGallery')).tap();
  await captureScreen(page, 'film-player-gallery-denied');
});

test('film download', async ({ page, memoryServer, t }) => {
  const title = 'The Big Picnic';
  await openAppOnServer(page, memoryServer.url);
  await openStoredProject(page, buildPicnic(12));
  await exportScene(page, { resolution: 480 });
  await openFilms(page);
  await signIn(page, memoryServer.url, 'robin@example.com');
  await tapButton(page, t('account.addWork.submit', { count: 2 }));
  await goBack(page);
  await tapButton(page, t('films.menu', { title }));
  await tapButton(page, t('films.removeDownload'));
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureScreen(page, 'films-remote');

  const route = 'GET /media';
  memoryServer.backend.faults = [
    { kind: 'internalError', route, count: 1 },
    { kind: 'timeout', route },
  ];
  await tapButton(page, t('films.play', { title }));
  await expect(page.getByText(t('films.downloadFailed'))).toBeVisible();
  await captureScreen(page, 'films-download-failed');
  await tapButton(page, t('films.play', { title }));
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'films-downloading');
});

test('paywall', async ({ page, t }) => {
  await openStoredProject(page, buildPicnic(144, 'pickle'));
  await openExport(page);
  await startExport(page);
  await captureScreen(page, 'paywall-pro-items');
  await getButton(page, t('paywall.privacy')).tap();
  await captureScreen(page, 'legal-privacy');
  await getButton(page, t('common.back')).tap();
  await getButton(page, t('common.close')).tap();
  await captureScreen(page, 'export-pro-items');

  async function reopenPaywall(switches) {
    await page.evaluate(values => {
      Object.assign(window.bobbinPreview.billing, values);
    }, switches);
    await getButton(page, t('export.removeWatermark')).tap();
  }
  await reopenPaywall({});
  await captureScreen(page, 'paywall-plans');
  await getButton(page, t('common.close')).tap();
  await reopenPaywall({ shouldFailPrices: true });
  await captureScreen(page, 'paywall-loading');
  await expect(getButton(page, t('paywall.tryAgain'))).toBeVisible();
  await captureScreen(page, 'paywall-failed');
  await getButton(page, t('common.close')).tap();
  await reopenPaywall({ isStoreAvailable: false });
  await captureScreen(page, 'paywall-unavailable');
});
