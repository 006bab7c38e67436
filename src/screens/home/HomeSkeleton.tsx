import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Grid } from '../../components/Grid';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import {
  GRID_GAP,
  useGridColumnCount,
} from '../../components/useGridColumnCount';
import { useLayout } from '../../theme/useLayout';
import { HomeHeader } from './components/HomeHeader';

const ROW_COUNT = 3;

/** Stands for Home while storage opens, so it uses neither the application nor the navigator. */
export function HomeSkeleton(): React.JSX.Element {
  const { t } = useTranslation();
  const { margin } = useLayout();
  const columnCount = useGridColumnCount();
  return (
    <Screen header={<HomeHeader />}>
      <View
        accessible
        role="progressbar"
        aria-label={t('common.loading')}
        className="flex-1 overflow-hidden pt-0.5"
        style={{ paddingHorizontal: margin }}
      >
        <Grid columnCount={columnCount} gap={GRID_GAP}>
          {Array.from({ length: columnCount * ROW_COUNT }, (_, index) => (
            <Card key={index}>
              <Skeleton className="aspect-[173/107] w-full" />
              <View className="gap-2 p-2.5">
                <Skeleton className="h-3.5 w-3/4 rounded-full" />
                <Skeleton className="h-2.5 w-1/2 rounded-full" />
              </View>
            </Card>
          ))}
        </Grid>
      </View>
    </Screen>
  );
}
