import { analyzeSpeech } from '../../audio/analyze-speech';
import { openWavFile } from '../../export/audio/open-wav-file';
import { createVoiceClip } from '../../project/audio-clip-operations';
import type { VoiceClip } from '../../project/schema/audio-clip';
import type { Services } from '../../services/services';
import type { BlobStore } from '../../storage/blob-store';
import { createTemporaryPath } from '../../storage/temporary-files';

export interface RecordingContext {
  services: Pick<
    Services,
    'audioDecoder' | 'fileSystem' | 'keepAwake' | 'microphone'
  >;
  blobs: BlobStore;
  fps: number;
}

export interface Recording {
  path: string;
  maxDurationMs: number;
}

/** Analyses the recording and moves it into the blob store. After a failure it is still at its path. */
export async function storeRecording(
  { services, blobs, fps }: RecordingContext,
  { path, maxDurationMs }: Recording,
): Promise<VoiceClip> {
  const { audioDecoder, fileSystem, microphone } = services;
  const wavPath = createTemporaryPath(fileSystem, 'wav');
  const analysis = await audioDecoder
    .decodeAudio(path, wavPath)
    .then(() => openWavFile(fileSystem, wavPath))
    .then(signal => analyzeSpeech(signal, fps, maxDurationMs))
    .finally(() => fileSystem.deletePath(wavPath));
  return createVoiceClip({
    ...analysis,
    file: await blobs.putFile(path, microphone.fileType),
  });
}
