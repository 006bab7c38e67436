import type { TFunction } from 'i18next';
import { listScenes } from '../../project/cartoon-operations';
import type { CartoonContent, Project } from '../../project/schema/project';
import { normalizeLine } from '../../project/text';

/** Returns `Title card`, or a text such as `Scene 2`. */
export function getDefaultContentName(
  project: Project,
  content: CartoonContent,
  t: TFunction,
): string {
  return content.kind === 'scene'
    ? t('scenes.defaultName', {
        number: listScenes(project).indexOf(content) + 1,
      })
    : t('assembler.titleCard');
}

export function getContentName(
  project: Project,
  content: CartoonContent,
  t: TFunction,
): string {
  const name = content.kind === 'scene' ? content.name : content.text;
  return normalizeLine(name) || getDefaultContentName(project, content, t);
}
