import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { unitIntervalSchema } from '../project/schema/primitives';
import { type FileSystem, StorageFullError } from '../services/file-system';
import { openJsonStore } from './json-store';

// Each field has its own default, so adding one keeps the stored values of the others.
const preferencesSchema = z.object({
  theme: z.enum(['system', 'light', 'dark']).catch('system'),
  language: z.enum(['system', 'en', 'de']).catch('system'),
  hasHaptics: z.boolean().catch(true),
  dismissedHintIds: z.array(z.string()).catch([]),
  recentColors: z.array(z.string()).catch([]),
  brushPreferences: z
    .object({
      sizes: z.record(z.string(), z.number().positive()),
      opacities: z.record(z.string(), unitIntervalSchema),
      stabilization: unitIntervalSchema,
      isStylusOnly: z.boolean(),
    })
    .nullable()
    .catch(null),
});
export type Preferences = z.infer<typeof preferencesSchema>;

/** Every `setState` is saved. On a full disk the change lasts until the app closes. */
export async function openPreferences(
  fileSystem: FileSystem,
): Promise<StoreApi<Preferences>> {
  const jsonStore = await openJsonStore(fileSystem, {
    name: 'preferences',
    schema: preferencesSchema,
    defaultValue: preferencesSchema.parse({}),
  });
  const store = createStore(() => jsonStore.getValue());
  store.subscribe(preferences =>
    jsonStore.saveValue(preferences).catch(error => {
      if (!(error instanceof StorageFullError)) {
        throw error;
      }
    }),
  );
  return store;
}
