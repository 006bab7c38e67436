import { randomUUID } from 'node:crypto';
import { expect, type Locator, type Page } from '@playwright/test';
import type { BadgeKind } from '../../src/screens/home/projects/useBadgeKind';
import { buildEmptyProject } from '../builders/stored-projects';
import { getButton, getTranslator, goBack, tapButton } from './controls';
import { openApp } from './preview';
import { seedProjects } from './seed-projects';
import { longPressElement } from './touch';

export function createUniqueEmail(): string {
  return `${randomUUID()}@example.com`;
}

export async function openAppOnServer(
  page: Page,
  serverUrl: string,
): Promise<void> {
  await page.addInitScript(url => {
    window.configureBobbinPreview = services =>
      Object.assign(services, { serverUrl: url });
  }, serverUrl);
  await openApp(page);
}

export async function fetchVerificationCode(
  serverUrl: string,
  email: string,
): Promise<string> {
  const response = await fetch(
    `${serverUrl}/dev/verification-code?${new URLSearchParams({ email })}`,
  );
  return (await response.json()).code;
}

/** Starts on the email step. */
export async function submitEmail(page: Page, email: string): Promise<void> {
  const t = await getTranslator(page);
  await page
    .getByRole('textbox', { name: t('signIn.email.label') })
    .fill(email);
  await tapButton(page, t('signIn.email.submit'));
}

export async function enterCode(page: Page, code: string): Promise<void> {
  const t = await getTranslator(page);
  await page.getByRole('textbox', { name: t('signIn.code.label') }).fill(code);
}

/** Starts on Home. */
export async function openSignIn(page: Page): Promise<void> {
  const t = await getTranslator(page);
  await tapButton(page, t('home.settings'));
  await tapButton(page, t('settings.signInDetail'));
}

/** Starts on Home, and ends in Settings or on the offer to add the device's work. */
export async function signIn(
  page: Page,
  serverUrl: string,
  email: string,
): Promise<void> {
  await openSignIn(page);
  await submitEmail(page, email);
  await expect(page.getByText(email)).toBeVisible();
  await enterCode(page, await fetchVerificationCode(serverUrl, email));
}

/** Starts and ends on Home, on a device without work of its own. */
export async function signInAndReturnHome(
  page: Page,
  serverUrl: string,
  email: string,
): Promise<void> {
  const t = await getTranslator(page);
  await signIn(page, serverUrl, email);
  await expect(page.getByText(t('settings.signedIn'))).toBeVisible();
  await goBack(page);
}

export async function getSyncBadge(
  page: Page,
  title: string,
  kind: BadgeKind,
): Promise<Locator> {
  const t = await getTranslator(page);
  return getButton(
    page,
    t('sync.badge.label', { title, status: t(`sync.badge.${kind}`) }),
  );
}

/** Starts on Home, and chooses an action of the project's menu. */
async function chooseProjectAction(
  page: Page,
  title: string,
  label: string,
): Promise<void> {
  await longPressElement(page.getByText(title, { exact: true }));
  await tapButton(page, label);
  await expect(
    getButton(page, (await getTranslator(page))('common.cancel')),
  ).toBeVisible();
}

export async function renameProject(
  page: Page,
  title: string,
  newTitle: string,
): Promise<void> {
  const t = await getTranslator(page);
  await chooseProjectAction(page, title, t('common.rename'));
  await page.getByRole('textbox').fill(newTitle);
  await tapButton(page, t('common.save'));
  await expect(page.getByRole('dialog')).toBeHidden();
}

export async function deleteProject(page: Page, title: string): Promise<void> {
  const t = await getTranslator(page);
  await chooseProjectAction(page, title, t('common.delete'));
  await tapButton(page, t('common.delete'));
  await expect(page.getByRole('dialog')).toBeHidden();
}

export function getWrongCode(code: string): string {
  return code === '482915' ? '482916' : '482915';
}

/** Opens the app as a guest with one empty project per title. */
export async function openAppWithProjects(
  page: Page,
  serverUrl: string,
  titles: string[],
): Promise<void> {
  await openAppOnServer(page, serverUrl);
  await seedProjects(
    page,
    titles.map(title => buildEmptyProject(title)),
  );
  await page.reload();
}

/** Opens the app on Home, signed in and with one synced project. */
export async function openSyncedApp(
  page: Page,
  serverUrl: string,
  email: string,
  title: string,
): Promise<void> {
  const t = await getTranslator(page);
  await openAppWithProjects(page, serverUrl, [title]);
  await signIn(page, serverUrl, email);
  await tapButton(page, t('account.addWork.submit', { count: 1 }));
  await goBack(page);
  await expect(await getSyncBadge(page, title, 'synced')).toBeVisible();
}
