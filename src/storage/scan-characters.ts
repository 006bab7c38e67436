import { listReusableCharacters } from '../project/reusable-characters';
import type { Character } from '../project/schema/character';
import type { Project } from '../project/schema/project';
import { listManifestBlobs, type Manifest } from './manifest';
import { ProjectDamagedError, ProjectTooNewError } from './project-loader';
import type { ProjectRepository } from './project-repository';
import { RecordNotFoundError } from './record-store';

/** Each save replaces the project's manifest object, so an entry is never stale. */
const charactersByManifest = new WeakMap<Manifest, Character[]>();

const UNREADABLE_PROJECT_ERRORS = [
  ProjectDamagedError,
  ProjectTooNewError,
  RecordNotFoundError,
];

/** Reads a revision at most once, and not at all if it has no bitmap. */
async function readCharacters(
  projects: ProjectRepository,
  projectId: string,
): Promise<Character[]> {
  const manifest = projects.records.findRecord(projectId)?.manifest;
  if (
    !manifest ||
    listManifestBlobs(manifest).every(blob => blob.type !== 'png')
  ) {
    return [];
  }
  try {
    const characters =
      charactersByManifest.get(manifest) ??
      listReusableCharacters(await projects.readProject(projectId));
    charactersByManifest.set(manifest, characters);
    return characters;
  } catch (error) {
    if (
      UNREADABLE_PROJECT_ERRORS.some(errorClass => error instanceof errorClass)
    ) {
      return [];
    }
    throw error;
  }
}

interface ScanOptions {
  /** Used in place of its stored revision, which can be older. */
  openProject: Project;
  signal: AbortSignal;
  /** Receives the whole list each time that it grows. */
  onProgress: (characters: Character[]) => void;
}

/** Finds the newest copy of each reusable character: first in `openProject`, then from the newest project to the oldest. */
export async function scanCharacters(
  projects: ProjectRepository,
  { openProject, signal, onProgress }: ScanOptions,
): Promise<void> {
  const charactersById = new Map<string, Character>();
  function addCharacters(characters: readonly Character[]): void {
    for (const character of characters) {
      if (!charactersById.has(character.id)) {
        charactersById.set(character.id, character);
        onProgress([...charactersById.values()]);
      }
    }
  }

  addCharacters(listReusableCharacters(openProject));
  for (const { id } of projects.store.getState().summaries) {
    const characters =
      id === openProject.id ? [] : await readCharacters(projects, id);
    if (signal.aborted) {
      return;
    }
    addCharacters(characters);
  }
}
