import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { isSameYear } from 'date-fns/isSameYear';
import type { i18n as I18n } from 'i18next';
import { resolveLanguage } from './language';

const DATE_LOCALES = { en: 'en-GB', de: 'de-DE' };

/** Formats a past date as `Just now`, `2 hours ago`, `Yesterday`, `Monday` or `3 January`. */
export function formatRelativeDate(date: Date, now: Date, i18n: I18n): string {
  const minuteCount = differenceInMinutes(now, date);
  const dayCount = differenceInCalendarDays(now, date);
  // A date in the future comes from a device whose clock is ahead.
  if (minuteCount < 1) {
    return i18n.t('date.justNow');
  }
  if (minuteCount < 60) {
    return i18n.t('date.minutesAgo', { count: minuteCount });
  }
  if (dayCount === 0) {
    return i18n.t('date.hoursAgo', { count: Math.floor(minuteCount / 60) });
  }
  if (dayCount === 1) {
    return i18n.t('date.yesterday');
  }
  const locale = DATE_LOCALES[resolveLanguage(i18n.language)];
  if (dayCount < 7) {
    return date.toLocaleDateString(locale, { weekday: 'long' });
  }
  return formatCalendarDate(date, now, i18n);
}

/** Formats a date as `3 January`, with its year unless that is the current one. */
export function formatCalendarDate(date: Date, now: Date, i18n: I18n): string {
  return date.toLocaleDateString(DATE_LOCALES[resolveLanguage(i18n.language)], {
    day: 'numeric',
    month: 'long',
    year: isSameYear(date, now) ? undefined : 'numeric',
  });
}
