import { getAssetByID } from '@react-native/assets-registry/registry';
import { Skia } from '@shopify/react-native-skia';
import type {
  AssetModule,
  BundledAssets,
} from '../../../src/services/bundled-assets';
import type { FileSystem } from '../../../src/services/file-system';

export async function fetchAsset(asset: AssetModule): Promise<Uint8Array> {
  const { httpServerLocation, name, type } = getAssetByID(asset);
  const response = await fetch(`${httpServerLocation}/${name}.${type}`);
  if (!response.ok) {
    throw new Error(`GET ${response.url} returned status ${response.status}`);
  }
  return new Uint8Array(await response.arrayBuffer());
}

export function createBundledAssets(fileSystem: FileSystem): BundledAssets {
  return {
    loadData: async asset => Skia.Data.fromBytes(await fetchAsset(asset)),
    copyToFile: async (asset, path) =>
      fileSystem.writeBytes(path, await fetchAsset(asset)),
  };
}
