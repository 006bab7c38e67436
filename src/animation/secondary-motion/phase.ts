/** Returns a number in [0, 1) that depends only on its arguments, so characters move out of step. */
export function getPhase(characterId: string, cycleIndex = 0): number {
  let seed = cycleIndex;
  for (let index = 0; index < Math.min(4, characterId.length); index++) {
    seed += characterId.charCodeAt(index) * 31 ** index;
  }
  return ((1 + Math.sin(seed)) * 1000) % 1;
}
