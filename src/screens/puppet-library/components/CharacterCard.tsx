import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { ControlText } from '../../../components/text/ControlText';
import { Felt } from '../../../components/images/Felt';
import { ProBadge } from '../../../components/status/ProBadge';
import { Radio } from '../../../components/controls/Radio';
import { useMeasuredSize } from '../../../components/stage/useMeasuredSize';
import { Tile } from '../../../components/controls/Tile';
import type { Rect } from '../../../geometry/rect';
import type { Character } from '../../../project/schema/character';
import { WavingCharacter } from './WavingCharacter';

export interface CardSelectionProps {
  isSelected: boolean;
  isLocked?: boolean;
  onPress: () => void;
}

interface CharacterCardProps extends CardSelectionProps {
  character: Character;
  /** The artwork at rest. */
  bounds: Rect;
  caption?: string;
  color: string;
  /** The thumbnail. */
  children: ReactNode;
}

export function CharacterCard({
  character,
  bounds,
  caption,
  color,
  isSelected,
  isLocked,
  onPress,
  children,
}: CharacterCardProps): React.JSX.Element {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  const [size, handleLayout] = useMeasuredSize();
  const name = caption ? `${character.name}, ${caption}` : character.name;
  return (
    <Tile
      label={isLocked ? t('puppetLibrary.lockedPuppet', { name }) : name}
      isSelected={isLocked ? undefined : isSelected}
      onPress={onPress}
    >
      <Felt
        color={color}
        className="aspect-[173/151] w-full"
        onLayout={handleLayout}
      >
        <View className="pointer-events-none absolute inset-0">
          {isSelected && !isMotionReduced && size ? (
            <WavingCharacter
              key={character.id}
              character={character}
              bounds={bounds}
              size={size}
            >
              {children}
            </WavingCharacter>
          ) : (
            children
          )}
        </View>
        <View className="absolute right-[7px] top-[7px]">
          {isLocked && <ProBadge />}
          {isSelected && <Radio isSelected />}
        </View>
      </Felt>
      <View className="h-[35px] flex-row items-center justify-between gap-2 px-3">
        <ControlText variant="label" className="max-w-full shrink-0">
          {character.name}
        </ControlText>
        <ControlText variant="caption" className="shrink">
          {caption}
        </ControlText>
      </View>
    </Tile>
  );
}
