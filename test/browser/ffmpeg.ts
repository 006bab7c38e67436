import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import type { Size } from '../../src/geometry/rect';

export interface MediaInfo extends Size {
  videoCodec: string;
  audioCodec: string | undefined;
  pixelFormat: string;
  frameCount: number;
  durationSeconds: number;
}

export interface DecodedFrame extends Size {
  rgba: Buffer;
}

/** Passes `media` as a file, because an MP4 cannot always be read from a pipe. */
function runMediaTool(
  tool: 'ffmpeg' | 'ffprobe',
  media: Uint8Array,
  options: string,
): Buffer {
  const directory = mkdtempSync(`${tmpdir()}/bobbin-media-`);
  try {
    writeFileSync(`${directory}/input`, media);
    return execFileSync(tool, `-v error -i input ${options}`.split(' '), {
      cwd: directory,
      maxBuffer: Infinity,
      stdio: 'pipe',
    });
  } finally {
    rmSync(directory, { recursive: true });
  }
}

/** Describes the bytes of an MP4, GIF or PNG file. */
export function probeMedia(media: Uint8Array): MediaInfo {
  const output = runMediaTool(
    'ffprobe',
    media,
    '-count_packets -show_streams -show_format -of json',
  );
  const { streams, format } = JSON.parse(output.toString());
  const [video, audio] = ['video', 'audio'].map(type =>
    streams.find(
      (stream: { codec_type: string }) => stream.codec_type === type,
    ),
  );
  return {
    width: video.width,
    height: video.height,
    videoCodec: video.codec_name,
    audioCodec: audio?.codec_name,
    pixelFormat: video.pix_fmt,
    frameCount: Number(video.nb_read_packets),
    durationSeconds: Number(format.duration),
  };
}

export function decodeFrame(
  media: Uint8Array,
  frameIndex: number,
): DecodedFrame {
  const { width, height } = probeMedia(media);
  const rgba = runMediaTool(
    'ffmpeg',
    media,
    `-vf trim=start_frame=${frameIndex} -frames:v 1 -f rawvideo -pix_fmt rgba -`,
  );
  if (rgba.length === 0) {
    throw new Error(`media has no frame at frameIndex ${frameIndex}`);
  }
  return { width, height, rgba };
}

/** Returns [red, green, blue, alpha]. */
export function getPixel(
  { width, rgba }: DecodedFrame,
  x: number,
  y: number,
): number[] {
  const offset = (y * width + x) * 4;
  return [...rgba.subarray(offset, offset + 4)];
}

/** Returns the audio track as mono samples in [-1, 1]. */
export function decodeSamples(
  media: Uint8Array,
  sampleRate: number,
): Float32Array {
  const bytes = runMediaTool(
    'ffmpeg',
    media,
    `-ac 1 -rematrix_maxval 1 -ar ${sampleRate} -f f32le -`,
  );
  return new Float32Array(new Uint8Array(bytes).buffer);
}

/** Returns the audio track as a 16-bit PCM WAV file. */
export function convertToWav(media: Uint8Array): Buffer {
  const wav = runMediaTool(
    'ffmpeg',
    media,
    '-map_metadata -1 -bitexact -f wav -',
  );
  // ffmpeg cannot seek in a pipe to fill in the chunk sizes.
  const dataSizeOffset = wav.indexOf('data') + 4;
  wav.writeUInt32LE(wav.length - 8, 4);
  wav.writeUInt32LE(wav.length - dataSizeOffset - 4, dataSizeOffset);
  return wav;
}
