import { useEffect, useState } from 'react';
import { useApplication } from '../../app/useApplication';
import type { MediaReference } from '../../project/schema/media';

/** Returns a URI for the blob, or null while it resolves and if the blob is not on this device. */
export function useMediaUri(media: MediaReference | null): string | null {
  const { services, storage } = useApplication();
  const { fileSystem } = services;
  const path = media && storage.blobs.getPath(media);
  const [resolved, setResolved] = useState<{
    path: string;
    uri: string;
  } | null>(null);

  useEffect(() => {
    let isCurrent = true;
    async function resolveUri(): Promise<void> {
      if (path !== null && (await fileSystem.pathExists(path))) {
        const uri = await fileSystem.getFileUri(path);
        if (isCurrent) {
          setResolved({ path, uri });
        }
      }
    }
    resolveUri();
    return () => {
      isCurrent = false;
    };
  }, [fileSystem, path]);

  // A recycled list cell must not show its previous item's image.
  return resolved?.path === path ? resolved.uri : null;
}
