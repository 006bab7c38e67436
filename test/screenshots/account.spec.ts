import {
  deleteProject,
  enterCode,
  fetchVerificationCode,
  getSyncBadge,
  getWrongCode,
  openAppOnServer,
  openSignIn,
  openSyncedApp,
  renameProject,
  signIn,
  signInAndReturnHome,
  submitEmail,
} from '../browser/account-flows';
import { goBack, tapButton } from '../browser/controls';
import { getStage } from '../browser/editor-flows';
import { openApp } from '../browser/preview';
import { createPuppetProject } from '../browser/project-flows';
import { expect, test } from '../browser/server-fixtures';
import { captureScreen } from './capture-screen';

const EMAIL = 'robin@example.com';

test('sign-in', async ({ page, memoryServer, t }) => {
  const { backend, url } = memoryServer;
  await openAppOnServer(page, url);
  await openSignIn(page);
  await captureScreen(page, 'sign-in-email');
  backend.faults = [{ kind: 'lostResponse' }];
  await submitEmail(page, EMAIL);
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'sign-in-unreachable');
  backend.faults = [];
  await tapButton(page, t('common.retry'));
  await captureScreen(page, 'sign-in-rate-limited');
  await tapButton(page, t('signIn.email.hasCode'));
  await enterCode(page, '48');
  await captureScreen(page, 'sign-in-code');

  await page.clock.setSystemTime(Date.now() + 60_000);
  await enterCode(page, getWrongCode(await fetchVerificationCode(url, EMAIL)));
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'sign-in-wrong-code');
  backend.faults = [{ kind: 'timeout' }];
  await tapButton(page, t('signIn.title'));
  await captureScreen(page, 'sign-in-verifying');
});

test('a guest in a build without a server', async ({ page, t }) => {
  await openApp(page, services => Object.assign(services, { serverUrl: null }));
  await openSignIn(page);
  await captureScreen(page, 'sign-in-unavailable');
  await goBack(page);
  await captureScreen(page, 'settings-guest');
  await tapButton(page, t('settings.language'));
  await captureScreen(page, 'settings-language');
  await tapButton(page, t('settings.language.system'));
  await tapButton(page, t('deleted.title'));
  await captureScreen(page, 'recently-deleted-empty');
  await goBack(page);
  await tapButton(page, t('licenses.title'));
  await captureScreen(page, 'licenses-list');
  await tapButton(page, 'FluidR3');
  await captureScreen(page, 'licenses-notice');
});

test('a signed-in subscriber', async ({ page, memoryServer, t }) => {
  await openAppOnServer(page, memoryServer.url);
  await page.evaluate(() => window.bobbinPreview.billing.purchase('yearly'));
  await page.reload();
  for (const options of [
    { title: 'The Big Picnic' },
    { title: 'Bolt on the Moon', puppetName: 'Bolt' },
  ]) {
    await createPuppetProject(page, options);
    await getStage(page);
    await goBack(page);
  }
  await signIn(page, memoryServer.url, EMAIL);
  await expect(page.getByText(t('account.addWork.title'))).toBeVisible();
  await captureScreen(page, 'sign-in-add-work');
  await tapButton(page, t('account.addWork.submit', { count: 2 }));
  await expect(page.getByText(t('sync.status.synced'))).toBeVisible();
  await captureScreen(page, 'settings-signed-in');

  memoryServer.backend.faults = [{ kind: 'internalError' }];
  await tapButton(page, t('sync.now'));
  await captureScreen(page, 'settings-sync-failed');
  memoryServer.backend.faults = [{ kind: 'timeout' }];
  await tapButton(page, t('sync.now'));
  await captureScreen(page, 'settings-syncing');
  await page.evaluate(() => window.bobbinPreview.connectivity.setOnline(false));
  await captureScreen(page, 'settings-offline');

  await tapButton(page, t('account.signOut'));
  await captureScreen(page, 'settings-sign-out');
  await tapButton(page, t('common.cancel'));
  await tapButton(page, t('account.delete'));
  await captureScreen(page, 'settings-download-account');
  await tapButton(page, t('account.download.skip'));
  await expect(page.getByText(t('account.delete.title'))).toBeVisible();
  await captureScreen(page, 'settings-delete-account');
  await tapButton(page, t('common.cancel'));

  await goBack(page);
  await deleteProject(page, 'Bolt on the Moon');
  await deleteProject(page, 'The Big Picnic');
  await tapButton(page, t('home.settings'));
  await tapButton(page, t('deleted.title'));
  await captureScreen(page, 'recently-deleted-list');
  await tapButton(page, t('deleted.purgeLabel', { title: 'Bolt on the Moon' }));
  await captureScreen(page, 'recently-deleted-confirm');
  await tapButton(page, t('common.cancel'));
  await tapButton(page, t('deleted.purgeAll'));
  await captureScreen(page, 'recently-deleted-confirm-all');
});

test('sync badges', async ({ page, secondPage, memoryServer, t }) => {
  const { backend, url } = memoryServer;
  const setOnline = (isOnline: boolean) =>
    page.evaluate(
      value => window.bobbinPreview.connectivity.setOnline(value),
      isOnline,
    );
  await openSyncedApp(page, url, EMAIL, 'Picnic');
  await openAppOnServer(secondPage, url);
  await signInAndReturnHome(secondPage, url, EMAIL);
  await setOnline(false);
  await renameProject(page, 'Picnic', 'Moon');
  await captureScreen(page, 'projects-sync-waiting');

  await renameProject(secondPage, 'Picnic', 'Stars');
  await expect(await getSyncBadge(secondPage, 'Stars', 'synced')).toBeVisible();
  await setOnline(true);
  await (await getSyncBadge(page, 'Moon (conflict copy)', 'conflict')).tap();
  await captureScreen(page, 'projects-sync-conflict');
  await tapButton(page, t('common.close'));

  backend.faults = [{ kind: 'internalError', route: 'PUT /projects' }];
  await expect(page.getByRole('dialog')).toBeHidden();
  await renameProject(page, 'Stars', 'Talent Night');
  const errorBadge = await getSyncBadge(page, 'Talent Night', 'error');
  await expect(errorBadge).toBeVisible();
  await captureScreen(page, 'projects-sync-error');

  backend.authenticator.revokeSessions();
  await (await getSyncBadge(page, 'Talent Night', 'signedOut')).tap();
  await captureScreen(page, 'projects-sync-signed-out');
  await tapButton(page, t('common.close'));
  await tapButton(page, t('home.settings'));
  await captureScreen(page, 'settings-expired');
});
