import { copyFileRes } from '@dr.pogodin/react-native-fs';
import { Skia } from '@shopify/react-native-skia';
import { Image } from 'react-native';
import type { BundledAssets } from '../services/bundled-assets';
import { fileSystem } from './file-system';
import { fileTransfer } from './file-transfer';
import { convertUrlToPath } from './file-url';

async function downloadAsset(url: string, path: string): Promise<void> {
  const { status } = await fileTransfer.downloadFile({
    url,
    path,
    headers: {},
  });
  if (status !== 200) {
    throw new Error(`GET ${url} returned status ${status}`);
  }
}

/**
 * An asset's URI is a Metro URL in a debug build, a file URL in an iOS release and a resource
 * name in an Android release. Skia reads all three.
 */
export const bundledAssets: BundledAssets = {
  loadData: asset => Skia.Data.fromURI(Image.resolveAssetSource(asset).uri),

  copyToFile(asset, path) {
    const { uri } = Image.resolveAssetSource(asset);
    if (/^https?:/.test(uri)) {
      return downloadAsset(uri, path);
    }
    if (uri.startsWith('file:')) {
      return fileSystem.copyFile(convertUrlToPath(uri), path);
    }
    // copyFileRes requires an extension, and looks in res/raw unless it is an image's.
    return copyFileRes(`${uri}.raw`, path);
  },
};
