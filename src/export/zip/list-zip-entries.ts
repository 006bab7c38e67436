import type { FileSystem } from '../../services/file-system';

// Record sizes of the ZIP format, without names and extra fields.
const LOCAL_HEADER_BYTES = 30;
const DATA_DESCRIPTOR_BYTES = 16;
const DIRECTORY_HEADER_BYTES = 46;
const END_RECORD_BYTES = 22;
const ZIP64_END_RECORDS_BYTES = 76;

const END_SIGNATURE = 0x06054b50;
const ZIP64_END_SIGNATURE = 0x06064b50;
/** Stands for a size that is in the entry's ZIP64 extra field. */
const ZIP64_MARKER = 0xffffffff;

/** The location of one file's bytes in an archive. */
export interface ZipEntry {
  offset: number;
  byteLength: number;
}

type RangeReader = Pick<FileSystem, 'getFileSize' | 'readRange'>;

function createView({ buffer, byteOffset, byteLength }: Uint8Array): DataView {
  return new DataView(buffer, byteOffset, byteLength);
}

async function readCentralDirectory(
  fileSystem: RangeReader,
  path: string,
): Promise<Uint8Array> {
  const tailLength = ZIP64_END_RECORDS_BYTES + END_RECORD_BYTES;
  const tailOffset = (await fileSystem.getFileSize(path)) - tailLength;
  const tail = createView(
    await fileSystem.readRange(path, tailOffset, tailLength),
  );
  if (tail.getUint32(ZIP64_END_RECORDS_BYTES, true) !== END_SIGNATURE) {
    throw new Error(`${path} is not a complete ZIP archive`);
  }
  const isZip64 = tail.getUint32(0, true) === ZIP64_END_SIGNATURE;
  const endRecordOffset = isZip64 ? 0 : ZIP64_END_RECORDS_BYTES;
  const byteLength = tail.getUint32(
    endRecordOffset + (isZip64 ? 40 : 12),
    true,
  );
  const offset = tailOffset + endRecordOffset - byteLength;
  return fileSystem.readRange(path, offset, byteLength);
}

/** Indexes an archive from `ZipWriter` without loading its files, which fflate's readers cannot do. */
export async function listZipEntries(
  fileSystem: RangeReader,
  path: string,
): Promise<ZipEntry[]> {
  const directory = await readCentralDirectory(fileSystem, path);
  const view = createView(directory);
  const entries: ZipEntry[] = [];
  let headerStart = 0;
  let localHeaderOffset = 0;
  while (headerStart < directory.length) {
    const nameLength = view.getUint16(headerStart + 28, true);
    const extraStart = headerStart + DIRECTORY_HEADER_BYTES + nameLength;
    const sizeField = view.getUint32(headerStart + 24, true);
    const entry = {
      offset: localHeaderOffset + LOCAL_HEADER_BYTES + nameLength,
      byteLength:
        sizeField === ZIP64_MARKER
          ? view.getUint32(extraStart + 4, true)
          : sizeField,
    };
    entries.push(entry);
    localHeaderOffset = entry.offset + entry.byteLength + DATA_DESCRIPTOR_BYTES;
    headerStart = extraStart + view.getUint16(headerStart + 30, true);
  }
  return entries;
}
