import type { Language } from '../../i18n/language';

export function formatPrice(
  amount: number,
  currencyCode: string,
  language: Language,
): string {
  return amount.toLocaleString(language, {
    style: 'currency',
    currency: currencyCode,
  });
}
