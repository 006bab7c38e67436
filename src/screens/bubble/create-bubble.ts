import {
  type EvaluatedNode,
  type EvaluatedScene,
  evaluateScene,
} from '../../animation/evaluate-scene';
import { DEFAULT_SWATCHES } from '../../components/color/ColorSwatches';
import { intersectRects } from '../../drawing/raster/pixel-rect';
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
import { getNewBubbleRange } from './bubble-range';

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

function getSceneBounds(node: EvaluatedNode): Rect {
  return getBoundingRect(transformCorners(node.matrix, getNodeBounds(node)));
}

/** `side` is -1 for the left and 1 for the right. */
function moveBesideBody(
  bubble: Bubble,
  body: Rect,
  side: number,
  area: Rect,
): Bubble {
  const { width, height } = bubble.bounds;
  const tailX = getRectCenter(body).x + side * body.width * 0.42;
  const tailY = body.y + body.height * 0.36;
  const position = {
    x: tailX + side * width * 0.4 - width / 2,
    y: tailY - height * 1.45,
  };
  return moveBubble({ ...bubble, tailX, tailY }, position, area);
}

/** Rounded, so that symmetric positions compare as equal. */
function getCoveredArea({ bounds }: Bubble, bodies: readonly Rect[]): number {
  return bodies.reduce((sum, body) => {
    const overlap = intersectRects(bounds, body);
    return overlap ? sum + Math.round(overlap.width * overlap.height) : sum;
  }, 0);
}

interface NewBubble {
  style: BubbleStyle;
  frame: number;
  speakerId: string | null;
}

/** Returns an empty bubble at `frame`, on the freer side of the speaker's head or else at the top of the picture. */
export function createBubble(
  scene: Scene,
  format: ProjectFormat,
  { style, frame, speakerId }: NewBubble,
): Bubble {
  const range = getNewBubbleRange(
    scene,
    frame,
    style === 'text' ? null : speakerId,
    format.fps,
  );
  const evaluatedScene = evaluateScene(scene, range.startFrame, format);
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
    ...range,
  };

  const characters = evaluatedScene.nodes.filter(
    node => node.kind === 'character',
  );
  const speaker = characters.find(({ id }) => id === speakerId);
  if (speaker === undefined || style === 'text') {
    return bubble;
  }
  const body = getSceneBounds(speaker);
  const bodies = characters.map(getSceneBounds);
  const inwardSide = getRectCenter(body).x > center.x + 1 ? -1 : 1;
  const [inwardBubble, outwardBubble] = [inwardSide, -inwardSide].map(side =>
    moveBesideBody(
      { ...bubble, attachedCharacterId: speaker.id },
      body,
      side,
      area,
    ),
  );
  return getCoveredArea(outwardBubble, bodies) <
    getCoveredArea(inwardBubble, bodies)
    ? outwardBubble
    : inwardBubble;
}
