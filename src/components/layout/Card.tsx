import { Children, useContext } from 'react';
import { View, type ViewProps } from 'react-native';
import { joinClassNames } from '../class-names';
import { Separator } from './Separator';
import { SurfaceContext } from '../surface';

const SURFACE_FILLS = {
  background: 'bg-background',
  card: 'bg-card',
  tint: 'bg-accent-tint',
};

interface CardProps extends ViewProps {
  /** Draws a hairline between the direct children. */
  hasSeparators?: boolean;
  isTinted?: boolean;
}

export function Card({
  hasSeparators = false,
  isTinted = false,
  className,
  children,
  ...viewProps
}: CardProps): React.JSX.Element {
  // A sheet has the card colour, so a card inside one takes the background colour.
  const plainSurface =
    useContext(SurfaceContext) === 'card' ? 'background' : 'card';
  const surface = isTinted ? 'tint' : plainSurface;
  return (
    <View
      className={joinClassNames(
        'overflow-hidden rounded-card',
        SURFACE_FILLS[surface],
        className,
      )}
      {...viewProps}
    >
      <SurfaceContext value={surface}>
        {hasSeparators
          ? Children.map(Children.toArray(children), (child, index) => (
              <>
                {index > 0 && <Separator />}
                {child}
              </>
            ))
          : children}
      </SurfaceContext>
    </View>
  );
}
