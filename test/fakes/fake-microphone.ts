import type { FileSystem } from '../../src/services/file-system';
import type {
  Microphone,
  RecordingProgress,
} from '../../src/services/microphone';

type ProgressListener = (progress: RecordingProgress) => void;

export class FakeMicrophone implements Microphone {
  readonly fileType = 'wav';
  /** The file that `stopRecording` writes. */
  wavBytes: Uint8Array = new Uint8Array();
  activeRecording: { outputPath: string; onProgress: ProgressListener } | null =
    null;

  constructor(private readonly fileSystem: FileSystem) {}

  async startRecording(
    outputPath: string,
    onProgress: ProgressListener,
  ): Promise<void> {
    if (this.activeRecording) {
      throw new Error(
        `already recording to ${this.activeRecording.outputPath}`,
      );
    }
    this.activeRecording = { outputPath, onProgress };
  }

  async stopRecording(): Promise<void> {
    const recording = this.activeRecording;
    this.activeRecording = null;
    if (recording) {
      await this.fileSystem.writeBytes(recording.outputPath, this.wavBytes);
    }
  }

  reportProgress(progress: RecordingProgress): void {
    this.activeRecording?.onProgress(progress);
  }
}
