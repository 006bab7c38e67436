import { View, type ViewProps } from 'react-native';
import { ILLUSTRATIONS } from '../../catalog/illustrations';
import { joinClassNames } from '../class-names';
import { Illustration } from './Illustration';

interface FeltProps extends ViewProps {
  color: string;
}

/** A textured background for artwork. */
export function Felt({
  color,
  className,
  style,
  children,
  ...viewProps
}: FeltProps): React.JSX.Element {
  return (
    <View
      className={joinClassNames('overflow-hidden', className)}
      style={[{ backgroundColor: color }, style]}
      {...viewProps}
    >
      <Illustration
        source={ILLUSTRATIONS.feltTexture}
        resizeMode="cover"
        className="absolute inset-0"
      />
      {children}
    </View>
  );
}
