import { expect, type Page } from '@playwright/test';
import type { Project } from '../../src/project/schema/project';
import { getTranslator } from './controls';

type ProjectOptions = Partial<Pick<Project, 'aspect' | 'fps' | 'title'>>;

/** Opens New Project from Home and fills in the form. */
export async function fillNewProjectForm(
  page: Page,
  { aspect, fps, title }: ProjectOptions = {},
): Promise<void> {
  const t = await getTranslator(page);
  await page
    .getByRole('button', { name: t('home.newProject'), exact: true })
    .tap();
  if (title !== undefined) {
    await page
      .getByRole('textbox', { name: t('newProject.titleLabel') })
      .fill(title);
  }
  if (aspect) {
    await page.getByRole('radio', { name: aspect }).tap();
  }
  if (fps) {
    await page.getByRole('radio', { name: t('newProject.fps', { fps }) }).tap();
  }
}

/** Adds a puppet from the open Puppet Library, and ends in the editor. */
export async function addLibraryPuppet(
  page: Page,
  name: string,
): Promise<void> {
  const t = await getTranslator(page);
  await page.getByRole('radio', { name }).tap();
  const addButton = page.getByRole('button', {
    name: t('puppetLibrary.add', { name }),
  });
  await addButton.tap();
  await expect(addButton).toBeHidden();
}

/** Starts on Home and ends in the editor, with one puppet on the stage. */
export async function createPuppetProject(
  page: Page,
  {
    puppetName = 'Juniper',
    ...options
  }: ProjectOptions & { puppetName?: string } = {},
): Promise<void> {
  const t = await getTranslator(page);
  await fillNewProjectForm(page, options);
  await page.getByRole('button', { name: t('puppetLibrary.title') }).tap();
  await addLibraryPuppet(page, puppetName);
}

/** Starts on Home and ends on the empty canvas of a new character. */
export async function createDrawingProject(
  page: Page,
  options: ProjectOptions = {},
): Promise<void> {
  const t = await getTranslator(page);
  await fillNewProjectForm(page, options);
  const drawButton = page.getByRole('button', {
    name: t('newProject.drawDetail'),
  });
  await drawButton.tap();
  await expect(drawButton).toBeHidden();
}
