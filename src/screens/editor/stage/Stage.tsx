import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useStore } from 'zustand';
import { useEditorState } from '../../../app/useEditor';
import { Spinner } from '../../../components/status/Spinner';
import { PictureCanvas } from '../../../components/stage/PictureCanvas';
import { useMeasuredSize } from '../../../components/stage/useMeasuredSize';
import type { DrawFunction } from '../../../components/stage/usePublishedPicture';
import { useSceneResources } from '../../../components/stage/useSceneResources';
import { useTouchGesture } from '../../../components/stage/useTouchGesture';
import { fitRect, type Size } from '../../../geometry/rect';
import { getSceneSize } from '../../../project/scene-size';
import { useEditorContext, useViewState } from '../editor-context';
import { usePuppetry } from '../puppetry/puppetry-context';
import { drawStage } from './draw-stage';
import { createPanelTouchHandlers } from './panel-touch-handlers';
import { PanelBadge } from './PanelBadge';
import { selectAdjacentJoint } from './pose-tool';
import { createStageModel } from './stage-model';
import { createStageTouchHandlers } from './stage-touch-handlers';
import { StageBadges } from './StageBadges';
import { useSkinMeshPreload } from './useSkinMeshPreload';

interface StageCanvasProps {
  size: Size;
}

function StageCanvas({ size }: StageCanvasProps): React.JSX.Element {
  const { t } = useTranslation();
  const context = useEditorContext();
  const { editor, view, format } = context;
  const scene = useEditorState(state => state.scene);
  const panel = useViewState(state => state.panel);
  const { session } = usePuppetry();
  // A power of two, so that a pinch reloads the images only a few times.
  const magnification = useStore(
    view.stageZoom,
    zoom => 2 ** Math.round(Math.log2(zoom.scale)),
  );
  const frameWidth = fitRect(getSceneSize(format.aspect), size).width;
  const resources = useSceneResources(
    scene,
    format.aspect,
    frameWidth * magnification,
  );
  useSkinMeshPreload(resources?.images);
  const gesture = useTouchGesture(
    panel === null
      ? createStageTouchHandlers(context, size)
      : createPanelTouchHandlers(context, size, session),
  );

  const stores = useMemo(
    () => [
      editor.sceneChanges,
      editor.playhead.store,
      view.store,
      view.draft,
      view.stageZoom,
    ],
    [editor, view],
  );
  const handleDraw = useCallback<DrawFunction>(
    canvas => {
      if (resources !== null) {
        drawStage(canvas, context, createStageModel(context, size), resources);
      }
    },
    [context, size, resources],
  );

  return (
    <View className="absolute inset-0">
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={t('editor.stage')}
          aria-busy={resources === null}
          accessibilityActions={[{ name: 'nextJoint', label: t('joint.next') }]}
          onAccessibilityAction={() => selectAdjacentJoint(context, 1)}
          collapsable={false}
        >
          <PictureCanvas {...size} onDraw={handleDraw} stores={stores} />
        </View>
      </GestureDetector>
      {resources === null && (
        <View className="pointer-events-none absolute inset-0 items-center justify-center">
          <Spinner />
        </View>
      )}
      {panel === null ? <StageBadges /> : <PanelBadge />}
    </View>
  );
}

/** Fills its parent and centres the scene in it. */
export function Stage(): React.JSX.Element {
  const [size, handleLayout] = useMeasuredSize();
  return (
    <View className="flex-1 overflow-hidden" onLayout={handleLayout}>
      {size !== null && <StageCanvas size={size} />}
    </View>
  );
}
