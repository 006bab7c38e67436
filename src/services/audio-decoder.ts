export interface AudioDecoder {
  /** Decodes M4A or WAV to a 16-bit PCM WAV. Read the sample rate and channel count from its header. */
  decodeAudio(inputPath: string, outputPath: string): Promise<void>;
}
