import { CROP_SIZE } from '../../src/capture/crop-frame';

type LiteRtModule = Pick<
  typeof import('@litertjs/core'),
  'loadAndCompile' | 'Tensor'
>;

export interface LiteRtModel {
  runInference(input: Float32Array<ArrayBuffer>): Promise<Float32Array[]>;
  deleteModel(): void;
}

/** Compiles a pose model for WebAssembly. The browser and Node each load the runtime in their own way. */
export async function compileModel(
  { loadAndCompile, Tensor }: LiteRtModule,
  bytes: Uint8Array,
): Promise<LiteRtModel> {
  const model = await loadAndCompile(bytes, { accelerator: 'wasm' });
  return {
    async runInference(input) {
      const inputTensor = new Tensor(input, [1, CROP_SIZE, CROP_SIZE, 3]);
      const outputTensors = await model
        .run(inputTensor)
        .finally(() => inputTensor.delete());
      return outputTensors.map(tensor => {
        const values = tensor.toTypedArray() as Float32Array;
        tensor.delete();
        return values;
      });
    },
    deleteModel: () => model.delete(),
  };
}
