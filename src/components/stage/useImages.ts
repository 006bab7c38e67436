import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApplication } from '../../app/useApplication';
import { getRequestKey, type ImageLease } from '../../render/image-cache';
import type { ImageRequest } from '../../render/list-image-requests';
import type { LoadedImages } from '../../render/render-resources';
import { useToast } from '../toast/useToast';

/**
 * Leases images from the cache while the component is mounted. Returns null
 * until the first load, and the previous images while a later one runs.
 */
export function useImages(
  requests: readonly ImageRequest[],
): LoadedImages | null {
  const { t } = useTranslation();
  const { imageCache } = useApplication();
  const { showToast } = useToast();
  const [lease, setLease] = useState<ImageLease | null>(null);
  const [attemptCount, setAttemptCount] = useState(0);

  const requestKeys = requests.map(getRequestKey).join();
  const acquireImages = useEffectEvent(() =>
    imageCache.acquireImages(requests),
  );
  const reportFailure = useEffectEvent(() =>
    showToast({
      message: t('editor.imagesFailed'),
      kind: 'error',
      action: {
        label: t('common.retry'),
        onPress: () => setAttemptCount(count => count + 1),
      },
    }),
  );

  useEffect(() => {
    let isCurrent = true;
    acquireImages().then(
      nextLease =>
        isCurrent ? setLease(nextLease) : nextLease.releaseImages(),
      () => reportFailure(),
    );
    return () => {
      isCurrent = false;
    };
  }, [requestKeys, attemptCount]);

  useEffect(() => lease?.releaseImages, [lease]);

  return lease?.images ?? null;
}
