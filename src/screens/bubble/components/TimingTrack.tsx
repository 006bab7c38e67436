import type { SkCanvas } from '@shopify/react-native-skia';
import { useCallback } from 'react';
import { View } from 'react-native';
import { evaluateScene } from '../../../animation/evaluate-scene';
import { useEditorState, useProjectFormat } from '../../../app/useEditor';
import { PictureCanvas } from '../../../components/stage/PictureCanvas';
import { useMeasuredSize } from '../../../components/stage/useMeasuredSize';
import { useSceneResources } from '../../../components/stage/useSceneResources';
import { getSceneSize } from '../../../project/scene-size';
import type { FrameRange } from '../../../project/schema/track';
import { drawScene } from '../../../render/draw-scene';

const STRIP_HEIGHT = 44;

interface TimingTrackProps {
  range: FrameRange;
}

/** The scene's frames from start to end, dimmed outside `range`. */
export function TimingTrack({ range }: TimingTrackProps): React.JSX.Element {
  const format = useProjectFormat();
  const scene = useEditorState(state => state.scene);
  const [size, handleLayout] = useMeasuredSize();
  const sceneSize = getSceneSize(format.aspect);
  const scale = STRIP_HEIGHT / sceneSize.height;
  const resources = useSceneResources(
    scene,
    format.aspect,
    sceneSize.width * scale,
  );
  const pictureCount = Math.ceil(
    (size?.width ?? 0) / (sceneSize.width * scale),
  );

  const handleDraw = useCallback(
    (canvas: SkCanvas) => {
      canvas.scale(scale, scale);
      for (let index = 0; resources !== null && index < pictureCount; index++) {
        const frame = Math.floor((scene.durationFrames * index) / pictureCount);
        drawScene(
          canvas,
          { ...evaluateScene(scene, frame, format), bubbles: [] },
          resources,
        );
        canvas.translate(sceneSize.width, 0);
      }
    },
    [scene, format, resources, scale, sceneSize, pictureCount],
  );

  return (
    <View
      className="pointer-events-none h-11 overflow-hidden rounded-thumbnail"
      onLayout={handleLayout}
    >
      <View className="absolute inset-0">
        {size !== null && <PictureCanvas {...size} onDraw={handleDraw} />}
      </View>
      <View className="flex-1 flex-row">
        <View
          className="bg-overlay opacity-70"
          style={{ flexGrow: range.startFrame }}
        />
        <View
          className="rounded-md border-[3px] border-track-bubble"
          style={{ flexGrow: range.endFrame + 1 - range.startFrame }}
        />
        <View
          className="bg-overlay opacity-70"
          style={{
            flexGrow: Math.max(0, scene.durationFrames - range.endFrame - 1),
          }}
        />
      </View>
    </View>
  );
}
