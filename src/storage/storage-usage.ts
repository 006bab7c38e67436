import type { BlobStore } from './blob-store';

export const USAGE_CATEGORIES = ['projects', 'films', 'audio'] as const;
export type UsageCategory = (typeof USAGE_CATEGORIES)[number];

const CATEGORIES_BY_TYPE: Partial<Record<string, UsageCategory>> = {
  mp4: 'films',
  gif: 'films',
  zip: 'films',
  m4a: 'audio',
  wav: 'audio',
};

/** Returns the bytes of the blobs in each category. */
export async function measureStorageUsage(
  blobs: BlobStore,
): Promise<Record<UsageCategory, number>> {
  const usage = { projects: 0, films: 0, audio: 0 };
  for (const { type, byteLength } of await blobs.listBlobs()) {
    usage[CATEGORIES_BY_TYPE[type] ?? 'projects'] += byteLength;
  }
  return usage;
}
