import {
  BlendMode,
  ClipOp,
  type SkCanvas,
  Skia,
} from '@shopify/react-native-skia';
import { evaluateNode } from '../../../animation/evaluate-scene';
import type { AnyTrackAccessor } from '../../../animation/track-edits';
import { convertToRect } from '../../../geometry/rect';
import {
  findNextKeyframe,
  findPreviousKeyframe,
} from '../../../project/keyframe-search';
import { getSceneSize } from '../../../project/scene-size';
import { drawWithMatrix } from '../../../render/draw-artwork';
import { drawNode, drawScene } from '../../../render/draw-scene';
import { createLayerPaint } from '../../../render/layer-paint';
import type {
  LoadedImages,
  RenderResources,
} from '../../../render/render-resources';
import { getActiveAccessor } from '../active-track';
import type { EditorContext } from '../editor-context';
import { drawHandRings } from '../puppetry/puppetry-tool';
import { drawStageControls } from './draw-stage-controls';
import type { StageModel } from './stage-model';

const GHOST_OPACITY = 0.35;
const PREVIOUS_GHOST_TINT = '#FF3B30B0';
const NEXT_GHOST_TINT = '#007AFFB0';

interface OnionSkin {
  model: StageModel;
  accessor: AnyTrackAccessor;
  images: LoadedImages;
  fps: number;
}

/** Draws the selected node at the keyframes before and after the playhead, in scene space. */
function drawGhosts(
  canvas: SkCanvas,
  { model, accessor, images, fps }: OnionSkin,
): void {
  const { scene, frame, selectedNode } = model;
  const { keyframes } = accessor.getTrack(scene);
  const ghosts = [
    {
      keyframe: findPreviousKeyframe(keyframes, frame),
      tint: PREVIOUS_GHOST_TINT,
    },
    {
      keyframe: findNextKeyframe(keyframes, frame),
      tint: NEXT_GHOST_TINT,
    },
  ];
  for (const { keyframe, tint } of ghosts) {
    if (keyframe !== undefined && selectedNode !== undefined) {
      const colorFilter = Skia.ColorFilter.MakeBlend(
        Skia.Color(tint),
        BlendMode.SrcATop,
      );
      const paint = createLayerPaint(GHOST_OPACITY);
      paint.setColorFilter(colorFilter);
      canvas.saveLayer(paint);
      drawNode(
        canvas,
        evaluateNode(selectedNode, scene, keyframe.frame, fps),
        images,
      );
      canvas.restore();
      paint.dispose();
      colorFilter.dispose();
    }
  }
}

export function drawStage(
  canvas: SkCanvas,
  context: EditorContext,
  model: StageModel,
  resources: RenderResources,
): void {
  const { editor, view, format } = context;
  const viewState = view.store.getState();
  const isEditing =
    !editor.playhead.store.getState().isPlaying && viewState.panel === null;
  const accessor = isEditing
    ? getActiveAccessor(viewState.mode, model.selectedNode)
    : null;
  const { evaluatedScene } = model;

  drawWithMatrix(canvas, model.frameMatrix, () => {
    if (accessor === null || !viewState.hasOnionSkin) {
      drawScene(canvas, evaluatedScene, resources);
      return;
    }
    canvas.clipRect(
      convertToRect(getSceneSize(format.aspect)),
      ClipOp.Intersect,
      false,
    );
    drawScene(canvas, { ...evaluatedScene, nodes: [], bubbles: [] }, resources);
    drawWithMatrix(canvas, evaluatedScene.cameraMatrix, () =>
      drawGhosts(canvas, {
        model,
        accessor,
        images: resources.images,
        fps: format.fps,
      }),
    );
    drawScene(canvas, { ...evaluatedScene, background: null }, resources);
  });
  if (accessor !== null) {
    drawStageControls(canvas, model, accessor, viewState.activeJoint);
  } else if (viewState.panel === 'puppetry') {
    drawHandRings(canvas, model);
  }
}
