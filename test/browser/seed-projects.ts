import type { Page } from '@playwright/test';
import { listScenes, updateScene } from '../../src/project/cartoon-operations';
import { createSceneLayer } from '../../src/project/create-node';
import { MAX_LAYER_COUNT } from '../../src/project/limits';
import { type Project, SCHEMA_VERSION } from '../../src/project/schema/project';
import { openStorage } from '../../src/storage/storage';
import { buildEmptyProject } from '../builders/stored-projects';
import { MemoryFileSystem } from '../fakes/memory-file-system';
import { readPreviewFile } from './preview';

export function buildProjectAtLayerLimit(title: string): Project {
  const project = buildEmptyProject(title);
  const nodes = Array.from({ length: MAX_LAYER_COUNT }, () =>
    createSceneLayer('Layer', project.aspect),
  );
  return updateScene(project, listScenes(project)[0].id, scene => ({
    ...scene,
    nodes,
  }));
}

async function writePreviewText(
  page: Page,
  filePath: string,
  text: string,
): Promise<void> {
  await page.evaluate(
    async ([path, content]) => {
      const { fileSystem } = window.bobbinPreview;
      await fileSystem.createDirectory(path.slice(0, path.lastIndexOf('/')));
      await fileSystem.writeText(path, content);
    },
    [filePath, text],
  );
}

/** Writes projects that have no bitmaps or audio into the open app's storage. They are listed after a reload. */
export async function seedProjects(
  page: Page,
  projects: Project[],
): Promise<void> {
  const fileSystem = new MemoryFileSystem();
  const storage = await openStorage(fileSystem);
  for (const project of projects) {
    await storage.projects.createProject(project);
  }
  for (const path of fileSystem.listFilePaths(fileSystem.documentsDirectory)) {
    await writePreviewText(page, path, await fileSystem.readText(path));
  }
}

async function seedEditedManifest(
  page: Page,
  title: string,
  editManifest: (json: string) => string,
): Promise<void> {
  const project = buildEmptyProject(title);
  await seedProjects(page, [project]);
  const path = `/documents/projects/${project.id}/1.json`;
  await writePreviewText(
    page,
    path,
    editManifest(String(await readPreviewFile(page, path))),
  );
}

export function seedNewerProject(page: Page, title: string): Promise<void> {
  return seedEditedManifest(page, title, json =>
    JSON.stringify({ ...JSON.parse(json), schemaVersion: SCHEMA_VERSION + 1 }),
  );
}

export function seedDamagedProject(page: Page): Promise<void> {
  return seedEditedManifest(page, 'Truncated', json => json.slice(0, 20));
}
