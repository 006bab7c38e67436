import { createId } from './create-id';
import { createCartoonItem } from './create-project';
import { getById, insertAtIndex } from './list-operations';
import type { CartoonContent, Project } from './schema/project';
import type { Scene } from './schema/scene';

export function listScenes(project: Project): Scene[] {
  return project.items
    .map(item => item.content)
    .filter(content => content.kind === 'scene');
}

export function getScene(project: Project, sceneId: string): Scene {
  return getById(listScenes(project), sceneId);
}

function getItemIndex(project: Project, contentId: string): number {
  return project.items.findIndex(item => item.content.id === contentId);
}

/** Replaces the scene or title card that has the id of `content`. */
export function replaceContent(
  project: Project,
  content: CartoonContent,
): Project {
  const items = project.items.map(item =>
    item.content.id === content.id ? { ...item, content } : item,
  );
  return { ...project, items };
}

/** Returns `project` itself if `update` returns its argument. */
export function updateScene(
  project: Project,
  sceneId: string,
  update: (scene: Scene) => Scene,
): Project {
  const scene = getScene(project, sceneId);
  const updatedScene = update(scene);
  return updatedScene === scene
    ? project
    : replaceContent(project, updatedScene);
}

export function insertContent(
  project: Project,
  index: number,
  content: CartoonContent,
): Project {
  return {
    ...project,
    items: insertAtIndex(project.items, index, createCartoonItem(content)),
  };
}

export function insertContentAfter(
  project: Project,
  contentId: string,
  content: CartoonContent,
): Project {
  return insertContent(project, getItemIndex(project, contentId) + 1, content);
}

/** Ids inside a scene need only be unique in that scene, so the copy shares them. */
export function copyContent<Content extends CartoonContent>(
  content: Content,
): Content {
  return { ...content, id: createId() };
}

/** Returns `project` itself if the content is its only scene. */
export function removeContent(project: Project, contentId: string): Project {
  const items = project.items.filter(item => item.content.id !== contentId);
  return items.some(item => item.content.kind === 'scene')
    ? { ...project, items }
    : project;
}
