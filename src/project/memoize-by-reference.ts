/**
 * Caches `compute` per argument object for as long as that object is alive.
 * Documents are immutable, so an unchanged part keeps its result across edits.
 */
export function memoizeByReference<Input extends object, Output>(
  compute: (input: Input) => Output,
): (input: Input) => Output {
  const outputs = new WeakMap<Input, Output>();
  return input => {
    let output = outputs.get(input);
    if (output === undefined) {
      output = compute(input);
      outputs.set(input, output);
    }
    return output;
  };
}
