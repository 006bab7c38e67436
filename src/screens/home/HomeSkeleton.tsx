import { View } from 'react-native';
import { Card } from '../../components/layout/Card';
import { Screen } from '../../components/layout/Screen';
import { Skeleton } from '../../components/status/Skeleton';
import { SkeletonGrid } from '../../components/status/SkeletonGrid';
import { HomeHeader } from './components/HomeHeader';

/** Stands for Home while storage opens, so it uses neither the application nor the navigator. */
export function HomeSkeleton(): React.JSX.Element {
  return (
    <Screen header={<HomeHeader />}>
      <SkeletonGrid rowCount={3} className="pt-0.5">
        <Card>
          <Skeleton className="aspect-[173/107] w-full" />
          <View className="gap-2 p-2.5">
            <Skeleton className="h-3.5 w-3/4 rounded-full" />
            <Skeleton className="h-2.5 w-1/2 rounded-full" />
          </View>
        </Card>
      </SkeletonGrid>
    </Screen>
  );
}
