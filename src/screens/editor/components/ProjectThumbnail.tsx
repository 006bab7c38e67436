import { useIsFocused } from '@react-navigation/native';
import {
  type Ref,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
} from 'react';
import { View } from 'react-native';
import { useApplication } from '../../../app/useApplication';
import { useEditorState } from '../../../app/useEditor';
import { SceneCanvas } from '../../../components/stage/SceneCanvas';
import { useSceneResources } from '../../../components/stage/useSceneResources';
import { fitRect } from '../../../geometry/rect';
import { listScenes } from '../../../project/cartoon-operations';
import { getSceneSize } from '../../../project/scene-size';
import { useEditorContext } from '../editor-context';

/** Logical pixels. It fits every screen, so the whole view is drawn. */
const MAX_VIEW_SIZE = { width: 280, height: 280 };
const PIXELS_PER_POINT = 2;
const CAPTURE_DELAY_MS = 2000;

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
  const { services, storage } = useApplication();
  const { editor, format } = useEditorContext();
  const isFocused = useIsFocused();
  const scene = useEditorState(state => listScenes(state.project)[0]);
  const viewRef = useRef<View>(null);
  const capturedScene = useRef(
    editor.store.getState().project.thumbnail === null ? null : scene,
  );
  const { width, height } = fitRect(getSceneSize(format.aspect), MAX_VIEW_SIZE);
  const resources = useSceneResources(scene, format.aspect, width);

  async function updateThumbnail(): Promise<void> {
    if (
      capturedScene.current === scene ||
      viewRef.current === null ||
      resources === null ||
      !isFocused
    ) {
      return;
    }
    capturedScene.current = scene;
    try {
      const size = {
        width: Math.round(width * PIXELS_PER_POINT),
        height: Math.round(height * PIXELS_PER_POINT),
      };
      const path = await services.thumbnailCapturer.captureView(
        viewRef.current,
        size,
      );
      editor.setThumbnail(await storage.blobs.putFile(path, 'jpg'));
    } catch {
      // A full disk or a hidden window fails the capture. The previous thumbnail stays until the next one.
      capturedScene.current = null;
    }
  }
  useImperativeHandle(ref, () => ({ updateThumbnail }));

  const handleTimeout = useEffectEvent(updateThumbnail);
  useEffect(() => {
    const timer = setTimeout(() => handleTimeout(), CAPTURE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [scene, resources, isFocused]);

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
