import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { AppText } from '../../../components/text/AppText';
import { Card } from '../../../components/layout/Card';
import {
  getContentName,
  getDefaultContentName,
} from '../../../components/film/content-name';
import { useFormatters } from '../../../i18n/useFormatters';
import { getContentFrameCount } from '../../../project/cartoon-duration';
import type { CartoonContent, Project } from '../../../project/schema/project';
import { ContentThumbnail } from './ContentThumbnail';

const THUMBNAIL_SIZE = { width: 78, height: 44 };

interface ItemCardProps {
  project: Project;
  content: CartoonContent;
  dragHandle: ReactNode;
  onPress: () => void;
}

export function ItemCard({
  project,
  content,
  dragHandle,
  onPress,
}: ItemCardProps): React.JSX.Element {
  const { t } = useTranslation();
  const { formatSeconds } = useFormatters();
  const name = getContentName(project, content, t);
  const defaultName = getDefaultContentName(project, content, t);
  const length = formatSeconds(
    getContentFrameCount(content, project.fps) / project.fps,
  );
  const detail = name === defaultName ? length : `${defaultName} · ${length}`;
  return (
    <Card className="flex-row items-center">
      <Pressable
        role="button"
        testID="cartoon-item"
        aria-label={`${name}, ${detail}`}
        className="flex-1 flex-row items-center gap-3 p-1.5 active:opacity-70"
        onPress={onPress}
      >
        <View className="items-center" style={THUMBNAIL_SIZE}>
          <ContentThumbnail
            project={project}
            content={content}
            maxSize={THUMBNAIL_SIZE}
          />
        </View>
        <View className="flex-1">
          <AppText variant="label" numberOfLines={1}>
            {name}
          </AppText>
          <AppText variant="caption">{detail}</AppText>
        </View>
      </Pressable>
      {dragHandle}
    </Card>
  );
}
