// Imitates how react-native-worklets copies a worklet to another thread.
import { createContext, runInContext } from 'node:vm';

const runtime = createContext();
const remoteFunctions = new WeakMap<object, (...values: unknown[]) => void>();

export function scheduleOnRN(handle: object, ...values: unknown[]): void {
  remoteFunctions.get(handle)!(...JSON.parse(JSON.stringify(values)));
}

/**
 * Evaluates a worklet's own source, away from its module, with a copy of its closure. Any other
 * function becomes a handle for `scheduleOnRN`. A class instance stands for a shared native object.
 */
export function copyToRuntime(value) {
  if (typeof value === 'function' && value.__workletHash) {
    return runInContext(`(${value.__initData.code})`, runtime).bind({
      __closure: copyToRuntime(value.__closure),
    });
  }
  if (typeof value === 'function' && value !== scheduleOnRN) {
    const handle = {};
    remoteFunctions.set(handle, value);
    return handle;
  }
  if (Array.isArray(value) || value instanceof Float32Array) {
    return value.map(copyToRuntime);
  }
  if (value?.constructor === Object) {
    return Object.fromEntries(
      Object.entries(Object.freeze(value)).map(([name, member]) => [
        name,
        copyToRuntime(member),
      ]),
    );
  }
  return value;
}
