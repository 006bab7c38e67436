import { convertPathToUrl, convertUrlToPath } from './file-url';

test('escapes URL syntax in a file name', () => {
  expect(convertPathToUrl('/cache/50% #1?.mp4')).toBe(
    'file:///cache/50%25%20%231%3F.mp4',
  );
});

test('restores the path from its URL', () => {
  expect(convertUrlToPath(convertPathToUrl('/cache/Grüße 100%.gif'))).toBe(
    '/cache/Grüße 100%.gif',
  );
});

test('does not decode a plain path', () => {
  expect(convertUrlToPath('/cache/a%20b.jpg')).toBe('/cache/a%20b.jpg');
});
