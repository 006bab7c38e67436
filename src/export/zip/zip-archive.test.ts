import fc from 'fast-check';
import { MemoryFileSystem } from '../../../test/fakes/memory-file-system';
import { listZipEntries } from './list-zip-entries';
import { ZipWriter } from './zip-writer';

const PATH = '/cache/archive.zip';

test('each entry locates the bytes of its file', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.uint8Array(), { minLength: 1 }),
      async files => {
        const fileSystem = new MemoryFileSystem();
        const writer = new ZipWriter(fileSystem, PATH);
        for (const [index, bytes] of files.entries()) {
          await writer.appendFile('a'.repeat(index + 1), bytes);
        }
        await writer.finishArchive();
        const entries = await listZipEntries(fileSystem, PATH);
        const contents = entries.map(({ offset, byteLength }) =>
          fileSystem.readRange(PATH, offset, byteLength),
        );
        expect(await Promise.all(contents)).toEqual(files);
      },
    ),
    { seed: 9, numRuns: 30 },
  );
});
