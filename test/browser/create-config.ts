import { resolve } from 'node:path';
import type { PlaywrightTestConfig } from '@playwright/test';
import { createLaunchOptions } from './chromium';

export const PREVIEW_URL = 'http://127.0.0.1:8082';
export const PHONE_CONTEXT_OPTIONS = {
  baseURL: PREVIEW_URL,
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  isMobile: true,
  colorScheme: 'dark',
  locale: 'en-US',
} as const;

export function createPreviewConfig(): PlaywrightTestConfig {
  // Playwright empties its output directory, so each run has its own. Workers inherit the id.
  process.env.PLAYWRIGHT_RUN_ID ??= String(process.pid);
  return {
    testMatch: '**/*.spec.ts',
    outputDir: resolve('build/playwright', process.env.PLAYWRIGHT_RUN_ID),
    globalSetup: resolve('test/browser/build-bundle.ts'),
    reporter: 'list',
    workers: 3,
    forbidOnly: Boolean(process.env.CI),
    timeout: 180_000,
    expect: { timeout: 20_000 },
    use: {
      ...PHONE_CONTEXT_OPTIONS,
      launchOptions: createLaunchOptions(),
      actionTimeout: 30_000,
      screenshot: 'only-on-failure',
    },
    webServer: {
      command: 'npm run dev:preview',
      url: PREVIEW_URL,
      reuseExistingServer: true,
    },
  };
}
