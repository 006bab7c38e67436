import type { Language } from './language';

const BYTE_UNITS = ['KB', 'MB', 'GB', 'TB'];

/** Formats `value` with exactly `decimalCount` decimals and the language's separators. */
export function formatNumber(
  value: number,
  decimalCount: number,
  language: Language,
): string {
  return value.toLocaleString(language, {
    minimumFractionDigits: decimalCount,
    maximumFractionDigits: decimalCount,
  });
}

/** Formats a size in decimal units, as the system settings do: `4.2 MB`, `412 MB`. */
export function formatBytes(byteCount: number, language: Language): string {
  let value = Math.ceil(byteCount / 1000);
  let unitIndex = 0;
  while (Math.round(value) >= 1000 && unitIndex < BYTE_UNITS.length - 1) {
    value /= 1000;
    unitIndex += 1;
  }
  const digits = value.toLocaleString(language, {
    maximumFractionDigits: value < 10 ? 1 : 0,
  });
  return `${digits} ${BYTE_UNITS[unitIndex]}`;
}
