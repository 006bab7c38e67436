/** Requires exactly the keys of an English string table. */
export type Translations<English> = Record<keyof English, string>;
