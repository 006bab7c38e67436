import { useEffect, useState } from 'react';
import { useApplication } from '../../../app/useApplication';
import {
  type Permission,
  usePermission,
} from '../../../components/hooks/usePermission';
import type { CameraFacing } from '../../../services/camera';

interface CameraAccess extends Permission {
  /** Null until the permission has been granted and the cameras are known. */
  facings: CameraFacing[] | null;
}

/** Requests the camera permission on mount. */
export function useCameraAccess(): CameraAccess {
  const { camera } = useApplication().services;
  const { refusal, requestPermission } = usePermission('camera');
  const [isAnswered, setIsAnswered] = useState(false);
  const [facings, setFacings] = useState<CameraFacing[] | null>(null);
  const isGranted = isAnswered && refusal === null;

  useEffect(() => {
    requestPermission().then(() => setIsAnswered(true));
  }, [requestPermission]);
  useEffect(() => {
    if (isGranted) {
      // CameraX fails to initialise on a device whose cameras are all missing or disabled.
      camera.listFacings().then(setFacings, () => setFacings([]));
    }
  }, [camera, isGranted]);

  return { refusal, requestPermission, facings };
}
