import { limitTextEdit } from './limit-text-edit';

test('counts a surrogate pair as one code point', () => {
  expect(limitTextEdit('', '🦊🦊🦊', 3)).toBe('🦊🦊🦊');
});

test('shortens text pasted at the end', () => {
  expect(limitTextEdit('a', 'a🦊🦊🦊', 3)).toBe('a🦊🦊');
});

test('shortens text pasted in the middle and keeps the end', () => {
  expect(limitTextEdit('az', 'a123z', 3)).toBe('a1z');
});

test('ignores a character typed into a full field', () => {
  expect(limitTextEdit('abc', 'aXbc', 3)).toBe('abc');
});
