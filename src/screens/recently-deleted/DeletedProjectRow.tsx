import { useMutation } from '@tanstack/react-query';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useApplication } from '../../app/useApplication';
import { AppText } from '../../components/text/AppText';
import { Chip } from '../../components/controls/Chip';
import { IconButton } from '../../components/controls/IconButton';
import { MediaThumbnail } from '../../components/images/MediaThumbnail';
import { useFailureToast } from '../../components/toast/useFailureToast';
import { useToast } from '../../components/toast/useToast';
import type { ProjectSummary } from '../../storage/project-summary';
import { DAY_MS } from '../../storage/record-state';

interface DeletedProjectRowProps {
  project: ProjectSummary;
  onPurge: () => void;
}

export function DeletedProjectRow({
  project: { id, title, thumbnail, restorableUntil },
  onPurge,
}: DeletedProjectRowProps): React.JSX.Element {
  const { t } = useTranslation();
  const { projects } = useApplication().storage;
  const { showToast } = useToast();
  const reportFailure = useFailureToast();
  const remainingMs =
    restorableUntil === null ? 0 : Date.parse(restorableUntil) - Date.now();
  const restoration = useMutation({
    mutationFn: () => projects.restoreProject(id),
    onSuccess: () => showToast({ message: t('deleted.restored', { title }) }),
    onError: reportFailure,
  });

  return (
    <View className="flex-row items-center gap-3 pl-2.5 pr-1">
      <MediaThumbnail
        media={thumbnail}
        className="my-2.5 h-[76px] w-[120px] rounded-thumbnail"
      />
      <View className="flex-1 pb-1.5 pt-2">
        <AppText variant="label" numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="caption">
          {t('deleted.daysLeft', {
            count: Math.max(0, Math.ceil(remainingMs / DAY_MS)),
          })}
        </AppText>
        <View className="flex-row items-center justify-between pt-0.5">
          <Chip
            label={t('deleted.restore')}
            aria-label={t('deleted.restoreLabel', { title })}
            isTinted
            isDisabled={restoration.isPending}
            onPress={() => restoration.mutate()}
          />
          <IconButton
            icon={Trash}
            label={t('deleted.purgeLabel', { title })}
            variant="plain"
            tone="secondary"
            onPress={onPurge}
          />
        </View>
      </View>
    </View>
  );
}
