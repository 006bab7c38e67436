import { createHash } from 'node:crypto';
import type { Page } from '@playwright/test';
import type { Character } from '../../src/project/schema/character';
import type { Project } from '../../src/project/schema/project';
import { buildStickFigure } from '../builders/stick-figure';
import { getButton, getTranslator } from './controls';
import { chooseAddOption } from './editor-flows';
import { seedProjects } from './seed-projects';

/** Stores the bitmap of a stick figure in the open app, and returns its rigged character. */
export function seedStickFigure(
  page: Page,
  name: string,
  color: string,
): Promise<Character> {
  return buildStickFigure(name, color, async png => {
    const mediaKey = createHash('sha256').update(png).digest('hex');
    await page.evaluate(
      async ({ filePath, bytes }) => {
        const { fileSystem } = window.bobbinPreview;
        await fileSystem.createDirectory('/documents/media');
        await fileSystem.writeBytes(filePath, new Uint8Array(bytes));
      },
      { filePath: `/documents/media/${mediaKey}.png`, bytes: [...png] },
    );
    return { mediaKey, type: 'png', byteLength: png.length };
  });
}

/** Stores `projects`, opens the first one and goes to My Characters. */
export async function openMyCharacters(
  page: Page,
  projects: Project[],
): Promise<void> {
  const t = await getTranslator(page);
  await seedProjects(page, projects);
  await page.reload();
  await page.getByText(projects[0].title, { exact: true }).tap();
  await chooseAddOption(page, t('add.puppet'));
  await getButton(page, t('puppetLibrary.filter.mine')).tap();
}
