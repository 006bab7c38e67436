import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';
import { AppText } from '../../../components/text/AppText';
import { Icon } from '../../../components/images/Icon';
import { Illustration } from '../../../components/images/Illustration';
import { Spinner } from '../../../components/status/Spinner';
import { Tile } from '../../../components/controls/Tile';
import type { AssetModule } from '../../../services/bundled-assets';
import { useLayout } from '../../../theme/useLayout';

interface StartCardProps {
  title: string;
  detail: string;
  /** A 5:7 image. Compact layouts show its upper part. */
  illustration: AssetModule;
  isLoading: boolean;
  onPress: () => void;
}

export function StartCard({
  title,
  detail,
  illustration,
  isLoading,
  onPress,
}: StartCardProps): React.JSX.Element {
  const { isCompact, isLandscape } = useLayout();
  const compactAspectRatio = isLandscape ? 6 / 7 : 9 / 8;
  return (
    <Tile
      label={`${title}, ${detail}`}
      aria-busy={isLoading}
      className="grow"
      onPress={onPress}
    >
      <View
        className="w-full overflow-hidden"
        style={{ aspectRatio: isCompact ? compactAspectRatio : 5 / 7 }}
      >
        <Illustration
          source={illustration}
          resizeMode="cover"
          className="absolute aspect-[5/7] w-full"
        />
      </View>
      <View className="flex-row items-center pb-[13px] pl-3 pr-2 pt-[11px]">
        <View className="flex-1">
          <AppText variant={isCompact ? 'label' : 'headline'}>{title}</AppText>
          <AppText variant="caption">{detail}</AppText>
        </View>
        {isLoading ? (
          <Spinner />
        ) : (
          <Icon icon={ChevronRight} size={18} tone="secondary" />
        )}
      </View>
    </Tile>
  );
}
