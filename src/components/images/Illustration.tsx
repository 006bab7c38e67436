import {
  Image,
  type ImageProps,
  StyleSheet,
  View,
  type ViewProps,
} from 'react-native';
import type { AssetModule } from '../../services/bundled-assets';
import { joinClassNames } from '../class-names';

interface IllustrationProps
  extends
    Pick<ViewProps, 'className' | 'style'>,
    Pick<ImageProps, 'resizeMode'> {
  source: AssetModule;
}

/** A decorative bundled image, sized by its layout and not by its pixel dimensions. */
export function Illustration({
  source,
  resizeMode = 'contain',
  className,
  style,
}: IllustrationProps): React.JSX.Element {
  return (
    <View
      aria-hidden
      className={joinClassNames(
        'pointer-events-none overflow-hidden',
        className,
      )}
      style={style}
    >
      <Image source={source} resizeMode={resizeMode} style={styles.image} />
    </View>
  );
}

const styles = StyleSheet.create({
  image: { position: 'absolute', width: '100%', height: '100%' },
});
