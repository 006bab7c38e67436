import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import type { Puppet } from '../../../catalog/artwork-types';
import { ControlText } from '../../../components/ControlText';
import { Felt } from '../../../components/Felt';
import { Illustration } from '../../../components/Illustration';
import { ProBadge } from '../../../components/ProBadge';
import { Radio } from '../../../components/Radio';
import { useMeasuredSize } from '../../../components/stage/useMeasuredSize';
import { Tile } from '../../../components/Tile';
import { useLanguage } from '../../../i18n/useLanguage';
import { WavingPuppet } from './WavingPuppet';

interface PuppetCardProps {
  puppet: Puppet;
  isSelected: boolean;
  isLocked: boolean;
  onPress: () => void;
}

export function PuppetCard({
  puppet,
  isSelected,
  isLocked,
  onPress,
}: PuppetCardProps): React.JSX.Element {
  const { t } = useTranslation();
  const species = puppet.species[useLanguage()];
  const isMotionReduced = useReducedMotion();
  const [size, handleLayout] = useMeasuredSize();
  const name = `${puppet.name}, ${species}`;
  return (
    <Tile
      label={isLocked ? t('puppetLibrary.lockedPuppet', { name }) : name}
      isSelected={isLocked ? undefined : isSelected}
      onPress={onPress}
    >
      <Felt
        color={puppet.cardColor}
        className="aspect-[173/151] w-full"
        onLayout={handleLayout}
      >
        <View className="pointer-events-none absolute inset-0">
          {isSelected && !isMotionReduced && size ? (
            <WavingPuppet key={puppet.id} puppet={puppet} {...size} />
          ) : (
            <Illustration source={puppet.thumbnail} className="flex-1" />
          )}
        </View>
        <View className="absolute right-[7px] top-[7px]">
          {isLocked && <ProBadge />}
          {isSelected && <Radio isSelected />}
        </View>
      </Felt>
      <View className="h-[35px] flex-row items-center justify-between gap-2 px-3">
        <ControlText variant="label">{puppet.name}</ControlText>
        <ControlText variant="caption" className="shrink">
          {species}
        </ControlText>
      </View>
    </Tile>
  );
}
