import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  bakeMotion,
  getBakedSeconds,
  DEFAULT_MOTION_SETTINGS,
} from '../../../animation/motions/bake-motion';
import { useEditorState } from '../../../app/useEditor';
import { getMotionPreset } from '../../../catalog/motions';
import { Button } from '../../../components/controls/Button';
import { InlineMessage } from '../../../components/status/InlineMessage';
import { formatTimecode } from '../../../i18n/format-time';
import { useLanguage } from '../../../i18n/useLanguage';
import { getAvailableFrameCount } from '../../../project/cartoon-duration';
import { addNodeMovement } from '../../../project/node-movement';
import type { Character } from '../../../project/schema/character';
import { useLayout } from '../../../theme/useLayout';
import { InspectorPanel } from '../components/InspectorPanel';
import { useEditorContext } from '../editor-context';
import { MotionGrid } from './MotionGrid';
import { MotionSettingsBar } from './MotionSettingsBar';
import { useMotionPreview } from './useMotionPreview';

interface MotionPickerProps {
  character: Character;
  onClose: () => void;
}

export function MotionPicker({
  character,
  onClose,
}: MotionPickerProps): React.JSX.Element {
  const { t } = useTranslation();
  const { isCompact, isLandscape } = useLayout();
  const { editor, format, editScene, triggerHaptic } = useEditorContext();
  const [preset, setPreset] = useState(getMotionPreset('wave'));
  const [settings, setSettings] = useState(DEFAULT_MOTION_SETTINGS);
  const title = preset.title[useLanguage()];
  const { fps } = format;
  const startFrame = editor.playhead.getFrame();

  const movement = useMemo(
    () => bakeMotion(character, preset, { ...settings, startFrame, fps }),
    [character, preset, settings, startFrame, fps],
  );
  const isTooLong = useEditorState(
    ({ project, scene }) =>
      movement.poses.length >
      getAvailableFrameCount(project, scene, startFrame),
  );
  useMotionPreview(movement);

  function addMotion(): void {
    if (editScene(scene => addNodeMovement(scene, title, movement))) {
      triggerHaptic('light');
      onClose();
    }
  }

  return (
    <InspectorPanel
      title={t('motions.title')}
      subtitle={t('motions.subtitle', { name: character.name })}
      footer={
        <>
          <MotionSettingsBar settings={settings} onChange={setSettings} />
          {isTooLong && (
            <InlineMessage
              tone="warning"
              message={t('limit.cartoonDuration')}
            />
          )}
          <Button
            size={isCompact || isLandscape ? 'compact' : 'regular'}
            label={t('motions.add', {
              title,
              time: formatTimecode(startFrame / fps),
            })}
            isDisabled={isTooLong}
            onPress={addMotion}
          />
        </>
      }
      onClose={onClose}
    >
      <MotionGrid
        character={character}
        selectedPreset={preset}
        getDurationSeconds={motion => getBakedSeconds(motion, settings)}
        onSelect={setPreset}
      />
    </InspectorPanel>
  );
}
