import {
  applyCodeEdit,
  isValidEmail,
  normalizeCode,
  normalizeEmail,
} from './credentials';

test('trims and lowercases an email address', () => {
  expect(normalizeEmail('  Robin@Example.COM\n')).toBe('robin@example.com');
});

test.each(['robin+tag@example.com', 'jürgen@müller.example'])(
  'accepts %s',
  email => {
    expect(isValidEmail(email)).toBe(true);
  },
);

test.each([
  '',
  'robin',
  'robin@example',
  'robin@example..com',
  'ro bin@example.com',
])('rejects "%s"', email => {
  expect(isValidEmail(email)).toBe(false);
});

test.each(['482 915', '482-915', 'Code: 482915.', '4829157'])(
  'reads the code from "%s"',
  text => {
    expect(normalizeCode(text)).toBe('482915');
  },
);

test('a pasted code replaces the digits in the field', () => {
  expect(applyCodeEdit('111111', '111111482 915')).toBe('482915');
});

test('a typed digit is appended', () => {
  expect(applyCodeEdit('48291', '482915')).toBe('482915');
});
