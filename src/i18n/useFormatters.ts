import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { formatRelativeDate } from './format-date';
import { formatBytes, formatNumber, formatQuotaBytes } from './format-number';
import { useLanguage } from './useLanguage';

interface Formatters {
  formatBytes: (byteCount: number) => string;
  formatNumber: (value: number, decimalCount?: number) => string;
  formatQuotaBytes: (byteCount: number) => string;
  formatRelativeDate: (isoDate: string) => string;
  /** Gives texts such as `3 s` and `1.5 s`. */
  formatSeconds: (seconds: number) => string;
}

/** Binds the language-dependent formatters to the active language. */
export function useFormatters(): Formatters {
  const { i18n } = useTranslation();
  const language = useLanguage();
  return useMemo(
    () => ({
      formatBytes: byteCount => formatBytes(byteCount, language),
      formatNumber: (value, decimalCount = 0) =>
        formatNumber(value, decimalCount, language),
      formatQuotaBytes: byteCount => formatQuotaBytes(byteCount, language),
      formatRelativeDate: isoDate =>
        formatRelativeDate(new Date(isoDate), new Date(), i18n),
      formatSeconds: seconds =>
        i18n.t('common.seconds', {
          seconds: formatNumber(
            seconds,
            Number.isInteger(seconds) ? 0 : 1,
            language,
          ),
        }),
    }),
    [i18n, language],
  );
}
