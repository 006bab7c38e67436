import type { FileSystem } from '../../../src/services/file-system';
import type {
  EncodingSession,
  VideoOptions,
} from '../../../src/services/video-encoder';
import { SwitchableVideoEncoder } from '../../stand-ins/switchable-video-encoder';
import { readAudioFile } from './audio-files';
import { loadMediabunny } from './load-mediabunny';

const AUDIO_BIT_RATE = 128_000;

export class BrowserVideoEncoder extends SwitchableVideoEncoder {
  constructor(private readonly fileSystem: FileSystem) {
    super();
  }

  protected async openSession({
    outputPath,
    width,
    height,
    fps,
    bitRate,
    audioPath,
  }: VideoOptions): Promise<EncodingSession> {
    const mediabunny = await loadMediabunny();
    const output = new mediabunny.Output({
      format: new mediabunny.Mp4OutputFormat(),
      target: new mediabunny.BufferTarget({
        onFinalize: buffer =>
          this.fileSystem.writeBytes(outputPath, new Uint8Array(buffer)),
      }),
    });
    const videoSource = new mediabunny.VideoSampleSource({
      codec: 'avc',
      bitrate: bitRate,
    });
    const audioSource = new mediabunny.AudioBufferSource({
      codec: 'aac',
      bitrate: AUDIO_BIT_RATE,
    });
    output.addVideoTrack(videoSource, { frameRate: fps });
    if (audioPath) {
      output.addAudioTrack(audioSource);
    }
    // A phone's encoder creates the file at once, and leaves it for the caller to delete.
    await this.fileSystem.writeBytes(outputPath, new Uint8Array());
    await output.start();
    if (audioPath) {
      await audioSource.add(await readAudioFile(this.fileSystem, audioPath));
      audioSource.close();
    }

    let frameIndex = 0;
    return {
      async appendFrame(rgba) {
        const sample = new mediabunny.VideoSample(
          new VideoFrame(rgba, {
            format: 'RGBX',
            codedWidth: width,
            codedHeight: height,
            timestamp: (frameIndex * 1e6) / fps,
            duration: 1e6 / fps,
          }),
        );
        frameIndex += 1;
        await videoSource.add(sample).finally(() => sample.close());
      },
      finishEncoding: () => output.finalize(),
      cancelEncoding: () => output.cancel(),
    };
  }
}
