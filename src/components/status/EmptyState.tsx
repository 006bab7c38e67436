import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useLayout } from '../../theme/useLayout';
import { AppText } from '../text/AppText';
import { joinClassNames } from '../class-names';
import { Mascot, type MascotMood } from '../images/Mascot';

interface EmptyStateProps {
  title: string;
  message?: string;
  mood?: MascotMood;
  /** Replaces the mascot. */
  illustration?: ReactNode;
  /** Scrolls with the state, above it. */
  header?: ReactNode;
  /** The buttons that lead on. */
  children?: ReactNode;
}

/** Fills its parent with an empty, failed or denied state. It scrolls where it does not fit. */
export function EmptyState({
  title,
  message,
  mood,
  illustration,
  header,
  children,
}: EmptyStateProps): React.JSX.Element {
  const { isCompact, isLandscape } = useLayout();
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerClassName="grow">
      {header}
      <View
        className={joinClassNames(
          'grow items-center justify-center gap-x-8 gap-y-3 px-5 py-2',
          isLandscape && 'flex-row flex-wrap content-center',
        )}
      >
        {illustration ?? <Mascot mood={mood} />}
        <View className="max-w-[360px] shrink items-center gap-2.5">
          <AppText
            role="heading"
            variant={isCompact ? 'wordmark' : 'display'}
            className="text-center"
          >
            {title}
          </AppText>
          {message ? (
            <AppText tone="secondary" className="max-w-[302px] text-center">
              {message}
            </AppText>
          ) : null}
          {children ? (
            <View
              className={joinClassNames(
                'min-w-[246px] max-w-full gap-1',
                isCompact ? 'pt-1.5' : 'pt-3',
              )}
            >
              {children}
            </View>
          ) : null}
        </View>
      </View>
    </ScrollView>
  );
}
