import sharp from 'sharp';
import { createCharacterLayer } from '../../src/project/create-node';
import type { Character } from '../../src/project/schema/character';
import type { MediaReference } from '../../src/project/schema/media';
import { getRestTip } from '../../src/rig/forward-kinematics';
import { buildBiped } from './biped';
import { buildCharacter } from './scenes';

const BOUNDS = { x: -200, y: -300, width: 400, height: 480 };

/** Builds a rigged character whose skinned layer is stored by `storePng`. The second layer is blank. */
export async function buildStickFigure(
  name: string,
  color: string,
  storePng: (png: Buffer) => Promise<MediaReference>,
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
  const bitmap = { file: await storePng(png), bounds: BOUNDS };
  return buildCharacter(bones, {
    name,
    layers: [
      { ...createCharacterLayer('Body'), binding: 'skinned', bitmap },
      createCharacterLayer('Blank'),
    ],
  });
}
