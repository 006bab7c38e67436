import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { joinClassNames } from '../../../components/class-names';
import { DiscardGuard } from '../../../components/modal/DiscardGuard';
import { EmptyState } from '../../../components/status/EmptyState';
import { useLayout } from '../../../theme/useLayout';
import {
  type CaptureOptions,
  useCaptureSession,
} from '../hooks/useCaptureSession';
import { CameraPanel } from './CameraPanel';
import { PuppetStage } from './PuppetStage';
import { RecordControls } from './RecordControls';
import { ReviewControls } from './ReviewControls';
import { TrimCard } from './TrimCard';

export function CaptureStudio(options: CaptureOptions): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { width, height, isCompact, isLandscape } = useLayout();
  const session = useCaptureSession(options);
  const { state, failure, isKept } = session;
  const review = state.phase === 'review' ? state : null;
  const isSideBySide = review ? isLandscape : isCompact || width > height;

  // In an effect, so that the discard guard is off first.
  useEffect(() => {
    if (isKept) {
      navigation.goBack();
    }
  }, [isKept, navigation]);

  if (failure !== null && review === null) {
    return (
      <EmptyState
        mood="concerned"
        title={t(`capture.${failure}.title`)}
        message={t(`capture.${failure}.message`)}
      >
        <Button label={t('common.retry')} onPress={session.clearFailure} />
      </EmptyState>
    );
  }
  return (
    <View
      className={joinClassNames(
        'flex-1 gap-1 px-2 pb-2',
        isLandscape && 'flex-row',
      )}
    >
      <View
        className={joinClassNames('flex-1 gap-2', isSideBySide && 'flex-row')}
      >
        <View className={isSideBySide ? 'flex-1' : 'flex-[2]'}>
          <PuppetStage session={session} />
        </View>
        {review ? (
          <View className={isSideBySide ? 'flex-1 justify-center' : 'pt-1'}>
            <TrimCard session={session} review={review} />
          </View>
        ) : (
          <View className={isSideBySide ? 'flex-1' : 'flex-[3]'}>
            <CameraPanel session={session} />
          </View>
        )}
      </View>
      {review ? (
        <ReviewControls session={session} take={review.take} />
      ) : (
        <RecordControls session={session} />
      )}
      <DiscardGuard
        hasUnsavedWork={session.hasUnsavedTake}
        title={t('capture.discard.title')}
        message={t('capture.discard.message')}
      />
    </View>
  );
}
