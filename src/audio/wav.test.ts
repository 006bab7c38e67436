import {
  buildSignal,
  buildWav,
  openWavBytes,
} from '../../test/builders/audio-signals';

test('reads the format that it writes', async () => {
  expect(
    await buildSignal(0.5, () => 0, { sampleRate: 48000, channelCount: 2 }),
  ).toMatchObject({
    sampleRate: 48000,
    channelCount: 2,
    sampleCount: 24000,
  });
});

test('reads zeros before the start and after the end', async () => {
  const signal = await buildSignal(1, () => 0.5, { sampleRate: 2 });
  expect([...(await signal.readSamples(-1, 4))]).toEqual([0, 16384, 16384, 0]);
});

test('skips an unknown chunk of odd length', async () => {
  const wav = buildWav(1, () => 0.5, { sampleRate: 2 });
  const signal = await openWavBytes(
    Buffer.concat([
      wav.subarray(0, 36),
      Buffer.from('LIST\x03\0\0\0abc\0'),
      wav.subarray(36),
    ]),
  );
  expect([...(await signal.readSamples(0, 2))]).toEqual([16384, 16384]);
});

test('rejects a file that is not WAV', async () => {
  await expect(
    openWavBytes(Buffer.from('this is not an audio file')),
  ).rejects.toThrow('no "fmt " chunk');
});

test('rejects 24-bit samples', async () => {
  const wav = buildWav(0.1, () => 0);
  wav.writeUInt16LE(24, 34);
  await expect(openWavBytes(wav)).rejects.toThrow('bitDepth 24');
});
