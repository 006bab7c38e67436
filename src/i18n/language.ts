export type Language = 'en' | 'de';

/** Maps a BCP 47 locale to a supported language, with English as the default. */
export function resolveLanguage(locale: string): Language {
  return locale.split('-')[0] === 'de' ? 'de' : 'en';
}

export function detectDeviceLanguage(): Language {
  return resolveLanguage(new Intl.DateTimeFormat().resolvedOptions().locale);
}
