import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../i18n/useFormatters';

/** Returns a function that gives texts such as `3 s` and `1.5 s`. */
export function useSecondsFormatter(): (seconds: number) => string {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  return seconds =>
    t('assembler.seconds', {
      seconds: formatNumber(seconds, Number.isInteger(seconds) ? 0 : 1),
    });
}
