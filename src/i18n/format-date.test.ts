import { createI18n } from './create-i18n';
import { formatRelativeDate } from './format-date';

const NOW = new Date('2027-01-15T12:00');

test.each([
  ['2027-01-15T13:00', 'Just now'],
  ['2027-01-15T11:59:30', 'Just now'],
  ['2027-01-15T11:58', '2 minutes ago'],
  ['2027-01-15T09:30', '2 hours ago'],
  ['2027-01-14T23:00', 'Yesterday'],
  ['2027-01-11T08:00', 'Monday'],
  ['2027-01-03T08:00', '3 January'],
  ['2026-12-28T08:00', '28 December 2026'],
])('formats %s as %s', (date, expected) => {
  expect(formatRelativeDate(new Date(date), NOW, createI18n('en'))).toBe(
    expected,
  );
});

test('names the month in German', () => {
  expect(
    formatRelativeDate(new Date('2027-01-03T08:00'), NOW, createI18n('de')),
  ).toBe('3. Januar');
});
