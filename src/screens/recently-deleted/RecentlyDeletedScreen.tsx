import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useApplication } from '../../app/useApplication';
import { AppText } from '../../components/text/AppText';
import { Button } from '../../components/controls/Button';
import { Card } from '../../components/layout/Card';
import { ConfirmDialog } from '../../components/modal/ConfirmDialog';
import { EmptyState } from '../../components/status/EmptyState';
import { NavigationBar } from '../../components/layout/NavigationBar';
import { Screen } from '../../components/layout/Screen';
import { useFailureToast } from '../../components/toast/useFailureToast';
import type { ProjectSummary } from '../../storage/project-summary';
import { RESTORABLE_DAY_COUNT } from '../../storage/record-state';
import type { ScreenProps } from '../../types/routes';
import { DeletedProjectRow } from './DeletedProjectRow';

export function RecentlyDeletedScreen({
  navigation,
}: ScreenProps<'RecentlyDeleted'>): React.JSX.Element {
  const { t } = useTranslation();
  const { storage, queryClient } = useApplication();
  const reportFailure = useFailureToast();
  const projects = useStore(
    storage.projects.store,
    state => state.deletedSummaries,
  );
  const [projectToPurge, setProjectToPurge] = useState<ProjectSummary | null>(
    null,
  );
  const [isConfirmingAll, setIsConfirmingAll] = useState(false);
  const message = t('deleted.message', { dayCount: RESTORABLE_DAY_COUNT });
  const purge = useMutation({
    mutationFn: async (purgedProjects: ProjectSummary[]) => {
      for (const { id } of purgedProjects) {
        await storage.projects.purgeProject(id);
      }
      await storage.collectGarbage();
    },
    onSuccess: () =>
      queryClient.invalidateQueries({ queryKey: ['storageUsage'] }),
    onError: reportFailure,
  });

  function confirmPurge(): void {
    if (projectToPurge !== null) {
      purge.mutate([projectToPurge]);
      setProjectToPurge(null);
    }
  }

  function confirmPurgeAll(): void {
    purge.mutate(projects);
    setIsConfirmingAll(false);
  }

  return (
    <>
      <Screen
        variant={projects.length === 0 ? 'fill' : 'form'}
        header={
          <NavigationBar
            title={t('deleted.title')}
            onBack={navigation.goBack}
          />
        }
      >
        {projects.length === 0 ? (
          <EmptyState title={t('deleted.emptyTitle')} message={message} />
        ) : (
          <>
            <AppText variant="footnote" className="px-1 pb-3 pt-1">
              {message}
            </AppText>
            <Card hasSeparators>
              {projects.map(project => (
                <DeletedProjectRow
                  key={project.id}
                  project={project}
                  onPurge={() => setProjectToPurge(project)}
                />
              ))}
            </Card>
            {projects.length > 1 && (
              <Button
                label={t('deleted.purgeAll')}
                variant="link"
                tone="danger"
                className="mt-3"
                isLoading={purge.isPending}
                onPress={() => setIsConfirmingAll(true)}
              />
            )}
          </>
        )}
      </Screen>
      <ConfirmDialog
        isVisible={projectToPurge !== null}
        title={t('deleted.purgeTitle', { title: projectToPurge?.title ?? '' })}
        message={t('deleted.purgeMessage')}
        confirmLabel={t('common.delete')}
        isDestructive
        onConfirm={confirmPurge}
        onCancel={() => setProjectToPurge(null)}
      />
      <ConfirmDialog
        isVisible={isConfirmingAll}
        title={t('deleted.purgeAllTitle', { projectCount: projects.length })}
        message={t('deleted.purgeAllMessage')}
        confirmLabel={t('common.delete')}
        isDestructive
        onConfirm={confirmPurgeAll}
        onCancel={() => setIsConfirmingAll(false)}
      />
    </>
  );
}
