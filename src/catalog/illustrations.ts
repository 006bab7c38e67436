import bakedIllustrations from '../../assets/illustrations/index.generated';
import type { AssetModule } from '../services/bundled-assets';

export type IllustrationName = keyof typeof bakedIllustrations;

export const ILLUSTRATIONS: Readonly<Record<IllustrationName, AssetModule>> =
  bakedIllustrations;
