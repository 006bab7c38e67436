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
import { useApplication } from '../../../app/useApplication';
import { useEditorState } from '../../../app/useEditor';
import { SceneCanvas } from '../../../components/stage/SceneCanvas';
import { listCanvasImages } from '../../../components/stage/useSceneResources';
import { fitRect } from '../../../geometry/rect';
import { listScenes } from '../../../project/cartoon-operations';
import { getSceneSize } from '../../../project/scene-size';
import type { MediaReference } from '../../../project/schema/media';
import { useEditorContext } from '../editor-context';

/** Logical pixels. It fits every screen, so the whole view is drawn. */
const MAX_VIEW_SIZE = { width: 280, height: 280 };
const PIXELS_PER_POINT = 2;
const CAPTURE_DELAY_MS = 2000;
/** One display frame each to render, publish, draw and present loaded images. */
const PRESENTATION_FRAME_COUNT = 4;

async function waitForFrames(frameCount: number): Promise<void> {
  for (let index = 0; index < frameCount; index++) {
    await new Promise(requestAnimationFrame);
  }
}

export interface ThumbnailHandle {
  /** Captures the thumbnail if the first scene has changed since the last capture. */
  updateThumbnail: () => Promise<void>;
}

interface ProjectThumbnailProps {
  ref: Ref<ThumbnailHandle>;
}

/** Shows the project's first frame behind the editor, and captures it once edits pause. */
export function ProjectThumbnail({
  ref,
}: ProjectThumbnailProps): React.JSX.Element {
  const { services, storage, imageCache } = useApplication();
  const { editor, format } = useEditorContext();
  const isFocused = useIsFocused();
  const scene = useEditorState(state => listScenes(state.project)[0]);
  const [captureLock] = useState(() => new Mutex());
  const viewRef = useRef<View>(null);
  const capturedScene = useRef(
    editor.store.getState().project.thumbnail === null ? null : scene,
  );
  const { width, height } = fitRect(getSceneSize(format.aspect), MAX_VIEW_SIZE);

  async function captureScene(): Promise<MediaReference | null> {
    const lease = await imageCache.acquireImages(
      listCanvasImages(scene, format.aspect, width),
    );
    await waitForFrames(PRESENTATION_FRAME_COUNT);
    lease.releaseImages();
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
      <SceneCanvas scene={scene} format={format} width={width} frame={0} />
    </View>
  );
}
