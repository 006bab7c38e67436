import { useCallback, useMemo } from 'react';
import {
  type EvaluatedScene,
  evaluateScene,
} from '../../../animation/evaluate-scene';
import { samplePose } from '../../../animation/sample-pose';
import { useProjectFormat } from '../../../app/useEditor';
import { Spinner } from '../../../components/status/Spinner';
import { PictureCanvas } from '../../../components/stage/PictureCanvas';
import type { DrawFunction } from '../../../components/stage/usePublishedPicture';
import { useSceneResources } from '../../../components/stage/useSceneResources';
import { multiplyMatrices } from '../../../geometry/matrix';
import {
  getBoundingRect,
  type Rect,
  type Size,
  transformCorners,
} from '../../../geometry/rect';
import { getById } from '../../../project/list-operations';
import { getCharacter } from '../../../project/node-operations';
import { getSceneSize } from '../../../project/scene-size';
import type { Character } from '../../../project/schema/character';
import type { Scene } from '../../../project/schema/scene';
import type { Pose } from '../../../project/schema/track';
import { drawScene } from '../../../render/draw-scene';
import { getRestBounds } from '../../../render/node-bounds';
import { computeBoneMatrices } from '../../../rig/forward-kinematics';
import type { LiveMotion } from '../live-motion';
import { getStageViewport } from '../stage-viewport';
import type { TakePlayer } from '../take-player';

interface PuppetCanvasProps extends Size {
  scene: Scene;
  characterId: string;
  player: TakePlayer;
  /** Overrides the character's keyframes. */
  motion: LiveMotion | null;
}

function overridePose(
  scene: EvaluatedScene,
  { id, bones }: Character,
  pose: Pose,
): EvaluatedScene {
  const nodes = scene.nodes.map(node =>
    node.kind === 'character' && node.id === id
      ? {
          ...node,
          state: {
            ...node.state,
            boneMatrices: computeBoneMatrices(bones, pose),
          },
        }
      : node,
  );
  return { ...scene, nodes };
}

/** Converts `bounds` from the node's own space to the output frame. */
function projectBounds(
  { cameraMatrix, nodes }: EvaluatedScene,
  nodeId: string,
  bounds: Rect,
): Rect {
  const matrix = multiplyMatrices(cameraMatrix, getById(nodes, nodeId).matrix);
  return getBoundingRect(transformCorners(matrix, bounds));
}

/** Shows the scene, cropped around one character. */
export function PuppetCanvas({
  scene,
  characterId,
  player,
  motion,
  width,
  height,
}: PuppetCanvasProps): React.JSX.Element {
  const format = useProjectFormat();
  const sceneSize = getSceneSize(format.aspect);
  const resources = useSceneResources(
    scene,
    format.aspect,
    Math.max(width, (height * sceneSize.width) / sceneSize.height),
  );
  const character = getCharacter(scene, characterId);
  const restBounds = getRestBounds(character);
  const stores = useMemo(
    () => [player.playhead.store, ...(motion ? [motion.store] : [])],
    [player, motion],
  );

  const drawFrame = useCallback<DrawFunction>(
    canvas => {
      if (resources === null) {
        return;
      }
      const frame = player.getSceneFrame();
      const keyedScene = evaluateScene(scene, frame, format);
      const livePose = motion?.store.getState().pose;
      const rootX = (livePose ?? samplePose(character, frame)).x;
      const focus = projectBounds(keyedScene, character.id, {
        ...restBounds,
        x: restBounds.x + rootX,
      });
      const viewport = getStageViewport({ width, height }, sceneSize, focus);
      canvas.translate(viewport.x, viewport.y);
      canvas.scale(
        viewport.width / sceneSize.width,
        viewport.height / sceneSize.height,
      );
      drawScene(
        canvas,
        livePose ? overridePose(keyedScene, character, livePose) : keyedScene,
        resources,
      );
    },
    [
      scene,
      character,
      restBounds,
      format,
      sceneSize,
      resources,
      player,
      motion,
      width,
      height,
    ],
  );
  if (resources === null) {
    return <Spinner size="large" />;
  }
  return (
    <PictureCanvas
      width={width}
      height={height}
      onDraw={drawFrame}
      stores={stores}
    />
  );
}
