import { useIsFocused } from '@react-navigation/native';
import { Mutex } from 'async-mutex';
import {
  type Ref,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { View } from 'react-native';
import { evaluateScene } from '../../../animation/evaluate-scene';
import { useApplication } from '../../../app/useApplication';
import { useEditorState } from '../../../app/useEditor';
import { PictureView } from '../../../components/stage/PictureView';
import { usePublishedPicture } from '../../../components/stage/usePublishedPicture';
import { listCanvasImages } from '../../../components/stage/useSceneResources';
import { waitForFrames } from '../../../components/wait-for-paint';
import { fitRect } from '../../../geometry/rect';
import { listScenes } from '../../../project/cartoon-operations';
import { getSceneSize } from '../../../project/scene-size';
import type { MediaReference } from '../../../project/schema/media';
import { drawScene } from '../../../render/draw-scene';
import { getSceneText } from '../../../render/scene-text';
import { useEditorContext } from '../editor-context';

/** Logical pixels. It fits every screen, so the whole view is drawn. */
const MAX_VIEW_SIZE = { width: 280, height: 280 };
const PIXELS_PER_POINT = 2;
const CAPTURE_DELAY_MS = 2000;
/** One display frame each to publish, receive, draw and present a picture. */
const PRESENTATION_FRAME_COUNT = 4;

export interface ThumbnailHandle {
  /** Captures the thumbnail if the first scene has changed since the last capture. */
  updateThumbnail: () => Promise<void>;
}

interface ProjectThumbnailProps {
  ref: Ref<ThumbnailHandle>;
}

/** Once edits pause, draws the project's first frame behind the editor and captures it. */
export function ProjectThumbnail({
  ref,
}: ProjectThumbnailProps): React.JSX.Element {
  const { services, storage, imageCache, fonts } = useApplication();
  const { editor, format } = useEditorContext();
  const isFocused = useIsFocused();
  const scene = useEditorState(state => listScenes(state.project)[0]);
  const [captureLock] = useState(() => new Mutex());
  const viewRef = useRef<View>(null);
  const capturedScene = useRef(
    editor.store.getState().project.thumbnail === null ? null : scene,
  );
  const { picture, publishPicture } = usePublishedPicture();
  const sceneSize = getSceneSize(format.aspect);
  const { width, height } = fitRect(sceneSize, MAX_VIEW_SIZE);

  async function publishScene(): Promise<void> {
    await fonts.prepareText(getSceneText(scene));
    const { images, releaseImages } = await imageCache.acquireImages(
      listCanvasImages(scene, format.aspect, width),
    );
    publishPicture(canvas => {
      canvas.scale(width / sceneSize.width, height / sceneSize.height);
      drawScene(canvas, evaluateScene(scene, 0, format), { images, fonts });
    });
    releaseImages();
  }

  async function captureScene(): Promise<MediaReference | null> {
    await publishScene();
    await waitForFrames(PRESENTATION_FRAME_COUNT);
    if (viewRef.current === null) {
      return null;
    }
    const size = {
      width: Math.round(width * PIXELS_PER_POINT),
      height: Math.round(height * PIXELS_PER_POINT),
    };
    return storage.blobs.putFile(
      await services.thumbnailCapturer.captureView(viewRef.current, size),
      'jpg',
    );
  }

  async function storeThumbnail(): Promise<void> {
    if (capturedScene.current === scene || !isFocused) {
      return;
    }
    try {
      const thumbnail = await captureScene();
      if (thumbnail !== null) {
        editor.setThumbnail(thumbnail);
        capturedScene.current = scene;
      }
    } catch {
      // A full disk or a hidden window fails the capture. The previous thumbnail stays until the next one.
    }
  }
  const updateThumbnail = (): Promise<void> =>
    captureLock.runExclusive(storeThumbnail);
  useImperativeHandle(ref, () => ({ updateThumbnail }));

  const handleTimeout = useEffectEvent(updateThumbnail);
  useEffect(() => {
    const timer = setTimeout(() => handleTimeout(), CAPTURE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [scene, isFocused]);

  return (
    <View
      ref={viewRef}
      aria-hidden
      collapsable={false}
      className="pointer-events-none absolute left-0 top-0"
    >
      <PictureView picture={picture} width={width} height={height} />
    </View>
  );
}
