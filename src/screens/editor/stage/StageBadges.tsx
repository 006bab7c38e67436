import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Badge } from '../../../components/status/Badge';
import { Touchable } from '../../../components/controls/Touchable';
import { NO_ZOOM } from '../../../components/stage/zoom-interactions';
import { useEditorContext } from '../editor-context';
import {
  type ActiveJoint,
  useActiveJoint,
  useJointAngle,
} from '../hooks/useActiveJoint';

interface AngleBadgeProps {
  joint: ActiveJoint;
}

function AngleBadge({ joint }: AngleBadgeProps): React.JSX.Element {
  const angle = useJointAngle(joint);
  return (
    <View
      testID="joint-angle"
      className="pointer-events-none absolute left-2 top-2"
    >
      <Badge label={`${joint.boneName} · ${angle}°`} />
    </View>
  );
}

export function StageBadges(): React.JSX.Element {
  const { t } = useTranslation();
  const { editor, view } = useEditorContext();
  const joint = useActiveJoint();
  const isPlaying = useStore(editor.playhead.store, state => state.isPlaying);
  const isZoomed = useStore(view.stageZoom, zoom => zoom.scale > 1);
  return (
    <>
      {joint !== null && !isPlaying && <AngleBadge joint={joint} />}
      {isZoomed && (
        <Touchable
          className="absolute bottom-0 left-0 min-h-11 justify-center px-2"
          onPress={() => view.stageZoom.setState(NO_ZOOM)}
        >
          <Badge icon={ZoomOut} label={t('editor.resetZoom')} />
        </Touchable>
      )}
    </>
  );
}
