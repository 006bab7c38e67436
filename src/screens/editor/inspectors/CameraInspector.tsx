import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useTranslation } from 'react-i18next';
import { IDENTITY_TRANSFORM } from '../../../project/create-track';
import { CAMERA_ACCESSOR, updateTrack } from '../../../project/scene-tracks';
import { setTrackValue } from '../../../project/track-operations';
import { InspectorPanel } from '../components/InspectorPanel';
import { useEditorContext } from '../editor-context';
import { ToolRow } from './ToolRow';
import { TransformSlider } from './TransformSlider';
import { useTrackTools } from './useTrackTools';

interface CameraInspectorProps {
  onClose?: () => void;
}

export function CameraInspector({
  onClose,
}: CameraInspectorProps): React.JSX.Element {
  const { t } = useTranslation();
  const { editor, editScene } = useEditorContext();
  const { pasteTool, cutTool } = useTrackTools(CAMERA_ACCESSOR);

  function resetCamera(): void {
    const frame = editor.playhead.getFrame();
    editScene(scene =>
      updateTrack(scene, CAMERA_ACCESSOR, track =>
        setTrackValue(track, frame, IDENTITY_TRANSFORM),
      ),
    );
  }

  return (
    <InspectorPanel title={t('editor.mode.camera')} onClose={onClose}>
      <ToolRow
        tools={[
          cutTool,
          { label: t('node.reset'), icon: RotateCcw, onPress: resetCamera },
          pasteTool,
        ]}
      />
      <TransformSlider label={t('node.zoom')} nodeId={null} property="scale" />
      <TransformSlider
        label={t('node.rotation')}
        nodeId={null}
        property="rotation"
      />
    </InspectorPanel>
  );
}
