import {
  type EvaluatedScene,
  evaluateScene,
} from '../../animation/evaluate-scene';
import { DEFAULT_SWATCHES } from '../../components/ColorSwatches';
import { invertMatrix } from '../../geometry/matrix';
import {
  convertToRect,
  getBoundingRect,
  getRectCenter,
  insetRect,
  type Rect,
  transformCorners,
} from '../../geometry/rect';
import { moveBubble } from '../../project/bubble-operations';
import { createId } from '../../project/create-id';
import { getSceneSize } from '../../project/scene-size';
import type { Bubble, BubbleStyle } from '../../project/schema/bubble';
import type { ProjectFormat } from '../../project/schema/project';
import type { Scene } from '../../project/schema/scene';
import { getNodeBounds } from '../../render/node-bounds';

const DEFAULT_SECONDS = 2.5;
const MIN_SECONDS = 1;
/** Fractions of the visible area's short side. */
const WIDTH_FRACTION = 0.48;
const HEIGHT_FRACTION = 0.26;
const MARGIN_FRACTION = 0.03;

/** Returns the part of scene space that the camera shows. */
export function getVisibleArea({ aspect, cameraMatrix }: EvaluatedScene): Rect {
  return getBoundingRect(
    transformCorners(
      invertMatrix(cameraMatrix),
      convertToRect(getSceneSize(aspect)),
    ),
  );
}

interface NewBubble {
  style: BubbleStyle;
  frame: number;
  speakerId: string | null;
}

/** Returns an empty bubble at `frame`, beside the speaker's head or else at the top of the picture. */
export function createBubble(
  scene: Scene,
  format: ProjectFormat,
  { style, frame, speakerId }: NewBubble,
): Bubble {
  const startFrame = Math.max(
    0,
    Math.min(frame, scene.durationFrames - MIN_SECONDS * format.fps),
  );
  const evaluatedScene = evaluateScene(scene, startFrame, format);
  const visibleArea = getVisibleArea(evaluatedScene);
  const shortSide = Math.min(visibleArea.width, visibleArea.height);
  const area = insetRect(visibleArea, shortSide * MARGIN_FRACTION);
  const center = getRectCenter(area);
  const [width, height] = [
    shortSide * WIDTH_FRACTION,
    shortSide * HEIGHT_FRACTION,
  ];
  const bubble: Bubble = {
    id: createId(),
    style,
    text: '',
    textColor: DEFAULT_SWATCHES[0],
    ink: null,
    bounds: { x: center.x - width / 2, y: area.y, width, height },
    tailX: center.x - width / 4,
    tailY: area.y + height * 1.45,
    attachedCharacterId: null,
    startFrame,
    endFrame:
      Math.min(
        startFrame + DEFAULT_SECONDS * format.fps,
        scene.durationFrames,
      ) - 1,
  };

  const speaker = evaluatedScene.nodes.find(
    node => node.id === speakerId && node.kind === 'character',
  );
  if (speaker === undefined || style === 'text') {
    return bubble;
  }
  const body = getBoundingRect(
    transformCorners(speaker.matrix, getNodeBounds(speaker)),
  );
  const side = getRectCenter(body).x > center.x + 1 ? -1 : 1;
  const tailX = getRectCenter(body).x + side * body.width * 0.42;
  const tailY = body.y + body.height * 0.36;
  const position = {
    x: tailX + side * width * 0.4 - width / 2,
    y: tailY - height * 1.45,
  };
  return moveBubble(
    { ...bubble, tailX, tailY, attachedCharacterId: speaker.id },
    position,
    area,
  );
}
