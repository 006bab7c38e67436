import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/text/AppText';
import { Mascot, type MascotMood } from '../../../components/images/Mascot';
import { useLayout } from '../../../theme/useLayout';

interface StepHeadingProps {
  title: string;
  mood: MascotMood;
  children: ReactNode;
}

/** A small screen has no mascot, so that the field stays in view above the keyboard. */
export function StepHeading({
  title,
  mood,
  children,
}: StepHeadingProps): React.JSX.Element {
  const { isCompact } = useLayout();
  return (
    <View className="items-center gap-1.5">
      {!isCompact && <Mascot mood={mood} size={136} />}
      <AppText
        role="heading"
        variant={isCompact ? 'wordmark' : 'display'}
        className="text-center"
      >
        {title}
      </AppText>
      <AppText tone="secondary" className="max-w-full text-center">
        {children}
      </AppText>
    </View>
  );
}
