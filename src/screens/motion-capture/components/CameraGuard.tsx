import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { EmptyState } from '../../../components/status/EmptyState';
import { PermissionDenied } from '../../../components/status/PermissionDenied';
import { Spinner } from '../../../components/status/Spinner';
import type { CameraFacing } from '../../../services/camera';
import { useCameraAccess } from '../hooks/useCameraAccess';

interface CameraGuardProps {
  children: (facings: CameraFacing[]) => ReactNode;
}

/** Renders `children` once the permission is granted and a camera exists, and otherwise says what is missing. */
export function CameraGuard({ children }: CameraGuardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { refusal, requestPermission, facings } = useCameraAccess();
  if (refusal === 'unavailable' || facings?.length === 0) {
    return (
      <EmptyState
        mood="concerned"
        title={t('capture.noCamera.title')}
        message={t('capture.noCamera.message')}
      >
        <Button
          label={t('capture.backToEditor')}
          onPress={() => navigation.goBack()}
        />
      </EmptyState>
    );
  }
  if (refusal !== null) {
    return (
      <PermissionDenied
        title={t('capture.permission.title')}
        message={t(`capture.permission.${refusal}`)}
        requestAction={
          refusal === 'denied'
            ? {
                label: t('capture.permission.allow'),
                onPress: requestPermission,
              }
            : undefined
        }
      />
    );
  }
  if (facings === null) {
    return (
      <View className="flex-1 items-center justify-center">
        <Spinner size="large" />
      </View>
    );
  }
  return children(facings);
}
