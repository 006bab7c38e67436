import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PictureCanvas } from '../../../components/stage/PictureCanvas';
import { useMeasuredSize } from '../../../components/stage/useMeasuredSize';
import type { DrawFunction } from '../../../components/stage/usePublishedPicture';
import { drawLandmarks } from '../draw-landmarks';
import type { LiveMotion } from '../live-motion';

interface SkeletonOverlayProps {
  motion: LiveMotion;
}

export function SkeletonOverlay({
  motion,
}: SkeletonOverlayProps): React.JSX.Element {
  const { t } = useTranslation();
  const [size, handleLayout] = useMeasuredSize();
  const stores = useMemo(() => [motion.store], [motion]);
  const drawSkeleton = useCallback<DrawFunction>(
    canvas => {
      const { landmarkFrame, framing } = motion.store.getState();
      if (landmarkFrame !== null && size !== null) {
        drawLandmarks(canvas, landmarkFrame, size, framing !== 'nobody');
      }
    },
    [motion, size],
  );
  return (
    <View
      accessible
      role="img"
      aria-label={t('capture.camera')}
      className="absolute inset-0"
      onLayout={handleLayout}
    >
      {size && (
        <PictureCanvas {...size} onDraw={drawSkeleton} stores={stores} />
      )}
    </View>
  );
}
