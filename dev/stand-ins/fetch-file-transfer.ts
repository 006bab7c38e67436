import type { FileSystem } from '../../src/services/file-system';
import type { FileTransfer } from '../../src/services/file-transfer';

/** Holds each file in memory, and reports progress only on completion. */
export function createFetchFileTransfer(fileSystem: FileSystem): FileTransfer {
  return {
    async uploadFile({ url, path, headers, signal, onProgress }) {
      const body = new Uint8Array(await fileSystem.readBytes(path));
      const response = await fetch(url, {
        method: 'PUT',
        headers,
        body,
        signal,
      });
      onProgress?.(1);
      return { status: response.status, body: await response.text() };
    },

    async downloadFile({ url, path, headers, signal, onProgress }) {
      const response = await fetch(url, { headers, signal });
      const bytes = new Uint8Array(await response.arrayBuffer());
      if (response.ok) {
        await fileSystem.writeBytes(path, bytes);
        onProgress?.(1);
      }
      return { status: response.status, body: '' };
    },
  };
}
