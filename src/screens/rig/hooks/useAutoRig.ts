import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { storeBitmap } from '../../../app/store-bitmap';
import { useApplication } from '../../../app/useApplication';
import { useToast } from '../../../components/toast/useToast';
import { waitForPaint } from '../../../components/wait-for-paint';
import { createCharacterLayer } from '../../../project/create-node';
import type { Bitmap } from '../../../project/schema/layer';
import { listVisibleBitmaps } from '../../../project/visible-bitmaps';
import { listArtworkImages } from '../../../render/list-image-requests';
import type { LoadedImages } from '../../../render/render-resources';
import { sampleBitmaps } from '../../../render/sample-artwork';
import {
  createAutoRigGrid,
  fitSkeleton,
  type FittedSkeleton,
  type SkeletonKind,
} from '../../../rig/auto-rig/auto-rig';
import { SKINNED_BINDING } from '../../../rig/layer-binding';
import { dropsKeyedBone, setFittedSkeleton } from '../../../rig/set-skeleton';
import { createOutlineFill } from '../fill-outline';
import { useRig } from '../rig-context';

const ANALYSIS_PIXELS_PER_UNIT = 0.5;

export interface AutoRig {
  isBusy: boolean;
  /** True after fitting to an unfilled outline, until it is filled. */
  offersFill: boolean;
  fitTemplate: (kind: SkeletonKind) => void;
  /** True while a fitted skeleton that would drop keyed movement awaits an answer. */
  needsConfirmation: boolean;
  resolveConfirmation: (isConfirmed: boolean) => void;
  fillOutline: () => void;
}

export function useAutoRig(): AutoRig {
  const { t } = useTranslation();
  const application = useApplication();
  const { showToast } = useToast();
  const { character, view, editCharacter, triggerHaptic } = useRig();
  const [offersFill, setOffersFill] = useState(false);
  const [unconfirmedSkeleton, setUnconfirmedSkeleton] =
    useState<FittedSkeleton | null>(null);

  /** Resolves to null if no layer is visible. */
  async function analyzeArtwork<Result>(
    analyze: (bitmaps: Bitmap[], images: LoadedImages) => Result,
  ): Promise<Result | null> {
    const bitmaps = listVisibleBitmaps(character.layers);
    const lease = await application.imageCache.acquireImages(
      listArtworkImages(bitmaps, ANALYSIS_PIXELS_PER_UNIT),
    );
    try {
      await waitForPaint();
      return bitmaps.length === 0 ? null : analyze(bitmaps, lease.images);
    } finally {
      lease.releaseImages();
    }
  }

  const fitting = useMutation({
    mutationFn: (kind: SkeletonKind) =>
      analyzeArtwork((bitmaps, images) =>
        fitSkeleton(sampleBitmaps(bitmaps, images, createAutoRigGrid), kind),
      ),
    onError: () =>
      showToast({ message: t('rig.autoRig.failed'), kind: 'error' }),
  });
  const filling = useMutation({
    mutationFn: async () => {
      const fill = await analyzeArtwork(createOutlineFill);
      return fill && storeBitmap(application, fill.image, fill.bounds);
    },
    onError: () => showToast({ message: t('rig.fill.failed'), kind: 'error' }),
  });

  function applySkeleton(skeleton: FittedSkeleton): void {
    view.setState({ selectedHandle: null, testPose: null, tool: 'move' });
    editCharacter(current => setFittedSkeleton(current, skeleton.bones));
    setOffersFill(skeleton.isUnfilledOutline);
    triggerHaptic('success');
  }

  function handleFitted(skeleton: FittedSkeleton | null): void {
    if (skeleton === null) {
      showToast({ message: t('rig.autoRig.blank'), kind: 'error' });
    } else if (dropsKeyedBone(character, skeleton.bones)) {
      setUnconfirmedSkeleton(skeleton);
    } else {
      applySkeleton(skeleton);
    }
  }

  function resolveConfirmation(isConfirmed: boolean): void {
    if (isConfirmed && unconfirmedSkeleton !== null) {
      applySkeleton(unconfirmedSkeleton);
    }
    setUnconfirmedSkeleton(null);
  }

  function addFillLayer(bitmap: Bitmap | null): void {
    const layer = {
      ...createCharacterLayer(t('rig.fill.layerName')),
      ...SKINNED_BINDING,
      bitmap,
    };
    if (
      bitmap === null ||
      editCharacter(current => ({
        ...current,
        layers: [layer, ...current.layers],
      }))
    ) {
      setOffersFill(false);
    }
  }

  // Callbacks passed to `mutate` are dropped when the screen closes first.
  return {
    isBusy: fitting.isPending || filling.isPending,
    offersFill,
    fitTemplate: kind => fitting.mutate(kind, { onSuccess: handleFitted }),
    needsConfirmation: unconfirmedSkeleton !== null,
    resolveConfirmation,
    fillOutline: () => filling.mutate(undefined, { onSuccess: addFillLayer }),
  };
}
