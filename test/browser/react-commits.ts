import type { Page } from '@playwright/test';

/** Counts commits through the hook that React offers to its developer tools. Call it before the app loads. */
export async function installCommitCounter(page: Page): Promise<void> {
  await page.addInitScript(`
    window.reactCommitCount = 0;
    window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
      supportsFiber: true,
      inject: () => 1,
      onCommitFiberRoot: () => window.reactCommitCount++,
    };
  `);
}

export function getCommitCount(page: Page): Promise<number> {
  return page.evaluate('window.reactCommitCount');
}
