import { useTranslation } from 'react-i18next';
import { useApplication } from '../../../app/useApplication';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { PermissionDenied } from '../../../components/PermissionDenied';
import type { PermissionRefusal } from '../../../components/usePermission';

interface MicrophoneRefusedProps {
  refusal: PermissionRefusal;
  onRequest: () => void;
}

export function MicrophoneRefused({
  refusal,
  onRequest,
}: MicrophoneRefusedProps): React.JSX.Element {
  const { t } = useTranslation();
  const { permissions } = useApplication().services;
  const title = t('voice.permission.title');
  const message = t(`voice.permission.${refusal}`);
  if (refusal === 'blocked') {
    return <PermissionDenied title={title} message={message} />;
  }
  return (
    <EmptyState mood="concerned" title={title} message={message}>
      {refusal === 'denied' && (
        <>
          <Button label={t('voice.permission.allow')} onPress={onRequest} />
          <Button
            variant="link"
            label={t('common.openSettings')}
            onPress={() => permissions.openSettings()}
          />
        </>
      )}
    </EmptyState>
  );
}
