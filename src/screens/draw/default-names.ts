import type { TFunction } from 'i18next';

/** Returns "Layer 3" for the third layer, or the next number that no item uses. */
export function getDefaultName(
  t: TFunction,
  kind: 'layer' | 'character',
  items: readonly { name: string }[],
): string {
  const usedNames = new Set(items.map(item => item.name));
  let number = items.length + 1;
  while (usedNames.has(t(`draw.defaultName.${kind}`, { number }))) {
    number++;
  }
  return t(`draw.defaultName.${kind}`, { number });
}
