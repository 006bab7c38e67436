import { createMixerFixture } from '../../../test/builders/audio-mixer';
import { decodeSamples } from '../../../test/browser/ffmpeg';
import { CancelledError } from '../../services/cancellation';
import { StorageFullError } from '../../services/file-system';

test('the file is exactly as long as the picture', async () => {
  const { mixer, planVoice, fileSystem } = await createMixerFixture();
  const path = await mixer.writeMix(planVoice(60));
  expect(decodeSamples(await fileSystem.readBytes(path), 44100)).toHaveLength(
    2.5 * 44100,
  );
});

test('a 16 kHz recording keeps its duration', async () => {
  const { mixer, planVoice, fileSystem } = await createMixerFixture();
  const samples = decodeSamples(
    await fileSystem.readBytes(await mixer.writeMix(planVoice(48))),
    44100,
  );
  expect(samples.filter(sample => sample > 0).length / 44100).toBeCloseTo(1, 3);
});

test('the soundtrack continues past the end of its file', async () => {
  const { mixer, fileSystem } = await createMixerFixture();
  const plan = {
    sampleCount: 600 * 44100,
    clips: [],
    soundtrack: { musicId: 'disco-socks', volume: 1 },
  };
  const path = await mixer.writeMix(plan, {
    range: { startSample: 500 * 44100, endSample: 501 * 44100 },
  });
  expect(
    Math.max(...decodeSamples(await fileSystem.readBytes(path), 44100)),
  ).toBeGreaterThan(0.1);
});

test('writes at most one second at a time', async () => {
  const { mixer, planVoice, fileSystem } = await createMixerFixture();
  const appendBytes = jest.spyOn(fileSystem, 'appendBytes');
  await mixer.writeMix(planVoice(60));
  expect(appendBytes.mock.calls.map(([, bytes]) => bytes.length / 4)).toEqual([
    44100, 44100, 22050,
  ]);
});

test('reports progress after each block', async () => {
  const { mixer, planVoice } = await createMixerFixture();
  const onProgress = jest.fn();
  await mixer.writeMix(planVoice(60), { onProgress });
  expect(onProgress.mock.calls.flat()).toEqual([0.4, 0.8, 1]);
});

test('concurrent mixes decode a source once', async () => {
  const { mixer, planVoice, services } = await createMixerFixture();
  const decodeAudio = jest.spyOn(services.audioDecoder, 'decodeAudio');
  await Promise.all([
    mixer.writeMix(planVoice(24)),
    mixer.writeMix(planVoice(48)),
  ]);
  expect(decodeAudio).toHaveBeenCalledTimes(1);
});

test('a source that failed to decode is decoded again', async () => {
  const { mixer, planVoice, services } = await createMixerFixture();
  jest
    .spyOn(services.audioDecoder, 'decodeAudio')
    .mockRejectedValueOnce(new Error('codec is busy'));
  await expect(mixer.writeMix(planVoice(24))).rejects.toThrow('codec is busy');
  await expect(mixer.writeMix(planVoice(24))).resolves.toMatch(/\.wav$/);
});

test('a cancelled mix leaves no file', async () => {
  const { mixer, planVoice, fileSystem } = await createMixerFixture();
  await mixer.writeMix(planVoice(24));
  const expectedPaths = fileSystem.listFilePaths();
  const controller = new AbortController();
  const pendingMix = mixer.writeMix(planVoice(120), {
    signal: controller.signal,
    onProgress: () => controller.abort(),
  });
  await expect(pendingMix).rejects.toThrow(CancelledError);
  expect(fileSystem.listFilePaths()).toEqual(expectedPaths);
});

test('a mix that fills the disk leaves no file', async () => {
  const { mixer, planVoice, fileSystem } = await createMixerFixture();
  await mixer.writeMix(planVoice(24));
  const expectedPaths = fileSystem.listFilePaths();
  fileSystem.setFreeBytes(200_000);
  await expect(mixer.writeMix(planVoice(120))).rejects.toThrow(
    StorageFullError,
  );
  expect(fileSystem.listFilePaths()).toEqual(expectedPaths);
});
