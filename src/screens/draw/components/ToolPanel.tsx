import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { joinClassNames } from '../../../components/class-names';
import { InlineSheet } from '../../../components/modal/InlineSheet';
import { Separator } from '../../../components/layout/Separator';
import { useLayout } from '../../../theme/useLayout';
import { ColorSheet } from './ColorSheet';
import { Toolbar } from './Toolbar';
import { ToolOptions } from './ToolOptions';

const MIN_SINGLE_ROW_WIDTH = 760;

/** Every tool's options have the same height, so changing the tool does not resize the canvas. */
export function ToolPanel(): React.JSX.Element {
  const { isCompact, isLandscape, isTablet, width } = useLayout();
  const [isColorSheetVisible, setIsColorSheetVisible] = useState(false);
  const isSingleRow = isTablet && width >= MIN_SINGLE_ROW_WIDTH;
  return (
    <InlineSheet
      isScrollable={false}
      className={joinClassNames(isLandscape && 'flex-1')}
    >
      <View
        className={joinClassNames(
          isLandscape && 'flex-1',
          isSingleRow && 'flex-row-reverse items-center',
        )}
      >
        <ScrollView
          alwaysBounceVertical={false}
          className={
            isLandscape
              ? 'flex-1'
              : joinClassNames('h-[100px]', isSingleRow ? 'flex-1' : 'grow-0')
          }
          contentContainerClassName={joinClassNames(
            'grow justify-center py-1.5',
            isCompact ? 'px-1' : 'px-3',
          )}
        >
          <ToolOptions />
        </ScrollView>
        {!isSingleRow && <Separator />}
        <Toolbar
          className={joinClassNames(isSingleRow && 'flex-1')}
          onColorPress={() => setIsColorSheetVisible(true)}
        />
      </View>
      <ColorSheet
        isVisible={isColorSheetVisible}
        onClose={() => setIsColorSheetVisible(false)}
      />
    </InlineSheet>
  );
}
