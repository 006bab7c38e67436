import Move from 'lucide-react-native/icons/move';
import Plus from 'lucide-react-native/icons/plus';
import Redo2 from 'lucide-react-native/icons/redo-2';
import Shrink from 'lucide-react-native/icons/shrink';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStore, useStore } from 'zustand';
import { IconButton } from '../../../components/controls/IconButton';
import { SegmentedControl } from '../../../components/controls/SegmentedControl';
import { Spinner } from '../../../components/status/Spinner';
import { useMeasuredSize } from '../../../components/stage/useMeasuredSize';
import { NO_ZOOM } from '../../../components/stage/zoom-interactions';
import { ThemeScope } from '../../../theme/ThemeScope';
import { useRigHistory } from '../hooks/useRigHistory';
import { useRig, useRigView } from '../rig-context';
import { RigSurface } from './RigSurface';

/** The paper, and the controls that float over it. */
export function RigCanvas(): React.JSX.Element {
  const { t } = useTranslation();
  const { images, view } = useRig();
  const mode = useRigView(state => state.mode);
  const activeTool = useRigView(state => state.tool);
  const { canUndo, canRedo, undoEdit, redoEdit } = useRigHistory();
  const [size, handleLayout] = useMeasuredSize();
  const [zoomStore] = useState(() => createStore(() => NO_ZOOM));
  const isZoomed = useStore(zoomStore, zoom => zoom.scale > 1);

  return (
    <View
      className="flex-1 items-center justify-center overflow-hidden rounded-canvas bg-paper"
      onLayout={handleLayout}
    >
      {size && images ? (
        <RigSurface size={size} images={images} zoomStore={zoomStore} />
      ) : (
        <Spinner size="large" />
      )}
      {isZoomed && (
        <ThemeScope theme="dark" className="absolute right-2 top-2">
          <IconButton
            icon={Shrink}
            label={t('rig.resetZoom')}
            onPress={() => zoomStore.setState(NO_ZOOM)}
          />
        </ThemeScope>
      )}
      {mode === 'build' && (
        <ThemeScope
          theme="dark"
          className="absolute bottom-2 left-2 max-w-[64%]"
        >
          <SegmentedControl
            label={t('rig.tool')}
            options={[
              { value: 'add', label: t('rig.tool.add'), icon: Plus },
              { value: 'move', label: t('rig.tool.move'), icon: Move },
            ]}
            value={activeTool}
            onChange={tool => view.setState({ tool })}
          />
        </ThemeScope>
      )}
      {mode !== 'test' && (
        <ThemeScope
          theme="dark"
          className="absolute bottom-2 right-2 flex-row gap-2"
        >
          <IconButton
            icon={Undo2}
            label={t('common.undo')}
            isDisabled={!canUndo}
            onPress={undoEdit}
          />
          <IconButton
            icon={Redo2}
            label={t('common.redo')}
            isDisabled={!canRedo}
            onPress={redoEdit}
          />
        </ThemeScope>
      )}
    </View>
  );
}
