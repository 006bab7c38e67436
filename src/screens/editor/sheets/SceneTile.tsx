import { View } from 'react-native';
import { getBackdrop } from '../../../catalog/backdrops';
import { ControlText } from '../../../components/text/ControlText';
import { Illustration } from '../../../components/images/Illustration';
import { Tile } from '../../../components/controls/Tile';
import { formatDuration } from '../../../i18n/format-time';
import { listCharacters } from '../../../project/node-operations';
import type { Scene } from '../../../project/schema/scene';
import { NodeThumbnail } from '../../../components/images/NodeThumbnail';

const MAX_PORTRAIT_COUNT = 3;

interface SceneTileProps {
  scene: Scene;
  name: string;
  fps: number;
  isSelected: boolean;
  onPress: () => void;
}

export function SceneTile({
  scene,
  name,
  fps,
  isSelected,
  onPress,
}: SceneTileProps): React.JSX.Element {
  const { background } = scene;

  return (
    <Tile label={name} isSelected={isSelected} onPress={onPress}>
      <View
        className="aspect-video"
        style={
          background.kind === 'color' && { backgroundColor: background.color }
        }
      >
        {background.kind === 'backdrop' && (
          <Illustration
            source={getBackdrop(background.backdropId).thumbnail}
            className="flex-1"
          />
        )}
        <View className="absolute inset-0 flex-row items-center justify-center gap-0.5">
          {listCharacters(scene)
            .slice(0, MAX_PORTRAIT_COUNT)
            .map(character => (
              <View
                key={character.id}
                className="h-[30px] w-[30px] overflow-hidden rounded-full border-2 border-paper"
              >
                <NodeThumbnail node={character} />
              </View>
            ))}
        </View>
      </View>
      <View className="px-2 py-1.5">
        <ControlText variant="footnote" tone="primary" weight="semibold">
          {name}
        </ControlText>
        <ControlText variant="caption">
          {formatDuration(scene.durationFrames / fps)}
        </ControlText>
      </View>
    </Tile>
  );
}
