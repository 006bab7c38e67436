import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useApplication } from '../../../app/useApplication';
import { useHaptics } from '../../../app/useHaptics';
import { CardList } from '../../../components/CardList';
import { SectionHeading } from '../../../components/SectionHeading';
import type { ProjectSummary } from '../../../storage/project-summary';
import { EmptyProjects } from './EmptyProjects';
import { ProBanner } from './ProBanner';
import { ProjectCard } from './ProjectCard';
import { ProjectMenu, type ProjectMenuStep } from './ProjectMenu';
import { useCurrentMinute } from './useCurrentMinute';
import { useOpenProject } from './useOpenProject';

export function ProjectsTab(): React.JSX.Element {
  const { t } = useTranslation();
  const projects = useStore(
    useApplication().storage.projects.store,
    state => state.summaries,
  );
  const now = useCurrentMinute();
  const openProject = useOpenProject();
  const triggerHaptic = useHaptics();
  const [menuProject, setMenuProject] = useState<ProjectSummary | null>(null);
  const [menuStep, setMenuStep] = useState<ProjectMenuStep>('closed');

  const showMenu = useCallback(
    (project: ProjectSummary) => {
      triggerHaptic('light');
      setMenuProject(project);
      setMenuStep('actions');
    },
    [triggerHaptic],
  );

  return (
    <>
      {projects.length === 0 ? (
        <EmptyProjects />
      ) : (
        <CardList
          items={projects}
          header={
            <>
              <ProBanner />
              <SectionHeading
                title={t('home.recent')}
                detail={t('home.projectCount', { count: projects.length })}
              />
            </>
          }
          renderCard={project => (
            <ProjectCard
              project={project}
              now={now}
              onOpen={openProject}
              onShowMenu={showMenu}
            />
          )}
        />
      )}
      {menuProject && (
        <ProjectMenu
          project={menuProject}
          step={menuStep}
          onStepChange={setMenuStep}
        />
      )}
    </>
  );
}
