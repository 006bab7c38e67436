import { parseServerUrl } from './server-url';

test('returns null when no server is configured', () => {
  expect(parseServerUrl(undefined)).toBeNull();
});

test('rejects a URL without TLS', () => {
  expect(() => parseServerUrl('http://sync.example')).toThrow('https://');
});

test('removes a trailing slash', () => {
  expect(parseServerUrl('https://sync.example/')).toBe('https://sync.example');
});
