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

function formatSize(
  byteCount: number,
  unitFactor: number,
  language: Language,
): string {
  let value = Math.ceil(byteCount / unitFactor);
  let unitIndex = 0;
  while (Math.round(value) >= 1000 && unitIndex < BYTE_UNITS.length - 1) {
    value /= unitFactor;
    unitIndex += 1;
  }
  const digits = value.toLocaleString(language, {
    maximumFractionDigits: value < 10 ? 1 : 0,
  });
  return `${digits} ${BYTE_UNITS[unitIndex]}`;
}

/** Formats a size in decimal units, as the system settings do: `4.2 MB`, `412 MB`. */
export function formatBytes(byteCount: number, language: Language): string {
  return formatSize(byteCount, 1000, language);
}

/** Formats account storage in the binary units that its quota is set in: 10 GiB is `10 GB`. */
export function formatQuotaBytes(
  byteCount: number,
  language: Language,
): string {
  return formatSize(byteCount, 1024, language);
}
