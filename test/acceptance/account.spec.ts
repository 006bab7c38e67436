import { listAccessibilityFaults } from '../browser/accessibility';
import {
  deleteProject,
  enterCode,
  fetchVerificationCode,
  getSyncBadge,
  getWrongCode,
  openAppOnServer,
  openAppWithProjects,
  openSignIn,
  openSyncedApp,
  renameProject,
  signIn,
  submitEmail,
} from '../browser/account-flows';
import { goBack, tapButton } from '../browser/controls';
import { setFreeBytes } from '../browser/device-state';
import { openApp } from '../browser/preview';
import { expect, test } from '../browser/server-fixtures';

const EMAIL = 'robin@example.com';

test('a wrong code is reported, and a pasted code then signs in', async ({
  page,
  memoryServer,
  t,
}) => {
  await openAppOnServer(page, memoryServer.url);
  await openSignIn(page);
  await submitEmail(page, ' Robin@Example.com ');
  await expect(page.getByText(EMAIL)).toBeVisible();
  const code = await fetchVerificationCode(memoryServer.url, EMAIL);

  await enterCode(page, getWrongCode(code));
  await expect(page.getByRole('alert')).toHaveText(
    t('signIn.error.invalidCode'),
  );
  await expect(page.getByRole('textbox')).toHaveValue(getWrongCode(code));

  await page.keyboard.insertText(`${code.slice(0, 3)}-${code.slice(3)}`);
  await expect(page.getByText(t('sync.status.synced'))).toBeVisible();
});

test('an expired code is replaced once the countdown has ended', async ({
  page,
  memoryServer,
  t,
}) => {
  await openAppOnServer(page, memoryServer.url);
  await openSignIn(page);
  await submitEmail(page, EMAIL);
  await expect(
    page.getByText(t('signIn.code.resendIn', { time: '' })),
  ).toBeVisible();
  memoryServer.backend.authenticator.challengesByEmail.get(EMAIL)!.sentAtMs = 0;
  await page.clock.setSystemTime(Date.now() + 60_000);
  await enterCode(page, await fetchVerificationCode(memoryServer.url, EMAIL));
  await expect(page.getByRole('alert')).toHaveText(
    t('signIn.error.expiredCode'),
  );

  await tapButton(page, t('signIn.code.resend'));
  await expect(page.getByRole('textbox')).toHaveValue('');
  await enterCode(page, await fetchVerificationCode(memoryServer.url, EMAIL));
  await expect(page.getByText(t('settings.signedIn'))).toBeVisible();
});

test('a request that times out leaves a guest who can retry', async ({
  page,
  memoryServer,
  t,
}) => {
  await fetch(`${memoryServer.url}/dev/faults`, {
    method: 'PUT',
    body: JSON.stringify([{ kind: 'timeout', count: 1 }]),
  });
  await openAppOnServer(page, memoryServer.url);
  await openSignIn(page);
  await submitEmail(page, EMAIL);
  await expect(page.getByRole('alert')).toHaveText(
    t('account.error.unreachable'),
  );
  await tapButton(page, t('common.retry'));
  await expect(page.getByText(t('signIn.code.title'))).toBeVisible();
});

test('a build without a server says that accounts are unavailable', async ({
  page,
  t,
}) => {
  await openApp(page, services => Object.assign(services, { serverUrl: null }));
  await tapButton(page, t('home.empty.signIn'));
  await expect(page.getByText(t('signIn.unavailable.title'))).toBeVisible();
});

test('only the selected guest work joins the account', async ({
  page,
  memoryServer,
  t,
}) => {
  await openAppWithProjects(page, memoryServer.url, ['Picnic', 'Private']);
  await signIn(page, memoryServer.url, EMAIL);
  await page.getByRole('checkbox', { name: 'Private', checked: true }).tap();
  await tapButton(page, t('account.addWork.submit', { count: 1 }));
  await expect(page.getByText(t('sync.status.synced'))).toBeVisible();
  const { projects } =
    memoryServer.backend.authenticator.accountsByEmail.get(EMAIL)!.data;
  expect([...projects.values()]).toMatchObject([{ title: 'Picnic' }]);
});

test('a full account is explained on the badge, which offers Retry', async ({
  page,
  memoryServer,
  t,
}) => {
  await openSyncedApp(page, memoryServer.url, EMAIL, 'Picnic');
  const account =
    memoryServer.backend.authenticator.accountsByEmail.get(EMAIL)!;
  account.data.media.clear();
  account.quotaBytes = 0;
  await renameProject(page, 'Picnic', 'Moon');
  await (await getSyncBadge(page, 'Moon', 'error')).tap();
  await expect(page.getByText(t('sync.failure.accountFull'))).toBeVisible();
  account.quotaBytes = 1e9;
  await tapButton(page, t('common.retry'));
  await expect(await getSyncBadge(page, 'Moon', 'synced')).toBeVisible();
});

test('sign-out can remove the synced work', async ({
  page,
  memoryServer,
  t,
}) => {
  await openSyncedApp(page, memoryServer.url, EMAIL, 'Picnic');
  await tapButton(page, t('home.settings'));
  await tapButton(page, t('account.signOut'));
  await page.getByRole('switch', { name: t('account.signOut.remove') }).tap();
  await tapButton(page, t('account.signOut'));
  await goBack(page);
  await expect(page.getByText(t('home.empty.signIn'))).toBeVisible();
});

test('deleting the account keeps the work as a guest’s', async ({
  page,
  memoryServer,
  t,
}) => {
  await openSyncedApp(page, memoryServer.url, EMAIL, 'Picnic');
  await tapButton(page, t('home.settings'));
  await tapButton(page, t('account.delete'));
  await tapButton(page, t('account.download.confirm'));
  await expect(page.getByText(t('account.delete.title'))).toBeVisible();
  await tapButton(page, t('account.delete'));
  await expect(page.getByText(t('account.delete.done'))).toBeVisible();
  await page.reload();
  await expect(page.getByText(t('sync.account.guest'))).toBeVisible();
  await expect(page.getByText('Picnic')).toBeVisible();
  expect(memoryServer.backend.authenticator.accountsByEmail.size).toBe(0);
});

test('a deleted project is restored from Settings', async ({
  page,
  memoryServer,
  t,
}) => {
  await openAppWithProjects(page, memoryServer.url, ['Picnic']);
  await deleteProject(page, 'Picnic');
  await tapButton(page, t('home.settings'));
  await tapButton(page, t('deleted.title'));
  await tapButton(page, t('deleted.restoreLabel', { title: 'Picnic' }));
  await expect(page.getByText(t('deleted.emptyTitle'))).toBeVisible();
  await page.reload();
  await expect(page.getByText('Picnic')).toBeVisible();
});

test('deleting projects for good frees a full disk', async ({
  page,
  memoryServer,
  t,
}) => {
  await openAppWithProjects(page, memoryServer.url, ['Picnic', 'Moon']);
  await expect(page.getByText('Picnic')).toBeVisible();
  await setFreeBytes(page, 0);
  await deleteProject(page, 'Picnic');
  await deleteProject(page, 'Moon');
  await tapButton(page, t('home.settings'));
  await tapButton(page, t('deleted.title'));
  await tapButton(page, t('deleted.purgeAll'));
  await page
    .getByRole('dialog')
    .getByRole('button', { name: t('common.delete') })
    .tap();
  await expect
    .poll(() =>
      page.evaluate(() =>
        window.bobbinPreview.fileSystem.listFilePaths('/documents/media'),
      ),
    )
    .toEqual([]);
});

test('Settings shows the 10 GiB quota as 10 GB', async ({
  page,
  memoryServer,
  t,
}) => {
  await openSyncedApp(page, memoryServer.url, EMAIL, 'Picnic');
  await tapButton(page, t('home.settings'));
  await expect(page.getByText('of 10 GB')).toBeVisible();
});

test('preferences last across a restart', async ({ page, t }) => {
  await openApp(page);
  await tapButton(page, t('home.settings'));
  await page.getByRole('radio', { name: t('settings.theme.light') }).tap();
  await page.getByRole('switch', { name: t('settings.haptics') }).tap();
  await tapButton(page, t('settings.language'));
  await tapButton(page, 'Deutsch');
  await tapButton(page, 'Zurück');
  await expect(page.getByText('Gast')).toBeVisible();
  await page.reload();
  await tapButton(page, 'Einstellungen');
  await expect(page.getByRole('radio', { name: 'Hell' })).toBeChecked();
  await expect(page.getByRole('switch', { name: 'Haptik' })).not.toBeChecked();
});

test('every control of the signed-in Settings has a role, a label and a 44 px target', async ({
  page,
  memoryServer,
  t,
}) => {
  await openAppOnServer(page, memoryServer.url);
  await signIn(page, memoryServer.url, EMAIL);
  await expect(page.getByText(t('sync.status.synced'))).toBeVisible();
  expect(await listAccessibilityFaults(page)).toEqual([]);
});
