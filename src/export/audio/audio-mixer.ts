import {
  type AudioSignal,
  type SampleRange,
  sliceSignal,
} from '../../audio/audio-signal';
import type { MixPlan } from '../../audio/mix-plan';
import { createMixSignal } from '../../audio/mix-signal';
import { encodePcm, encodeWavHeader } from '../../audio/wav';
import { assertNotAborted } from '../../services/cancellation';
import type { BlobStore } from '../../storage/blob-store';
import { createTemporaryPath } from '../../storage/temporary-files';
import { type DecodingServices, SourceCache } from './source-cache';

export interface MixOptions {
  /** The part of the plan to write. The default is all of it. */
  range?: SampleRange;
  signal?: AbortSignal;
  /** Receives a fraction from 0 to 1 after each block. */
  onProgress?: (fraction: number) => void;
}

/** The one mixer behind playback and export. */
export class AudioMixer {
  private readonly sources: SourceCache;

  constructor(
    private readonly services: DecodingServices,
    blobs: BlobStore,
  ) {
    this.sources = new SourceCache(services, blobs);
  }

  /**
   * Resolves to the path of a temporary stereo WAV file, which the caller
   * deletes. Rejects with `CancelledError` when `signal` aborts. A rejected
   * call leaves no file.
   */
  async writeMix(plan: MixPlan, options: MixOptions = {}): Promise<string> {
    const { fileSystem } = this.services;
    const mix = createMixSignal(plan, source =>
      this.sources.openSource(source),
    );
    const path = createTemporaryPath(fileSystem, 'wav');
    try {
      await this.writeBlocks(
        options.range ? sliceSignal(mix, options.range) : mix,
        path,
        options,
      );
      return path;
    } catch (error) {
      await fileSystem.deletePath(path);
      throw error;
    }
  }

  /** Holds one second of audio in memory at a time. */
  private async writeBlocks(
    mix: AudioSignal,
    path: string,
    { signal, onProgress }: MixOptions,
  ): Promise<void> {
    const { fileSystem } = this.services;
    await fileSystem.writeBytes(path, encodeWavHeader(mix));
    for (
      let startSample = 0;
      startSample < mix.sampleCount;
      startSample += mix.sampleRate
    ) {
      assertNotAborted(signal);
      const sampleCount = Math.min(
        mix.sampleRate,
        mix.sampleCount - startSample,
      );
      await fileSystem.appendBytes(
        path,
        encodePcm(await mix.readSamples(startSample, sampleCount)),
      );
      onProgress?.((startSample + sampleCount) / mix.sampleCount);
    }
  }
}
