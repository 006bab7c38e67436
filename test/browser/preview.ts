import type { Page } from '@playwright/test';
import type { PreviewServices } from '../../dev/preview/create-preview-services';

/**
 * Loads the app. `configure` runs in the page before the app mounts, on this load and on each
 * reload, so it cannot refer to the test's variables.
 */
export async function openApp(
  page: Page,
  configure?: (services: PreviewServices) => unknown,
): Promise<void> {
  if (configure) {
    await page.addInitScript(`window.configureBobbinPreview = ${configure}`);
  }
  await page.goto('/');
  await page.waitForFunction(() => 'bobbinPreview' in window);
}

/** Returns the paths of all files below `directory`, which starts with /documents or /cache. */
export function listPreviewFiles(
  page: Page,
  directory = '',
): Promise<string[]> {
  return page.evaluate(
    path => window.bobbinPreview.fileSystem.listFilePaths(path),
    directory,
  );
}

export async function readPreviewFile(
  page: Page,
  filePath: string,
): Promise<Buffer> {
  const bytes = await page.evaluate(
    path => window.bobbinPreview.fileSystem.readBytes(path),
    filePath,
  );
  return Buffer.from(bytes);
}

/** Changes React Native's `AppState`, as leaving the app or returning to it does. */
export async function setAppState(
  page: Page,
  appState: 'active' | 'background',
): Promise<void> {
  await page.evaluate(
    value => {
      Object.defineProperty(document, 'visibilityState', {
        value,
        configurable: true,
      });
      document.dispatchEvent(new Event('visibilitychange'));
    },
    appState === 'active' ? 'visible' : 'hidden',
  );
}

/** Resolves once the page has presented a frame that started after this call. */
export async function waitForFrame(page: Page): Promise<void> {
  await page.evaluate(
    () =>
      new Promise(resolve =>
        requestAnimationFrame(() => requestAnimationFrame(resolve)),
      ),
  );
}
