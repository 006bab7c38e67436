import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';

export function FilmsTab(): React.JSX.Element {
  const { t } = useTranslation();
  return (
    <EmptyState
      title={t('home.films.emptyTitle')}
      message={t('home.films.emptyMessage')}
    />
  );
}
