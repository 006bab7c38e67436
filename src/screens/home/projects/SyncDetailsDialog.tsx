import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSyncStatus } from '../../../app/useAccount';
import { useApplication } from '../../../app/useApplication';
import { ConfirmDialog } from '../../../components/modal/ConfirmDialog';
import { useDeferredAction } from '../../../components/modal/useDeferredAction';
import { useFailureToast } from '../../../components/toast/useFailureToast';
import type { ProjectSummary } from '../../../storage/project-summary';
import { addToAccount } from '../../../sync/unowned-work';
import { getProjectTitle } from './project-title';
import { type BadgeKind, useBadgeKind } from './useBadgeKind';

interface SyncDetailsDialogProps {
  project: ProjectSummary;
  isVisible: boolean;
  onClose: () => void;
}

interface Remedy {
  label: string;
  applyRemedy(): Promise<unknown>;
}

/** Explains a card's sync badge, and offers the step that resolves it. */
export function SyncDetailsDialog({
  project,
  isVisible,
  onClose,
}: SyncDetailsDialogProps): React.JSX.Element | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { auth, storage, sync } = useApplication();
  const reportFailure = useFailureToast();
  const kind = useBadgeKind(project);
  const isOnline = useSyncStatus(status => status.isOnline);
  const { deferAction, runDeferredAction } = useDeferredAction();
  if (kind === null) {
    return null;
  }

  const syncNow = { label: t('sync.now'), applyRemedy: () => sync.syncNow() };
  const remedies: Partial<Record<BadgeKind, Remedy>> = {
    error: { ...syncNow, label: t('common.retry') },
    conflict: {
      label: t('sync.details.conflict.keep'),
      applyRemedy: () => storage.projects.acknowledgeConflict(project.id),
    },
    signedOut: {
      label: t('signIn.title'),
      applyRemedy: async () => navigation.navigate('SignIn'),
    },
    otherAccount: {
      label: t('account.addWork.copy'),
      applyRemedy: () =>
        addToAccount(storage, auth.getSession().accountId, [
          { ...project, collectionName: 'projects' },
        ]),
    },
  };
  const remedy = remedies[kind] ?? syncNow;
  const failure =
    kind === 'error' || kind === 'conflict' ? project.syncFailure : null;

  return (
    <ConfirmDialog
      isVisible={isVisible}
      title={t(`sync.details.${kind}.title`)}
      message={
        failure
          ? t(`sync.failure.${failure}`)
          : t(`sync.details.${kind}.message`, {
              title: getProjectTitle(project, t),
            })
      }
      confirmLabel={remedy.label}
      cancelLabel={t('common.close')}
      isConfirmDisabled={remedy === syncNow && !isOnline}
      onCancel={onClose}
      onConfirm={() => {
        onClose();
        deferAction(() => remedy.applyRemedy().catch(reportFailure));
      }}
      onHidden={runDeferredAction}
    />
  );
}
