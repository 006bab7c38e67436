import { useCallback, useMemo } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useEditorState } from '../../../app/useEditor';
import { PictureCanvas } from '../../../components/stage/PictureCanvas';
import type { DrawFunction } from '../../../components/stage/usePublishedPicture';
import { useTouchGesture } from '../../../components/stage/useTouchGesture';
import type { Size } from '../../../geometry/rect';
import { useEditorContext } from '../editor-context';
import { useActiveAccessor } from '../hooks/useActiveTrack';
import { drawLanes } from './draw-lanes';
import { drawRulerAndPlayhead } from './draw-playhead';
import { PlayheadSlider } from './FrameControls';
import { createTimelineModel } from './timeline-model';
import type { TimelineRow } from './timeline-rows';
import { createTimelineTouchHandlers } from './timeline-touch-handlers';
import { useKeyframeScale } from './useKeyframeScale';
import { useTimelineScroll } from './useTimelineScroll';
import { useTimelineStyle } from './useTimelineStyle';

interface LanesProps {
  size: Size;
  rows: readonly TimelineRow[];
}

/** The playhead has its own canvas, so playback does not redraw the lanes. */
export function Lanes({ size, rows }: LanesProps): React.JSX.Element {
  const context = useEditorContext();
  const { editor, view } = context;
  const style = useTimelineStyle();
  const scene = useEditorState(state => state.scene);
  const accessor = useActiveAccessor();
  const keyframeScale = useKeyframeScale(
    accessor?.id,
    accessor?.getTrack(scene).keyframes.length ?? 0,
  );
  const gesture = useTouchGesture(createTimelineTouchHandlers(context, size));
  useTimelineScroll(size, rows);

  const laneStores = useMemo(
    () => [editor.sceneChanges, view.store, view.draft, view.timelineViewport],
    [editor, view],
  );
  const playheadStores = useMemo(
    () => [...laneStores, editor.playhead.store, keyframeScale],
    [laneStores, editor, keyframeScale],
  );

  const handleDrawLanes = useCallback<DrawFunction>(
    canvas => {
      const painter = {
        ...style,
        canvas,
        model: createTimelineModel(context, size),
      };
      drawLanes(painter);
    },
    [context, size, style],
  );
  const handleDrawPlayhead = useCallback<DrawFunction>(
    canvas => {
      const painter = {
        ...style,
        canvas,
        model: createTimelineModel(context, size),
      };
      drawRulerAndPlayhead(
        painter,
        context.editor.playhead.getFrame(),
        keyframeScale.getState(),
      );
    },
    [context, size, style, keyframeScale],
  );

  return (
    <GestureDetector gesture={gesture}>
      <View
        testID="timeline-lanes"
        className="absolute inset-0"
        collapsable={false}
      >
        <PictureCanvas {...size} onDraw={handleDrawLanes} stores={laneStores} />
        <View className="absolute inset-0">
          <PictureCanvas
            {...size}
            onDraw={handleDrawPlayhead}
            stores={playheadStores}
          />
        </View>
        <PlayheadSlider />
      </View>
    </GestureDetector>
  );
}
