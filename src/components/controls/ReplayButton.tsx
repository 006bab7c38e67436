import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { Icon } from '../images/Icon';
import { Touchable } from './Touchable';

interface ReplayButtonProps {
  /** Names the action that a press performs now. */
  label: string;
  isPlaying: boolean;
  onPress: () => void;
}

/** Replaces the RecordButton while a take is reviewed. */
export function ReplayButton({
  label,
  isPlaying,
  onPress,
}: ReplayButtonProps): React.JSX.Element {
  return (
    <Touchable
      aria-label={label}
      className="h-[84px] w-[84px] items-center justify-center rounded-full bg-primary"
      onPress={onPress}
    >
      <Icon icon={isPlaying ? Pause : Play} size={32} tone="inverse" isFilled />
    </Touchable>
  );
}
