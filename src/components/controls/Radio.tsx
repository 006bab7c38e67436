import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { joinClassNames } from '../class-names';
import { Icon } from '../images/Icon';

interface RadioProps {
  isSelected: boolean;
}

/** The indicator of a Row or Tile that has the radio role. */
export function Radio({ isSelected }: RadioProps): React.JSX.Element {
  return (
    <View
      className={joinClassNames(
        'h-6 w-6 items-center justify-center rounded-full',
        isSelected ? 'bg-accent-fill' : 'border-[1.5px] border-outline',
      )}
    >
      {isSelected && (
        <Icon icon={Check} size={15} strokeWidth={3} tone="onFill" />
      )}
    </View>
  );
}
