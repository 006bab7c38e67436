import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { joinClassNames } from '../../../components/class-names';
import { getContentName } from '../../../components/film/content-name';
import { useMeasuredSize } from '../../../components/stage/useMeasuredSize';
import { Touchable } from '../../../components/controls/Touchable';
import { fitRect } from '../../../geometry/rect';
import { getSceneSize } from '../../../project/scene-size';
import type { Project } from '../../../project/schema/project';
import { ContentThumbnail } from './ContentThumbnail';

const FRAME_BORDER_WIDTH = 2;
const HOLE_SPACING = 20;

interface FilmStripProps {
  project: Project;
  selectedIndex: number;
  frameHeight: number;
  onSelect: (index: number) => void;
}

/** The cartoon's items as frames of a film, with the selected one in the centre. */
export function FilmStrip({
  project,
  selectedIndex,
  frameHeight,
  onSelect,
}: FilmStripProps): React.JSX.Element {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  const scrollView = useRef<ScrollView>(null);
  const [stripSize, handleLayout] = useMeasuredSize();
  const stripWidth = stripSize?.width ?? 0;
  const frameSize = fitRect(getSceneSize(project.aspect), {
    width: Infinity,
    height: frameHeight,
  });
  const frameSpacing = frameSize.width + 2 * FRAME_BORDER_WIDTH;

  useEffect(() => {
    scrollView.current?.scrollTo({
      x: selectedIndex * frameSpacing,
      animated: !isMotionReduced,
    });
  }, [selectedIndex, frameSpacing, stripWidth, isMotionReduced]);

  const holes = (
    <View className="h-4 flex-row items-center justify-around">
      {Array.from({ length: stripWidth / HOLE_SPACING }, (_, index) => (
        <View key={index} className="h-1.5 w-2.5 rounded-sm bg-control" />
      ))}
    </View>
  );
  return (
    <View
      role="radiogroup"
      aria-label={t('assembler.filmStrip')}
      onLayout={handleLayout}
    >
      {holes}
      <ScrollView
        ref={scrollView}
        horizontal
        showsHorizontalScrollIndicator={false}
        snapToInterval={frameSpacing}
        decelerationRate="fast"
        contentContainerStyle={{
          paddingHorizontal: Math.max(0, stripWidth - frameSpacing) / 2,
        }}
        onContentSizeChange={() =>
          scrollView.current?.scrollTo({
            x: selectedIndex * frameSpacing,
            animated: false,
          })
        }
      >
        {project.items.map(({ content }, index) => (
          <Touchable
            key={content.id}
            role="radio"
            aria-checked={index === selectedIndex}
            aria-label={getContentName(project, content, t)}
            className={joinClassNames(
              'rounded-thumbnail',
              index === selectedIndex
                ? 'border-primary'
                : 'border-transparent opacity-55',
            )}
            style={{ borderWidth: FRAME_BORDER_WIDTH }}
            onPress={() => onSelect(index)}
          >
            <ContentThumbnail
              project={project}
              content={content}
              maxSize={frameSize}
            />
          </Touchable>
        ))}
      </ScrollView>
      {holes}
    </View>
  );
}
