import { SwitchableVideoEncoder } from '../../dev/stand-ins/switchable-video-encoder';
import type { FileSystem } from '../../src/services/file-system';
import type {
  EncodingSession,
  VideoOptions,
} from '../../src/services/video-encoder';

interface SessionRecord {
  options: VideoOptions;
  frameCount: number;
  state: 'open' | 'finished' | 'cancelled';
}

/** Keeps no frames. Its output file is the session's record as JSON. */
export class FakeVideoEncoder extends SwitchableVideoEncoder {
  readonly sessions: SessionRecord[] = [];
  /** `rgba` is valid only until the listener's result settles. */
  onFrame?: (rgba: Uint8Array, frameIndex: number) => unknown;

  constructor(private readonly fileSystem: FileSystem) {
    super();
  }

  protected async openSession(options: VideoOptions): Promise<EncodingSession> {
    const record: SessionRecord = { options, frameCount: 0, state: 'open' };
    this.sessions.push(record);
    await this.fileSystem.writeText(options.outputPath, '');
    return {
      appendFrame: async rgba => {
        await this.onFrame?.(rgba, record.frameCount);
        record.frameCount += 1;
      },
      finishEncoding: async () => {
        await this.fileSystem.writeText(
          options.outputPath,
          JSON.stringify(record),
        );
        record.state = 'finished';
      },
      cancelEncoding: async () => {
        record.state = 'cancelled';
      },
    };
  }
}
