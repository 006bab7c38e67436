import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { AppText } from '../../../components/text/AppText';
import { joinClassNames } from '../../../components/class-names';
import { ControlText } from '../../../components/text/ControlText';
import { Icon } from '../../../components/images/Icon';
import { MediaThumbnail } from '../../../components/images/MediaThumbnail';
import { Touchable } from '../../../components/controls/Touchable';
import { formatRelativeDate } from '../../../i18n/format-date';
import { formatDuration } from '../../../i18n/format-time';
import type { ProjectSummary } from '../../../storage/project-summary';
import { getProjectTitle } from './project-title';
import { hasBadgeLabel, SyncBadge } from './SyncBadge';
import { useBadgeKind } from './useBadgeKind';

interface ProjectCardProps {
  project: ProjectSummary;
  now: Date;
  onOpen: (project: ProjectSummary) => void;
  onShowMenu: (project: ProjectSummary) => void;
  onShowSyncDetails: (project: ProjectSummary) => void;
}

export const ProjectCard = memo(function ProjectCardContent({
  project,
  now,
  onOpen,
  onShowMenu,
  onShowSyncDetails,
}: ProjectCardProps): React.JSX.Element {
  const { t, i18n } = useTranslation();
  const { availability } = project;
  const title = getProjectTitle(project, t);
  const badgeKind = useBadgeKind(project);
  const date = formatRelativeDate(new Date(project.updatedAt), now, i18n);
  // A badge with a label takes the room of the duration.
  const hasDuration =
    availability === 'available' && !(badgeKind && hasBadgeLabel(badgeKind));
  const detail = hasDuration
    ? `${date} · ${formatDuration(project.durationMs / 1000)}`
    : date;

  return (
    <View>
      <Touchable
        className="overflow-hidden rounded-card bg-card"
        accessibilityActions={[{ name: 'showMenu', label: t('common.more') }]}
        onAccessibilityAction={() => onShowMenu(project)}
        onPress={() =>
          availability === 'available' ? onOpen(project) : onShowMenu(project)
        }
        onLongPress={() => onShowMenu(project)}
      >
        <View className="aspect-[173/107] w-full">
          {availability === 'available' ? (
            <MediaThumbnail media={project.thumbnail} className="flex-1" />
          ) : (
            <View className="flex-1 items-center justify-center gap-1.5 bg-control px-6">
              <Icon icon={TriangleAlert} tone="warning" />
              <AppText
                variant="caption"
                weight="medium"
                tone="primary"
                className="text-center"
              >
                {t(`home.project.${availability}`)}
              </AppText>
            </View>
          )}
        </View>
        <View className="px-2.5 pb-[9px] pt-[7px]">
          <AppText variant="label" numberOfLines={1}>
            {title}
          </AppText>
          <View className="flex-row items-center gap-1">
            <ControlText variant="caption" className="flex-1">
              {availability === 'damaged'
                ? t('home.project.unknownDate')
                : detail}
            </ControlText>
            {badgeKind && <SyncBadge kind={badgeKind} />}
          </View>
        </View>
      </Touchable>
      {/* A sibling of the card, because a screen reader cannot reach a button inside a button. */}
      {badgeKind && (
        <Pressable
          role="button"
          aria-label={t('sync.badge.label', {
            title,
            status: t(`sync.badge.${badgeKind}`),
          })}
          className={joinClassNames(
            'absolute bottom-0 right-0 h-11 rounded-card active:bg-black/20',
            hasBadgeLabel(badgeKind) ? 'w-20' : 'w-11',
          )}
          onPress={() => onShowSyncDetails(project)}
          onLongPress={() => onShowMenu(project)}
        />
      )}
    </View>
  );
});
