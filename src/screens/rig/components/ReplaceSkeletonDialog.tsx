import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../../components/modal/ConfirmDialog';
import type { AutoRig } from '../hooks/useAutoRig';

interface ReplaceSkeletonDialogProps {
  autoRig: AutoRig;
}

export function ReplaceSkeletonDialog({
  autoRig,
}: ReplaceSkeletonDialogProps): React.JSX.Element {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      isVisible={autoRig.needsConfirmation}
      title={t('rig.autoRig.replaceTitle')}
      message={t('rig.autoRig.replaceMessage')}
      confirmLabel={t('rig.autoRig.replace')}
      isDestructive
      onConfirm={() => autoRig.resolveConfirmation(true)}
      onCancel={() => autoRig.resolveConfirmation(false)}
    />
  );
}
