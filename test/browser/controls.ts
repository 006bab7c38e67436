import type { Locator, Page } from '@playwright/test';
import { createI18n } from '../../src/i18n/create-i18n';
import { resolveLanguage } from '../../src/i18n/language';

/** Returns the app's `t` function for the page's language. */
export async function getTranslator(page: Page) {
  const locale = await page.evaluate(() => navigator.language);
  return createI18n(resolveLanguage(locale)).t;
}

export function getButton(page: Page, name: string): Locator {
  return page.getByRole('button', { name, exact: true });
}

/** Taps the button of the topmost screen or dialog. */
export function tapButton(page: Page, name: string): Promise<void> {
  return page.getByRole('button', { name }).last().tap();
}

export async function goBack(page: Page): Promise<void> {
  const t = await getTranslator(page);
  await getButton(page, t('common.back')).tap();
}
