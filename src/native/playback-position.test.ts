import { PlaybackPosition } from './playback-position';

test('advances from the latest report', () => {
  const position = new PlaybackPosition(0, 1000);
  position.addReport(40, 1060);
  expect(position.getPositionMs(1076)).toBe(56);
});

test('holds instead of moving back after a late report', () => {
  const position = new PlaybackPosition(0, 1000);
  position.getPositionMs(1100);
  position.addReport(60, 1100);
  expect(position.getPositionMs(1116)).toBe(100);
});

test('ignores a report from before the initial seek', () => {
  const position = new PlaybackPosition(5000, 1000);
  position.addReport(10, 1010);
  expect(position.getPositionMs(1020)).toBe(5020);
});
