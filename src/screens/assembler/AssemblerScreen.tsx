import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useEditorState } from '../../app/useEditor';
import { Button } from '../../components/controls/Button';
import { joinClassNames } from '../../components/class-names';
import { IconButton } from '../../components/controls/IconButton';
import { InlineMessage } from '../../components/status/InlineMessage';
import { NavigationBar } from '../../components/layout/NavigationBar';
import { Screen } from '../../components/layout/Screen';
import { useBackHandler } from '../../components/hooks/useBackHandler';
import { formatDuration } from '../../i18n/format-time';
import {
  getCartoonFrameCount,
  getRemainingFrameCount,
} from '../../project/cartoon-duration';
import { ThemeScope } from '../../theme/ThemeScope';
import { useLayout } from '../../theme/useLayout';
import type { ScreenProps } from '../../types/routes';
import { CartoonPlayer } from './components/CartoonPlayer';
import { FilmStrip } from './components/FilmStrip';
import { ItemList } from './components/ItemList';
import { useCartoonPlayback } from './hooks/useCartoonPlayback';

export function AssemblerScreen({
  navigation,
}: ScreenProps<'Assembler'>): React.JSX.Element {
  const { t } = useTranslation();
  const { height, isLandscape } = useLayout();
  const project = useEditorState(state => state.project);
  const activeSceneId = useEditorState(state => state.scene.id);
  const { playhead, isPlaying, togglePlayback } = useCartoonPlayback(project);
  const [isPlayerOpen, setIsPlayerOpen] = useState(false);
  const [selectedId, setSelectedId] = useState(activeSceneId);
  const selectedIndex = project.items.findIndex(
    ({ content }) => content.id === selectedId,
  );
  const isTooLong = getRemainingFrameCount(project) < 0;

  function closePlayer(): void {
    playhead.seekFrame(0);
    setIsPlayerOpen(false);
  }
  useBackHandler(isPlayerOpen, closePlayer);

  const exportButton = (
    <Button
      label={t('assembler.export')}
      icon={Share}
      size={isLandscape ? 'compact' : 'regular'}
      isDisabled={isTooLong}
      className={isLandscape ? '' : 'w-full max-w-[592px] self-center'}
      onPress={() => navigation.navigate('Export', { scope: 'cartoon' })}
    />
  );
  const header = (
    <NavigationBar
      title={t('assembler.title')}
      subtitle={`${project.title} · ${formatDuration(getCartoonFrameCount(project) / project.fps)}`}
      titleAlignment={isLandscape ? 'leading' : 'center'}
      trailing={
        <>
          <IconButton
            icon={isPlaying ? Pause : Play}
            label={t(isPlaying ? 'common.pause' : 'assembler.play')}
            onPress={() => {
              setIsPlayerOpen(true);
              togglePlayback();
            }}
          />
          {isLandscape && exportButton}
        </>
      }
      onBack={navigation.goBack}
    />
  );

  return (
    <Screen header={header} footer={!isLandscape && exportButton}>
      <View className={joinClassNames('flex-1', isLandscape && 'flex-row')}>
        <ThemeScope
          theme="dark"
          className={joinClassNames(
            'justify-center bg-workspace',
            isLandscape && 'w-[48%] overflow-hidden rounded-r-canvas',
          )}
        >
          {isPlayerOpen ? (
            <CartoonPlayer
              project={project}
              playhead={playhead}
              maxHeight={height * (isLandscape ? 0.6 : 0.38)}
              onClose={closePlayer}
            />
          ) : (
            <FilmStrip
              project={project}
              selectedIndex={Math.max(0, selectedIndex)}
              frameHeight={Math.round(height * (isLandscape ? 0.36 : 0.125))}
              onSelect={index => setSelectedId(project.items[index].content.id)}
            />
          )}
        </ThemeScope>
        <ItemList project={project} onSelect={setSelectedId} />
      </View>
      {isTooLong && (
        <InlineMessage
          message={t('limit.cartoonDuration')}
          className="justify-center pt-2"
        />
      )}
    </Screen>
  );
}
