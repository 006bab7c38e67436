export interface RecordingProgress {
  positionMs: number;
  /** Linear amplitude in [0, 1], for display only: some devices always report 0. */
  level: number;
}

export interface Microphone {
  /** The container, and file extension, of recordings. */
  readonly fileType: 'm4a' | 'wav';
  /** Calls `onProgress` about every 50 ms. */
  startRecording(
    outputPath: string,
    onProgress: (progress: RecordingProgress) => void,
  ): Promise<void>;
  /** Resolves when the file is complete. */
  stopRecording(): Promise<void>;
}
