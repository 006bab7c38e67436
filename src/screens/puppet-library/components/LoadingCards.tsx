import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Grid } from '../../../components/Grid';
import { Skeleton } from '../../../components/Skeleton';
import {
  GRID_GAP,
  useGridColumnCount,
} from '../../../components/useGridColumnCount';
import { useLayout } from '../../../theme/useLayout';

export function LoadingCards(): React.JSX.Element {
  const { t } = useTranslation();
  const { margin } = useLayout();
  const columnCount = useGridColumnCount();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      className="flex-1 overflow-hidden"
      style={{ paddingHorizontal: margin }}
    >
      <Grid columnCount={columnCount} gap={GRID_GAP}>
        {Array.from({ length: 2 * columnCount }, (_, index) => (
          <Skeleton key={index} className="aspect-[173/186] rounded-card" />
        ))}
      </Grid>
    </View>
  );
}
