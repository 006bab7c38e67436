import type { SkData } from '@shopify/react-native-skia';

/** The value that the bundler returns for a required asset file. */
export type AssetModule = number;

export interface BundledAssets {
  /** Reads an image or font for Skia. */
  loadData(asset: AssetModule): Promise<SkData>;
  /** Copies audio or a model to `path`, which must not exist. */
  copyToFile(asset: AssetModule, path: string): Promise<void>;
}
