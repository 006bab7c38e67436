import { useEffect } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { useMeasuredSize } from '../../../components/stage/useMeasuredSize';
import { useTouchGesture } from '../../../components/stage/useTouchGesture';
import { useLayout } from '../../../theme/useLayout';
import { useEditorContext } from '../editor-context';
import { useTimelineRows } from '../hooks/useTimelineRows';
import { FrameStepButton } from './FrameControls';
import { Lanes } from './Lanes';
import { createTimelineModel } from './timeline-model';
import { beginVerticalScroll } from './timeline-view-tools';
import { TrackHeader } from './TrackHeader';

/** Fills its parent. It mounts one header per track and no view per keyframe. */
export function Timeline(): React.JSX.Element {
  const context = useEditorContext();
  const { timelineViewport } = context.view;
  const { isTablet } = useLayout();
  const rows = useTimelineRows();
  const [lanesSize, handleLanesLayout] = useMeasuredSize();

  const scrollY = useSharedValue(timelineViewport.getState().scrollY);
  useEffect(
    () => timelineViewport.subscribe(viewport => scrollY.set(viewport.scrollY)),
    [timelineViewport, scrollY],
  );
  const scrollStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: -scrollY.get() }],
  }));
  const headerGesture = useTouchGesture({
    beginDrag: ({ y }) =>
      lanesSize &&
      beginVerticalScroll(context, createTimelineModel(context, lanesSize), y),
  });

  return (
    <View testID="timeline" className="flex-1 flex-row bg-workspace">
      <View className={isTablet ? 'w-40' : 'w-14'}>
        <View className="items-end pr-1.5">
          <FrameStepButton frameOffset={-1} />
        </View>
        <GestureDetector gesture={headerGesture}>
          <View className="flex-1 overflow-hidden" collapsable={false}>
            <Animated.View style={scrollStyle}>
              {rows.map(row => (
                <TrackHeader
                  key={row.id}
                  id={row.id}
                  type={row.type}
                  node={row.node}
                  isActive={row.isActive}
                  height={row.height}
                />
              ))}
            </Animated.View>
          </View>
        </GestureDetector>
      </View>
      <View className="flex-1 overflow-hidden" onLayout={handleLanesLayout}>
        {lanesSize !== null && <Lanes size={lanesSize} rows={rows} />}
        <View className="absolute right-0 top-0 h-11 w-8 bg-workspace" />
        <View className="absolute right-0 top-0">
          <FrameStepButton frameOffset={1} />
        </View>
      </View>
    </View>
  );
}
