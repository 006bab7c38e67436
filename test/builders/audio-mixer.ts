import { planSceneMix } from '../../src/audio/mix-plan';
import { AudioMixer } from '../../src/export/audio/audio-mixer';
import { openStorage } from '../../src/storage/storage';
import { createFakeServices } from '../fakes/create-fake-services';
import { buildWav } from './audio-signals';
import { buildVoiceClip } from './scenes';

/** `planVoice` plans a scene that starts with one second of a constant 16 kHz signal. */
export async function createMixerFixture() {
  const services = createFakeServices();
  const { blobs } = await openStorage(services.fileSystem);
  const file = await blobs.putBytes(
    buildWav(1, () => 0.25, { sampleRate: 16000 }),
    'wav',
  );
  return {
    services,
    fileSystem: services.fileSystem,
    mixer: new AudioMixer(services, blobs),
    planVoice: (durationFrames: number) =>
      planSceneMix(
        { fps: 24, soundtrack: null },
        { durationFrames, audioClips: [buildVoiceClip({ file })] },
      )!,
  };
}
