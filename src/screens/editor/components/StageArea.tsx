import { memo } from 'react';
import { View } from 'react-native';
import { useEditorContext, useViewState } from '../editor-context';
import { Stage } from '../stage/Stage';
import { ModeRail, ModeStrip, OptionRail } from './StageControls';

interface StageAreaProps {
  /** Without it, the area fills its parent. */
  stageHeight?: number;
}

/** The stage with its controls: under a wide stage, and on rails beside a narrow one. */
export const StageArea = memo(function StageAreaContent({
  stageHeight,
}: StageAreaProps): React.JSX.Element {
  const { aspect } = useEditorContext().format;
  const hasControls = useViewState(state => state.panel === null);
  const hasRails = useViewState(
    state => aspect !== '16:9' && !state.isFullScreen,
  );
  const isFlexible = stageHeight === undefined;
  return (
    <View className={isFlexible ? 'flex-1 bg-workspace' : 'bg-workspace'}>
      <View
        className={isFlexible ? 'flex-1 flex-row' : 'flex-row'}
        style={{ height: stageHeight }}
      >
        {hasControls && hasRails && <ModeRail />}
        <Stage />
        {hasControls && hasRails && <OptionRail />}
      </View>
      {hasControls && !hasRails && <ModeStrip />}
    </View>
  );
});
