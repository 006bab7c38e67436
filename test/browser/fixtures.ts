import { test as base, expect, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import type { EdgeInsets } from 'react-native-safe-area-context';
import { createI18n } from '../../src/i18n/create-i18n';
import { resolveLanguage } from '../../src/i18n/language';
import { collectPageErrors } from './page-errors';

export interface DeviceOptions {
  /** The parts of the viewport under the status bar, the notch and the home indicator. */
  safeAreaInsets: Partial<EdgeInsets>;
}

interface Fixtures {
  /** The test fails unless this is empty at its end. Remove an expected error with `splice`. */
  pageErrors: string[];
  /** A page with its own storage, as on another device. */
  secondPage: Page;
  /** Translates into the language of the browser's locale. */
  t: TFunction;
}

export const test = base.extend<DeviceOptions & Fixtures>({
  safeAreaInsets: [{}, { option: true }],
  page: async ({ context, page, safeAreaInsets }, provide) => {
    const session = await context.newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', {
      insets: safeAreaInsets,
    });
    await provide(page);
  },
  pageErrors: [
    async ({ context }, provide) => {
      const errors: string[] = [];
      collectPageErrors(context, errors);
      await provide(errors);
      expect(errors, 'page errors and console warnings').toEqual([]);
    },
    { auto: true },
  ],
  secondPage: async ({ browser, pageErrors }, provide) => {
    const context = await browser.newContext();
    collectPageErrors(context, pageErrors);
    await provide(await context.newPage());
    await context.close();
  },
  t: ({ locale }, provide) =>
    provide(createI18n(resolveLanguage(locale ?? 'en')).t),
});

export { expect };
