import { readFileSync } from 'node:fs';
import { getAssetByID } from '@react-native/assets-registry/registry';
import { Skia } from '@shopify/react-native-skia';
import type {
  AssetModule,
  BundledAssets,
} from '../../src/services/bundled-assets';
import type { FileSystem } from '../../src/services/file-system';

/** Reads the real file behind a required asset. */
export function readAsset(asset: AssetModule): Uint8Array {
  const { fileSystemLocation, name, type } = getAssetByID(asset);
  return new Uint8Array(readFileSync(`${fileSystemLocation}/${name}.${type}`));
}

export function createFakeBundledAssets(fileSystem: FileSystem): BundledAssets {
  return {
    loadData: async asset => Skia.Data.fromBytes(readAsset(asset)),
    async copyToFile(asset, path) {
      if (await fileSystem.pathExists(path)) {
        throw new Error(`EEXIST: ${path} already exists`);
      }
      await fileSystem.writeBytes(path, readAsset(asset));
    },
  };
}
