import { useTranslation } from 'react-i18next';
import { useApplication } from '../../app/useApplication';
import { Button } from '../controls/Button';
import { EmptyState } from './EmptyState';

interface PermissionDeniedProps {
  title: string;
  /** Says why the feature needs the permission. */
  message: string;
  /** Offered first, while the system can still prompt. */
  requestAction?: { label: string; onPress: () => void };
}

export function PermissionDenied({
  title,
  message,
  requestAction,
}: PermissionDeniedProps): React.JSX.Element {
  const { t } = useTranslation();
  const { permissions } = useApplication().services;
  return (
    <EmptyState mood="concerned" title={title} message={message}>
      {requestAction && <Button {...requestAction} />}
      <Button
        variant={requestAction && 'link'}
        label={t('common.openSettings')}
        onPress={() => permissions.openSettings()}
      />
    </EmptyState>
  );
}
