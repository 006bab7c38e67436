import { createI18n } from './create-i18n';
import { de } from './locales/de';
import { en } from './locales/en';

function listPlaceholders(text: string) {
  // A singular form may spell out its count.
  return [...new Set(text.match(/{{\w+/g))]
    .filter(name => name !== '{{count')
    .sort();
}

test('translates into the given language', () => {
  expect(createI18n('de').t('common.cancel')).toBe('Abbrechen');
});

test.each([
  [1, '1 hour ago'],
  [2, '2 hours ago'],
])('selects the plural form for count %d', (count, expected) => {
  expect(createI18n('en').t('date.hoursAgo', { count })).toBe(expected);
});

test.each(['<b>Tom & Jo</b>', '$t(common.cancel)', '{{name}}', '$& $1'])(
  'interpolates %s verbatim',
  name => {
    expect(createI18n('en').t('reorder.handle', { name })).toBe(
      `Reorder ${name}`,
    );
  },
);

test('each German string has the placeholders of its English string', () => {
  const keys = Object.keys(en) as (keyof typeof en)[];
  const mismatchedKeys = keys.filter(
    key =>
      listPlaceholders(de[key]).join() !== listPlaceholders(en[key]).join(),
  );
  expect(mismatchedKeys).toEqual([]);
});
