import { ILLUSTRATIONS } from '../../catalog/illustrations';
import { useLayout } from '../../theme/useLayout';
import { Illustration } from './Illustration';

const COMPACT_ILLUSTRATION_SCALE = 0.6;

const MOOD_IMAGES = {
  happy: ILLUSTRATIONS.mascot,
  concerned: ILLUSTRATIONS.mascotConcerned,
};
export type MascotMood = keyof typeof MOOD_IMAGES;

interface MascotProps {
  mood?: MascotMood;
  /** The side of its square on a regular phone. It shrinks in compact layouts. */
  size?: number;
}

export function Mascot({
  mood = 'happy',
  size = 168,
}: MascotProps): React.JSX.Element {
  const side = useLayout().isCompact ? size * COMPACT_ILLUSTRATION_SCALE : size;
  return (
    <Illustration
      source={MOOD_IMAGES[mood]}
      style={{ width: side, height: side }}
    />
  );
}
