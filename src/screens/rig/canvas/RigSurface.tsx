import type { SkCanvas } from '@shopify/react-native-skia';
import { useCallback, useEffect, useEffectEvent, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import type { StoreApi } from 'zustand';
import { useApplication } from '../../../app/useApplication';
import { PictureCanvas } from '../../../components/stage/PictureCanvas';
import { useTouchGesture } from '../../../components/stage/useTouchGesture';
import {
  beginPan,
  beginZoom,
  createZoom,
  NO_ZOOM,
  type Zoom,
} from '../../../components/stage/zoom-interactions';
import { useNudgeActions } from '../../../components/hooks/useNudgeActions';
import { getDistance, interpolatePoint } from '../../../geometry/point';
import type { Size } from '../../../geometry/rect';
import { clampNumber } from '../../../geometry/scalar';
import type { LoadedImages } from '../../../render/render-resources';
import { useRig, useRigView } from '../rig-context';
import { getHandleLabel } from '../rig-labels';
import { beginBuildDrag, handleBuildTap, nudgeHandle } from './build-tools';
import { drawRig } from './draw-rig';
import { beginFaceDrag, handleFaceTap } from './face-tool';
import { createRigModel, getBoneEnds, type RigModel } from './rig-model';
import { beginTestDrag, handleTestTap } from './test-tool';

const MODE_TOOLS = {
  build: { handleTap: handleBuildTap, beginDrag: beginBuildDrag },
  test: { handleTap: handleTestTap, beginDrag: beginTestDrag },
  face: { handleTap: handleFaceTap, beginDrag: beginFaceDrag },
};

const MAX_HEAD_ZOOM = 3.5;
/** The share of the canvas's height that the head bone takes in the close-up. */
const HEAD_HEIGHT_FRACTION = 0.33;

function createHeadZoom(model: RigModel): Zoom {
  const { character, size } = model;
  const headIndex = character.bones.findIndex(bone => bone.role === 'head');
  if (headIndex < 0) {
    return NO_ZOOM;
  }
  const [neck, top] = getBoneEnds(model, headIndex);
  const scale = clampNumber(
    (HEAD_HEIGHT_FRACTION * size.height) / getDistance(neck, top),
    1,
    MAX_HEAD_ZOOM,
  );
  const { x, y } = interpolatePoint(neck, top, 0.5);
  return createZoom(size, scale, {
    x: size.width / 2 - x * scale,
    y: size.height / 2 - y * scale,
  });
}

interface RigSurfaceProps {
  size: Size;
  images: LoadedImages;
  zoomStore: StoreApi<Zoom>;
}

/** Draws the rig and takes its touches. Gestures change only the view and zoom stores until they end. */
export function RigSurface({
  size,
  images,
  zoomStore,
}: RigSurfaceProps): React.JSX.Element {
  const { t } = useTranslation();
  const { fonts } = useApplication();
  const session = useRig();
  const mode = useRigView(view => view.mode);
  const stores = useMemo(
    () => [session.view, zoomStore],
    [session.view, zoomStore],
  );
  const createModel = useCallback(
    () => createRigModel(session, size, zoomStore.getState()),
    [session, size, zoomStore],
  );
  const drawCanvas = useCallback(
    (canvas: SkCanvas) => drawRig(canvas, createModel(), images, fonts),
    [createModel, images, fonts],
  );

  const gesture = useTouchGesture({
    onTap: point => MODE_TOOLS[mode].handleTap(session, createModel(), point),
    beginDrag: (startPoint, point) =>
      MODE_TOOLS[mode].beginDrag(session, createModel(), startPoint, point) ??
      beginPan(zoomStore, size, startPoint),
    beginPinch: center => beginZoom(zoomStore, size, center),
  });

  const { bones } = session.character;
  const handle = useRigView(view => view.selectedHandle);
  const nudgeActions = useNudgeActions(
    mode === 'build' && handle !== null && handle.boneIndex < bones.length
      ? [
          {
            label: getHandleLabel(t, bones, handle),
            onNudge: offset =>
              nudgeHandle(session, createModel(), handle, offset),
          },
        ]
      : [],
  );

  const isFaceMode = mode === 'face';
  const resetZoom = useEffectEvent(() =>
    zoomStore.setState(
      isFaceMode
        ? createHeadZoom(createRigModel(session, size, NO_ZOOM))
        : NO_ZOOM,
    ),
  );
  useEffect(() => resetZoom(), [isFaceMode, size]);

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={t('rig.canvas')}
        collapsable={false}
        style={StyleSheet.absoluteFill}
        {...nudgeActions}
      >
        <PictureCanvas {...size} onDraw={drawCanvas} stores={stores} />
      </View>
    </GestureDetector>
  );
}
