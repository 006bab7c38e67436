import { resolveLanguage } from './language';

test.each([
  ['de', 'de'],
  ['de-AT', 'de'],
  ['en-DE', 'en'],
  ['ja-JP', 'en'],
])('resolves the locale %s to %s', (locale, expected) => {
  expect(resolveLanguage(locale)).toBe(expected);
});
