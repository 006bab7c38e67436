import { useTranslation } from 'react-i18next';
import { useApplication } from '../app/useApplication';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface PermissionDeniedProps {
  title: string;
  /** Says why the feature needs the permission. */
  message: string;
}

export function PermissionDenied({
  title,
  message,
}: PermissionDeniedProps): React.JSX.Element {
  const { t } = useTranslation();
  const { permissions } = useApplication().services;
  return (
    <EmptyState mood="concerned" title={title} message={message}>
      <Button
        label={t('common.openSettings')}
        onPress={() => permissions.openSettings()}
      />
    </EmptyState>
  );
}
