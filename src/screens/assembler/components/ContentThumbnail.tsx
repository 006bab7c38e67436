import { Image, StyleSheet, View } from 'react-native';
import { fitRect, type Size } from '../../../geometry/rect';
import { getSceneSize } from '../../../project/scene-size';
import type { CartoonContent, Project } from '../../../project/schema/project';
import { useContentThumbnail } from '../hooks/useContentThumbnail';

interface ContentThumbnailProps {
  project: Project;
  content: CartoonContent;
  maxSize: Size;
}

export function ContentThumbnail({
  project,
  content,
  maxSize,
}: ContentThumbnailProps): React.JSX.Element {
  const uri = useContentThumbnail(project, content);
  const { width, height } = fitRect(getSceneSize(project.aspect), maxSize);
  return (
    <View
      aria-hidden
      className="overflow-hidden rounded-md bg-control"
      style={{ width, height }}
    >
      {uri !== null && (
        <Image source={{ uri }} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}
