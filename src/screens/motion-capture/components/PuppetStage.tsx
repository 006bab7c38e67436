import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useEditorState } from '../../../app/useEditor';
import { addTake } from '../../../capture/take';
import { useMeasuredSize } from '../../../components/stage/useMeasuredSize';
import type { CaptureSession } from '../hooks/useCaptureSession';
import { PuppetCanvas } from './PuppetCanvas';

interface PuppetStageProps {
  session: CaptureSession;
}

/** Fills its parent with the live puppet, or with the scene as Keep would leave it. */
export function PuppetStage({
  session: { character, motion, recorder, state },
}: PuppetStageProps): React.JSX.Element {
  const { t } = useTranslation();
  const [size, handleLayout] = useMeasuredSize();
  const scene = useEditorState(editorState => editorState.scene);
  const take = state.phase === 'review' ? state.take : null;
  const previewScene = useMemo(
    () =>
      take === null ? scene : addTake(scene, take, t('capture.blockName')),
    [scene, take, t],
  );
  return (
    <View
      accessible
      role="img"
      aria-label={t('capture.stage', { name: character.name })}
      className="flex-1 overflow-hidden rounded-canvas bg-workspace"
      onLayout={handleLayout}
    >
      <View className="absolute inset-0 items-center justify-center">
        {size && (
          <PuppetCanvas
            scene={previewScene}
            characterId={character.id}
            player={recorder.player}
            motion={take === null ? motion : null}
            {...size}
          />
        )}
      </View>
    </View>
  );
}
