import { Image, StyleSheet, View } from 'react-native';
import { getProp } from '../../catalog/props';
import { getPuppet } from '../../catalog/puppets';
import { MediaImage } from './MediaImage';
import type { SceneNode } from '../../project/schema/scene';
import type { AssetModule } from '../../services/bundled-assets';

function getCatalogThumbnail(node: SceneNode): AssetModule | null {
  if (node.kind === 'character') {
    return node.puppetId === null ? null : getPuppet(node.puppetId).portrait;
  }
  return node.propId === null ? null : getProp(node.propId).thumbnail;
}

interface NodeThumbnailProps {
  node: SceneNode;
}

/** Fills its parent with the node's catalog picture, or with its largest drawn layer. */
export function NodeThumbnail({ node }: NodeThumbnailProps): React.JSX.Element {
  const asset = getCatalogThumbnail(node);
  const [largestBitmap] = (node.kind === 'character' ? node.layers : [node])
    .map(layer => layer.bitmap)
    .filter(bitmap => bitmap !== null)
    .sort((first, second) => second.file.byteLength - first.file.byteLength);
  return (
    <View className="h-full w-full bg-paper">
      {asset !== null && <Image source={asset} style={styles.fill} />}
      {largestBitmap && (
        <MediaImage
          media={largestBitmap.file}
          resizeMode="contain"
          style={styles.fill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { width: '100%', height: '100%' } });
