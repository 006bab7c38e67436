import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/text/AppText';
import { useLayout } from '../../../theme/useLayout';

interface ControlBarProps {
  hint: string;
  children: ReactNode;
}

/** A row of buttons above a hint, or a rail in landscape. */
export function ControlBar({
  hint,
  children,
}: ControlBarProps): React.JSX.Element {
  const { isLandscape } = useLayout();
  return (
    <View className={isLandscape ? 'w-32' : 'w-full max-w-[420px] self-center'}>
      <View
        className={
          isLandscape
            ? 'flex-1 items-center justify-evenly'
            : 'h-[104px] flex-row items-center justify-between px-5'
        }
      >
        {children}
      </View>
      <AppText
        variant="caption"
        className={isLandscape ? 'min-h-12 text-center' : 'text-center'}
      >
        {hint}
      </AppText>
    </View>
  );
}
