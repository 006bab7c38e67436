import { createHash } from 'node:crypto';
import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { createCharacterLayer } from '../../src/project/create-node';
import type { Character } from '../../src/project/schema/character';
import type { Project } from '../../src/project/schema/project';
import { getRestTip } from '../../src/rig/forward-kinematics';
import { buildBiped } from '../builders/biped';
import { buildCharacter } from '../builders/scenes';
import { chooseAddOption, getButton } from './editor-flows';
import { getTranslator } from './project-flows';
import { seedProjects } from './seed-projects';

const BOUNDS = { x: -200, y: -300, width: 400, height: 480 };

/** Stores the bitmap of a stick figure in the open app, and returns its rigged character. The second layer is blank. */
export async function seedStickFigure(
  page: Page,
  name: string,
  color: string,
): Promise<Character> {
  const bones = buildBiped();
  const path = bones
    .map(
      bone =>
        `M${bone.x} ${bone.y}L${getRestTip(bone).x} ${getRestTip(bone).y}`,
    )
    .join('');
  const svg = `<svg viewBox="${Object.values(BOUNDS).join(' ')}" fill="${color}" stroke="${color}" stroke-width="36" stroke-linecap="round">
    <path d="${path}M-60 -110H60L30 0H-30Z"/><circle cy="-210" r="50"/></svg>`;
  const png = await sharp(Buffer.from(svg)).png().toBuffer();
  const mediaKey = createHash('sha256').update(png).digest('hex');
  await page.evaluate(
    ({ filePath, bytes }) =>
      window.bobbinPreview.fileSystem.writeBytes(
        filePath,
        new Uint8Array(bytes),
      ),
    { filePath: `/documents/media/${mediaKey}.png`, bytes: [...png] },
  );
  const bitmap = {
    file: { mediaKey, type: 'png' as const, byteLength: png.length },
    bounds: BOUNDS,
  };
  return buildCharacter(bones, {
    name,
    layers: [
      { ...createCharacterLayer('Body'), binding: 'skinned', bitmap },
      createCharacterLayer('Blank'),
    ],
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
