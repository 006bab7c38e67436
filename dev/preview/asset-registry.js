import { registerAsset as registerNativeAsset } from '@react-native/assets-registry/registry';
import { registerAsset as registerWebAsset } from 'react-native-web/dist/modules/AssetRegistry';

/**
 * Skia reads React Native's registry and `Image` reads react-native-web's. Both assign
 * sequential ids, so an asset has the same id in each. Metro calls this when an asset is first
 * required, which is too late for the entry file to copy one registry into the other.
 */
export function registerAsset(asset) {
  registerWebAsset(asset);
  return registerNativeAsset(asset);
}
