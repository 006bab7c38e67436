import type { TFunction } from 'i18next';
import type { ProjectSummary } from '../../../storage/project-summary';

export function getProjectTitle(project: ProjectSummary, t: TFunction): string {
  return project.availability === 'damaged'
    ? t('home.project.damagedTitle')
    : project.title;
}
