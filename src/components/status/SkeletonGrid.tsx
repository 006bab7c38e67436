import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLayout } from '../../theme/useLayout';
import { joinClassNames } from '../class-names';
import { Grid } from '../layout/Grid';
import { GRID_GAP, useGridColumnCount } from '../layout/useGridColumnCount';

interface SkeletonGridProps {
  rowCount: number;
  className?: string;
  /** The placeholder of one card, which fills every cell. */
  children: ReactNode;
}

/** The loading state of a CardList. */
export function SkeletonGrid({
  rowCount,
  className,
  children,
}: SkeletonGridProps): React.JSX.Element {
  const { t } = useTranslation();
  const { margin } = useLayout();
  const columnCount = useGridColumnCount();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      className={joinClassNames('flex-1 overflow-hidden', className)}
      style={{ paddingHorizontal: margin }}
    >
      <Grid columnCount={columnCount} gap={GRID_GAP}>
        {Array.from({ length: rowCount * columnCount }, (_, index) => (
          <Fragment key={index}>{children}</Fragment>
        ))}
      </Grid>
    </View>
  );
}
