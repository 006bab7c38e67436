import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/status/EmptyState';
import { PermissionDenied } from '../../../components/status/PermissionDenied';
import type { PermissionRefusal } from '../../../components/hooks/usePermission';

interface MicrophoneRefusedProps {
  refusal: PermissionRefusal;
  onRequest: () => void;
}

export function MicrophoneRefused({
  refusal,
  onRequest,
}: MicrophoneRefusedProps): React.JSX.Element {
  const { t } = useTranslation();
  const title = t('voice.permission.title');
  const message = t(`voice.permission.${refusal}`);
  if (refusal === 'unavailable') {
    return <EmptyState mood="concerned" title={title} message={message} />;
  }
  return (
    <PermissionDenied
      title={title}
      message={message}
      requestAction={
        refusal === 'denied'
          ? { label: t('voice.permission.allow'), onPress: onRequest }
          : undefined
      }
    />
  );
}
