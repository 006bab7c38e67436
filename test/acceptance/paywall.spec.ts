import '../browser/register-assets';
import { listAccessibilityFaults } from '../browser/accessibility';
import { getButton } from '../browser/controls';
import { setOnline } from '../browser/device-state';
import { openStoredProject } from '../browser/editor-flows';
import {
  grantPro,
  openExport,
  startExport,
  waitForExport,
} from '../browser/export-flows';
import { expect, test } from '../browser/fixtures';
import { openApp } from '../browser/preview';
import { fillNewProjectForm } from '../browser/project-flows';
import {
  buildCartoon,
  buildColorScene,
  buildDanceScene,
} from '../builders/cartoons';

const TRIAL_LABEL = 'Start 1-Week Free Trial';

function getProBanner(page) {
  return page.getByRole('button', { name: 'Bobbin Pro' });
}

function getPriceRequestTimes(page) {
  return page.evaluate(() => window.bobbinPreview.billing.priceRequestTimes);
}

async function enableBillingSwitch(page, name) {
  await page.keyboard.press('Alt+KeyB');
  await page.getByRole('switch', { name }).tap();
  await getButton(page, 'Close panel').tap();
}

test('check 11: prices retry 3 times, and Try again loads them once online', async ({
  page,
}) => {
  await openApp(page);
  await expect(getProBanner(page)).toBeVisible();
  await setOnline(page, false);
  await getProBanner(page).tap();
  await expect(
    page.getByRole('progressbar', { name: 'Loading prices' }),
  ).toBeVisible();
  await expect(getButton(page, TRIAL_LABEL)).toBeDisabled();

  await expect(getButton(page, 'Try again')).toBeVisible({ timeout: 40_000 });
  expect(await getPriceRequestTimes(page)).toHaveLength(4);

  await setOnline(page, true);
  await getButton(page, 'Try again').tap();
  await expect(
    page.getByRole('radio', { name: 'Yearly, $29.99' }),
  ).toBeChecked();
  await expect(
    page.getByRole('radio', { name: 'Monthly, $4.99' }),
  ).toBeVisible();
});

test('without a store the Paywall says so and offers no retry', async ({
  page,
}) => {
  await openApp(page);
  await enableBillingSwitch(page, 'No store');
  await getProBanner(page).tap();
  await expect(page.getByText('Purchases aren’t available')).toBeVisible();
  await expect(getButton(page, 'Try again')).toBeHidden();
});

test('a refused purchase explains itself and grants nothing', async ({
  page,
}) => {
  await openApp(page);
  await enableBillingSwitch(page, 'Purchases are refused');
  await getProBanner(page).tap();
  await getButton(page, TRIAL_LABEL).tap();
  await expect(page.getByRole('alert')).toContainText('declined');
  await getButton(page, 'Close').tap();
  await expect(getProBanner(page)).toBeVisible();
});

test('Restore says so if the store has no subscription', async ({ page }) => {
  await openApp(page);
  await getProBanner(page).tap();
  await getButton(page, 'Restore').tap();
  await expect(page.getByRole('alert')).toContainText(
    'no subscription to restore',
  );
});

test('Restore grants Pro if the store has a subscription', async ({ page }) => {
  await openApp(page);
  await getProBanner(page).tap();

  await grantPro(page);
  await getButton(page, 'Restore').tap();
  await expect(getButton(page, 'Settings')).toBeVisible();
  await expect(getProBanner(page)).toBeHidden();
});

test('Terms opens in the app', async ({ page }) => {
  await openApp(page);
  await getProBanner(page).tap();
  await getButton(page, 'Terms').tap();
  await expect(
    page.getByRole('heading', { name: 'When Pro ends' }),
  ).toBeVisible();
});

test('Privacy opens in the app', async ({ page }) => {
  await openApp(page);
  await getProBanner(page).tap();
  await getButton(page, 'Privacy').tap();
  await expect(page.getByText('Camera images are never saved')).toBeVisible();
});

test('a purchase selects the resolution that opened the Paywall', async ({
  page,
}) => {
  await openStoredProject(page, buildCartoon(buildColorScene('#FFFFFF')));
  await openExport(page);
  await page.getByRole('radio', { name: '1440p' }).tap();
  await getButton(page, TRIAL_LABEL).tap();
  await expect(page.getByRole('radio', { name: '1440p' })).toBeChecked();
});

test('a purchase selects the puppet that opened the Paywall', async ({
  page,
}) => {
  await openApp(page);
  await fillNewProjectForm(page);
  await page.getByRole('button', { name: 'Puppet Library' }).tap();
  await page.getByText('Pickle', { exact: true }).tap();
  await getButton(page, TRIAL_LABEL).tap();
  await expect(page.getByRole('button', { name: 'Add Pickle' })).toBeVisible();
});

test('after Pro lapses, exporting a Pro puppet waits for a purchase', async ({
  page,
}) => {
  await openStoredProject(page, buildCartoon(buildDanceScene(2, 'pickle')));
  await grantPro(page);
  await openExport(page);
  await expect(page.getByRole('radio', { name: '4K, 3840' })).toBeVisible();
  await page.keyboard.press('Alt+KeyB');
  await getButton(page, 'Expire subscription').tap();

  await startExport(page, { resolution: 480 });
  await expect(page.getByRole('alert')).toHaveText(
    'To export this project you need Pro for Pickle.',
  );
  await getButton(page, TRIAL_LABEL).tap();
  await waitForExport(page);
});

test('every control of the loaded plans has a role, a label and a 44 px target', async ({
  page,
}) => {
  await openApp(page);
  await getProBanner(page).tap();
  await page.getByRole('radio', { name: 'Monthly' }).waitFor();
  expect(await listAccessibilityFaults(page)).toEqual([]);
});
