import { v5 as createNamedUuid } from 'uuid';

const ID_NAMESPACE = '5c1f0a6e-8f0b-4f4e-9d55-7a1d2b6c3e90';

function sortProperties(_name: string, value: unknown): unknown {
  if (typeof value !== 'object' || value === null || Array.isArray(value)) {
    return value;
  }
  return Object.fromEntries(
    Object.entries(value).sort(([first], [second]) =>
      first < second ? -1 : 1,
    ),
  );
}

/** Equal values yield equal text, whatever the order of their properties. */
export function stringifyCanonically(value: unknown): string {
  return JSON.stringify(value, sortProperties);
}

/** Equal inputs yield the same id, so a copy that is retried, or made on two devices, exists once. */
export function deriveId(...inputs: unknown[]): string {
  return createNamedUuid(stringifyCanonically(inputs), ID_NAMESPACE);
}
