import { TouchTracker } from './touch-tracker';

let handlers;
let drag;
let pinch;
let tracker;

function createTouch(id, x, y = 0) {
  return [{ id, x, y }];
}

beforeEach(() => {
  jest.useFakeTimers();
  drag = { update: jest.fn(), end: jest.fn(), cancel: jest.fn() };
  pinch = { update: jest.fn() };
  handlers = {
    onTap: jest.fn(),
    beginDrag: () => drag,
    beginPinch: () => pinch,
    beginLongPress: jest.fn(() => null),
  };
  tracker = new TouchTracker(() => handlers);
  tracker.addTouches(createTouch(1, 0));
});

test('a touch that barely moves is a tap', () => {
  tracker.moveTouches(createTouch(1, 2));
  tracker.removeTouches(createTouch(1, 2));
  expect(handlers.onTap).toHaveBeenCalledWith({ x: 0, y: 0 });
});

test('lifting the finger ends a drag without a tap', () => {
  tracker.moveTouches(createTouch(1, 20));
  tracker.removeTouches(createTouch(1, 20));
  expect([
    drag.end.mock.calls.length,
    handlers.onTap.mock.calls.length,
  ]).toEqual([1, 0]);
});

test('a second finger cancels a drag', () => {
  tracker.moveTouches(createTouch(1, 20));
  tracker.addTouches(createTouch(2, 100));
  expect(drag.cancel).toHaveBeenCalledTimes(1);
});

test('a resting finger begins a long press', () => {
  jest.runAllTimers();
  expect(handlers.beginLongPress).toHaveBeenCalledTimes(1);
});

test('a pinch accumulates rotation past 180 degrees', () => {
  tracker.addTouches(createTouch(2, 50));
  tracker.moveTouches(createTouch(2, 0, 50));
  tracker.moveTouches(createTouch(2, -50));
  tracker.moveTouches(createTouch(2, 0, -100));
  expect(pinch.update).toHaveBeenLastCalledWith({
    center: { x: 0, y: -50 },
    scale: 2,
    rotation: 270,
  });
});
