import type { FileSystem } from '../../../src/services/file-system';
import type { Microphone } from '../../../src/services/microphone';
import { SAMPLE_RATE, writeWavFile } from './audio-files';

/** 46 ms, which is also the interval between progress reports. */
const BLOCK_LENGTH = 2048;

/** Runs on the audio thread, so that a busy page loses no samples. */
const PROCESSOR_SOURCE = `
registerProcessor('block-recorder', class extends AudioWorkletProcessor {
  block = new Float32Array(${BLOCK_LENGTH});
  offset = 0;
  process([[samples]]) {
    if (samples) {
      this.block.set(samples, this.offset);
      this.offset = (this.offset + samples.length) % this.block.length;
      if (this.offset === 0) this.port.postMessage(this.block);
    }
    return true;
  }
});`;

/** Calls `onBlock` with consecutive mono blocks. Returns the function that stops the capture. */
async function startCapture(
  onBlock: (block: Float32Array) => void,
): Promise<() => Promise<void>> {
  const stream = await navigator.mediaDevices.getUserMedia({
    audio: {
      autoGainControl: false,
      echoCancellation: false,
      noiseSuppression: false,
    },
  });
  const context = new AudioContext({ sampleRate: SAMPLE_RATE });
  await context.audioWorklet.addModule(
    `data:text/javascript,${encodeURIComponent(PROCESSOR_SOURCE)}`,
  );
  const recorder = new AudioWorkletNode(context, 'block-recorder', {
    numberOfOutputs: 0,
    channelCount: 1,
    channelCountMode: 'explicit',
  });
  recorder.port.onmessage = event => onBlock(event.data);
  context.createMediaStreamSource(stream).connect(recorder);
  return async () => {
    stream.getTracks().forEach(track => track.stop());
    await context.close();
    recorder.port.close();
  };
}

function joinBlocks(blocks: Float32Array[]): AudioBuffer {
  // An AudioBuffer cannot be empty.
  const length = Math.max(1, blocks.length * BLOCK_LENGTH);
  const audio = new AudioBuffer({ length, sampleRate: SAMPLE_RATE });
  blocks.forEach((block, index) =>
    audio.getChannelData(0).set(block, index * BLOCK_LENGTH),
  );
  return audio;
}

export function createMicrophone(fileSystem: FileSystem): Microphone {
  let finishRecording: (() => Promise<void>) | null = null;
  return {
    fileType: 'wav',

    async startRecording(outputPath, onProgress) {
      const blocks: Float32Array[] = [];
      const stopCapture = await startCapture(block => {
        blocks.push(block);
        onProgress({
          positionMs: (blocks.length * BLOCK_LENGTH * 1000) / SAMPLE_RATE,
          level: Math.min(1, Math.max(...block.map(Math.abs))),
        });
      });
      finishRecording = async () => {
        finishRecording = null;
        await stopCapture();
        await writeWavFile(fileSystem, outputPath, joinBlocks(blocks));
      };
    },

    async stopRecording() {
      await finishRecording?.();
    },
  };
}
