// Usage: npm run bake:artwork [selector...]
// A selector is an item id, a category directory or "icons". No selector bakes everything.
import { chromium } from '@playwright/test';
import { createLaunchOptions } from '../../test/browser/chromium';
import { bakeIcons } from './bake/bake-icons';
import { writeIndex, writeItem } from './bake/output';
import { createRasterizer } from './bake/rasterizer';
import { loadItems, type Item } from './bake/sources';

const ICONS_SELECTOR = 'icons';

function getItemSelectors({ id, category }: Item): string[] {
  return [id, category.directory];
}

async function bakeArtwork(selectors: readonly string[]): Promise<void> {
  const items = await loadItems();
  const validSelectors = new Set([
    ICONS_SELECTOR,
    ...items.flatMap(getItemSelectors),
  ]);
  const unknownSelector = selectors.find(
    selector => !validSelectors.has(selector),
  );
  if (unknownSelector !== undefined) {
    throw new Error(
      `selector "${unknownSelector}" is not one of: ${[...validSelectors].join(', ')}`,
    );
  }
  const isSelected = (selector: string): boolean =>
    selectors.length === 0 || selectors.includes(selector);

  const browser = await chromium.launch({
    ...createLaunchOptions(),
    args: ['--disable-gpu'],
  });
  try {
    const renderPng = await createRasterizer(await browser.newPage());
    for (const item of items.filter(candidate =>
      getItemSelectors(candidate).some(isSelected),
    )) {
      const { id, category, source } = item;
      console.log(`Baking ${category.directory}/${id}`);
      await writeItem(item, await category.bakeItem(renderPng, source, id));
      await writeIndex(category, items);
    }
    if (isSelected(ICONS_SELECTOR)) {
      console.log('Baking icons');
      await bakeIcons(renderPng);
    }
  } finally {
    await browser.close();
  }
}

bakeArtwork(process.argv.slice(2)).catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
