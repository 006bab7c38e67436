import { getPuppet } from '../../src/catalog/puppets';
import { createTitleCard } from '../../src/project/cartoon-items';
import { createPuppetCharacter } from '../../src/project/create-node';
import { createCartoonItem } from '../../src/project/create-project';
import { createRestPose } from '../../src/project/create-track';
import type { Character } from '../../src/project/schema/character';
import type {
  CartoonContent,
  Project,
  TitleCard,
  Transition,
} from '../../src/project/schema/project';
import type { Scene } from '../../src/project/schema/scene';
import { buildProject, buildScene, buildTrack } from './scenes';

const BEAT_FRAME_COUNT = 12;

export function buildColorScene(color: string, durationFrames = 24): Scene {
  return buildScene({ background: { kind: 'color', color }, durationFrames });
}

export function buildTitleCard(properties: Partial<TitleCard> = {}): TitleCard {
  return { ...createTitleCard('The Big Picnic'), ...properties };
}

/** A transition applies to the content before it. */
export function buildCartoon(
  ...parts: (CartoonContent | Transition)[]
): Project {
  const items: Project['items'] = [];
  for (const part of parts) {
    if ('kind' in part) {
      items.push(createCartoonItem(part));
    } else {
      items[items.length - 1].transition = part;
    }
  }
  return { ...buildProject(), items };
}

/** Builds a puppet that sways and swings every bone, twice a second at 24 fps. */
export function buildDancer(
  puppetId: string,
  durationFrames: number,
  groundPoint = { x: 960, y: 980 },
): Character {
  const character = createPuppetCharacter(getPuppet(puppetId), groundPoint);
  const poses = Array.from(
    { length: Math.ceil(durationFrames / BEAT_FRAME_COUNT) + 1 },
    (_, beatIndex) => {
      const sign = beatIndex % 2 === 0 ? 1 : -1;
      const angles = character.bones.map(
        ({ role }) => sign * (role?.endsWith('Arm') ? 35 : 4),
      );
      const pose = { ...createRestPose(character.bones), x: sign * 20, angles };
      return [beatIndex * BEAT_FRAME_COUNT, pose];
    },
  );
  return { ...character, poseTrack: buildTrack(Object.fromEntries(poses)) };
}

/** Builds one dancing puppet on a felt backdrop. */
export function buildDanceScene(
  durationFrames: number,
  puppetId = 'juniper',
  backdropId = 'meadow',
): Scene {
  return buildScene({
    durationFrames,
    background: { kind: 'backdrop', backdropId },
    nodes: [buildDancer(puppetId, durationFrames)],
  });
}
