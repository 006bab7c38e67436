import { listScenes, updateScene } from '../../src/project/cartoon-operations';
import { createId } from '../../src/project/create-id';
import { createSceneLayer } from '../../src/project/create-node';
import type { Film } from '../../src/project/schema/film';
import type { SceneLayer } from '../../src/project/schema/layer';
import type { MediaReference } from '../../src/project/schema/media';
import type { Project } from '../../src/project/schema/project';
import { getNextTimestamp } from '../../src/project/timestamp';
import type { Storage } from '../../src/storage/storage';
import { buildProject, buildScene } from './scenes';

export function buildEmptyProject(title = 'Picnic', sceneCount = 1): Project {
  const scenes = Array.from({ length: sceneCount }, () => buildScene());
  return { ...buildProject(...scenes), title };
}

export function buildBitmapLayer(
  name: string,
  file: MediaReference,
): SceneLayer {
  return {
    ...createSceneLayer(name, '16:9'),
    bitmap: { file, bounds: { x: 0, y: 0, width: 8, height: 8 } },
  };
}

/** Returns an edit of `project` that adds a layer to its first scene. The layer's blob contains its name. */
export async function addLayer(
  storage: Storage,
  project: Project,
  layerName: string,
): Promise<Project> {
  const layer = buildBitmapLayer(
    layerName,
    await storage.blobs.putText(layerName, 'png'),
  );
  return {
    ...updateScene(project, listScenes(project)[0].id, scene => ({
      ...scene,
      nodes: [...scene.nodes, layer],
    })),
    updatedAt: getNextTimestamp(project.updatedAt),
  };
}

export function listLayerNames(project: Project): string[] {
  return listScenes(project)[0].nodes.map(node => node.name);
}

/** Stores a project that has the layer "base". */
export async function storeProject(
  storage: Storage,
  title?: string,
): Promise<Project> {
  const project = await addLayer(storage, buildEmptyProject(title), 'base');
  await storage.projects.createProject(project);
  return project;
}

/** Opens the project, saves it with one more layer and closes it. */
export async function storeEdit(
  storage: Storage,
  id: string,
  layerName: string,
): Promise<Project> {
  const { project } = await storage.projects.openProject(id);
  const editedProject = await addLayer(storage, project, layerName);
  await storage.projects.saveProject(editedProject);
  await storage.projects.closeProject(id);
  return editedProject;
}

export async function storeFilm(
  storage: Storage,
  fileContent = 'video',
): Promise<Film> {
  const film: Film = {
    id: createId(),
    projectId: createId(),
    title: 'Picnic',
    format: 'mp4',
    width: 1280,
    height: 720,
    frameCount: 24,
    durationMs: 1000,
    file: await storage.blobs.putText(fileContent, 'mp4'),
    thumbnail: await storage.blobs.putText('poster', 'jpg'),
    watermarked: true,
    createdAt: new Date().toISOString(),
  };
  await storage.films.addFilm(film);
  return film;
}
