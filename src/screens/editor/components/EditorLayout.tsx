import { View } from 'react-native';
import { useScreenInsets } from '../../../components/layout/useScreenInsets';
import { clampNumber } from '../../../geometry/scalar';
import { getSceneSize } from '../../../project/scene-size';
import { useLayout } from '../../../theme/useLayout';
import { useEditorContext, useViewState } from '../editor-context';
import { useHasSideInspector } from '../hooks/useHasSideInspector';
import { usePanel } from '../hooks/usePanel';
import { useInspector } from '../inspectors/useInspector';
import { Timeline } from '../timeline/Timeline';
import { ActionBar } from './ActionBar';
import { EditorHint } from './EditorHint';
import { StageArea } from './StageArea';
import { RAIL_WIDTH } from './StageControls';
import { Transport } from './Transport';

const MAX_STAGE_FRACTION = 0.42;
const MAX_COMPACT_STAGE_FRACTION = 0.38;
const MIN_STAGE_FRACTION = 0.25;
/** The navigation bar, the transport, the ruler, two tracks, a hint and the action bar. */
const CONTROLS_HEIGHT = 378;
const MODE_STRIP_HEIGHT = 52;

function useBottomInsetStyle(): { paddingBottom: number } {
  return { paddingBottom: useScreenInsets().bottom };
}

function useStageHeight(): number {
  const { width, height, isCompact } = useLayout();
  const insets = useScreenInsets();
  const { aspect } = useEditorContext().format;
  const sceneSize = getSceneSize(aspect);
  const stageWidth = aspect === '16:9' ? width : width - 2 * RAIL_WIDTH;
  const stripHeight = aspect === '16:9' ? MODE_STRIP_HEIGHT : 0;
  const maxHeight = clampNumber(
    height - insets.top - insets.bottom - CONTROLS_HEIGHT - stripHeight,
    height * MIN_STAGE_FRACTION,
    height * (isCompact ? MAX_COMPACT_STAGE_FRACTION : MAX_STAGE_FRACTION),
  );
  return Math.ceil(
    Math.min(maxHeight, (stageWidth * sceneSize.height) / sceneSize.width),
  );
}

function PortraitLayout(): React.JSX.Element {
  const insetStyle = useBottomInsetStyle();
  const stageHeight = useStageHeight();
  const inspector = useInspector();
  const panel = usePanel();
  return (
    <>
      <StageArea stageHeight={stageHeight} />
      {panel ? (
        <View
          className="mt-2 flex-1 rounded-t-sheet bg-card"
          style={insetStyle}
        >
          {panel}
        </View>
      ) : (
        <>
          <Transport />
          <View className="min-h-[108px] flex-1 bg-workspace">
            <Timeline />
            {inspector === null && <EditorHint />}
          </View>
          <View
            className={
              inspector
                ? 'max-h-[34%] shrink rounded-t-sheet bg-card'
                : 'bg-background'
            }
            style={insetStyle}
          >
            {inspector ?? <ActionBar />}
          </View>
        </>
      )}
    </>
  );
}

function LandscapeLayout(): React.JSX.Element {
  const inspector = useInspector();
  const panel = usePanel();
  return (
    <View className="flex-1 flex-row" style={useBottomInsetStyle()}>
      <View className="w-1/2">
        <StageArea />
        {panel === null && <Transport />}
      </View>
      {panel ? (
        <View className="ml-2 flex-1 rounded-sheet bg-card">{panel}</View>
      ) : (
        <>
          <View className="flex-1 border-l border-separator bg-workspace">
            <View className="min-h-[108px] flex-1">
              <Timeline />
            </View>
            {inspector ? (
              <View className="shrink rounded-t-sheet bg-card">
                {inspector}
              </View>
            ) : (
              <EditorHint />
            )}
          </View>
          <ActionBar />
        </>
      )}
    </View>
  );
}

function TabletLayout(): React.JSX.Element {
  const inspector = useInspector({ isPermanent: true });
  const panel = usePanel();
  const { width, height } = useLayout();
  const isPanelBelow = panel !== null && height > width;
  return (
    <View className="flex-1" style={useBottomInsetStyle()}>
      <View className={isPanelBelow ? 'flex-1' : 'flex-1 flex-row'}>
        <StageArea />
        <View
          className={
            isPanelBelow ? 'h-[53%] rounded-t-sheet bg-card' : 'w-80 bg-card'
          }
        >
          {panel ?? inspector}
        </View>
      </View>
      {panel === null && (
        <View className="h-[38%] min-h-[300px]">
          <Transport />
          <View className="flex-1 bg-workspace">
            <Timeline />
            <EditorHint />
          </View>
          <ActionBar />
        </View>
      )}
    </View>
  );
}

function FullScreenLayout(): React.JSX.Element {
  return (
    <View className="flex-1" style={useBottomInsetStyle()}>
      <StageArea />
      <Transport />
    </View>
  );
}

export function EditorLayout(): React.JSX.Element {
  const { isLandscape } = useLayout();
  const hasSideInspector = useHasSideInspector();
  const isFullScreen = useViewState(state => state.isFullScreen);
  if (isFullScreen) {
    return <FullScreenLayout />;
  }
  if (hasSideInspector) {
    return <TabletLayout />;
  }
  return isLandscape ? <LandscapeLayout /> : <PortraitLayout />;
}
