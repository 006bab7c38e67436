import { createHash } from 'node:crypto';

/** Returns the next value in [0, 1). */
export type RandomGenerator = () => number;

const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48271;

/** A Lehmer generator. Equal seeds give equal sequences, so a bake is reproducible. */
export function createRandom(seed: string): RandomGenerator {
  const hash = createHash('sha256').update(seed).digest().readUInt32BE();
  let state = 1 + (hash % (MODULUS - 1));
  return () => {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  };
}

/** Returns a value in [-amplitude, amplitude). */
export function getJitter(
  getRandom: RandomGenerator,
  amplitude: number,
): number {
  return (getRandom() * 2 - 1) * amplitude;
}
