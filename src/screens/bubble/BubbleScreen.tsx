import Trash from 'lucide-react-native/icons/trash-2';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useProjectFormat } from '../../app/useEditor';
import { Button } from '../../components/controls/Button';
import { joinClassNames } from '../../components/class-names';
import { DiscardGuard } from '../../components/modal/DiscardGuard';
import { Footer } from '../../components/layout/Footer';
import { FormScrollView } from '../../components/layout/FormScrollView';
import { IconButton } from '../../components/controls/IconButton';
import { NavigationBar } from '../../components/layout/NavigationBar';
import { Screen } from '../../components/layout/Screen';
import { useMeasuredSize } from '../../components/stage/useMeasuredSize';
import { fitRect, type Size } from '../../geometry/rect';
import { getSceneSize } from '../../project/scene-size';
import { useLayout } from '../../theme/useLayout';
import type { ScreenProps } from '../../types/routes';
import { BubbleFields } from './components/BubbleFields';
import { BubbleStage } from './components/BubbleStage';
import { useBubbleForm } from './hooks/useBubbleForm';
import { useIsKeyboardVisible } from './hooks/useIsKeyboardVisible';

/** The share of the content area that the stage may take. It shrinks with that area when the keyboard opens. */
function getStageArea({ width, height }: Size, isLandscape: boolean): Size {
  return isLandscape
    ? { width: width / 2, height }
    : { width, height: height * 0.4 };
}

export function BubbleScreen({
  navigation,
  route,
}: ScreenProps<'Bubble'>): React.JSX.Element {
  const { t } = useTranslation();
  const { isLandscape, margin } = useLayout();
  const { aspect } = useProjectFormat();
  const form = useBubbleForm(route.params);
  const isTyping = useIsKeyboardVisible();
  const [contentSize, handleLayout] = useMeasuredSize();
  const stageSize =
    contentSize &&
    fitRect(getSceneSize(aspect), getStageArea(contentSize, isLandscape));
  const kind = form.bubble.style === 'text' ? 'plain' : 'shaped';

  useEffect(() => {
    if (form.isFinished) {
      navigation.goBack();
    }
  }, [form.isFinished, navigation]);

  const saveButton = (
    <Button
      label={t(isLandscape ? 'common.save' : `bubble.${kind}.save`)}
      aria-label={t(`bubble.${kind}.save`)}
      size={isLandscape ? 'compact' : 'regular'}
      isDisabled={form.isEmpty}
      onPress={form.submitBubble}
    />
  );
  return (
    <Screen
      variant="editor"
      header={
        <NavigationBar
          title={t(`bubble.${kind}.title`)}
          subtitle={t(`bubble.${kind}.subtitle`)}
          onClose={navigation.goBack}
          trailing={
            <>
              {'bubbleId' in route.params && (
                <IconButton
                  icon={Trash}
                  label={t('common.delete')}
                  onPress={form.deleteBubble}
                />
              )}
              {isLandscape && saveButton}
            </>
          }
        />
      }
    >
      <View
        className={isLandscape ? 'flex-1 flex-row' : 'flex-1'}
        onLayout={handleLayout}
      >
        <View
          className={joinClassNames(
            'items-center justify-center bg-workspace',
            isLandscape && 'w-1/2',
          )}
        >
          {stageSize && (
            <BubbleStage
              bubble={form.bubble}
              width={stageSize.width}
              height={stageSize.height}
              onChange={form.updateBubble}
            />
          )}
        </View>
        <View
          className={
            isLandscape ? 'flex-1' : 'w-full max-w-[520px] flex-1 self-center'
          }
        >
          <FormScrollView contentStyle={{ paddingHorizontal: margin }}>
            <BubbleFields form={form} isTyping={isTyping} />
          </FormScrollView>
          {!isLandscape && (
            <View style={{ paddingHorizontal: margin }}>
              <Footer>{saveButton}</Footer>
            </View>
          )}
        </View>
      </View>
      <DiscardGuard
        hasUnsavedWork={form.isModified && !form.isEmpty && !form.isFinished}
        title={t('bubble.discardTitle')}
        message={t('bubble.discardMessage')}
      />
    </Screen>
  );
}
