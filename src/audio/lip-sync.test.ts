import {
  createMouthKeyframes,
  getLiveMouthShape,
  getMouthShape,
} from './lip-sync';

test.each([
  [0.049, 'closed'],
  [0.05, 'mid'],
  [0.199, 'mid'],
  [0.2, 'open'],
])('an RMS of %d is %s', (rms, expected) => {
  expect(getMouthShape(rms)).toBe(expected);
});

test('stores a keyframe only where the shape changes', () => {
  expect(createMouthKeyframes(['closed', 'closed', 'open', 'open'])).toEqual([
    { frame: 0, shape: 'closed' },
    { frame: 2, shape: 'open' },
  ]);
});

test('room noise does not open the live mouth', () => {
  expect(getLiveMouthShape(0.01, 0.01)).toBe('closed');
});

test('the loudest syllable of a quiet voice opens the live mouth', () => {
  expect(getLiveMouthShape(0.08, 0.08)).toBe('open');
});
