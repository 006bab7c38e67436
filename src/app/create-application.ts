import { Skia } from '@shopify/react-native-skia';
import type { QueryClient } from '@tanstack/react-query';
import { createHttpClient } from '../api/http-client';
import { createQueryClient } from '../api/query-client';
import type { Auth } from '../auth/auth';
import { type Entitlements, openEntitlements } from '../billing/entitlements';
import { Workspace } from '../editor/workspace';
import { AudioMixer } from '../export/audio/audio-mixer';
import { type FontLibrary, loadFontLibrary } from '../render/font-library';
import { ImageCache } from '../render/image-cache';
import type { Services } from '../services/services';
import { openStorage, type Storage } from '../storage/storage';
import { createAccountContext } from '../sync/account-context';
import type { SyncEngine } from '../sync/sync-engine';

/** The objects that live as long as the app. */
export interface Application {
  services: Services;
  storage: Storage;
  imageCache: ImageCache;
  fonts: FontLibrary;
  audioMixer: AudioMixer;
  entitlements: Entitlements;
  workspace: Workspace;
  auth: Auth;
  sync: SyncEngine;
  queryClient: QueryClient;
}

export async function createApplication(
  services: Services,
): Promise<Application> {
  const [storage, fonts] = await Promise.all([
    openStorage(services.fileSystem),
    loadFontLibrary(services),
  ]);
  const httpClient =
    services.serverUrl === null ? null : createHttpClient(services.serverUrl);
  const { auth, sync } = await createAccountContext(
    httpClient,
    services,
    storage,
  );
  const imageCache = new ImageCache(services.imageCodec, async source =>
    typeof source === 'object'
      ? Skia.Data.fromBytes(await storage.blobs.readBytes(source))
      : services.bundledAssets.loadData(source),
  );
  return {
    services,
    storage,
    imageCache,
    fonts,
    audioMixer: new AudioMixer(services, storage.blobs),
    entitlements: await openEntitlements(services.billing, storage),
    workspace: new Workspace(storage.projects),
    auth,
    sync,
    queryClient: createQueryClient(),
  };
}
