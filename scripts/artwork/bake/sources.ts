import { readdir } from 'node:fs/promises';
import path from 'node:path';
import type { ItemSource } from '../source-types';
import { CATEGORIES, type Category } from './categories';

export interface Item {
  id: string;
  category: Category;
  source: ItemSource;
}

async function loadCategoryItems(category: Category): Promise<Item[]> {
  const sourceDirectory = path.join(__dirname, '..', category.directory);
  const fileNames = await readdir(sourceDirectory);
  const items = fileNames
    .filter(fileName => fileName.endsWith('.ts'))
    .sort()
    .map((fileName): Item => ({
      id: path.basename(fileName, '.ts'),
      category,
      source: require(path.join(sourceDirectory, fileName)).default,
    }));
  const getOrder = ({ source }: Item): number =>
    source.order ?? Number.MAX_SAFE_INTEGER;
  return items.sort((first, second) => getOrder(first) - getOrder(second));
}

/** Returns one item for each source file, in display order within each category. */
export async function loadItems(): Promise<Item[]> {
  return (await Promise.all(CATEGORIES.map(loadCategoryItems))).flat();
}
