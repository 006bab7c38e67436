import type { ParseKeys } from 'i18next';

/** A key that `t` accepts. */
export type TranslationKey = ParseKeys;

/** Requires exactly the keys of an English string table. */
export type Translations<English> = Record<keyof English, string>;
