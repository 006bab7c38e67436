import { existsSync } from 'node:fs';
import { mkdir, readdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import {
  MODULE_NAME,
  writeGeneratedModule,
} from '../../support/write-generated-module';
import { BitmapFile } from './bitmaps';
import type { Category } from './categories';
import type { Item } from './sources';

const PROJECT_DIRECTORY = path.join(__dirname, '../../..');
const SCRIPT_NAME = 'bake:artwork';

export function getProjectPath(...segments: string[]): string {
  return path.join(PROJECT_DIRECTORY, ...segments);
}

export async function writeOutputFile(
  filePath: string,
  data: string | Buffer,
): Promise<void> {
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(filePath, data);
}

function getItemDirectory({ category, id }: Item): string {
  return getProjectPath('assets', category.directory, id);
}

/** Writes the bitmaps in `bakedItem` and a module that exports it, and removes the item's other bitmaps. */
export async function writeItem(item: Item, bakedItem: object): Promise<void> {
  const outputDirectory = getItemDirectory(item);
  const bitmaps = new Map<string, Buffer>();
  const json = JSON.stringify(bakedItem, (_key, value: unknown) => {
    if (value instanceof BitmapFile) {
      bitmaps.set(value.fileName, value.data);
      return value.fileName;
    }
    return value;
  });
  // The assertions let the compiler check the module against the catalog types.
  const expression = json
    .replace(/"([\w-]+\.webp)"/g, "require('./$1') as number")
    .replace(/"(kind|role)":"\w+"/g, '$& as const');

  for (const [fileName, data] of bitmaps) {
    await writeOutputFile(path.join(outputDirectory, fileName), data);
  }
  await writeGeneratedModule(
    outputDirectory,
    SCRIPT_NAME,
    `export default ${expression};`,
  );
  for (const fileName of await readdir(outputDirectory)) {
    if (fileName.endsWith('.webp') && !bitmaps.has(fileName)) {
      await rm(path.join(outputDirectory, fileName));
    }
  }
}

function convertToCamelCase(id: string): string {
  return id.replace(/-(\w)/g, (_match, letter: string) => letter.toUpperCase());
}

/** Writes the module that lists the baked members of `items` that belong to `category`. */
export async function writeIndex(
  category: Category,
  items: readonly Item[],
): Promise<void> {
  const ids = items
    .filter(
      item => item.category === category && existsSync(getItemDirectory(item)),
    )
    .map(({ id }) => id);
  const imports = ids.map(
    id => `import ${convertToCamelCase(id)} from './${id}/${MODULE_NAME}';`,
  );
  const names = ids.map(convertToCamelCase).join();
  const expression =
    category.indexFormat === 'array' ? `[${names}]` : `{${names}}`;
  await writeGeneratedModule(
    getProjectPath('assets', category.directory),
    SCRIPT_NAME,
    `${imports.join('\n')}\n\nexport default ${expression};`,
  );
}
