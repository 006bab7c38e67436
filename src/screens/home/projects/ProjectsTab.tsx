import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useHaptics } from '../../../app/useHaptics';
import { CardList } from '../../../components/layout/CardList';
import { SectionHeading } from '../../../components/text/SectionHeading';
import { useCurrentMinute } from '../../../components/hooks/useCurrentMinute';
import type { ProjectSummary } from '../../../storage/project-summary';
import { EmptyProjects } from './EmptyProjects';
import { ProBanner } from './ProBanner';
import { ProjectCard } from './ProjectCard';
import { ProjectMenu, type ProjectMenuStep } from './ProjectMenu';
import { SyncDetailsDialog } from './SyncDetailsDialog';
import { useOpenProject } from './useOpenProject';
import { useProjectSummaries } from './useProjectSummaries';

export function ProjectsTab(): React.JSX.Element {
  const { t } = useTranslation();
  const projects = useProjectSummaries();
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

  const showSyncDetails = useCallback((project: ProjectSummary) => {
    setMenuProject(project);
    setMenuStep('syncDetails');
  }, []);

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
              onShowSyncDetails={showSyncDetails}
            />
          )}
        />
      )}
      {menuProject && (
        <SyncDetailsDialog
          project={
            projects.find(({ id }) => id === menuProject.id) ?? menuProject
          }
          isVisible={menuStep === 'syncDetails'}
          onClose={() => setMenuStep('closed')}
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
