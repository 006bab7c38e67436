import type { LocalizedText } from '../catalog/artwork-types';
import { getMusicTrack } from '../catalog/music';
import { PUPPETS } from '../catalog/puppets';
import { listScenes } from '../project/cartoon-operations';
import { listCharacters } from '../project/node-operations';
import type { Resolution } from '../project/resolution';
import type { Project } from '../project/schema/project';

const MAX_FREE_RESOLUTION: Resolution = 720;

export interface ExportPermission {
  isAllowed: boolean;
  hasWatermark: boolean;
  /** The project's puppets and music that the user has no right to export. */
  lockedItemNames: LocalizedText[];
}

function listProItemNames(project: Project): LocalizedText[] {
  const puppetIds = new Set(
    listScenes(project)
      .flatMap(scene => listCharacters(scene))
      .map(character => character.puppetId),
  );
  const puppetNames = PUPPETS.filter(
    ({ id, proOnly }) => proOnly && puppetIds.has(id),
  ).map(({ name }) => ({ en: name, de: name }));
  const track = project.soundtrack && getMusicTrack(project.soundtrack.musicId);
  return track?.proOnly ? [...puppetNames, track.title] : puppetNames;
}

export function isResolutionLocked(
  resolution: Resolution,
  isPro: boolean,
): boolean {
  return !isPro && resolution > MAX_FREE_RESOLUTION;
}

/** The one rule for what an export needs Pro for. */
export function getExportPermission(
  project: Project,
  resolution: Resolution,
  isPro: boolean,
): ExportPermission {
  const lockedItemNames = isPro ? [] : listProItemNames(project);
  return {
    isAllowed:
      !isResolutionLocked(resolution, isPro) && lockedItemNames.length === 0,
    hasWatermark: !isPro,
    lockedItemNames,
  };
}
