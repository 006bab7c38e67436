import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { storeBitmap } from '../../app/store-bitmap';
import { useApplication } from '../../app/useApplication';
import { waitForPaint } from '../../components/wait-for-paint';
import type { Bitmap } from '../../project/schema/layer';
import { ImageDecodeError } from '../../services/image-codec';
import { BlankPhotoError, loadCutout, PhotoTooLargeError } from './load-cutout';

type FailureCause = 'unreadable' | 'tooLarge' | 'blank' | 'storage';

type ImportState =
  | { status: 'idle' }
  | { status: 'processing' }
  | { status: 'ready'; bitmap: Bitmap }
  | { status: 'failed'; cause: FailureCause };

interface PhotoImport {
  state: ImportState;
  /** Opens the gallery. Cancelling it leaves `state` unchanged. */
  choosePhoto: () => void;
}

function getFailureCause(error: Error): FailureCause {
  if (error instanceof ImageDecodeError) {
    return 'unreadable';
  }
  if (error instanceof PhotoTooLargeError) {
    return 'tooLarge';
  }
  return error instanceof BlankPhotoError ? 'blank' : 'storage';
}

export function usePhotoImport(): PhotoImport {
  const application = useApplication();
  const { services } = application;
  const [state, setState] = useState<ImportState>({ status: 'idle' });
  const activeController = useRef<AbortController | null>(null);
  useEffect(() => () => activeController.current?.abort(), []);

  const { mutate } = useMutation({
    mutationFn: async () => {
      const controller = new AbortController();
      activeController.current = controller;
      const pickedImage = await services.imagePicker.pickImage();
      if (pickedImage !== null) {
        setState({ status: 'processing' });
        await waitForPaint();
        const { image, bounds } = await loadCutout(
          pickedImage,
          services,
          controller.signal,
        );
        setState({
          status: 'ready',
          bitmap: await storeBitmap(application, image, bounds),
        });
      }
    },
    onError: error =>
      setState({ status: 'failed', cause: getFailureCause(error) }),
  });

  return { state, choosePhoto: () => mutate() };
}
