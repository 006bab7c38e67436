import { Mutex } from 'async-mutex';
import { type AudioSignal, loopSignal } from '../../audio/audio-signal';
import { type AudioSource, MIX_SAMPLE_RATE } from '../../audio/mix-plan';
import { resampleSignal } from '../../audio/resample';
import { getMusicTrack } from '../../catalog/music';
import { getSound } from '../../catalog/sounds';
import type { AssetModule } from '../../services/bundled-assets';
import type { Services } from '../../services/services';
import type { BlobStore } from '../../storage/blob-store';
import {
  createTemporaryPath,
  runWithTemporaryPath,
} from '../../storage/temporary-files';
import { openWavFile } from './open-wav-file';

export type DecodingServices = Pick<
  Services,
  'audioDecoder' | 'bundledAssets' | 'fileSystem'
>;

/** Decodes each source once per launch, to a temporary WAV file. */
export class SourceCache {
  private readonly wavPaths = new Map<string, string>();
  private readonly decodingLock = new Mutex();

  constructor(
    private readonly services: DecodingServices,
    private readonly blobs: BlobStore,
  ) {}

  async openSource(source: AudioSource): Promise<AudioSignal> {
    const path = await this.decodingLock.runExclusive(() =>
      this.ensureDecoded(source),
    );
    const signal = resampleSignal(
      await openWavFile(this.services.fileSystem, path),
      MIX_SAMPLE_RATE,
    );
    return source.kind === 'music'
      ? loopSignal(signal, getMusicTrack(source.musicId).loop)
      : signal;
  }

  private async ensureDecoded(source: AudioSource): Promise<string> {
    const { fileSystem } = this.services;
    const cacheKey = JSON.stringify(source);
    const path =
      this.wavPaths.get(cacheKey) ?? createTemporaryPath(fileSystem, 'wav');
    this.wavPaths.set(cacheKey, path);
    if (!(await fileSystem.pathExists(path))) {
      await runWithTemporaryPath(fileSystem, async partialPath => {
        await this.decodeSource(source, partialPath);
        await fileSystem.moveFile(partialPath, path);
      });
    }
    return path;
  }

  private decodeSource(source: AudioSource, outputPath: string): Promise<void> {
    switch (source.kind) {
      case 'voice':
        return this.services.audioDecoder.decodeAudio(
          this.blobs.getPath(source.file),
          outputPath,
        );
      case 'effect':
        return this.decodeAsset(getSound(source.soundId).asset, outputPath);
      case 'music':
        return this.decodeAsset(
          getMusicTrack(source.musicId).asset,
          outputPath,
        );
    }
  }

  private async decodeAsset(
    asset: AssetModule,
    outputPath: string,
  ): Promise<void> {
    const { audioDecoder, bundledAssets, fileSystem } = this.services;
    const assetPath = createTemporaryPath(fileSystem, 'm4a');
    try {
      await bundledAssets.copyToFile(asset, assetPath);
      await audioDecoder.decodeAudio(assetPath, outputPath);
    } finally {
      await fileSystem.deletePath(assetPath);
    }
  }
}
