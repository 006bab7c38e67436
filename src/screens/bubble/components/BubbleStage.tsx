import type { SkCanvas } from '@shopify/react-native-skia';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { createStore } from 'zustand/vanilla';
import { evaluateScene } from '../../../animation/evaluate-scene';
import { useEditorState, useProjectFormat } from '../../../app/useEditor';
import {
  drawDot,
  drawGrip,
  drawOutline,
  TOUCH_RADIUS,
} from '../../../components/stage/draw-handles';
import { PictureCanvas } from '../../../components/stage/PictureCanvas';
import { useSceneResources } from '../../../components/stage/useSceneResources';
import { useTouchGesture } from '../../../components/stage/useTouchGesture';
import {
  type NudgeTarget,
  useNudgeActions,
} from '../../../components/hooks/useNudgeActions';
import {
  getMatrixScale,
  IDENTITY_MATRIX,
  invertMatrix,
  type Matrix,
  multiplyMatrices,
  transformPoint,
} from '../../../geometry/matrix';
import { addPoints, type Point } from '../../../geometry/point';
import {
  getRectCenter,
  type Size,
  transformCorners,
} from '../../../geometry/rect';
import { saveBubble } from '../../../project/bubble-operations';
import { getSceneSize } from '../../../project/scene-size';
import type { Bubble } from '../../../project/schema/bubble';
import { getTailPoint } from '../../../render/bubble-outline';
import { drawWithMatrix } from '../../../render/draw-artwork';
import { drawScene } from '../../../render/draw-scene';
import { createBubbleDrag } from '../bubble-drag';
import { getVisibleArea } from '../create-bubble';

function drawBubbleHandles(
  canvas: SkCanvas,
  bubble: Bubble,
  sceneMatrix: Matrix,
): void {
  const corners = transformCorners(sceneMatrix, bubble.bounds);
  drawOutline(canvas, corners);
  corners.forEach(corner => drawDot(canvas, corner));
  if (bubble.style !== 'text') {
    drawGrip(canvas, transformPoint(sceneMatrix, getTailPoint(bubble)));
  }
}

interface BubbleStageProps extends Size {
  bubble: Bubble;
  onChange: (bubble: Bubble) => void;
}

/** Shows the scene at the bubble's first frame, with handles for its body, size and tail. */
export function BubbleStage({
  bubble,
  width,
  height,
  onChange,
}: BubbleStageProps): React.JSX.Element {
  const { t } = useTranslation();
  const format = useProjectFormat();
  const savedScene = useEditorState(state => state.scene);
  const scene = useMemo(
    () => saveBubble(savedScene, bubble),
    [savedScene, bubble],
  );
  const resources = useSceneResources(scene, format.aspect, width);
  const [draftStores] = useState(() => [
    createStore<Bubble | null>(() => null),
  ]);
  const [draft] = draftStores;

  const { evaluatedScene, frameMatrix, sceneMatrix } = useMemo(() => {
    const evaluated = evaluateScene(scene, bubble.startFrame, format);
    const scale = width / getSceneSize(format.aspect).width;
    const matrix = { ...IDENTITY_MATRIX, a: scale, d: scale };
    return {
      evaluatedScene: evaluated,
      frameMatrix: matrix,
      sceneMatrix: multiplyMatrices(matrix, evaluated.cameraMatrix),
    };
  }, [scene, bubble.startFrame, format, width]);

  /** Like `createBubbleDrag`, in logical pixels. */
  function createViewDrag(
    startPoint: Point,
    touchRadius: number,
  ): (point: Point) => Bubble {
    const toScene = invertMatrix(sceneMatrix);
    const dragTo = createBubbleDrag(
      bubble,
      transformPoint(toScene, startPoint),
      touchRadius * getMatrixScale(toScene),
      getVisibleArea(evaluatedScene),
    );
    return point => dragTo(transformPoint(toScene, point));
  }

  function createNudgeTarget(label: string, scenePoint: Point): NudgeTarget {
    const point = transformPoint(sceneMatrix, scenePoint);
    return {
      label,
      onNudge: offset =>
        onChange(createViewDrag(point, 1)(addPoints(point, offset))),
    };
  }

  const center = getRectCenter(bubble.bounds);
  const nudgeProps = useNudgeActions(
    bubble.style === 'text'
      ? [createNudgeTarget(t('bubble.plain.title'), center)]
      : [
          createNudgeTarget(t('bubble.shaped.title'), center),
          createNudgeTarget(t('bubble.tail'), getTailPoint(bubble)),
        ],
  );

  const gesture = useTouchGesture({
    beginDrag: startPoint => {
      const dragTo = createViewDrag(startPoint, TOUCH_RADIUS);
      return {
        update: point => draft.setState(dragTo(point), true),
        end: () => {
          onChange(draft.getState() ?? bubble);
          draft.setState(null, true);
        },
        cancel: () => draft.setState(null, true),
      };
    },
  });

  const handleDraw = useCallback(
    (canvas: SkCanvas) => {
      const editedBubble = draft.getState() ?? bubble;
      const bubbles = [
        ...evaluatedScene.bubbles.filter(
          other => other.bubble.id !== bubble.id,
        ),
        { bubble: editedBubble, offset: { x: 0, y: 0 }, popProgress: 1 },
      ];
      if (resources !== null) {
        drawWithMatrix(canvas, frameMatrix, () =>
          drawScene(canvas, { ...evaluatedScene, bubbles }, resources),
        );
        drawBubbleHandles(canvas, editedBubble, sceneMatrix);
      }
    },
    [bubble, draft, evaluatedScene, frameMatrix, sceneMatrix, resources],
  );

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={t('bubble.stage')}
        aria-busy={resources === null}
        collapsable={false}
        {...nudgeProps}
      >
        <PictureCanvas
          width={width}
          height={height}
          onDraw={handleDraw}
          stores={draftStores}
        />
      </View>
    </GestureDetector>
  );
}
