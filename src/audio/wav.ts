import { clampNumber } from '../geometry/scalar';
import type { AudioFormat, AudioSignal } from './audio-signal';

const BYTES_PER_SAMPLE = 2;
const CHUNK_HEADER_BYTES = 8;
const RIFF_HEADER_BYTES = 12;
const FORMAT_CHUNK_BYTES = 16;
const CANONICAL_HEADER_BYTES = 44;
/** Core Audio pads its headers to 4096 bytes. */
const MAX_HEADER_BYTES = 8192;

/** Returns fewer than `byteLength` bytes at the end of the file. */
export type ReadBytes = (
  offset: number,
  byteLength: number,
) => Promise<Uint8Array>;

interface WavHeader extends AudioFormat {
  dataOffset: number;
}

function readTag(view: DataView, offset: number): string {
  return String.fromCharCode(
    ...new Uint8Array(view.buffer, view.byteOffset + offset, 4),
  );
}

/** Returns the offset of the chunk's body. */
function findChunk(view: DataView, tag: string): number {
  let offset = RIFF_HEADER_BYTES;
  while (offset + CHUNK_HEADER_BYTES <= view.byteLength) {
    if (readTag(view, offset) === tag) {
      return offset + CHUNK_HEADER_BYTES;
    }
    const bodyLength = view.getUint32(offset + 4, true);
    offset += CHUNK_HEADER_BYTES + bodyLength + (bodyLength % 2);
  }
  throw new Error(`WAV header has no "${tag}" chunk`);
}

function parseHeader(bytes: Uint8Array): WavHeader {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const formatOffset = findChunk(view, 'fmt ');
  const dataOffset = findChunk(view, 'data');
  const channelCount = view.getUint16(formatOffset + 2, true);
  const sampleRate = view.getUint32(formatOffset + 4, true);
  const bitDepth = view.getUint16(formatOffset + 14, true);
  if (
    bitDepth !== BYTES_PER_SAMPLE * 8 ||
    channelCount === 0 ||
    sampleRate === 0
  ) {
    throw new Error(
      `unsupported WAV format: bitDepth ${bitDepth}, channelCount ${channelCount}, sampleRate ${sampleRate}`,
    );
  }
  const dataLength = view.getUint32(dataOffset - 4, true);
  const sampleCount = Math.floor(
    dataLength / (channelCount * BYTES_PER_SAMPLE),
  );
  return { sampleRate, channelCount, sampleCount, dataOffset };
}

/** Opens a 16-bit PCM WAV file. Reads only its header. */
export async function openWav(readBytes: ReadBytes): Promise<AudioSignal> {
  const { dataOffset, ...format } = parseHeader(
    await readBytes(0, MAX_HEADER_BYTES),
  );
  const stride = format.channelCount * BYTES_PER_SAMPLE;
  return {
    ...format,
    async readSamples(startSample, sampleCount) {
      const readStart = clampNumber(startSample, 0, format.sampleCount);
      const readEnd = clampNumber(
        startSample + sampleCount,
        0,
        format.sampleCount,
      );
      const bytes = new Uint8Array(sampleCount * stride);
      if (readEnd > readStart) {
        bytes.set(
          await readBytes(
            dataOffset + readStart * stride,
            (readEnd - readStart) * stride,
          ),
          (readStart - startSample) * stride,
        );
      }
      return new Int16Array(bytes.buffer);
    },
  };
}

export function getWavByteLength({
  channelCount,
  sampleCount,
}: AudioFormat): number {
  return CANONICAL_HEADER_BYTES + sampleCount * channelCount * BYTES_PER_SAMPLE;
}

export function encodeWavHeader(format: AudioFormat): Uint8Array {
  const bytes = new Uint8Array(CANONICAL_HEADER_BYTES);
  const view = new DataView(bytes.buffer);
  const writeTag = (offset: number, tag: string): void =>
    bytes.set(
      Array.from(tag, character => character.charCodeAt(0)),
      offset,
    );
  const stride = format.channelCount * BYTES_PER_SAMPLE;
  const pcmFormatCode = 1;

  writeTag(0, 'RIFF');
  view.setUint32(4, getWavByteLength(format) - CHUNK_HEADER_BYTES, true);
  writeTag(8, 'WAVE');
  writeTag(12, 'fmt ');
  view.setUint32(16, FORMAT_CHUNK_BYTES, true);
  view.setUint16(20, pcmFormatCode, true);
  view.setUint16(22, format.channelCount, true);
  view.setUint32(24, format.sampleRate, true);
  view.setUint32(28, format.sampleRate * stride, true);
  view.setUint16(32, stride, true);
  view.setUint16(34, BYTES_PER_SAMPLE * 8, true);
  writeTag(36, 'data');
  view.setUint32(40, format.sampleCount * stride, true);
  return bytes;
}

/** `samples` must be within the 16-bit range. */
export function encodePcm(samples: ArrayLike<number>): Uint8Array {
  return new Uint8Array(new Int16Array(samples).buffer);
}
