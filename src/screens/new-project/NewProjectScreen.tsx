import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ILLUSTRATIONS } from '../../catalog/illustrations';
import { joinClassNames } from '../../components/class-names';
import { DiscardGuard } from '../../components/modal/DiscardGuard';
import { Grid } from '../../components/layout/Grid';
import { InlineMessage } from '../../components/status/InlineMessage';
import { NavigationBar } from '../../components/layout/NavigationBar';
import { Screen } from '../../components/layout/Screen';
import { SectionHeading } from '../../components/text/SectionHeading';
import { TextField } from '../../components/controls/TextField';
import { GRID_GAP } from '../../components/layout/useGridColumnCount';
import { MAX_TITLE_LENGTH } from '../../project/limits';
import type { Aspect, FrameRate } from '../../project/schema/project';
import { useLayout } from '../../theme/useLayout';
import type { ScreenProps } from '../../types/routes';
import { AspectPicker } from './components/AspectPicker';
import { FrameRatePicker } from './components/FrameRatePicker';
import { StartCard } from './components/StartCard';
import { useStartProject } from './hooks/useStartProject';

export function NewProjectScreen({
  navigation,
}: ScreenProps<'NewProject'>): React.JSX.Element {
  const { t } = useTranslation();
  const { isCompact, isLandscape } = useLayout();
  const [title, setTitle] = useState('');
  const [aspect, setAspect] = useState<Aspect>('16:9');
  const [fps, setFps] = useState<FrameRate>(24);
  const { pendingSource, errorMessage, startProject } = useStartProject(
    navigation,
    title,
    { aspect, fps },
  );
  const columnClassName = joinClassNames(isLandscape && 'flex-1');

  return (
    <Screen
      variant="form"
      isWide={isLandscape}
      header={
        <NavigationBar
          title={t('newProject.title')}
          onClose={navigation.goBack}
        />
      }
      footer={
        errorMessage !== null && (
          <InlineMessage message={errorMessage} className="justify-center" />
        )
      }
    >
      <View
        className={joinClassNames(
          isCompact && '-mt-4',
          isLandscape && 'flex-row gap-5',
        )}
      >
        <View className={columnClassName}>
          <TextField
            label={t('newProject.titleLabel')}
            placeholder={t('newProject.untitled')}
            value={title}
            maxLength={MAX_TITLE_LENGTH}
            enterKeyHint="done"
            onChangeText={setTitle}
          />
          <AspectPicker value={aspect} onChange={setAspect} />
          <FrameRatePicker value={fps} onChange={setFps} />
        </View>
        <View className={columnClassName}>
          <SectionHeading title={t('newProject.startWith')} />
          <Grid columnCount={2} gap={GRID_GAP}>
            <StartCard
              title={t('newProject.draw')}
              detail={t('newProject.drawDetail')}
              illustration={ILLUSTRATIONS.drawSample}
              isLoading={pendingSource === 'drawing'}
              onPress={() => startProject('drawing')}
            />
            <StartCard
              title={t('puppetLibrary.title')}
              detail={t('newProject.puppetDetail')}
              illustration={ILLUSTRATIONS.puppetSample}
              isLoading={pendingSource === 'puppet'}
              onPress={() => startProject('puppet')}
            />
          </Grid>
        </View>
      </View>
      <DiscardGuard
        title={t('newProject.discard.title')}
        message={t('newProject.discard.message')}
        hasUnsavedWork={title.trim() !== '' && pendingSource === null}
      />
    </Screen>
  );
}
