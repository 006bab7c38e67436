import { useCallback, useMemo } from 'react';
import { evaluateScene } from '../../animation/evaluate-scene';
import type { Playhead } from '../../editor/playhead';
import { getSceneSize } from '../../project/scene-size';
import type { ProjectFormat } from '../../project/schema/project';
import type { Scene } from '../../project/schema/scene';
import { drawScene } from '../../render/draw-scene';
import { PictureCanvas } from './PictureCanvas';
import type { DrawFunction } from './usePublishedPicture';
import { useSceneResources } from './useSceneResources';

interface SceneCanvasProps {
  scene: Scene;
  format: ProjectFormat;
  /** The height follows from the aspect ratio. */
  width: number;
  /** A fixed frame, or a playhead to follow without React renders. */
  frame: number | Playhead;
}

export function SceneCanvas({
  scene,
  format,
  width,
  frame,
}: SceneCanvasProps): React.JSX.Element {
  const resources = useSceneResources(scene, format.aspect, width);
  const sceneSize = getSceneSize(format.aspect);
  const scale = width / sceneSize.width;
  const stores = useMemo(
    () => (typeof frame === 'number' ? [] : [frame.store]),
    [frame],
  );

  const drawFrame = useCallback<DrawFunction>(
    canvas => {
      if (resources !== null) {
        const currentFrame =
          typeof frame === 'number' ? frame : frame.getFrame();
        canvas.scale(scale, scale);
        drawScene(
          canvas,
          evaluateScene(scene, currentFrame, format),
          resources,
        );
      }
    },
    [scene, format, frame, scale, resources],
  );

  return (
    <PictureCanvas
      width={width}
      height={sceneSize.height * scale}
      onDraw={drawFrame}
      stores={stores}
    />
  );
}
