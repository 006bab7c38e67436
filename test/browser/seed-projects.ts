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

async function writePreviewFiles(
  page: Page,
  files: { path: string; bytes: Uint8Array }[],
): Promise<void> {
  // Playwright passes a string to the page far faster than a typed array.
  const base64 = Buffer.concat(files.map(({ bytes }) => bytes)).toString(
    'base64',
  );
  const entries = files.map(({ path, bytes }) => ({
    path,
    byteLength: bytes.length,
  }));
  await page.evaluate(
    async archive => {
      const { fileSystem } = window.bobbinPreview;
      const response = await fetch(`data:;base64,${archive.base64}`);
      const buffer = await response.arrayBuffer();
      // Each call takes effect synchronously, so an app that is still starting sees no half-written project.
      const pendingCalls: Promise<void>[] = [];
      let offset = 0;
      for (const { path, byteLength } of archive.entries) {
        pendingCalls.push(
          fileSystem.createDirectory(path.slice(0, path.lastIndexOf('/'))),
          fileSystem.writeBytes(
            path,
            new Uint8Array(buffer, offset, byteLength),
          ),
        );
        offset += byteLength;
      }
      await Promise.all(pendingCalls);
    },
    { base64, entries },
  );
}

/** Copies the documents directory of `fileSystem` into the open app's storage. */
export async function copyFilesToPreview(
  page: Page,
  fileSystem: MemoryFileSystem,
): Promise<void> {
  const files = fileSystem
    .listFilePaths(fileSystem.documentsDirectory)
    .map(async path => ({ path, bytes: await fileSystem.readBytes(path) }));
  await writePreviewFiles(page, await Promise.all(files));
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
  await copyFilesToPreview(page, fileSystem);
}

async function seedEditedManifest(
  page: Page,
  title: string,
  editManifest: (json: string) => string,
): Promise<void> {
  const project = buildEmptyProject(title);
  await seedProjects(page, [project]);
  const path = `/documents/projects/${project.id}/1.json`;
  const json = editManifest(String(await readPreviewFile(page, path)));
  await writePreviewFiles(page, [
    { path, bytes: new TextEncoder().encode(json) },
  ]);
}

export function seedNewerProject(page: Page, title: string): Promise<void> {
  return seedEditedManifest(page, title, json =>
    JSON.stringify({ ...JSON.parse(json), schemaVersion: SCHEMA_VERSION + 1 }),
  );
}

export function seedDamagedProject(page: Page): Promise<void> {
  return seedEditedManifest(page, 'Truncated', json => json.slice(0, 20));
}
